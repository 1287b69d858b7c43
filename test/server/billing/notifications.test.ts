import { storeNameSchema } from '@tender-finder/domain/billing';
import { DAY_MS } from '@tender-finder/domain/time';
import { afterAll, describe, expect, test } from 'vitest';
import {
  sendNotification,
  startStoresStandIn,
} from '../../../dev/stand-ins/stores';
import { maintainSubscriptionsJob } from '../../../server/features/billing/job-definitions';
import { enqueueJob } from '../../../server/platform/jobs';
import { startStoreFixture } from './store-fixture';

const {
  server,
  stores,
  createBuyer,
  createSubscriber,
  notifyServer,
  getSubscription,
} = await startStoreFixture();
const untrustedStores = await startStoresStandIn(server.clock);
afterAll(() => untrustedStores.stop());

async function runDailyJob() {
  await enqueueJob(server.db, maintainSubscriptionsJob, {});
  await server.runJobs();
}

describe.each(storeNameSchema.options)('a notification from %s', (store) => {
  test.each([
    ['renew', { status: 'active', willRenew: true }],
    ['cancel', { status: 'active', willRenew: false }],
    ['grace', { status: 'grace' }],
    ['hold', { status: 'expired' }],
    ['expire', { status: 'expired' }],
    ['refund', { status: 'expired' }],
  ] as const)('of event %s leaves %o', async (event, expected) => {
    const { user, purchase } = await createSubscriber(store);

    await notifyServer(purchase, event);

    expect(await getSubscription(user)).toMatchObject({
      ...expected,
      expiresAt: new Date(purchase.expiresAtMs).toISOString(),
    });
  });

  test('grants a purchase that the app never reported', async () => {
    const { user, purchase } = await createBuyer(store);

    await notifyServer(purchase);

    expect(await getSubscription(user)).toMatchObject({ status: 'active' });
  });

  test.each([
    ['replayed', true],
    ['delivered late', false],
  ])('cannot undo a refund when %s', async (_name, wasDelivered) => {
    const { user, purchase } = await createSubscriber(store);
    const renewal = await stores.createNotification(purchase);
    if (wasDelivered) await sendNotification(server.url, renewal);
    await notifyServer(purchase, 'refund');

    const status = await sendNotification(server.url, renewal);
    await server.runJobs();

    expect(status).toBe(204);
    expect(await getSubscription(user)).toMatchObject({ status: 'expired' });
  });

  test('is refused when signed with other keys', async () => {
    const { purchase } = await createBuyer(store);
    const forged = await untrustedStores.createNotification(purchase);

    expect(await sendNotification(server.url, forged)).toBe(401);
  });

  test('grants nothing when addressed to another app', async () => {
    const { user, purchase } = await createBuyer(store);

    await notifyServer({ ...purchase, applicationId: 'test.other.app' });

    expect(await getSubscription(user)).toBeNull();
  });
});

test.each([
  { aud: 'test.other.app' },
  { email: 'other@stand-in.test' },
  { email_verified: false },
  { iss: 'https://issuer.test' },
])('a Pub/Sub token with %o is refused', async (claims) => {
  const { purchase } = await createBuyer('google_play');
  const request = {
    ...(await stores.createNotification(purchase)),
    headers: {
      authorization: `Bearer ${await stores.googlePlay.signPushToken(claims)}`,
    },
  };

  expect(await sendNotification(server.url, request)).toBe(401);
});

describe('without a notification', () => {
  test.each([
    [1, 'active'],
    [2, 'expired'],
  ])(
    'a renewing subscription %i days past its date is %s',
    async (dayCount, status) => {
      const { user, purchase } = await createSubscriber('app_store');

      server.clock.set(
        new Date(purchase.expiresAtMs + dayCount * DAY_MS).toISOString(),
      );

      expect(await getSubscription(user)).toMatchObject({ status });
    },
  );

  test('the daily job finds a refund', async () => {
    const { user, purchase } = await createSubscriber('google_play');
    stores.ledger.applyEvent(purchase, 'refund');

    await runDailyJob();

    expect(await getSubscription(user)).toMatchObject({ status: 'expired' });
  });
});

test('the daily job prunes old subscriptions and notifications', async () => {
  const { user, purchase } = await createSubscriber('app_store');
  await notifyServer(purchase, 'expire');
  server.clock.advance(401 * DAY_MS);

  await runDailyJob();

  expect(await getSubscription(user)).toBeNull();
  expect(
    await server.db.selectFrom('storeNotification').selectAll().execute(),
  ).toEqual([]);
});
