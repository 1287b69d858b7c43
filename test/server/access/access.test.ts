import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@tender-finder/domain/api';
import { inviteMemberEndpoint } from '@tender-finder/domain/teams';
import { expect, test } from 'vitest';
import { createUser, type TestUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { addMember, createCompany } from '../../support/server/companies';
import { startSharedTestServer } from '../../support/server/test-server';
import { ACCESS_TABLE } from './access-table';

const server = await startSharedTestServer();
const endpointsByName = new Map(
  server.routes.map(({ endpoint }) => [
    `${endpoint.method} ${endpoint.path}`,
    endpoint,
  ]),
);

const ACCESS_PROBLEM_CODES = [
  'unauthenticated',
  'not_a_member',
  'admin_required',
  'subscription_required',
];

const NON_MEMBER_REFUSALS = {
  anonymous: 'unauthenticated',
  outsider: 'not_a_member',
  invitee: 'not_a_member',
};

/** A caller that is not listed gets through. */
const EXPECTED_REFUSALS = {
  anyone: {},
  signedIn: { anonymous: 'unauthenticated' },
  members: NON_MEMBER_REFUSALS,
  admins: { ...NON_MEMBER_REFUSALS, member: 'admin_required' },
  paidOrExpiredMembers: {
    ...NON_MEMBER_REFUSALS,
    free: 'subscription_required',
  },
  paidMembers: {
    ...NON_MEMBER_REFUSALS,
    free: 'subscription_required',
    expired: 'subscription_required',
  },
};

interface Caller {
  user?: TestUser;
  companyId: string;
}

async function createAdmin(remainingSubscriptionDays?: number) {
  const user = await createUser(server);
  if (remainingSubscriptionDays)
    await createSubscription(server, user, remainingSubscriptionDays);
  return { user, companyId: (await createCompany(server, user)).id };
}

/** New for each route, since a route may end a session or a membership. */
async function createCallers(): Promise<Record<string, Caller>> {
  const admin = await createAdmin(30);
  const { companyId } = admin;
  const [member, invitee, otherAdmin, free, expired] = await Promise.all([
    createUser(server),
    createUser(server),
    createAdmin(30),
    createAdmin(),
    createAdmin(-30),
  ]);
  await addMember(server, companyId, member);
  await server.call(inviteMemberEndpoint, {
    user: admin.user,
    params: { companyId },
    body: { email: invitee.email, role: 'admin' },
  });

  return {
    anonymous: { companyId },
    outsider: { companyId, user: otherAdmin.user },
    invitee: { companyId, user: invitee },
    member: { companyId, user: member },
    admin,
    free,
    expired,
  };
}

/** Access is checked before validation, so the request needs no valid input. */
async function findRefusal(endpoint: Endpoint, { user, companyId }: Caller) {
  const path = endpoint.path
    .replace(':companyId', companyId)
    .replace(/:\w+/g, randomUUID());
  const { body } = await server.call(
    { ...endpoint, path } as Endpoint,
    { user } as never,
  );
  return ACCESS_PROBLEM_CODES.find((code) => code === body?.code);
}

test('the access table lists every route', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(
    [...endpointsByName.keys()].sort(),
  );
});

test.each(Object.entries(ACCESS_TABLE))(
  '%s admits only: %s',
  async (routeName, audience) => {
    const refusals: Record<string, string | undefined> = {};

    for (const [callerName, caller] of Object.entries(await createCallers())) {
      refusals[callerName] = await findRefusal(
        endpointsByName.get(routeName)!,
        caller,
      );
    }

    expect(refusals).toEqual(EXPECTED_REFUSALS[audience]);
  },
);
