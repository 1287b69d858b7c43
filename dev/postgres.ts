import { userInfo } from 'node:os';
import pg from 'pg';

const DUPLICATE_DATABASE_SQLSTATE = '42P04';

/**
 * The URL of `databaseName` on the PostgreSQL server at `DATABASE_URL`, or on
 * a local server that trusts the OS user.
 */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.pathname = `/${databaseName}`;
  // The driver takes its default user from $USER, which may be unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Returns the database's URL. */
export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  try {
    await runAdminStatement(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  } catch (error) {
    const isDuplicate =
      error instanceof pg.DatabaseError &&
      error.code === DUPLICATE_DATABASE_SQLSTATE;
    if (!isDuplicate) throw error;
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminStatement(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
