import {
  type Plan,
  verifyPurchaseEndpoint,
} from '@tender-finder/domain/billing';
import { SECOND_MS } from '@tender-finder/domain/time';
import { action, makeObservable, observable } from 'mobx';
import pLimit from 'p-limit';
import type { ApiClient } from '../../platform/api/api-client';
import { isApiUnavailable } from '../../platform/api/errors';
import type { Billing, StorePurchase } from '../../platform/purchases/billing';
import type { EntitlementStore } from './entitlement-store';

// The server waits for the store before it answers.
const VERIFICATION_TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;

/** `unconfirmed`: paid for, but the server could not be told yet. */
export type PurchaseOutcome =
  'subscribed' | 'pending' | 'unconfirmed' | 'cancelled' | 'not_found';

const OUTCOMES = {
  active: 'subscribed',
  grace: 'subscribed',
  pending: 'pending',
  expired: 'not_found',
} as const;

interface PurchaseDependencies {
  api: ApiClient;
  billing: Billing;
  entitlementStore: EntitlementStore;
  userId: string;
}

/**
 * Carries the store's receipts to the server. A purchase is finished only after
 * the server has recorded it, so the store itself keeps the retry queue.
 */
export class PurchaseStore {
  hasUnconfirmedPurchase = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;
  // The store also reports the purchase in progress as an event.
  private readonly runInOrder = pLimit(1);

  constructor(private readonly dependencies: PurchaseDependencies) {
    makeObservable<this, 'setUnconfirmed'>(this, {
      hasUnconfirmedPurchase: observable,
      setUnconfirmed: action,
    });
  }

  get billing(): Billing {
    return this.dependencies.billing;
  }

  start(): void {
    this.unsubscribe = this.billing.subscribe(
      () => void this.submitUnfinishedPurchases(),
    );
    void this.submitUnfinishedPurchases();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    clearTimeout(this.retryTimer);
  }

  purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
    return this.runInOrder(async () => {
      const result = await this.billing.purchasePlan(
        plan,
        this.dependencies.userId,
      );
      return typeof result === 'string' ? result : this.submitPurchase(result);
    });
  }

  restorePurchases(): Promise<PurchaseOutcome> {
    return this.runInOrder(async () => {
      const purchases = await this.billing.restorePurchases();
      if (purchases === 'cancelled') return purchases;
      const outcomes = await Promise.all(
        purchases.map((purchase) => this.submitPurchase(purchase)),
      );
      return outcomes.find((outcome) => outcome !== 'not_found') ?? 'not_found';
    });
  }

  /** Never rejects: what fails stays unfinished, and is listed again next time. */
  submitUnfinishedPurchases(): Promise<void> {
    return this.runInOrder(async () => {
      const purchases = await this.billing
        .listUnfinishedPurchases()
        .catch(() => []);
      if (purchases.length === 0) this.setUnconfirmed(false);
      await Promise.allSettled(
        purchases.map((purchase) => this.submitPurchase(purchase)),
      );
    });
  }

  private async submitPurchase(
    purchase: StorePurchase,
  ): Promise<PurchaseOutcome> {
    const { api, entitlementStore } = this.dependencies;
    try {
      const { status } = await api.call(
        verifyPurchaseEndpoint,
        { body: { store: this.billing.store, receipt: purchase.receipt } },
        { timeoutMs: VERIFICATION_TIMEOUT_MS },
      );
      // Access is granted by now, so a failure to finish is only retried later.
      if (status !== 'pending')
        await Promise.allSettled([
          purchase.finish(),
          entitlementStore.refresh(),
        ]);
      this.setUnconfirmed(false);
      return OUTCOMES[status];
    } catch (error) {
      this.setUnconfirmed(isApiUnavailable(error));
      if (!isApiUnavailable(error)) throw error;
      return 'unconfirmed';
    }
  }

  private setUnconfirmed(isUnconfirmed: boolean): void {
    this.hasUnconfirmedPurchase = isUnconfirmed;
    clearTimeout(this.retryTimer);
    if (isUnconfirmed && this.unsubscribe)
      this.retryTimer = setTimeout(
        () => void this.submitUnfinishedPurchases(),
        RETRY_DELAY_MS,
      );
  }
}
