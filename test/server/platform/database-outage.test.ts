import { once } from 'node:events';
import { connect } from 'node:net';
import getPort from 'get-port';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { buildDatabaseUrl } from '../../../dev/postgres';
import { LOOPBACK_ADDRESS } from '../../../dev/stand-ins/stand-in';
import {
  createDatabase,
  createPool,
  isDatabaseOutage,
} from '../../../server/platform/database';
import { createLogger } from '../../../server/platform/log';

const closedPort = await getPort({ host: LOOPBACK_ADDRESS });

async function catchQueryError(url: string, statement: string) {
  const pool = createPool({ url, poolSize: 1 }, createLogger('silent'));
  const query = sql.raw(statement).execute(createDatabase(pool));
  return query.catch((error: unknown) => error).finally(() => pool.end());
}

test('a refused connection to PostgreSQL is an outage', async () => {
  const error = await catchQueryError(
    `postgres://test@${LOOPBACK_ADDRESS}:${closedPort}`,
    'SELECT 1',
  );

  expect(isDatabaseOutage(error)).toBe(true);
});

test('a refused connection to another service is not', async () => {
  const [error] = await once(connect(closedPort, LOOPBACK_ADDRESS), 'error');

  expect(isDatabaseOutage(error)).toBe(false);
});

test.for([
  ['SELECT pg_terminate_backend(pg_backend_pid())', true],
  ['DO $$ BEGIN RAISE deadlock_detected; END $$', true],
  ['SELECT 1 / 0', false],
] as const)(
  'the error of "%s" is an outage: %s',
  async ([statement, isOutage]) => {
    const error = await catchQueryError(
      buildDatabaseUrl('postgres'),
      statement,
    );

    expect(isDatabaseOutage(error)).toBe(isOutage);
  },
);
