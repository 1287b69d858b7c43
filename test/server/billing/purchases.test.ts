import { randomUUID } from 'node:crypto';
import { storeNameSchema } from '@tender-finder/domain/billing';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { createAppleSigner } from '../../../dev/stand-ins/stores/apple-signer';
import { createLedger } from '../../../dev/stand-ins/stores/ledger';
import { restoreLedger } from '../../../dev/storefront';
import { refreshPurchase } from '../../../server/features/billing/refresh-purchase';
import { createUser } from '../../support/server/accounts';
import { startStoreFixture } from './store-fixture';

const {
  server,
  stores,
  submitReceipt,
  createBuyer,
  createSubscriber,
  notifyServer,
  getSubscription,
} = await startStoreFixture();

describe.each(storeNameSchema.options)('a receipt from %s', (store) => {
  test('grants the plan until the date that the store gives', async () => {
    const { user, purchase } = await createSubscriber(store);

    expect(await getSubscription(user)).toEqual({
      store,
      plan: 'm3',
      status: 'active',
      willRenew: true,
      expiresAt: new Date(purchase.expiresAtMs).toISOString(),
    });
  });

  test.each(['made-up', '..', 'a/../b', 'a.b.c', '\u0000'])(
    'is refused when it is %j',
    async (receipt) => {
      const { body } = await submitReceipt(
        await createUser(server),
        store,
        receipt,
      );

      expect(body.code).toBe('invalid_receipt');
    },
  );

  test.each([
    ['app', { applicationId: 'test.other.app' }],
    ['product', { plan: 'coins' as never, expiresAtMs: 4e12 }],
  ])('is refused for another %s', async (_name, overrides) => {
    const { user, receipt } = await createBuyer(store, overrides);

    const { body } = await submitReceipt(user, store, receipt);

    expect(body.code).toBe('invalid_receipt');
  });

  test('grants nothing to another account that submits it first', async () => {
    const { receipt } = await createBuyer(store);
    const otherUser = await createUser(server);

    const { body } = await submitReceipt(otherUser, store, receipt);

    expect(body.code).toBe('purchase_of_other_account');
    expect(await getSubscription(otherUser)).toBeNull();
  });

  test('that names no account goes to one of several simultaneous claimants', async () => {
    const { receipt } = await createBuyer(store, { accountId: undefined });
    const users = await Promise.all([1, 2, 3].map(() => createUser(server)));

    const replies = await Promise.all(
      users.map((user) => submitReceipt(user, store, receipt)),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('of an erased account can be restored to a new one', async () => {
    const { user, receipt } = await createBuyer(store, {
      accountId: randomUUID(),
    });

    const { body } = await submitReceipt(user, store, receipt);

    expect(body.status).toBe('active');
  });

  test('grants nothing when replayed after a refund', async () => {
    const { user, purchase, receipt } = await createSubscriber(store);
    stores.ledger.applyEvent(purchase, 'refund');

    await submitReceipt(user, store, receipt);

    expect(await getSubscription(user)).toMatchObject({ status: 'expired' });
  });

  test('is known to the development store after a restart', async () => {
    const { purchase } = await createSubscriber(store);
    const ledger = createLedger(server.clock);

    await restoreLedger(server.db, ledger);

    expect(ledger.findPurchase(store, purchase.id)).toEqual({
      ...purchase,
      isAcknowledged: true,
    });
  });

  test('gets a retryable error while the store is down', async () => {
    const { user, receipt } = await createBuyer(store);
    stores.setAvailable(false);

    const reply = await submitReceipt(user, store, receipt);

    expect(reply).toMatchObject({
      status: 503,
      body: { code: 'store_unavailable' },
    });
  });
});

describe('the App Store', () => {
  test.each(
    Object.entries({
      'signed under another root': async (receipt: string) =>
        (await createAppleSigner()).signPayload(decodeJwt(receipt)),
      'left unsigned as if from Xcode': (receipt: string) =>
        new UnsecuredJWT({
          ...decodeJwt(receipt),
          environment: 'Xcode',
        }).encode(),
      'edited after signing': (receipt: string) => {
        const payload = JSON.stringify({
          ...decodeJwt(receipt),
          productId: 'm12',
        });
        return receipt
          .split('.')
          .with(1, Buffer.from(payload).toString('base64url'))
          .join('.');
      },
    }),
  )('refuses a transaction %s', async (_name, forgeReceipt) => {
    const { user, receipt } = await createBuyer('app_store');

    const { body } = await submitReceipt(
      user,
      'app_store',
      await forgeReceipt(receipt),
    );

    expect(body.code).toBe('invalid_receipt');
  });

  test('changes the plan of the same purchase', async () => {
    const { user, purchase } = await createSubscriber('app_store');
    purchase.plan = 'm12';

    await notifyServer(purchase);

    expect(await getSubscription(user)).toMatchObject({ plan: 'm12' });
  });

  test('moves a purchase to the account that resubscribes with the same Apple ID', async () => {
    const { user, purchase } = await createSubscriber('app_store');
    const newUser = await createUser(server);
    purchase.accountId = newUser.id;

    await notifyServer(purchase, 'renew');

    expect(await getSubscription(newUser)).toMatchObject({ status: 'active' });
    expect(await getSubscription(user)).toBeNull();
  });
});

describe('Google Play', () => {
  const store = 'google_play';

  test('is acknowledged by a job that outlasts an outage', async () => {
    const { purchase } = await createSubscriber(store);
    stores.setAvailable(false);
    await server.runJobs();
    stores.setAvailable(true);

    await server.skipJobDelays();
    await server.runJobs();

    expect(purchase.isAcknowledged).toBe(true);
  });

  test('neither grants nor acknowledges a pending payment', async () => {
    const { user, purchase, receipt } = await createBuyer(store, {
      state: 'pending',
    });

    const { body } = await submitReceipt(user, store, receipt);
    await server.runJobs();

    expect(body.status).toBe('pending');
    expect(await getSubscription(user)).toBeNull();
    expect(purchase.isAcknowledged).toBe(false);
  });

  test('grants nothing for a token that a plan change replaced', async () => {
    const { user, purchase, receipt } = await createBuyer(store);
    await notifyServer(
      stores.ledger.addPurchase({
        store,
        plan: 'm1',
        accountId: user.id,
        replacedId: purchase.id,
      }),
    );

    const { body } = await submitReceipt(user, store, receipt);

    expect(body.status).toBe('expired');
    expect(await getSubscription(user)).toMatchObject({ plan: 'm1' });
  });

  test('gives a replacement without an account to the holder of the old token', async () => {
    const { user, purchase } = await createSubscriber(store);

    await notifyServer(
      stores.ledger.addPurchase({
        store,
        plan: 'm12',
        replacedId: purchase.id,
      }),
    );

    expect(await getSubscription(user)).toMatchObject({ plan: 'm12' });
  });

  test('discards a slow reply that a later read has overtaken', async () => {
    const { user, purchase } = await createSubscriber(store);
    const adapter = server.dependencies.stores.google_play!;
    async function fetchPurchase(purchaseId: string) {
      const staleReply = await adapter.fetchPurchase(purchaseId);
      await notifyServer(purchase, 'refund');
      return staleReply;
    }

    await refreshPurchase(
      {
        ...server.dependencies,
        stores: { google_play: { ...adapter, fetchPurchase } },
      },
      { store, purchaseId: purchase.id },
    );

    expect(await getSubscription(user)).toMatchObject({ status: 'expired' });
  });
});
