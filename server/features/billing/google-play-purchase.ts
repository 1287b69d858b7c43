import { planSchema } from '@tender-finder/domain/billing';
import { z } from 'zod';
import type { StorePurchase } from './store';

// A cancelled subscription runs until its expiry time. On hold, paused and
// expired (which covers revocation) grant nothing.
const STATUSES = new Map<string, StorePurchase['status'] | 'pending'>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'grace'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
]);

const accountIdentifiersSchema = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  /** Names the account of a resubscription made in the Play Store, until it is acknowledged. */
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent while the item has never been paid for. */
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
    }),
  ),
});

/** Reads a `SubscriptionPurchaseV2` resource. */
export function parseGooglePlayPurchase(
  json: unknown,
): StorePurchase | 'pending' | undefined {
  const purchase = subscriptionPurchaseSchema.parse(json);
  const status = STATUSES.get(purchase.subscriptionState) ?? 'expired';
  if (status === 'pending') return status;
  if (
    purchase.subscriptionState ===
    'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'
  )
    return undefined;

  // A deferred plan change lists both the old and the new product.
  const [item] = purchase.lineItems.sort(
    (left, right) =>
      Number(right.expiryTime ?? 0) - Number(left.expiryTime ?? 0),
  );
  const plan = planSchema.safeParse(item?.productId).data;
  if (!plan || !item?.expiryTime) return undefined;

  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    plan,
    status,
    expiresAt: item.expiryTime,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    accountId: identifiers?.obfuscatedExternalAccountId,
    replacedPurchaseId: purchase.linkedPurchaseToken,
    needsAcknowledgement:
      status !== 'expired' &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
