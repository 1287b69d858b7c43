import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  getUserEndpoint,
  refreshSessionEndpoint,
  requestPasswordResetEndpoint,
  signUpEndpoint,
} from '@tender-finder/domain/accounts';
import { listCompaniesEndpoint } from '@tender-finder/domain/companies';
import {
  type CompanyChoice,
  deleteAccountEndpoint,
  deleteCompanyEndpoint,
  previewAccountDeletionEndpoint,
  recordUsageEndpoint,
} from '@tender-finder/domain/privacy';
import {
  inviteMemberEndpoint,
  listMyInvitationsEndpoint,
} from '@tender-finder/domain/teams';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { createUser, type TestUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { addMember, createCompany } from '../../support/server/companies';
import { createCard } from '../../support/server/funnel';
import { registerDevice } from '../../support/server/push';
import { sendMutations } from '../../support/server/sync';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { createDocument } from '../../support/server/vault';
import {
  createUserWithPassword,
  PASSWORD,
  saveSettings,
  signIn,
} from './privacy-fixture';

const server = await startSharedTestServer();

function deleteAccount(
  user: TestUser,
  companyChoices: CompanyChoice[] = [],
  password = PASSWORD,
) {
  return server.call(deleteAccountEndpoint, {
    user,
    body: { password, companyChoices },
  });
}

function deleteCompany(user: TestUser, companyId: string, password = PASSWORD) {
  return server.call(deleteCompanyEndpoint, {
    user,
    params: { companyId },
    body: { password },
  });
}

function inviteUser(admin: TestUser, companyId: string, { email }: TestUser) {
  return server.call(inviteMemberEndpoint, {
    user: admin,
    params: { companyId },
    body: { email, role: 'member' },
  });
}

async function listCompanies(user: TestUser) {
  return (await server.call(listCompaniesEndpoint, { user })).body.items;
}

async function createTeam(colleagueRole: 'admin' | 'member' = 'member') {
  const admin = await createUserWithPassword(server);
  const colleague = await createUser(server);
  const company = await createCompany(server, admin);
  await addMember(server, company.id, colleague, colleagueRole);
  return { admin, colleague, company };
}

/** Scans every row of every table, the job queue's included. */
async function listTablesContaining(...texts: string[]) {
  const tables = await sql<{ tableSchema: string; tableName: string }>`
    SELECT table_schema, table_name FROM information_schema.tables
    WHERE table_type = 'BASE TABLE' AND table_schema NOT IN ('pg_catalog', 'information_schema')
    ORDER BY table_name`.execute(server.db);
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames = [];
  for (const { tableSchema, tableName } of tables.rows) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.id(tableSchema, tableName)} AS stored
      WHERE stored::text ILIKE ANY(${patterns})`.execute(server.db);
    if (rows.length > 0) tableNames.push(tableName);
  }
  return tableNames;
}

async function countFilesContaining(text: string) {
  const entries = await readdir(server.dependencies.config.filesDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  const contents = await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => readFile(join(entry.parentPath, entry.name))),
  );
  return contents.filter((content) => content.includes(text)).length;
}

function createMarkedDocument(company: { id: string }, marker: string) {
  return createDocument(
    server,
    company,
    { title: marker },
    Buffer.from(`%PDF-1.7\n${marker}`),
  );
}

describe('after the erasure job', () => {
  const marker = randomUUID();
  let user: TestUser;
  let personalTexts: string[];

  beforeAll(async () => {
    user = await createUserWithPassword(server);
    const tender = await createTender(server);
    const company = await createCompany(server, user, { legalName: marker });
    await createSubscription(server, user);
    await createCard(server, company, tender);
    await createMarkedDocument(company, marker);
    await inviteUser(user, company.id, await createUser(server));
    await signIn(server, user);
    await saveSettings(server, user, { emailDigest: false });
    const device = await registerDevice(server, user, 'ios');
    await server.call(recordUsageEndpoint, {
      user,
      body: { eventNames: ['Find'] },
    });
    await server.call(requestPasswordResetEndpoint, {
      body: { email: user.email },
    });

    const client = await createTeam();
    await addMember(server, client.company.id, user);
    const card = await createCard(server, client.company, tender);
    await sendMutations(server, { user, company: client.company }, [
      {
        entity: 'card',
        op: 'update',
        rowId: card.id,
        fields: { assigneeId: user.id },
      },
    ]);
    const prospect = await createTeam();
    await inviteUser(prospect.admin, prospect.company.id, user);
    await server.runJobs();

    personalTexts = [user.name, user.email, company.id, device.token, marker];
    expect(await countFilesContaining(marker)).toBe(1);
    expect(await listTablesContaining(user.id)).toEqual(
      expect.arrayContaining([
        'card',
        'email_code',
        'invitation',
        'push_device',
        'subscription',
        'sync_receipt',
        'usage_count',
        'user_settings',
      ]),
    );

    await deleteAccount(user);
    await server.runJobs();
  });

  test("no table holds the user's name, address, device or company", async () => {
    expect(await listTablesContaining(...personalTexts)).toEqual([]);
  });

  test("only access records and a remaining team's tombstone hold the user's id", async () => {
    expect(await listTablesContaining(user.id)).toEqual([
      'access_record',
      'sync_row',
    ]);
  });

  test('the file store holds none of the files', async () => {
    expect(await countFilesContaining(marker)).toBe(0);
  });
});

test('every user or company column, access records aside, is cleared by a foreign key', async () => {
  const { rows } = await sql<{ name: string }>`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('user_id', 'company_id')
      AND NOT EXISTS (
        SELECT FROM pg_constraint
        WHERE conrelid = to_regclass(table_name) AND ordinal_position = ANY(conkey) AND confdeltype IN ('c', 'n')
      )`.execute(server.db);

  expect(rows).toEqual([{ name: 'access_record.user_id' }]);
});

describe('deleting an account', () => {
  test('ends sign-in before any job runs', async () => {
    const user = await createUserWithPassword(server);

    await deleteAccount(user);

    const responses = await Promise.all([
      server.call(getUserEndpoint, { user }),
      server.call(refreshSessionEndpoint, {
        body: { refreshToken: user.refreshToken },
      }),
      signIn(server, user),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([401, 401, 401]);
  });

  test('frees the address for a new account, which the job leaves alone', async () => {
    const user = await createUserWithPassword(server);
    await deleteAccount(user);

    await server.call(signUpEndpoint, {
      body: { name: 'Conta Nova', email: user.email, password: PASSWORD },
    });
    await server.runJobs();

    expect((await signIn(server, user)).body.user.name).toBe('Conta Nova');
  });

  test('needs the password', async () => {
    const user = await createUserWithPassword(server);

    const { body } = await deleteAccount(user, [], 'outra senha');

    expect(body.code).toBe('wrong_password');
    expect((await signIn(server, user)).status).toBe(200);
  });

  test('previews the outcome for each company', async () => {
    const { admin, colleague, company } = await createTeam();
    const unshared = await createCompany(server, admin);
    const coadministered = await createCompany(server, admin);
    await addMember(server, coadministered.id, colleague, 'admin');

    const { body } = await server.call(previewAccountDeletionEndpoint, {
      user: admin,
    });

    expect(
      Object.fromEntries(body.items.map(({ id, outcome }) => [id, outcome])),
    ).toEqual({
      [company.id]: 'needs_choice',
      [unshared.id]: 'deleted',
      [coadministered.id]: 'kept',
    });
  });

  test('changes nothing while a shared company lacks a choice', async () => {
    const admin = await createUserWithPassword(server);
    await createCompany(server, admin);
    const shared = await createCompany(server, admin);
    await addMember(server, shared.id, await createUser(server));

    const { body } = await deleteAccount(admin);
    await server.runJobs();

    expect(body.code).toBe('company_choice_required');
    expect(await listCompanies(admin)).toHaveLength(2);
  });

  test('refuses a successor who is not another member', async () => {
    const { admin, company } = await createTeam();
    const outsider = await createUser(server);

    for (const successorId of [outsider.id, admin.id]) {
      const { body } = await deleteAccount(admin, [
        { companyId: company.id, successorId },
      ]);
      expect(body.code).toBe('company_choice_required');
    }
  });

  test('hands a company, with its files, to the chosen member', async () => {
    const { admin, colleague, company } = await createTeam();
    const marker = randomUUID();
    await createMarkedDocument(company, marker);

    await deleteAccount(admin, [
      { companyId: company.id, successorId: colleague.id },
    ]);
    await server.runJobs();

    expect(await listCompanies(colleague)).toMatchObject([
      { id: company.id, role: 'admin', ownerUserId: colleague.id },
    ]);
    expect(await countFilesContaining(marker)).toBe(1);
  });

  test('erases a shared company by explicit choice', async () => {
    const { admin, company } = await createTeam();

    await deleteAccount(admin, [{ companyId: company.id, successorId: null }]);
    await server.runJobs();

    expect(await listTablesContaining(company.id)).toEqual([]);
  });

  test('keeps a company that has another admin, whatever the choice', async () => {
    const { admin, colleague, company } = await createTeam('admin');

    await deleteAccount(admin, [{ companyId: company.id, successorId: null }]);
    await server.runJobs();

    expect(await listCompanies(colleague)).toHaveLength(1);
  });

  test('leaves no company behind when its two admins delete theirs at once', async () => {
    const first = await createUserWithPassword(server);
    const second = await createUserWithPassword(server);
    const company = await createCompany(server, first);
    await addMember(server, company.id, second, 'admin');

    await Promise.all([deleteAccount(first), deleteAccount(second)]);
    await server.runJobs();

    expect(
      await listTablesContaining(company.id, first.email, second.email),
    ).toEqual([]);
  });
});

describe('deleting a company', () => {
  test('ends memberships and invitations before any job runs', async () => {
    const { admin, colleague, company } = await createTeam();
    const invitee = await createUser(server);
    await inviteUser(admin, company.id, invitee);

    await deleteCompany(admin, company.id);

    const invitations = await server.call(listMyInvitationsEndpoint, {
      user: invitee,
    });
    expect(invitations.body.items).toEqual([]);
    expect(await listCompanies(colleague)).toEqual([]);
  });

  test("erases its rows and files, and keeps the admin's other company", async () => {
    const { admin, company } = await createTeam();
    const otherCompany = await createCompany(server, admin);
    const marker = randomUUID();
    await createMarkedDocument(company, marker);

    await deleteCompany(admin, company.id);
    await server.runJobs();

    expect(await listTablesContaining(company.id, marker)).toEqual([]);
    expect(await countFilesContaining(marker)).toBe(0);
    expect(await listCompanies(admin)).toMatchObject([{ id: otherCompany.id }]);
  });

  test('is refused while there is another admin', async () => {
    const { admin, company } = await createTeam('admin');

    expect((await deleteCompany(admin, company.id)).body.code).toBe(
      'other_admins',
    );
  });

  test('needs the password', async () => {
    const { admin, company } = await createTeam();

    expect(
      (await deleteCompany(admin, company.id, 'outra senha')).body.code,
    ).toBe('wrong_password');
  });
});
