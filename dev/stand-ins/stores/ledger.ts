import { randomInt } from 'node:crypto';
import {
  type Plan,
  PLAN_MONTH_COUNTS,
  type StoreName,
} from '@tender-finder/domain/billing';
import { type Clock, DAY_MS } from '@tender-finder/domain/time';

export const APPLICATION_ID = 'test.exemplo.editalavista';

const MONTH_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 16 * DAY_MS;

export interface LedgerPurchase {
  /** Apple's originalTransactionId or Google's purchase token. */
  id: string;
  store: StoreName;
  applicationId: string;
  accountId?: string;
  plan: Plan;
  state: 'pending' | 'active' | 'grace' | 'on_hold' | 'expired' | 'refunded';
  expiresAtMs: number;
  willRenew: boolean;
  isAcknowledged: boolean;
  replacedId?: string;
}

export type PurchaseDraft = Pick<LedgerPurchase, 'store' | 'plan'> &
  Partial<LedgerPurchase>;

export const PURCHASE_EVENTS = [
  'renew',
  'cancel',
  'grace',
  'hold',
  'expire',
  'refund',
] as const;
export type PurchaseEvent = (typeof PURCHASE_EVENTS)[number];

function getPeriodEndMs(startMs: number, plan: Plan): number {
  return startMs + PLAN_MONTH_COUNTS[plan] * MONTH_MS;
}

function getEventChanges(
  { plan, expiresAtMs }: LedgerPurchase,
  event: PurchaseEvent,
  nowMs: number,
): Partial<LedgerPurchase> {
  switch (event) {
    case 'renew':
      return {
        state: 'active',
        willRenew: true,
        expiresAtMs: getPeriodEndMs(Math.max(nowMs, expiresAtMs), plan),
      };
    case 'cancel':
      return { willRenew: false };
    case 'grace':
      return { state: 'grace', expiresAtMs: nowMs + GRACE_PERIOD_MS };
    case 'hold':
      return { state: 'on_hold', expiresAtMs: nowMs };
    case 'expire':
      return { state: 'expired', willRenew: false, expiresAtMs: nowMs };
    case 'refund':
      return { state: 'refunded', willRenew: false, expiresAtMs: nowMs };
  }
}

/** What the two stores have sold. */
export function createLedger(clock: Clock) {
  const purchases: LedgerPurchase[] = [];
  return {
    listPurchases: (): readonly LedgerPurchase[] => purchases,

    /** Like the real stores, it hides other apps' purchases from this app's credentials. */
    findPurchase: (store: StoreName, id: string): LedgerPurchase | undefined =>
      purchases.find(
        (purchase) =>
          purchase.store === store &&
          purchase.id === id &&
          purchase.applicationId === APPLICATION_ID,
      ),

    addPurchase(draft: PurchaseDraft): LedgerPurchase {
      const purchase: LedgerPurchase = {
        id: String(randomInt(1e13, 1e14)),
        applicationId: APPLICATION_ID,
        state: 'active',
        expiresAtMs: getPeriodEndMs(clock.now().getTime(), draft.plan),
        willRenew: true,
        isAcknowledged: false,
        ...draft,
      };
      purchases.push(purchase);
      return purchase;
    },

    applyEvent(purchase: LedgerPurchase, event: PurchaseEvent): void {
      Object.assign(
        purchase,
        getEventChanges(purchase, event, clock.now().getTime()),
      );
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
