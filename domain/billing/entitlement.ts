import { MAX_PRODUCT_COUNT } from '../products';
import type { Mutation, Refusal } from '../sync';
import { HOUR_MS, type Instant } from '../time';
import type { PlanStatus } from './subscription';

/** The rows that a company on the free plan may hold, by entity name. */
export const FREE_LIMITS = { card: 5, document: 5, alertProfile: 1 } as const;
export type LimitedEntityName = keyof typeof FREE_LIMITS;
export const LIMITED_ENTITY_NAMES = Object.keys(
  FREE_LIMITS,
) as LimitedEntityName[];

export type PaidFeature =
  | 'fit'
  | 'referencePrices'
  | 'competitors'
  | 'declarations'
  | 'widgets'
  | 'overview'
  | 'bids';

const SUBSCRIBER_ENTITY_NAMES = new Set([
  'product',
  'itemChoice',
  'bidSheet',
  'bidItem',
]);

// Set above real use. They bound what one company can make a device download.
const HARD_CAPS: Partial<Record<string, number>> = {
  card: 10_000,
  document: 2000,
  alertProfile: 200,
  product: MAX_PRODUCT_COUNT,
};
const DEFAULT_HARD_CAP = 50_000;

const ENTITLEMENT_CACHE_MS = 72 * HOUR_MS;

export type RowCounts = Record<LimitedEntityName, number>;

export function isPaidStatus(status: PlanStatus): boolean {
  return status === 'active' || status === 'grace';
}

export function isLimitedEntityName(name: string): name is LimitedEntityName {
  return Object.hasOwn(FREE_LIMITS, name);
}

export function fitsFreeLimits(rowCounts: RowCounts): boolean {
  return LIMITED_ENTITY_NAMES.every(
    (name) => rowCounts[name] <= FREE_LIMITS[name],
  );
}

/** A company has the best status among its admins' subscriptions. */
export function findPayerStatus(
  adminStatuses: PlanStatus[],
): PlanStatus | undefined {
  return (['active', 'grace', 'expired'] as const).find((status) =>
    adminStatuses.includes(status),
  );
}

/** A company that loses its payer while over the free limits counts as expired. */
export function getStatusWithoutPayer(rowCounts: RowCounts): PlanStatus {
  return fitsFreeLimits(rowCounts) ? 'none' : 'expired';
}

export interface CompanyWrite extends Pick<Mutation, 'entity' | 'op'> {
  /** The company's rows of this entity before the write. Read only for a create. */
  rowCount: number;
}

/** The app calls this to predict a refusal, and the server to enforce it. */
export function findPlanRefusal(
  status: PlanStatus,
  { entity, op, rowCount }: CompanyWrite,
): Refusal | undefined {
  if (op === 'delete') return undefined;
  if (status === 'expired') return 'read_only';
  if (status === 'none' && SUBSCRIBER_ENTITY_NAMES.has(entity))
    return 'subscription_required';
  if (op === 'update') return undefined;
  if (
    status === 'none' &&
    isLimitedEntityName(entity) &&
    rowCount >= FREE_LIMITS[entity]
  )
    return 'limit_reached';
  return rowCount >= (HARD_CAPS[entity] ?? DEFAULT_HARD_CAP)
    ? 'cap_reached'
    : undefined;
}

/** Whether a subscription would lift this refusal. */
export function isPaywallRefusal(refusal: Refusal | undefined): boolean {
  return (
    refusal === 'limit_reached' ||
    refusal === 'subscription_required' ||
    refusal === 'read_only'
  );
}

/** Whether a device may still rely on the entitlement that it read at `checkedAt`. */
export function isEntitlementFresh(checkedAt: Instant, now: Date): boolean {
  // The absolute value keeps a clock that was set back from extending the cache without end.
  return (
    Math.abs(now.getTime() - Date.parse(checkedAt)) <= ENTITLEMENT_CACHE_MS
  );
}
