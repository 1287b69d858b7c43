import { isPaidStatus, type Subscription } from '@tender-finder/domain/billing';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database';

type SubscriptionRow = Selectable<Tables['subscription']>;

/** Access ends at `expiresAt` even if the store's notification never arrives. */
export function getCurrentStatus(
  { status, expiresAt }: Pick<SubscriptionRow, 'status' | 'expiresAt'>,
  now: Date,
): Subscription['status'] {
  return status === 'replaced' || new Date(expiresAt) <= now
    ? 'expired'
    : status;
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
