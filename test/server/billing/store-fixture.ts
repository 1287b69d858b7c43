import {
  getEntitlementsEndpoint,
  type StoreName,
  verifyPurchaseEndpoint,
} from '@tender-finder/domain/billing';
import { afterAll, afterEach } from 'vitest';
import {
  type LedgerPurchase,
  type PurchaseDraft,
  type PurchaseEvent,
  sendNotification,
  startStoresStandIn,
} from '../../../dev/stand-ins/stores';
import {
  createUser,
  signInUser,
  type TestUser,
} from '../../support/server/accounts';
import { startSharedTestServer } from '../../support/server/test-server';

/** A shared test server whose real store adapters call the stand-ins. */
export async function startStoreFixture() {
  const stores = await startStoresStandIn({
    now: (): Date => server.clock.now(),
  });
  const server = await startSharedTestServer({ settings: stores.settings });
  afterEach(() => stores.setAvailable(true));
  afterAll(() => stores.stop());

  function submitReceipt(user: TestUser, store: StoreName, receipt: string) {
    return server.call(verifyPurchaseEndpoint, {
      user,
      body: { store, receipt },
    });
  }

  /** A new user who has paid the store, without the server knowing. */
  async function createBuyer(
    store: StoreName,
    overrides: Partial<PurchaseDraft> = {},
  ) {
    const user = await createUser(server);
    const purchase = stores.ledger.addPurchase({
      store,
      plan: 'm3',
      accountId: user.id,
      ...overrides,
    });
    return { user, purchase, receipt: await stores.createReceipt(purchase) };
  }

  async function createSubscriber(store: StoreName) {
    const buyer = await createBuyer(store);
    await submitReceipt(buyer.user, store, buyer.receipt);
    return buyer;
  }

  async function notifyServer(purchase: LedgerPurchase, event?: PurchaseEvent) {
    if (event) stores.ledger.applyEvent(purchase, event);
    await sendNotification(
      server.url,
      await stores.createNotification(purchase),
    );
    await server.runJobs();
  }

  async function getSubscription(user: TestUser) {
    const { body } = await server.call(getEntitlementsEndpoint, {
      user: await signInUser(server, user),
    });
    return body.subscription;
  }

  return {
    server,
    stores,
    submitReceipt,
    createBuyer,
    createSubscriber,
    notifyServer,
    getSubscription,
  };
}
