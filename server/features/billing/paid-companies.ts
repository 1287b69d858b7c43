import { isPaidStatus } from '@tender-finder/domain/billing';
import type { Context } from '../../platform/context';
import { getCurrentStatus } from './subscription-queries';

/** `isCompanyPaid` for many companies, in one query. */
export async function findPaidCompanyIds(
  { db, clock }: Context,
  companyIds: string[],
): Promise<Set<string>> {
  const subscriptions = await db
    .selectFrom('membership')
    .innerJoin('subscription', 'subscription.userId', 'membership.userId')
    .select(['companyId', 'status', 'expiresAt', 'willRenew'])
    .where((eb) => eb('companyId', '=', eb.fn.any(eb.val(companyIds))))
    .where('role', '=', 'admin')
    .execute();
  const now = clock.now();
  return new Set(
    subscriptions
      .filter((subscription) =>
        isPaidStatus(getCurrentStatus(subscription, now)),
      )
      .map(({ companyId }) => companyId),
  );
}
