import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { type Cluster, startCluster } from './cluster';
import {
  countAlertHits,
  expectInvariants,
  listAlertPushes,
} from './invariants';
import { startWorkload, type Workload } from './workload';

const LOAD_AFTER_FAULT_MS = 3000;

function countRepeats(values: string[]) {
  return values.length - new Set(values).size;
}

function collectFigures(
  cluster: Cluster,
  { attempts, acknowledged }: Workload,
) {
  const countAttempts = (expectedStatus: number | undefined) =>
    attempts.filter(({ status }) => status === expectedStatus).length;
  const pushes = listAlertPushes(cluster);
  return {
    requests: attempts.length,
    unavailable: countAttempts(503),
    unanswered: countAttempts(undefined),
    slowestMs: Math.round(
      Math.max(...attempts.map(({ durationMs }) => durationMs)),
    ),
    syncWrites: acknowledged.reminderIds.length,
    uploads: acknowledged.fileRefs.length,
    tenders: acknowledged.tenderCount,
    mails: cluster.mailRecipients.length,
    repeatedMails: countRepeats(cluster.mailRecipients),
    pushes: pushes.length,
    repeatedPushes: countRepeats(pushes),
  };
}

/** Injects a fault into a new cluster under load, checks the invariants and prints the figures. */
export async function runUnderLoad(
  injectFault: (cluster: Cluster, workload: Workload) => Promise<unknown>,
) {
  const cluster = await startCluster();
  const workload = await startWorkload(cluster);
  await expect
    .poll(async () => (await countAlertHits(cluster)).total)
    .toBeGreaterThan(0);

  await injectFault(cluster, workload);
  await sleep(LOAD_AFTER_FAULT_MS);
  await workload.stop();
  const stopMs = performance.now();
  await expectInvariants(cluster, workload);

  const figures = {
    ...collectFigures(cluster, workload),
    drainMs: Math.round(performance.now() - stopMs),
  };
  console.log(JSON.stringify(figures));
  return figures;
}
