import { randomUUID } from 'node:crypto';
import {
  listCompaniesEndpoint,
  MAX_COMPANY_COUNT,
  type Role,
} from '@tender-finder/domain/companies';
import { syncCompanyEndpoint } from '@tender-finder/domain/sync';
import {
  answerInvitationEndpoint,
  cancelInvitationEndpoint,
  changeRoleEndpoint,
  inviteMemberEndpoint,
  leaveCompanyEndpoint,
  listCompanyInvitationsEndpoint,
  removeMemberEndpoint,
} from '@tender-finder/domain/teams';
import { DAY_MS } from '@tender-finder/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createUser,
  signInUser,
  type TestUser,
} from '../../support/server/accounts';
import { addMember, createCompany } from '../../support/server/companies';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
let admin: TestUser;
let colleague: TestUser;
let companyId: string;

beforeEach(async () => {
  admin = await createUser(server);
  colleague = await createUser(server);
  companyId = (await createCompany(server, admin)).id;
});

function sendInvitation(email: string, role: Role = 'member') {
  return server.call(inviteMemberEndpoint, {
    user: admin,
    params: { companyId },
    body: { email, role },
  });
}

async function inviteColleague(role?: Role) {
  await sendInvitation(colleague.email.toUpperCase(), role);
  const { body } = await server.call(listCompanyInvitationsEndpoint, {
    user: admin,
    params: { companyId },
  });
  return body.items[0].id;
}

function answerInvitation(
  user: TestUser,
  invitationId: string,
  isAccepted = true,
) {
  return server.call(answerInvitationEndpoint, {
    user,
    params: { invitationId },
    body: { isAccepted },
  });
}

async function listCompanies(user: TestUser) {
  return (await server.call(listCompaniesEndpoint, { user })).body.items;
}

function removeMember(user: TestUser, userId: string) {
  return server.call(removeMemberEndpoint, {
    user,
    params: { companyId, userId },
  });
}

describe('an invitation', () => {
  test('is mailed with a link to the app', async () => {
    await inviteColleague();

    await server.runJobs();

    expect(server.sentMail).toContainEqual(
      expect.objectContaining({
        to: colleague.email,
        text: expect.stringContaining('http://127.0.0.1/convites'),
      }),
    );
  });

  test('grants its role once accepted', async () => {
    await answerInvitation(colleague, await inviteColleague('admin'));

    expect(await listCompanies(colleague)).toMatchObject([
      { id: companyId, role: 'admin' },
    ]);
  });

  test('grants nothing when declined', async () => {
    await answerInvitation(colleague, await inviteColleague(), false);

    expect(await listCompanies(colleague)).toEqual([]);
  });

  test('cannot take an account past its limit of companies', async () => {
    for (let index = 0; index < MAX_COMPANY_COUNT; index++)
      await createCompany(server, colleague);

    const response = await answerInvitation(colleague, await inviteColleague());

    expect(response.body.code).toBe('too_many_companies');
  });

  test('is refused for an active member', async () => {
    expect((await sendInvitation(admin.email)).body.code).toBe(
      'already_member',
    );
  });

  test("survives another company's attempt to cancel it", async () => {
    const invitationId = await inviteColleague();
    const otherCompany = await createCompany(server, colleague);
    await server.call(cancelInvitationEndpoint, {
      user: colleague,
      params: { companyId: otherCompany.id, invitationId },
    });

    expect((await answerInvitation(colleague, invitationId)).status).toBe(204);
  });

  const acceptorsByCase: Record<
    string,
    (invitationId: string) => Promise<TestUser>
  > = {
    'by another address': () => createUser(server),
    async 'before the address is confirmed'() {
      await server.db
        .updateTable('userAccount')
        .set({ emailConfirmedAt: null })
        .where('id', '=', colleague.id)
        .execute();
      return colleague;
    },
    async 'after it is cancelled'(invitationId) {
      await server.call(cancelInvitationEndpoint, {
        user: admin,
        params: { companyId, invitationId },
      });
      return colleague;
    },
    'after 14 days'() {
      server.clock.advance(14 * DAY_MS);
      return signInUser(server, colleague);
    },
    async 'after its author is removed'() {
      const otherAdmin = await createUser(server);
      await addMember(server, companyId, otherAdmin, 'admin');
      await removeMember(otherAdmin, admin.id);
      return colleague;
    },
  };

  test.each(Object.entries(acceptorsByCase))(
    'cannot be accepted %s',
    async (_case, prepareAcceptor) => {
      const invitationId = await inviteColleague();

      const response = await answerInvitation(
        await prepareAcceptor(invitationId),
        invitationId,
      );

      expect(response.body.code).toBe('invitation_not_found');
    },
  );
});

describe('a member', () => {
  beforeEach(() => addMember(server, companyId, colleague));

  test('loses access as soon as they are removed', async () => {
    await removeMember(admin, colleague.id);

    const response = await server.call(syncCompanyEndpoint, {
      user: colleague,
      params: { companyId },
      body: {},
    });

    expect(response.body).toMatchObject({ status: 403, code: 'not_a_member' });
  });

  test('can leave', async () => {
    await server.call(leaveCompanyEndpoint, {
      user: colleague,
      params: { companyId },
    });

    expect(await listCompanies(colleague)).toEqual([]);
  });

  test('cannot change their own role through sync', async () => {
    const mutation = {
      id: randomUUID(),
      deviceId: randomUUID(),
      entity: 'member',
      rowId: colleague.id,
      op: 'update',
      fields: { role: 'admin' },
      baseVersion: 0,
      editedAt: server.clock.now().toISOString(),
    };

    const response = await server.call(syncCompanyEndpoint, {
      user: colleague,
      params: { companyId },
      body: { mutations: [mutation] },
    });

    expect(response.body.results).toMatchObject([{ status: 'forbidden' }]);
  });

  test('becomes the owner when promoted and the owner leaves', async () => {
    await server.call(changeRoleEndpoint, {
      user: admin,
      params: { companyId, userId: colleague.id },
      body: { role: 'admin' },
    });

    await server.call(leaveCompanyEndpoint, {
      user: admin,
      params: { companyId },
    });

    expect(await listCompanies(colleague)).toMatchObject([
      { ownerUserId: colleague.id },
    ]);
  });
});

describe('the last admin', () => {
  test('cannot leave', async () => {
    const response = await server.call(leaveCompanyEndpoint, {
      user: admin,
      params: { companyId },
    });

    expect(response.body.code).toBe('last_admin');
  });

  test('cannot be demoted', async () => {
    const response = await server.call(changeRoleEndpoint, {
      user: admin,
      params: { companyId, userId: admin.id },
      body: { role: 'member' },
    });

    expect(response.body.code).toBe('last_admin');
  });

  test('remains when two admins remove each other at once', async () => {
    await addMember(server, companyId, colleague, 'admin');

    const responses = await Promise.all([
      removeMember(admin, colleague.id),
      removeMember(colleague, admin.id),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});
