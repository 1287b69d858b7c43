import { sql } from 'kysely';
import type { Database } from '../../../platform/database';

/**
 * Writes to the award history run one at a time across all processes, so that
 * pruning cannot remove a product that an import is about to refer to. `write`
 * must not call a source.
 */
export function runHistoryTransaction<Result>(
  db: Database,
  write: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('awards'))`.execute(tx);
    return write(tx);
  });
}

/** Updates the planner's statistics and the visibility map after a bulk write. */
export async function vacuumHistory(db: Database): Promise<void> {
  await sql`
    VACUUM (ANALYZE, SKIP_LOCKED, TRUNCATE false)
    award, awarded_product, product_lookup, purchase, supplier`.execute(db);
}
