import type { Database } from '../database';
import { createJobHandler, enqueueJob, type Job, type JobHandler } from './job';

/** A job without a payload: it finds its work in the database. */
export type SingletonJob = Job<Record<string, never>>;

/** Uses the key of scheduled runs, so that a job is never pending twice. */
export function enqueueSingleRun(
  db: Database,
  job: SingletonJob,
  delayMs = 0,
): Promise<void> {
  return enqueueJob(db, job, {}, { key: 'scheduled', delayMs });
}

/** A shutdown is not a failure: the job is queued again for the next worker. */
export function createResumableHandler(
  db: Database,
  job: SingletonJob,
  runJob: (signal: AbortSignal) => Promise<void>,
): JobHandler {
  return createJobHandler(job, async (_payload, { signal }) => {
    try {
      await runJob(signal);
    } catch (error) {
      if (!signal.aborted) throw error;
      await enqueueSingleRun(db, job);
    }
  });
}
