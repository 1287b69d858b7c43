import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { enqueueIngestRun } from '../server/features/ingest';
import type { Database } from '../server/platform/database';
import {
  faultSchema,
  type PncpStandIn,
  tenderChangeSchema,
  type TenderDraft,
} from './stand-ins/pncp';
import { LOOPBACK_ADDRESS } from './stand-ins/stand-in';

const POLL_INTERVAL_MS = 50;

/** A job that has failed and waits for its retry does not count. */
async function hasActiveIngestJobs(db: Database): Promise<boolean> {
  const { rows } = await sql`
    SELECT id FROM graphile_worker.jobs
    WHERE task_identifier LIKE 'ingest%' AND (attempts = 0 OR locked_at IS NOT NULL)
    LIMIT 1`.execute(db);
  return rows.length > 0;
}

function registerPncpControls(http: FastifyInstance, pncp: PncpStandIn): void {
  const routes = http
    .setValidatorCompiler(validatorCompiler)
    .withTypeProvider<ZodTypeProvider>();
  const changeSchema = z.object({
    controlNumber: z.string(),
    change: tenderChangeSchema,
  });

  http.post<{ Body: TenderDraft }>('/pncp/tenders', ({ body }) => ({
    controlNumber: pncp.publishTender(body),
  }));
  routes.post(
    '/pncp/changes',
    { schema: { body: changeSchema } },
    async ({ body }) => pncp.changeTender(body.controlNumber, body.change),
  );
  routes.post(
    '/pncp/faults',
    { schema: { body: faultSchema } },
    async ({ body }) => pncp.injectFault(body),
  );
  routes.delete('/pncp/faults', async () => pncp.clearFaults());
}

/** Lets a developer or a browser test drive the source. Always on loopback. */
export async function startControlServer(db: Database, pncp: PncpStandIn) {
  const http = Fastify({ forceCloseConnections: true });
  registerPncpControls(http, pncp);
  http.post('/ingest', async () => {
    await enqueueIngestRun(db);
    while (await hasActiveIngestJobs(db)) await sleep(POLL_INTERVAL_MS);
  });
  return {
    url: await http.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    stop: (): Promise<void> => http.close(),
  };
}
