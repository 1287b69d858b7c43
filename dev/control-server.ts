import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { queueDigestsJob } from '../server/features/digest';
import { enqueueIngestRun } from '../server/features/ingest';
import type { Database } from '../server/platform/database';
import { enqueueJob } from '../server/platform/jobs';
import { changeTrackedTender, publishMatchingTenders } from './alert-scenarios';
import {
  faultSchema,
  type PncpStandIn,
  tenderChangeSchema,
  type TenderDraft,
} from './stand-ins/pncp';
import { LOOPBACK_ADDRESS } from './stand-ins/stand-in';

const POLL_INTERVAL_MS = 50;

/** Ingest, and the jobs that turn what it stores into pushes and mail. */
const AWAITED_JOB_PATTERN =
  '^(ingest|match_alerts|notify_|announce_|queue_digests|send_)';

/** A job that has failed and waits for its retry does not count. */
async function hasActiveJobs(db: Database): Promise<boolean> {
  const { rows } = await sql`
    SELECT id FROM graphile_worker.jobs
    WHERE task_identifier ~ ${AWAITED_JOB_PATTERN} AND (attempts = 0 OR locked_at IS NOT NULL)
    LIMIT 1`.execute(db);
  return rows.length > 0;
}

async function waitForJobs(db: Database): Promise<void> {
  while (await hasActiveJobs(db)) await sleep(POLL_INTERVAL_MS);
}

async function runIngest(db: Database): Promise<void> {
  await enqueueIngestRun(db);
  await waitForJobs(db);
}

function registerAlertControls(
  http: FastifyInstance,
  db: Database,
  pncp: PncpStandIn,
): void {
  http.post('/alerts/batch', async () => {
    const controlNumbers = await publishMatchingTenders(db, pncp);
    await runIngest(db);
    return { controlNumbers };
  });
  http.post('/alerts/change', async ({ body }) => {
    const change = tenderChangeSchema.optional().parse(body);
    const controlNumber = await changeTrackedTender(db, pncp, change);
    await runIngest(db);
    return { controlNumber };
  });
  http.post('/alerts/digest', async () => {
    // Forgets the digests already sent, so that the request can be repeated.
    await db
      .updateTable('digestState')
      .set({ claimedOn: null, coveredUntil: new Date(0) })
      .execute();
    await enqueueJob(db, queueDigestsJob, {});
    await waitForJobs(db);
  });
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
  registerAlertControls(http, db, pncp);
  http.post('/ingest', () => runIngest(db));
  return {
    url: await http.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    stop: (): Promise<void> => http.close(),
  };
}
