import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';

export type CallPriority = 'user' | 'ingest' | 'backfill';

/**
 * The extra wait of each priority, as a share of the pause. When a slot opens,
 * the most urgent waiting caller therefore takes it, whatever its process.
 */
const EXTRA_PAUSE_RATIOS: Record<CallPriority, number> = {
  user: 0,
  ingest: 0.1,
  backfill: 0.3,
};

/** Spaces the calls that all processes make to one service. */
export interface Pace {
  /** Takes the next slot and returns 0, or returns the milliseconds to wait. */
  tryAcquireSlot(priority: CallPriority): Promise<number>;
  acquireSlot(priority: CallPriority, signal?: AbortSignal): Promise<void>;
  blockCalls(durationMs: number): Promise<void>;
}

/** Uses PostgreSQL's clock, the only one that all processes share. */
export function createPace(
  db: Database,
  service: string,
  pauseMs: number,
): Pace {
  const toInterval = (durationMs: number) =>
    sql`${durationMs} * interval '1 millisecond'`;

  async function tryAcquireSlot(priority: CallPriority): Promise<number> {
    const slotTime = sql`pace.next_call_at + ${toInterval(pauseMs * EXTRA_PAUSE_RATIOS[priority])}`;
    const { numAffectedRows } = await sql`
      INSERT INTO source_pace AS pace (service, next_call_at)
      VALUES (${service}, clock_timestamp() + ${toInterval(pauseMs)})
      ON CONFLICT (service) DO UPDATE SET next_call_at = excluded.next_call_at
      WHERE ${slotTime} <= clock_timestamp()`.execute(db);
    if (numAffectedRows) return 0;

    const { rows } = await sql<{ waitMs: number }>`
      SELECT 1000 * extract(epoch FROM ${slotTime} - clock_timestamp())::float8 AS wait_ms
      FROM source_pace AS pace WHERE service = ${service}`.execute(db);
    return Math.max(1, Math.ceil(rows[0]?.waitMs ?? 0));
  }

  return {
    tryAcquireSlot,
    async acquireSlot(priority, signal) {
      let waitMs = await tryAcquireSlot(priority);
      while (waitMs > 0) {
        await sleep(waitMs, undefined, { signal });
        waitMs = await tryAcquireSlot(priority);
      }
    },
    async blockCalls(durationMs) {
      await sql`
        UPDATE source_pace
        SET next_call_at = greatest(next_call_at, clock_timestamp() + ${toInterval(durationMs)})
        WHERE service = ${service}`.execute(db);
    },
  };
}
