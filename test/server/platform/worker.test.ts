import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import {
  createJobHandler,
  defineJob,
  enqueueJob,
  type JobHandler,
  startWorker,
} from '../../../server/platform/jobs';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
const POLL_OPTIONS = { timeout: 30_000 };

function defineTestJob(name: string) {
  return defineJob({ name, payloadSchema: z.object({}), queueName: name });
}

async function startTestWorker(handler: JobHandler) {
  const worker = await startWorker(server.dependencies, [handler], 1);
  onTestFinished(() => worker.stop());
}

test('discards a job whose transaction rolls back', async () => {
  const job = defineTestJob('rolled_back');
  const transaction = await server.db.startTransaction().execute();

  await enqueueJob(transaction, job, {});
  await transaction.rollback().execute();

  const { rows } =
    await sql`SELECT 1 FROM graphile_worker.jobs WHERE task_identifier = ${job.name}`.execute(
      server.db,
    );
  expect(rows).toEqual([]);
});

test('reports a heartbeat under the id that locks its jobs', async () => {
  const job = defineTestJob('long_running');
  await enqueueJob(server.db, job, {});

  await startTestWorker(
    createJobHandler(
      job,
      (_payload, { signal }) =>
        new Promise((resolve) =>
          signal.addEventListener('abort', () => resolve()),
        ),
    ),
  );

  const countLockedJobsWithHeartbeat = async () => {
    const { rows } =
      await sql`SELECT 1 FROM graphile_worker.jobs JOIN worker_heartbeat ON worker_id = locked_by`.execute(
        server.db,
      );
    return rows.length;
  };
  await expect.poll(countLockedJobsWithHeartbeat, POLL_OPTIONS).toBe(1);
});

test('runs a job that a killed worker left locked', async () => {
  const job = defineTestJob('abandoned');
  await enqueueJob(server.db, job, {}, { key: 'only' });
  await sql`
    UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() WHERE key = 'abandoned:only';
    UPDATE graphile_worker._private_job_queues SET locked_by = 'killed', locked_at = now() WHERE queue_name = 'abandoned';
    INSERT INTO worker_heartbeat VALUES ('killed', now() - interval '1 minute')`.execute(
    server.db,
  );
  const handle = vi.fn(async () => {});

  await startTestWorker(createJobHandler(job, handle));

  await expect.poll(() => handle.mock.calls.length, POLL_OPTIONS).toBe(1);
});
