import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import type { Cluster } from './cluster';
import { countAlertHits } from './invariants';
import { runUnderLoad } from './run-under-load';
import { lockTable } from './table-lock';

async function killNextWriter(cluster: Cluster, table: string) {
  const lock = await lockTable(cluster, table);
  const name = await lock.waitForWriter();
  await [...cluster.apis, ...cluster.workers]
    .find(({ applicationName }) => applicationName === name)!
    .stop('SIGKILL');
  await lock.release();
}

test('two APIs and two workers do nothing twice', async () => {
  const figures = await runUnderLoad(() => sleep(5000));

  expect(figures).toMatchObject({
    unavailable: 0,
    unanswered: 0,
    repeatedMails: 0,
    repeatedPushes: 0,
  });
});

describe('loses nothing and recovers unaided when', () => {
  test('an API is killed during a write', async () => {
    const { unanswered } = await runUnderLoad((cluster) =>
      killNextWriter(cluster, 'reminder'),
    );

    expect(unanswered).toBeGreaterThan(0);
  });

  test('a worker is killed in the middle of an alert batch', async () => {
    const { unavailable } = await runUnderLoad((cluster) =>
      killNextWriter(cluster, 'alert_tender'),
    );

    expect(unavailable).toBe(0);
  });

  test('the database drops every connection and refuses new ones', async () => {
    const { unavailable } = await runUnderLoad(async ({ databaseProxy }) => {
      databaseProxy.setMode('refuse');
      databaseProxy.dropConnections();
      await sleep(5000);
      databaseProxy.setMode('forward');
    });

    expect(unavailable).toBeGreaterThan(0);
  });

  test.for([
    ["a job's outcome is not written", 'request', /complete_job_q\//],
    [
      'the reply that locks a queue is lost',
      'reply',
      /ingest_lists:scheduled.*pool-/s,
    ],
    ['the reply to a commit is lost', 'reply', /COMMIT/],
  ] as const)('%s', async ([, direction, pattern]) => {
    const { unanswered } = await runUnderLoad(async ({ databaseProxy }) => {
      // More failures than there are workers, so that a spare one cannot hide a dead one.
      for (let count = 0; count < 4; count++)
        await databaseProxy.dropConnectionOn(direction, pattern);
    });

    expect(unanswered).toBe(0);
  });

  test('the file store refuses writes', async () => {
    const { unavailable } = await runUnderLoad(async (cluster) => {
      await cluster.setFileStoreAvailable(false);
      await sleep(4000);
      await cluster.setFileStoreAvailable(true);
    });

    expect(unavailable).toBeGreaterThan(0);
  });

  test('the source hangs', async () => {
    const { unavailable } = await runUnderLoad(async ({ pncp }) => {
      pncp.injectFault({ type: 'hang' });
      await sleep(5000);
      pncp.clearFaults();
    });

    expect(unavailable).toBe(0);
  });

  test('the mail server hangs, which does not stop alerts', async () => {
    await runUnderLoad(async (cluster, { accounts, acknowledged }) => {
      cluster.mailProxy.setMode('hang');
      await sleep(12_000);

      const expectedHitCount = accounts.length * acknowledged.tenderCount;
      await expect
        .poll(async () => (await countAlertHits(cluster)).total)
        .toBeGreaterThanOrEqual(expectedHitCount);
      cluster.mailProxy.setMode('forward');
    });
  });
});
