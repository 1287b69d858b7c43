import type { EndpointInput } from '@tender-finder/domain/api';
import { listCompetitorsEndpoint } from '@tender-finder/domain/market';
import { sql } from 'kysely';
import {
  enqueueSingleRun,
  type SingletonJob,
} from '../../../server/platform/jobs';
import { createSubscriber } from '../../support/server/market';
import type { TestServer } from '../../support/server/test-server';
import { TEST_NOW } from '../../support/test-clock';

/** Returns a shared server to an empty history at `TEST_NOW`. */
export async function resetMarket(server: TestServer) {
  server.clock.set(TEST_NOW);
  await sql`
    DELETE FROM award;
    DELETE FROM awarded_product;
    DELETE FROM product_lookup;
    DELETE FROM cancelled_item;
    DELETE FROM purchase;
    DELETE FROM supplier;
    DELETE FROM price_file;
    DELETE FROM buyer_ranking_state;
    INSERT INTO buyer_ranking_state DEFAULT VALUES`.execute(server.db);
}

/** Runs `job` and the steps that follow it, with one attempt each. */
export async function runJob(server: TestServer, job: SingletonJob) {
  await enqueueSingleRun(server.db, job);
  await server.skipJobDelays();
  const pendingJobsSql = sql`
    SELECT id FROM graphile_worker.jobs WHERE attempts = 0 AND run_at <= now()`;
  while ((await pendingJobsSql.execute(server.db)).rows.length > 0)
    await server.runJobs();
}

export async function listCompetitors(
  server: TestServer,
  query: EndpointInput<typeof listCompetitorsEndpoint>['query'],
) {
  const subscriber = await createSubscriber(server, { keywords: [] });
  return (await server.call(listCompetitorsEndpoint, { ...subscriber, query }))
    .body;
}
