import { DAY_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  enqueueJob,
  type JobHandler,
} from '../../platform/jobs';
import {
  acknowledgePurchaseJob,
  maintainSubscriptionsJob,
  processNotificationJob,
  refreshSubscriptionJob,
} from './job-definitions';
import { processNotification } from './notifications';
import { refreshPurchase } from './refresh-purchase';
import type { PurchaseKey } from './save-purchase';
import { type BillingContext, callStore } from './stores';

// Both stores retry a failed renewal for up to 60 days.
const RECOVERY_PERIOD_MS = 60 * DAY_MS;
const NOTIFICATION_RETENTION_MS = 30 * DAY_MS;
// Longer than the longest plan, so a replaced purchase is remembered until its own expiry.
const SUBSCRIPTION_RETENTION_MS = 400 * DAY_MS;

function getCutoff({ clock }: Context, ageMs: number): string {
  return new Date(clock.now().getTime() - ageMs).toISOString();
}

function findPurchaseKey(
  { db }: Context,
  subscriptionId: string,
): Promise<PurchaseKey | undefined> {
  return db
    .selectFrom('subscription')
    .select(['store', 'purchaseId'])
    .where('id', '=', subscriptionId)
    .executeTakeFirst();
}

/** Catches the changes whose notification was lost. */
async function enqueueRefreshes(context: BillingContext): Promise<void> {
  const { db, stores } = context;
  const subscriptions = await db
    .selectFrom('subscription')
    .select(['id', 'store'])
    .where('status', '!=', 'replaced')
    .where('expiresAt', '>', getCutoff(context, RECOVERY_PERIOD_MS))
    .execute();
  for (const { id } of subscriptions.filter(({ store }) => stores[store])) {
    await enqueueJob(
      db,
      refreshSubscriptionJob,
      { subscriptionId: id },
      { key: id },
    );
  }
}

async function pruneRows(context: Context): Promise<void> {
  await context.db
    .deleteFrom('storeNotification')
    .where('receivedAt', '<', getCutoff(context, NOTIFICATION_RETENTION_MS))
    .execute();
  await context.db
    .deleteFrom('subscription')
    .where('expiresAt', '<', getCutoff(context, SUBSCRIPTION_RETENTION_MS))
    .execute();
}

export function createBillingJobHandlers(
  context: BillingContext,
): JobHandler[] {
  return [
    createJobHandler(processNotificationJob, (payload) =>
      processNotification(context, payload),
    ),
    createJobHandler(refreshSubscriptionJob, async ({ subscriptionId }) => {
      const key = await findPurchaseKey(context, subscriptionId);
      if (key) await refreshPurchase(context, key);
    }),
    createJobHandler(acknowledgePurchaseJob, async ({ subscriptionId }) => {
      const key = await findPurchaseKey(context, subscriptionId);
      if (!key) return;
      await callStore(context, 'google_play', (store) =>
        store.acknowledgePurchase(key.purchaseId),
      );
    }),
    createJobHandler(maintainSubscriptionsJob, async () => {
      await enqueueRefreshes(context);
      await pruneRows(context);
    }),
  ];
}
