import {
  billingProblems,
  type StoreName,
  type Subscription,
} from '@tender-finder/domain/billing';
import { MINUTE_MS } from '@tender-finder/domain/time';
import { ProblemError } from '../../platform/http';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { refreshPurchase } from './refresh-purchase';
import { type BillingContext, callStore } from './stores';

// Each verification spends the app's quota at the store.
const VERIFICATION_LIMIT: RateLimit = {
  name: 'verify_purchase',
  maxCount: 60,
  windowMs: 10 * MINUTE_MS,
};

export async function verifyPurchase(
  context: BillingContext,
  userId: string,
  { store, receipt }: { store: StoreName; receipt: string },
): Promise<Subscription['status'] | 'pending'> {
  await consumeRateLimit(context, VERIFICATION_LIMIT, userId);
  const purchaseId = await callStore(context, store, (adapter) =>
    adapter.verifyReceipt(receipt),
  );
  const purchase =
    purchaseId &&
    (await refreshPurchase(context, { store, purchaseId }, userId));
  if (!purchase) {
    throw new ProblemError(
      billingProblems.invalidReceipt,
      `Store ${store} does not confirm the receipt`,
    );
  }
  if (purchase === 'pending') return purchase;
  if (purchase.userId !== userId) {
    throw new ProblemError(
      billingProblems.purchaseOfOtherAccount,
      'The purchase belongs to another account',
    );
  }
  return purchase.status;
}
