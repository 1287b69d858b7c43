import { commonProblems } from '@tender-finder/domain/api';
import type { Context } from '../../platform/context';
import { type CompanyScope, ProblemError } from '../../platform/http';

/** A company is paid while any of its admins is. */
export async function requireSubscription(
  { db, clock }: Context,
  { companyId }: CompanyScope,
): Promise<void> {
  const payer = await db
    .selectFrom('membership')
    .innerJoin('subscription', 'subscription.userId', 'membership.userId')
    .select('membership.userId')
    .where('companyId', '=', companyId)
    .where('role', '=', 'admin')
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirst();
  if (!payer) {
    throw new ProblemError(
      commonProblems.subscriptionRequired,
      `Company ${companyId} has no subscribed admin`,
    );
  }
}
