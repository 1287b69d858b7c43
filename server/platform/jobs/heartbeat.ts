import { SECOND_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Database } from '../database';
import type { Logger } from '../log';

const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = 30 * SECOND_MS;

async function recordHeartbeat(db: Database, workerId: string): Promise<void> {
  await sql`
    INSERT INTO worker_heartbeat (worker_id, seen_at) VALUES (${workerId}, now())
    ON CONFLICT (worker_id) DO UPDATE SET seen_at = now()`.execute(db);
}

async function releaseJobsOfDeadWorkers(db: Database): Promise<void> {
  await sql`
    WITH dead AS (
      DELETE FROM worker_heartbeat
      WHERE seen_at < now() - ${HEARTBEAT_TIMEOUT_MS} * interval '1 millisecond'
      RETURNING worker_id
    )
    SELECT graphile_worker.force_unlock_workers(array_agg(worker_id))
    FROM dead HAVING count(*) > 0`.execute(db);
}

/** The worker must have stopped running jobs. */
export async function releaseJobsOfWorker(
  db: Database,
  workerId: string,
): Promise<void> {
  await sql`SELECT graphile_worker.force_unlock_workers(${[workerId]})`.execute(
    db,
  );
}

/**
 * graphile-worker keeps a killed worker's jobs locked for four hours. Workers
 * therefore report that they are alive, and release the jobs of those that
 * stopped reporting. Returns the function that stops the heartbeat.
 */
export function startHeartbeat(
  db: Database,
  log: Logger,
  workerId: string,
): () => void {
  const sendHeartbeat = (): void => {
    recordHeartbeat(db, workerId)
      .then(() => releaseJobsOfDeadWorkers(db))
      .catch((error: unknown) => {
        log.warn({ err: error, workerId }, 'Worker heartbeat failed');
      });
  };
  sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => {
    clearInterval(timer);
  };
}
