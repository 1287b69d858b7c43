import { type Instant, SECOND_MS } from '@tender-finder/domain/time';
import {
  CamelCasePlugin,
  type ColumnType,
  Kysely,
  PostgresDialect,
} from 'kysely';
import pg from 'pg';
import { wrapConnectionErrors } from './database-outage';
import type { Logger } from './log';
import { createStatementNamer } from './prepared-statements';

export { isDatabaseOutage } from './database-outage';

/** Each feature adds the tables it owns, in its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by module augmentation
export interface Tables {}

/** The connection pool or an open transaction. */
export type Database = Kysely<Tables>;

/** A `timestamptz` column. */
export type Timestamp = ColumnType<Instant, Date | Instant, Date | Instant>;

/** A `jsonb` column: read as a value, written with `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string, string>;

export interface DatabaseOptions {
  url: string;
  poolSize: number;
  statementTimeoutMs?: number;
}

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
// The system's default takes two hours to notice a host that has gone.
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

/** Reads columns in the domain's types. `numeric` stays a string by default. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (
    text: string,
  ) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, (text: string) =>
    parseTimestamp(text).toISOString(),
  );
  return types;
}

export function createPool(
  { url, poolSize, statementTimeoutMs }: DatabaseOptions,
  log: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
  });
  // Without listeners, a dropped connection would end the process.
  const logConnectionError = (error: Error): void => {
    log.warn({ reason: error.message }, 'PostgreSQL connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Identifiers are camelCase in TypeScript and snake_case in raw SQL. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: wrapConnectionErrors(pool, createStatementNamer()),
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
