import { commonProblems } from '@tender-finder/domain/api';
import type { StoreName } from '@tender-finder/domain/billing';
import type { Context } from '../../platform/context';
import { ProblemError } from '../../platform/http';
import { enqueueJob } from '../../platform/jobs';
import { processNotificationJob } from './job-definitions';
import { refreshPurchase } from './refresh-purchase';
import type { StoreNotification } from './store';
import type { BillingContext } from './stores';

/** Queues one job for a verified notification, however often the store repeats it. */
export async function receiveNotification(
  { db, clock }: Context,
  store: StoreName,
  notification: StoreNotification | undefined,
): Promise<void> {
  if (!notification) {
    throw new ProblemError(
      commonProblems.unauthenticated,
      `The notification is not signed by ${store} for this app`,
    );
  }
  const { id, purchaseId } = notification;
  if (!purchaseId) return;

  await db.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto('storeNotification')
      .values({ store, id, purchaseId, receivedAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted)
      await enqueueJob(transaction, processNotificationJob, { store, id });
  });
}

export async function processNotification(
  context: BillingContext,
  { store, id }: { store: StoreName; id: string },
): Promise<void> {
  const notification = await context.db
    .selectFrom('storeNotification')
    .select('purchaseId')
    .where((eb) => eb.and({ store, id }))
    .executeTakeFirst();
  const purchaseId = notification?.purchaseId;
  if (!purchaseId) return;

  await refreshPurchase(context, { store, purchaseId });
  // The row outlives the account, so it must not keep pointing at a purchase.
  await context.db
    .updateTable('storeNotification')
    .set({ purchaseId: null })
    .where((eb) => eb.and({ store, id }))
    .execute();
}
