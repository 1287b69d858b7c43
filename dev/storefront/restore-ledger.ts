import type { Database } from '../../server/platform/database';
import { APP_STORE_ENVIRONMENT, type Ledger } from '../stand-ins/stores';

/** The ledger is in memory, so each start refills it from what the server recorded. */
export async function restoreLedger(
  db: Database,
  ledger: Ledger,
): Promise<void> {
  const subscriptions = await db
    .selectFrom('subscription')
    .selectAll()
    .orderBy('expiresAt')
    .execute();
  for (const {
    store,
    plan,
    status,
    willRenew,
    ...subscription
  } of subscriptions) {
    ledger.addPurchase({
      id: subscription.purchaseId.replace(`${APP_STORE_ENVIRONMENT}/`, ''),
      store,
      plan,
      willRenew,
      accountId: subscription.userId,
      state: status === 'replaced' ? 'expired' : status,
      expiresAtMs: Date.parse(subscription.expiresAt),
      isAcknowledged: true,
    });
  }
}
