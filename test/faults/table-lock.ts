import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';
import type { Cluster } from './cluster';

const WAIT_TIMEOUT_MS = 60_000;

/** Blocks writes to `table`, which suspends a process at a known statement. */
export async function lockTable({ db }: Cluster, table: string) {
  async function findWaitingProcess() {
    const { rows } = await sql<{ applicationName: string }>`
      SELECT application_name FROM pg_locks JOIN pg_stat_activity USING (pid)
      WHERE datname = current_database() AND relation = ${table}::regclass AND NOT granted`.execute(
      db,
    );
    return rows[0]?.applicationName;
  }

  const transaction = await db.startTransaction().execute();
  async function release() {
    if (!transaction.isRolledBack) await transaction.rollback().execute();
  }
  onTestFinished(release);
  await sql`LOCK TABLE ${sql.table(table)} IN SHARE MODE`.execute(transaction);

  return {
    /** Resolves to the blocked process's application name. */
    waitForWriter: () => vi.waitUntil(findWaitingProcess, WAIT_TIMEOUT_MS),
    release,
  };
}
