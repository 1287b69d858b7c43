import { z } from 'zod';
import type { Database } from '../../platform/database';
import { defineJob, enqueueSingleRun } from '../../platform/jobs';

const emptyPayloadSchema = z.object({});

export const ingestJob = defineJob({
  name: 'ingest_lists',
  payloadSchema: emptyPayloadSchema,
  schedule: '*/30 * * * *',
  queueName: 'ingest_lists',
});

export const queuedDetailsJob = defineJob({
  name: 'ingest_queued_details',
  payloadSchema: emptyPayloadSchema,
  // Storing a header starts this job; the schedule picks up the retries.
  schedule: '*/5 * * * *',
  queueName: 'ingest_queued_details',
});

export const openedDetailsJob = defineJob({
  name: 'ingest_opened_details',
  payloadSchema: z.object({ tenderId: z.int() }),
  // One at a time, so that an outage cannot occupy every worker.
  queueName: 'ingest_opened_details',
  maxAttempts: 3,
});

export const unlistedTendersJob = defineJob({
  name: 'ingest_unlisted_tenders',
  payloadSchema: emptyPayloadSchema,
  queueName: 'ingest_unlisted_tenders',
});

export const pruneJob = defineJob({
  name: 'ingest_prune',
  payloadSchema: emptyPayloadSchema,
  schedule: '40 6 * * *',
});

/** Starts a run without waiting for the schedule. */
export function enqueueIngestRun(db: Database): Promise<void> {
  return enqueueSingleRun(db, ingestJob);
}
