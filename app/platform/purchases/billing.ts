import type { Plan, StoreName } from '@tender-finder/domain/billing';

export interface PlanOffer {
  plan: Plan;
  /** The amount billed each period, as the store formats it. */
  displayPrice: string;
  price: number | undefined;
}

export interface StorePurchase {
  receipt: string;
  /** Tells the store that the server has recorded the purchase. */
  finish(): Promise<void>;
}

/** `pending`: the store awaits a boleto, a Pix transfer or someone's approval. */
export type PurchaseResult = StorePurchase | 'pending' | 'cancelled';

/** The device's app store. Methods reject with a `UserFacingError`. */
export interface Billing {
  store: StoreName;
  /** Where the user changes or cancels a subscription. */
  managementUrl: string;
  listOffers(): Promise<PlanOffer[]>;
  /** The store keeps `accountId` with the purchase and reports it to the server. */
  purchasePlan(plan: Plan, accountId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restorePurchases(): Promise<StorePurchase[] | 'cancelled'>;
  /** Purchases that were paid for and not yet finished. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Calls `listener` when the store completes a purchase. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
