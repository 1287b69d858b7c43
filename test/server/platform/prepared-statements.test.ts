import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { PREPARED } from '../../../server/platform/prepared-statements';
import { startSharedTestServer } from '../../support/server/test-server';

const { db } = await startSharedTestServer();

it('prepares the first 64 marked statements and runs the others unprepared', async () => {
  const preparedCount = await db.connection().execute(async (connection) => {
    for (let index = 0; index < 70; index++)
      await sql`${PREPARED} SELECT ${sql.lit(index)}`.execute(connection);
    const { rows } = await sql`SELECT name FROM pg_prepared_statements`.execute(
      connection,
    );
    return rows.length;
  });

  expect(preparedCount).toBe(64);
});
