import { startPncpStandIn } from '../../../dev/stand-ins/pncp';
import { enqueueIngestRun } from '../../../server/features/ingest';
import { startTestServer, type TestServerOptions } from './test-server';

/** A test server whose source is an empty PNCP stand-in on the same clock. */
export async function startIngestTestServer(options: TestServerOptions = {}) {
  const pncp = await startPncpStandIn({
    clock: { now: (): Date => server.clock.now() },
  });
  const server = await startTestServer({
    ...options,
    settings: { ...pncp.settings, ...options.settings },
  });

  return {
    ...server,
    pncp,

    /** Runs ingest and the jobs it causes. Items arrive after the run has ended. */
    async runIngest() {
      await enqueueIngestRun(server.db);
      await server.runJobs();
    },

    async stop() {
      await server.stop();
      await pncp.stop();
    },
  };
}
