import { sql } from 'kysely';
import {
  type PurchaseKey,
  type SavedPurchase,
  savePurchase,
} from './save-purchase';
import { type BillingContext, callStore } from './stores';

/** Reads a purchase from its store and records it. Nothing else grants access. */
export async function refreshPurchase(
  context: BillingContext,
  key: PurchaseKey,
  claimantId?: string,
): Promise<SavedPurchase | 'pending' | undefined> {
  const { readNumber } = await context.db
    .selectNoFrom(sql<number>`nextval('store_read_number')`.as('readNumber'))
    .executeTakeFirstOrThrow();
  const purchase = await callStore(context, key.store, (store) =>
    store.fetchPurchase(key.purchaseId),
  );
  if (purchase === undefined || purchase === 'pending') return purchase;
  return savePurchase(context, { ...key, ...purchase, readNumber }, claimantId);
}
