import { SECOND_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import type { Database } from '../../../platform/database';
import { defineJob, enqueueJob } from '../../../platform/jobs';
import { rebuildSuggestions } from '../suggestions';

export const maintainIndexJob = defineJob({
  name: 'maintain_search_index',
  payloadSchema: z.object({}),
  schedule: '20 * * * *',
  queueName: 'search_index',
});

// Gathers the batches of one ingest run into a few maintenance runs.
const MAINTENANCE_DELAY_MS = 20 * SECOND_MS;

export async function requestMaintenance(db: Database): Promise<void> {
  // Enqueueing locks the pending job until commit. Whoever holds this lock is
  // enqueueing it already, so other transactions need not wait to do the same.
  const { rows } = await sql<{ isLocked: boolean }>`
    SELECT pg_try_advisory_xact_lock(hashtext(${maintainIndexJob.name})) AS is_locked`.execute(
    db,
  );
  if (!rows[0]?.isLocked) return;
  await enqueueJob(
    db,
    maintainIndexJob,
    {},
    { key: 'changed', delayMs: MAINTENANCE_DELAY_MS },
  );
}

async function pruneClosedTenders({ db, clock }: Context): Promise<void> {
  // A locked tender is being reindexed. The next run takes it if it is still closed.
  await sql`
    DELETE FROM search_tender
    WHERE proposal_close_at <= ${clock.now()} AND tender_id IN (
      SELECT id FROM tender JOIN search_tender indexed ON tender_id = id
      WHERE indexed.proposal_close_at <= ${clock.now()}
      FOR NO KEY UPDATE OF tender SKIP LOCKED
    )`.execute(db);
}

export async function maintainIndex(context: Context): Promise<void> {
  await pruneClosedTenders(context);
  await rebuildSuggestions(context.db);
  // Index-only scans need a current visibility map, and autovacuum waits for
  // a fifth of the table to change.
  await sql`
    VACUUM (ANALYZE, SKIP_LOCKED, TRUNCATE false)
    search_tender, search_posting, search_suggestion`.execute(context.db);
}
