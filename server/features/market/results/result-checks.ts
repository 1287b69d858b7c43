import {
  addDays,
  type CalendarDate,
  type Clock,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../../platform/context';
import type { Database } from '../../../platform/database';
import type { ResultScope } from '../tables';

const BATCH_SIZE = 10_000;
/** What the pace has not reached this long after the source listed it is given up. */
const MAX_BACKLOG_DAYS = 30;

/** A tender that the source has changed since its results were last loaded. */
export interface DueCheck {
  tenderId: number;
  scope: ResultScope;
  revision: number;
}

function getBacklogStart(clock: Clock): CalendarDate {
  return addDays(toBrasiliaDate(clock.now()), -MAX_BACKLOG_DAYS);
}

async function listDueChecks(
  { db, clock }: Context,
  scope: ResultScope,
  revision: RawBuilder<unknown>,
  condition: RawBuilder<unknown>,
): Promise<DueCheck[]> {
  const { rows } = await sql<DueCheck>`
    SELECT id AS tender_id, ${scope}::text AS scope, ${revision} AS revision
    FROM tender JOIN ingest_tender ON tender_id = id
    LEFT JOIN result_check AS checked ON checked.tender_id = id AND scope = ${scope}
    WHERE ${condition} AND status <> 'withdrawn'
      AND ${revision} > coalesce(checked_revision, 0)
      AND (checked.failed_at IS NULL
        OR checked.failed_at + 2 ^ checked.failure_count * interval '2 minutes' <= ${clock.now()})
    ORDER BY source_updated_at DESC, id LIMIT ${BATCH_SIZE}`.execute(db);
  return rows;
}

/** Ingest keeps a tracked tender's items current, and they say which have a result. */
export function listDueTrackedChecks(
  context: Context,
  trackedTenderIds: number[],
): Promise<DueCheck[]> {
  return listDueChecks(
    context,
    'tracked',
    sql`loaded_revision`,
    sql`id = ANY(${trackedTenderIds})
      AND EXISTS (SELECT FROM tender_item WHERE tender_id = id AND has_result)`,
  );
}

/** A tender that changes after closing has most likely received results. */
export function listDueProductChecks(context: Context): Promise<DueCheck[]> {
  return listDueChecks(
    context,
    'products',
    sql`revision`,
    sql`seen_on >= ${getBacklogStart(context.clock)}
      AND source_updated_at >= coalesce(proposal_close_at, published_at)`,
  );
}

export async function recordCheckDone(
  db: Database,
  { tenderId, scope, revision }: DueCheck,
  { isSkipped }: { isSkipped: boolean },
): Promise<void> {
  const outcome = {
    checkedRevision: revision,
    isSkipped,
    failureCount: 0,
    failedAt: null,
  };
  await db
    .insertInto('resultCheck')
    .values({ tenderId, scope, ...outcome })
    .onConflict((conflict) =>
      conflict.columns(['tenderId', 'scope']).doUpdateSet(outcome),
    )
    .execute();
}

export async function recordCheckFailure(
  { db, clock }: Context,
  { tenderId, scope }: DueCheck,
): Promise<void> {
  const failedAt = clock.now();
  await db
    .insertInto('resultCheck')
    .values({ tenderId, scope, failureCount: 1, failedAt })
    .onConflict((conflict) =>
      conflict.columns(['tenderId', 'scope']).doUpdateSet({
        failureCount: sql`result_check.failure_count + 1`,
        failedAt,
      }),
    )
    .execute();
}

/** Lets the products that companies have added since then find recent results. */
export async function reopenSkippedChecks({
  db,
  clock,
}: Context): Promise<void> {
  await sql`
    DELETE FROM result_check USING ingest_tender
    WHERE is_skipped AND ingest_tender.tender_id = result_check.tender_id
      AND source_updated_at >= ${getBacklogStart(clock)}`.execute(db);
}
