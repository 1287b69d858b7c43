import Big from 'big.js';
import type { Role } from '../companies';
import type { Entitlements } from './api';
import { isPaidStatus } from './entitlement';
import { type Plan, PLAN_MONTH_COUNTS, type StoreName } from './subscription';

export type PurchaseRestriction =
  'store_unavailable' | 'other_store' | 'not_admin';

/** Why paying in `store` would give the user nothing. `role` is theirs in the company on screen. */
export function findPurchaseRestriction(
  { availableStores, subscription }: Entitlements,
  store: StoreName,
  role: Role | undefined,
): PurchaseRestriction | undefined {
  if (!availableStores.some(({ name }) => name === store))
    return 'store_unavailable';
  if (
    subscription &&
    isPaidStatus(subscription.status) &&
    subscription.store !== store
  )
    return 'other_store';
  return role === 'member' ? 'not_admin' : undefined;
}

/** The saving over paying monthly, rounded down so that it is never overstated. */
export function getSavingsPercent(
  plan: Plan,
  price: number,
  monthlyPrice: number,
): number {
  const fullPrice = new Big(monthlyPrice).times(PLAN_MONTH_COUNTS[plan]);
  return fullPrice
    .minus(price)
    .times(100)
    .div(fullPrice)
    .round(0, Big.roundDown)
    .toNumber();
}
