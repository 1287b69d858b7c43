import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database';
import { createJobHandler, defineJob, type JobHandler } from './job';

const pruneFailedJobsJob = defineJob({
  name: 'prune_failed_jobs',
  payloadSchema: z.object({}),
  schedule: '27 6 * * *',
});

/** A job that used up its attempts stays for a week, for diagnosis. */
export function createQueueJobHandlers({ db }: { db: Database }): JobHandler[] {
  return [
    createJobHandler(pruneFailedJobsJob, async () => {
      await sql`
        SELECT graphile_worker.complete_jobs(array_agg(id))
        FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND updated_at < now() - interval '7 days'`.execute(
        db,
      );
    }),
  ];
}
