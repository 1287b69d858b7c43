import {
  chooseFreePlanEndpoint,
  getEntitlementsEndpoint,
} from '@tender-finder/domain/billing';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import { syncUserEndpoint } from '@tender-finder/domain/sync';
import { SECOND_MS } from '@tender-finder/domain/time';
import { describe, expect, test } from 'vitest';
import { buildCardFields } from '../../support/builders/funnel';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { addMember, createCompany } from '../../support/server/companies';
import {
  buildMutation,
  type MutationOverrides,
  sendMutations,
  type SyncCaller,
} from '../../support/server/sync';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
const tenders: { controlNumber: string }[] = [];
while (tenders.length < 20) tenders.push(await createTender(server));

function buildCardCreates(count: number) {
  return tenders.slice(0, count).map((tender) =>
    buildMutation({
      entity: 'card',
      op: 'create',
      fields: buildCardFields(tender),
    }),
  );
}

async function createFreeAccount() {
  const user = await createUser(server);
  return { user, company: await createCompany(server, user) };
}

async function pushMutations(
  caller: SyncCaller,
  mutations: MutationOverrides[],
) {
  const { body } = await sendMutations(server, caller, mutations);
  return body.results.map(({ status }) => status);
}

async function createExpiredAccount(cardCount: number) {
  const account = await createFreeAccount();
  await createSubscription(server, account.user);
  const creates = buildCardCreates(cardCount);
  await pushMutations(account, creates);
  await createSubscription(server, account.user, -1);
  return { ...account, card: { entity: 'card', rowId: creates[0].rowId } };
}

async function getStatus({ user, company }: SyncCaller) {
  const { body } = await server.call(getEntitlementsEndpoint, { user });
  return body.companies.find(({ id }) => id === company.id)?.status;
}

function listCards({ company }: SyncCaller) {
  return server.db
    .selectFrom('card')
    .select('id')
    .where('companyId', '=', company.id)
    .execute();
}

function chooseFreePlan({ user, company }: SyncCaller) {
  return server.call(chooseFreePlanEndpoint, {
    user,
    params: { companyId: company.id },
  });
}

async function addSubscriber(
  { company }: SyncCaller,
  role: 'admin' | 'member',
) {
  const subscriber = await createUser(server);
  await createSubscription(server, subscriber);
  await addMember(server, company.id, subscriber, role);
  return subscriber;
}

describe('the free plan', () => {
  test('keeps five of twenty simultaneous adds', async () => {
    const account = await createFreeAccount();

    const statuses = await Promise.all(
      buildCardCreates(20).map((create) => pushMutations(account, [create])),
    );

    expect(
      statuses.flat().filter((status) => status === 'limit_reached'),
    ).toHaveLength(15);
    expect(await listCards(account)).toHaveLength(5);
  });

  test('answers replayed offline creates as it did the first time', async () => {
    const account = await createFreeAccount();
    const creates = buildCardCreates(7);
    await pushMutations(account, creates);

    const statuses = await pushMutations(account, creates);

    expect(statuses.slice(4)).toEqual([
      'applied',
      'limit_reached',
      'limit_reached',
    ]);
    expect(await listCards(account)).toHaveLength(5);
  });

  test('accepts a refused create that is resent after a purchase', async () => {
    const account = await createFreeAccount();
    const creates = buildCardCreates(6);
    await pushMutations(account, creates);
    await createSubscription(server, account.user);
    const { id, ...refusedCreate } = creates[5];

    expect(await pushMutations(account, [refusedCreate])).toEqual(['applied']);
  });

  test('does not count deleted rows', async () => {
    const account = await createFreeAccount();
    const [lastCreate, ...creates] = buildCardCreates(6);
    await pushMutations(account, [
      ...creates,
      { entity: 'card', op: 'delete', rowId: creates[0].rowId },
    ]);

    expect(await pushMutations(account, [lastCreate])).toEqual(['applied']);
  });
});

describe("a company's plan", () => {
  test.each([
    ['admin', 'active'],
    ['member', 'none'],
  ] as const)('with a subscribed %s is %s', async (role, expected) => {
    const account = await createFreeAccount();
    await addSubscriber(account, role);

    expect(await getStatus(account)).toBe(expected);
  });

  test.each([
    [5, 'none'],
    [6, 'expired'],
  ])(
    'after losing its payer with %i cards is %s',
    async (cardCount, expected) => {
      const account = await createFreeAccount();
      const payer = await addSubscriber(account, 'admin');
      await pushMutations(account, buildCardCreates(cardCount));

      await addMember(server, account.company.id, payer, 'member');

      expect(await getStatus(account)).toBe(expected);
    },
  );

  test('is free when a former subscriber creates the company', async () => {
    const { user } = await createExpiredAccount(1);
    server.clock.advance(SECOND_MS);

    const company = await createCompany(server, user, {
      cnpj: '11222333000181',
    });

    expect(await getStatus({ user, company })).toBe('none');
  });
});

describe('an expired company', () => {
  test('cannot edit', async () => {
    const account = await createExpiredAccount(1);

    expect(
      await pushMutations(account, [
        { ...account.card, op: 'update', fields: { notes: 'Nova nota' } },
      ]),
    ).toEqual(['read_only']);
  });

  test("leaves its users' own settings editable", async () => {
    const { user } = await createExpiredAccount(1);
    const mutation = buildMutation({
      entity: userSettingsEntity.name,
      op: 'create',
      rowId: user.id,
      fields: userSettingsEntity.defaults,
    });

    const { body } = await server.call(syncUserEndpoint, {
      user,
      body: { mutations: [mutation] },
    });

    expect(body.results).toMatchObject([{ status: 'applied' }]);
  });

  test('cannot choose the free plan while over its limits', async () => {
    const { body } = await chooseFreePlan(await createExpiredAccount(6));

    expect(body.code).toBe('over_free_limits');
  });

  test('returns to the free plan after deleting the excess', async () => {
    const account = await createExpiredAccount(6);
    await pushMutations(account, [{ ...account.card, op: 'delete' }]);

    await chooseFreePlan(account);

    expect(await getStatus(account)).toBe('none');
  });

  test('expires again when a later subscription lapses', async () => {
    const account = await createExpiredAccount(1);
    await chooseFreePlan(account);
    server.clock.advance(SECOND_MS);

    await createSubscription(server, account.user, -1);

    expect(await getStatus(account)).toBe('expired');
  });
});
