import type { Plan, Subscription } from '@tender-finder/domain/billing';
import { SECOND_MS } from '@tender-finder/domain/time';

export const STORE_TIMEOUT_MS = 10 * SECOND_MS;

/** A paid purchase, as its store describes it now. */
export interface StorePurchase {
  plan: Plan;
  status: Subscription['status'];
  expiresAt: Date;
  willRenew: boolean;
  /** The user id that the app attached when buying. */
  accountId?: string;
  /** The purchase that this one took the place of. */
  replacedPurchaseId?: string;
  needsAcknowledgement?: boolean;
}

/** Says only that a purchase changed. Its state is always read from the store. */
export interface StoreNotification {
  id: string;
  /** Undefined when the notification concerns no subscription of this app. */
  purchaseId: string | undefined;
}

/** Each method rejects only when the store cannot be asked. */
export interface Store {
  /** The app's page in the store. */
  listingUrl: string;
  /** Returns the purchase's id, or undefined for a receipt that is not this app's. */
  verifyReceipt(receipt: string): Promise<string | undefined>;
  /** Returns undefined when the store has no such purchase of one of our plans. */
  fetchPurchase(
    purchaseId: string,
  ): Promise<StorePurchase | 'pending' | undefined>;
}
