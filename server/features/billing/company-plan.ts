import { commonProblems, type Endpoint } from '@tender-finder/domain/api';
import {
  billingProblems,
  findPlanRefusal,
  findPayerStatus,
  fitsFreeLimits,
  getStatusWithoutPayer,
  isPaidStatus,
  type PlanStatus,
  type RowCounts,
} from '@tender-finder/domain/billing';
import type { Refusal } from '@tender-finder/domain/sync';
import type { Instant } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { type CompanyScope, ProblemError } from '../../platform/http';
import { PREPARED } from '../../platform/prepared-statements';
import type { Write, WriteContext } from '../sync';
import { getCurrentStatus } from './subscription-queries';

type AdminSubscription = Parameters<typeof getCurrentStatus>[0] & {
  joinedAt: Instant;
  chosenAt: Instant | null;
};

async function countRows(
  db: Database,
  companyId: string,
  entityName: string,
): Promise<number> {
  const { rowCount } = await db
    .selectFrom('syncRow')
    .select((eb) => eb.fn.countAll<number>().as('rowCount'))
    .where('scopeId', '=', companyId)
    .where('entity', '=', entityName)
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
  return rowCount;
}

async function countLimitedRows(
  db: Database,
  companyId: string,
): Promise<RowCounts> {
  return {
    card: await countRows(db, companyId, 'card'),
    document: await countRows(db, companyId, 'document'),
    alertProfile: await countRows(db, companyId, 'alertProfile'),
  };
}

/**
 * The statuses of the admins' subscriptions, without those that ended before
 * the admin joined or before the company chose the free plan.
 */
async function listAdminStatuses(
  { db, clock }: Context,
  companyId: string,
): Promise<PlanStatus[]> {
  const { rows } = await sql<AdminSubscription>`${PREPARED}
    SELECT status, expires_at, will_renew, membership.created_at AS joined_at, chosen_at
    FROM membership JOIN subscription USING (user_id)
    LEFT JOIN free_plan_choice USING (company_id)
    WHERE company_id = ${companyId} AND role = 'admin' AND status <> 'replaced'`.execute(
    db,
  );
  return rows.flatMap(({ joinedAt, chosenAt, ...subscription }) => {
    const status = getCurrentStatus(subscription, clock.now());
    const { expiresAt } = subscription;
    const isSettled =
      expiresAt < joinedAt || (chosenAt !== null && expiresAt <= chosenAt);
    return status === 'expired' && isSettled ? [] : status;
  });
}

export async function getPlanStatus(
  context: Context,
  companyId: string,
): Promise<PlanStatus> {
  return (
    findPayerStatus(await listAdminStatuses(context, companyId)) ??
    getStatusWithoutPayer(await countLimitedRows(context.db, companyId))
  );
}

export async function isCompanyPaid(
  context: Context,
  companyId: string,
): Promise<boolean> {
  return (await listAdminStatuses(context, companyId)).some(isPaidStatus);
}

export async function requireSubscription(
  context: Context,
  { companyId }: CompanyScope,
  { allowsExpiredPlan }: Pick<Endpoint, 'allowsExpiredPlan'> = {},
): Promise<void> {
  const isAllowed = allowsExpiredPlan
    ? (await getPlanStatus(context, companyId)) !== 'none'
    : await isCompanyPaid(context, companyId);
  if (!isAllowed) {
    throw new ProblemError(
      commonProblems.subscriptionRequired,
      `Company ${companyId} has no subscribed admin`,
    );
  }
}

/** A sync write guard. It counts under the scope's lock, so concurrent creates cannot pass a limit. */
export async function checkPlanLimits(
  context: WriteContext,
  { entity, op }: Pick<Write, 'entity' | 'op'>,
): Promise<Refusal | undefined> {
  const { db, scope } = context;
  if (scope.kind !== 'company') return undefined;
  return findPlanRefusal(await getPlanStatus(context, scope.id), {
    entity: entity.name,
    op,
    rowCount: op === 'create' ? await countRows(db, scope.id, entity.name) : 0,
  });
}

export async function chooseFreePlan(
  { db, clock }: Context,
  { companyId }: CompanyScope,
): Promise<void> {
  const rowCounts = await countLimitedRows(db, companyId);
  if (!fitsFreeLimits(rowCounts)) {
    throw new ProblemError(
      billingProblems.overFreeLimits,
      `Row counts ${JSON.stringify(rowCounts)} exceed the free limits`,
    );
  }
  const chosenAt = clock.now();
  await db
    .insertInto('freePlanChoice')
    .values({ companyId, chosenAt })
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet({ chosenAt }),
    )
    .execute();
}
