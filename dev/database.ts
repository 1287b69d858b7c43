import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../server/platform/database';
import { buildDatabaseUrl, createDatabaseIfAbsent } from './postgres';
import type { DevSource } from './source';
import { StartupError } from './startup-error';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function doesDatabaseExist(url: string): Promise<boolean> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return true;
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNKNOWN_DATABASE_SQLSTATE
    )
      return false;
    throw error;
  } finally {
    await client.end();
  }
}

/** Returns the database's URL. An existing database needs no CREATEDB privilege. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  const url = buildDatabaseUrl(databaseName);
  try {
    return (await doesDatabaseExist(url))
      ? url
      : await createDatabaseIfAbsent(databaseName);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT.`,
    );
  }
}

/** Keeps invented tenders and awards out of a database of real ones, and the reverse. */
export async function requireMatchingSource(
  db: Database,
  source: DevSource,
): Promise<void> {
  const isLive = source.kind === 'live';
  await sql`CREATE TABLE IF NOT EXISTS dev_source AS SELECT ${sql.lit(isLive)} AS is_live`.execute(
    db,
  );
  const { rows } = await sql<{
    isLive: boolean;
  }>`SELECT is_live FROM dev_source`.execute(db);
  if (rows[0]?.isLive !== isLive) {
    throw new StartupError(
      `This database was filled ${isLive ? 'without' : 'with'} --live. Name another database in DATABASE_URL.`,
    );
  }
}

/** Stored links to sample attachments carry the port of an earlier start. */
export async function relinkSampleAttachments(
  db: Database,
  standInUrl: string,
): Promise<void> {
  await sql`
    UPDATE tender_attachment SET url = regexp_replace(url, '^http://[^/]+', ${standInUrl})
    WHERE url LIKE 'http://%/pncp-api/%'`.execute(db);
}
