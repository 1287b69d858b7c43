import { searchTendersEndpoint } from '@tender-finder/domain/search';
import {
  getStatusEndpoint,
  getTenderEndpoint,
} from '@tender-finder/domain/tenders';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import {
  startPncpStandIn,
  type TenderDraft,
} from '../../../dev/stand-ins/pncp';
import {
  createIngestJobHandlers,
  createPncpClient,
  enqueueIngestRun,
  type IngestContext,
  type IngestListener,
  recordFirstStart,
} from '../../../server/features/ingest';
import { createUser } from '../../support/server/accounts';
import { runDueJobs } from '../../support/server/run-due-jobs';
import type { TestServer } from '../../support/server/test-server';
import { TEST_NOW } from '../../support/test-clock';

/** Only the list of open tenders holds a tender with this header. */
export const PUBLISHED_LAST_MONTH = {
  dataPublicacaoPncp: '2026-12-01T10:00:00',
};

/** Only the publication and update lists hold a tender with this header. */
export const WITHOUT_DEADLINE = { dataEncerramentoProposta: null };

interface FixtureOptions {
  listener?: IngestListener;
  onRequest?: (url: string) => void;
}

async function resetServer(server: TestServer) {
  server.clock.set(TEST_NOW);
  await sql`
    DELETE FROM tender;
    DELETE FROM ingest_state;
    DELETE FROM ingest_run;
    DELETE FROM ingest_partition;
    DELETE FROM ingest_rejected_record;
    SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`.execute(
    server.db,
  );
  await recordFirstStart(server.dependencies);
}

/** Returns a shared server to its first start, with an empty source for one test. */
export async function createIngestFixture(
  server: TestServer,
  { listener = {}, onRequest }: FixtureOptions = {},
) {
  await resetServer(server);
  const { dependencies } = server;
  const requestUrls: string[] = [];
  const pncp = await startPncpStandIn({
    clock: server.clock,
    onRequest(url) {
      requestUrls.push(url);
      onRequest?.(url);
    },
  });
  onTestFinished(() => pncp.stop());
  const context: IngestContext = {
    ...dependencies,
    pncp: createPncpClient(dependencies, {
      ...dependencies.config.pncp,
      url: pncp.url,
    }),
    ingestListeners: [listener],
  };
  const runJobs = () =>
    runDueJobs(dependencies, createIngestJobHandlers(context));

  return {
    pncp,
    context,
    runJobs,

    async runIngest() {
      requestUrls.length = 0;
      await enqueueIngestRun(server.db);
      await runJobs();
    },

    publishTenders: (count: number, draft?: TenderDraft) =>
      Array.from({ length: count }, () => pncp.publishTender(draft)),

    /** The matching calls to the source since the last run began. */
    listRequests: (pattern: RegExp) =>
      requestUrls.filter((url) => pattern.test(url)),

    async listStoredNumbers() {
      const rows = await server.db
        .selectFrom('tender')
        .select('controlNumber')
        .execute();
      return rows.map((row) => row.controlNumber);
    },

    async getTender(controlNumber: string) {
      const user = await createUser(server);
      return (
        await server.call(getTenderEndpoint, {
          user,
          params: { controlNumber },
        })
      ).body;
    },

    async searchTenders(q: string) {
      const user = await createUser(server);
      const { body } = await server.call(searchTendersEndpoint, {
        user,
        query: { q },
      });
      return body.items.map((tender) => tender.controlNumber);
    },

    getSourceStatus: async () =>
      (await server.call(getStatusEndpoint, {})).body.source,
  };
}
