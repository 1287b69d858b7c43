import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { indexTenders } from '../search';
import type { IngestContext } from './context';
import { notifyListeners, type TenderWrite } from './listeners';

/**
 * Ingest's writes run one at a time across all processes, so that each change
 * is compared with the latest state and falls into exactly one batch. `write`
 * must not call the source.
 */
export function runIngestTransaction<Result>(
  db: Database,
  write: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('ingest'))`.execute(tx);
    return write(tx);
  });
}

/** Brings the search index and the listeners up to date with `writes`. */
export async function publishWrites(
  { clock, ingestListeners }: IngestContext,
  tx: Database,
  writes: TenderWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  await indexTenders(
    { db: tx, clock },
    writes.map(({ after }) => after.id),
  );
  await notifyListeners(tx, ingestListeners, writes);
}
