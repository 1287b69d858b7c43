import { isTenderOpen } from '@tender-finder/domain/tenders';
import { HOUR_MS, MINUTE_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { enqueueJob, enqueueSingleRun, isJobQueued } from '../../platform/jobs';
import { type RateLimit, tryConsumeRateLimit } from '../../platform/rate-limit';
import type { StoredTender } from '../tenders';
import type { IngestContext } from './context';
import { openedDetailsJob, queuedDetailsJob } from './job-definitions';
import { findTrackedControlNumbers } from './listeners';
import { getFirstStartInstant } from './state';

const QUEUE_PRIORITIES = { tracked: 1, recent: 2, firstLoad: 3 };
/** With a backoff that doubles from two minutes, the retries span 17 hours. */
const MAX_FAILURES = 10;
const OPENED_RETRY_DELAY_MS = MINUTE_MS;

/** A tender whose stored items and attachments are older than its header. */
export interface StaleTender {
  tenderId: number;
  controlNumber: string;
  revision: number;
  failureCount: number;
}

function selectStaleTenders(db: Database) {
  return db
    .selectFrom('ingestTender')
    .innerJoin('tender', 'tender.id', 'ingestTender.tenderId')
    .select(['tenderId', 'controlNumber', 'revision', 'failureCount'])
    .whereRef('loadedRevision', '<', 'revision')
    .where('status', '<>', 'withdrawn');
}

/** Skips a tender that has just failed: the app polls while items are missing. */
export function findStaleTender(
  { db, clock }: Context,
  tenderId: number,
): Promise<StaleTender | undefined> {
  const retryCutoff = new Date(clock.now().getTime() - OPENED_RETRY_DELAY_MS);
  return selectStaleTenders(db)
    .where('tenderId', '=', tenderId)
    .where(sql<boolean>`(failed_at IS NULL OR failed_at <= ${retryCutoff})`)
    .executeTakeFirst();
}

export function listDueTenders(
  { db, clock }: Context,
  limit: number,
): Promise<StaleTender[]> {
  return selectStaleTenders(db)
    .where('queuePriority', 'is not', null)
    .where(
      sql<boolean>`(failed_at IS NULL OR failed_at + 2 ^ failure_count * interval '1 minute' <= ${clock.now()})`,
    )
    .orderBy('queuePriority')
    .orderBy('tenderId')
    .limit(limit)
    .execute();
}

/** Queues the open and the tracked tenders. The others load when a user opens them. */
export async function queueTenderDetails(
  { clock, ingestListeners }: IngestContext,
  tx: Database,
  tenders: StoredTender[],
): Promise<void> {
  const trackedNumbers = await findTrackedControlNumbers(
    tx,
    ingestListeners,
    tenders,
  );
  const firstStartedAt = await getFirstStartInstant(tx);

  function getQueuePriority(tender: StoredTender): number | null {
    if (trackedNumbers.has(tender.controlNumber))
      return QUEUE_PRIORITIES.tracked;
    if (!isTenderOpen(tender, clock.now())) return null;
    return tender.publishedAt >= firstStartedAt
      ? QUEUE_PRIORITIES.recent
      : QUEUE_PRIORITIES.firstLoad;
  }

  await sql`
    UPDATE ingest_tender SET queue_priority = queued.priority
    FROM unnest(
      ${tenders.map((tender) => tender.id)}::integer[],
      ${tenders.map(getQueuePriority)}::smallint[]
    ) AS queued (id, priority)
    WHERE tender_id = queued.id`.execute(tx);
  await enqueueSingleRun(tx, queuedDetailsJob);
}

// Everyone shares PNCP's 3,400 calls an hour, and a tender takes two or more.
const PRIORITY_LOADS_BY_USER: RateLimit = {
  name: 'priority_loads_by_user',
  maxCount: 300,
  windowMs: HOUR_MS,
};

/** Loads the details of a tender that a user has opened, ahead of the queue. */
export async function requestTenderDetails(
  context: Context,
  tender: StoredTender,
  userId: string,
): Promise<void> {
  const { db } = context;
  if (tender.itemCount === null) {
    // A header stored by a backfill has no ingest row yet.
    await db
      .insertInto('ingestTender')
      .values({ tenderId: tender.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (!(await findStaleTender(context, tender.id))) return;
  // The app polls while it waits, and only its first request counts.
  const key = String(tender.id);
  if (await isJobQueued(db, openedDetailsJob, key)) return;
  if (!(await tryConsumeRateLimit(context, PRIORITY_LOADS_BY_USER, userId)))
    return;
  await enqueueJob(
    db,
    openedDetailsJob,
    { tenderId: tender.id },
    { key, priority: -1 },
  );
}

export async function listLoadedRevisions(
  tx: Database,
  tenderIds: number[],
): Promise<Map<number, number>> {
  const rows = await tx
    .selectFrom('ingestTender')
    .select(['tenderId', 'loadedRevision'])
    .where((eb) => eb('tenderId', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
  return new Map(rows.map((row) => [row.tenderId, row.loadedRevision]));
}

/** The tender stays queued if the source changed it again during the download. */
export async function recordDetailsLoaded(
  tx: Database,
  { tenderId, revision }: StaleTender,
): Promise<void> {
  await tx
    .updateTable('ingestTender')
    .set({
      loadedRevision: revision,
      queuePriority: sql`CASE WHEN revision > ${revision} THEN queue_priority END`,
      failureCount: 0,
      failedAt: null,
    })
    .where('tenderId', '=', tenderId)
    .execute();
}

export async function recordDetailsFailure(
  tx: Database,
  tenderId: number,
  failedAt: Date,
): Promise<void> {
  await tx
    .updateTable('ingestTender')
    .set({
      failedAt,
      failureCount: sql`least(failure_count + 1, ${MAX_FAILURES})`,
      queuePriority: sql`CASE WHEN failure_count + 1 < ${MAX_FAILURES} THEN queue_priority END`,
    })
    .where('tenderId', '=', tenderId)
    .execute();
}
