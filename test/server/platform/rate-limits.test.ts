import { exportFunnelEndpoint } from '@tender-finder/domain/exports';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createUser, type TestUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();

beforeEach(async () => {
  await sql`SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`.execute(
    server.db,
  );
});

async function setUseCounts(useCount: number) {
  await sql`UPDATE rate_limit SET use_count = ${useCount}`.execute(server.db);
}

async function createUnloadedTender() {
  const { controlNumber } = await createTender(server);
  await server.db.updateTable('tender').set({ itemCount: null }).execute();
  return controlNumber;
}

function openTender(user: TestUser, controlNumber: string) {
  return server.call(getTenderEndpoint, { user, params: { controlNumber } });
}

async function countPriorityLoads() {
  const { rows } =
    await sql`SELECT 1 FROM graphile_worker.jobs WHERE task_identifier = 'ingest_opened_details'`.execute(
      server.db,
    );
  return rows.length;
}

test('the 121st export in an hour is refused', async () => {
  const user = await createUser(server);
  await createSubscription(server, user);
  const params = { companyId: (await createCompany(server, user)).id };
  await server.call(exportFunnelEndpoint, { user, params });
  await setUseCounts(120);

  const { status } = await server.call(exportFunnelEndpoint, { user, params });

  expect(status).toBe(429);
});

test('past 300 priority loads a tender opens but is not loaded first', async () => {
  const user = await createUser(server);
  await openTender(user, await createUnloadedTender());
  await setUseCounts(300);

  const { status } = await openTender(user, await createUnloadedTender());

  expect(status).toBe(200);
  expect(await countPriorityLoads()).toBe(1);
});

test('polling a tender counts as one priority load', async () => {
  const user = await createUser(server);
  const controlNumber = await createUnloadedTender();
  await openTender(user, controlNumber);
  await setUseCounts(299);

  await openTender(user, controlNumber);
  await openTender(user, await createUnloadedTender());

  expect(await countPriorityLoads()).toBe(2);
});
