import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { StatementNamer } from './prepared-statements';

// Classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown,
// timeout), and 25006: a primary that became a read-only standby.
const OUTAGE_SQLSTATE = /^(08|40|53|57|25006)/;
// The driver reports these without a SQLSTATE or a system call.
const CLOSED_CONNECTION_MESSAGE = /Connection terminated|not queryable/;

class DatabaseConnectionError extends Error {
  override readonly name = 'DatabaseConnectionError';
}

function throwConnectionError(cause: NodeJS.ErrnoException): never {
  throw new DatabaseConnectionError(
    `The PostgreSQL connection failed: ${cause.message || String(cause.code)}`,
    { cause },
  );
}

function throwQueryError(error: Error): never {
  if ('syscall' in error || CLOSED_CONNECTION_MESSAGE.test(error.message))
    throwConnectionError(error);
  throw error;
}

/** Marks connection errors where they arise. Elsewhere they look like any other service's. */
export function wrapConnectionErrors(
  pool: pg.Pool,
  getStatementName: StatementNamer,
): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect().catch(throwConnectionError);
      const query = (text: string, values: unknown[]) =>
        client
          .query({ name: getStatementName(text), text, values })
          .catch(throwQueryError);
      return {
        // Kysely uses its other overload only for cursors, which are not configured.
        query: query as unknown as PostgresPoolClient['query'],
        release() {
          client.release();
        },
      };
    },
    end: () => pool.end(),
  };
}

/** Tells a transient failure of PostgreSQL itself from a failure of one statement. */
export function isDatabaseOutage(error: unknown): boolean {
  return error instanceof pg.DatabaseError
    ? OUTAGE_SQLSTATE.test(error.code ?? '')
    : error instanceof DatabaseConnectionError;
}
