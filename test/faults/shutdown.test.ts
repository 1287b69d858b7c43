import { expect, test } from 'vitest';
import { enqueueIngestRun } from '../../server/features/ingest';
import { buildReminderFields } from '../support/builders/agenda';
import { sendMutations } from '../support/server/sync';
import { startCluster } from './cluster';
import { lockTable } from './table-lock';
import { createAccount } from './workload';

const MAX_SHUTDOWN_MS = 5000;

async function terminateProcess(target: {
  stop(signal: NodeJS.Signals): Promise<number>;
}) {
  const startMs = performance.now();
  const exitCode = await target.stop('SIGTERM');
  const shutdownMs = Math.round(performance.now() - startMs);
  console.log(JSON.stringify({ shutdownMs }));
  return { exitCode, isPrompt: shutdownMs < MAX_SHUTDOWN_MS };
}

test('on SIGTERM an API finishes the request in progress, then exits', async () => {
  const cluster = await startCluster();
  const account = await createAccount(cluster, 'ios');
  const lock = await lockTable(cluster, 'reminder');
  const reply = sendMutations(cluster, account, [
    { entity: 'reminder', op: 'create', fields: buildReminderFields() },
  ]);
  await lock.waitForWriter();

  const exit = terminateProcess(cluster.apis[0]!);
  await expect
    .poll(() => cluster.apis[0]!.getReadinessStatus().catch(() => 'closed'))
    .toBe('closed');
  await lock.release();

  expect((await reply).body.results).toMatchObject([{ status: 'applied' }]);
  expect(await exit).toEqual({ exitCode: 0, isPrompt: true });
});

test('on SIGTERM the workers exit while the source hangs', async () => {
  const { db, pncp, sourceRequests, workers } = await startCluster();
  pncp.injectFault({ type: 'hang' });
  const answeredCount = sourceRequests.length;
  await enqueueIngestRun(db);
  await expect.poll(() => sourceRequests.length).toBeGreaterThan(answeredCount);

  const exits = await Promise.all(workers.map(terminateProcess));

  for (const exit of exits)
    expect(exit).toEqual({ exitCode: 0, isPrompt: true });
});
