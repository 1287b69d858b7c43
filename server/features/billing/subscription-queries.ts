import { isPaidStatus, type Subscription } from '@tender-finder/domain/billing';
import { DAY_MS } from '@tender-finder/domain/time';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database';

type SubscriptionRow = Selectable<Tables['subscription']>;

// Covers a renewal whose notification is late or lost, until the daily refresh finds it.
const RENEWAL_LEEWAY_MS = 2 * DAY_MS;

/** Access ends with time, even if the store is never heard from again. */
export function getCurrentStatus(
  {
    status,
    expiresAt,
    willRenew,
  }: Pick<SubscriptionRow, 'status' | 'expiresAt' | 'willRenew'>,
  now: Date,
): Subscription['status'] {
  const leewayMs = status === 'active' && willRenew ? RENEWAL_LEEWAY_MS : 0;
  const hasEnded = Date.parse(expiresAt) + leewayMs <= now.getTime();
  return status === 'replaced' || hasEnded ? 'expired' : status;
}

/** The user's paid subscription that lasts longest, or else the last to expire. */
export async function findSubscription(
  { db, clock }: Context,
  userId: string,
): Promise<Subscription | undefined> {
  const rows = await db
    .selectFrom('subscription')
    .select(['plan', 'status', 'expiresAt', 'store', 'willRenew'])
    .where('userId', '=', userId)
    .where('status', '!=', 'replaced')
    .orderBy('expiresAt', 'desc')
    .execute();
  const subscriptions = rows.map((row) => ({
    ...row,
    status: getCurrentStatus(row, clock.now()),
  }));
  return (
    subscriptions.find(({ status }) => isPaidStatus(status)) ?? subscriptions[0]
  );
}
