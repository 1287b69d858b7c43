import { sql } from 'kysely';
import type { Context } from '../../platform/context';

/**
 * Runs a route's queries on one snapshot, so that they agree during an import.
 * The planner overestimates them, and would spend longer compiling a query or
 * starting parallel workers than running it.
 */
export function runReport<Report>(
  context: Context,
  readReport: (context: Context) => Promise<Report>,
): Promise<Report> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      await sql`
        SET LOCAL jit = off;
        SET LOCAL max_parallel_workers_per_gather = 0;
        SET LOCAL work_mem = '32MB'`.execute(tx);
      return readReport({ ...context, db: tx });
    });
}
