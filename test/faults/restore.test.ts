import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { reminderEntity } from '@tender-finder/domain/agenda';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import { downloadFileEndpoint } from '@tender-finder/domain/vault';
import { expect, test } from 'vitest';
import { enqueueIngestRun } from '../../server/features/ingest';
import { buildReminderFields } from '../support/builders/agenda';
import { createDocument } from '../support/server/vault';
import { createSyncDevice } from '../support/sync-device';
import { type Cluster, startCluster } from './cluster';
import { startClusterProcess } from './cluster-process';
import { createStorage } from './storage';
import { createAccount, FILE_CONTENT } from './workload';

const runCommand = promisify(execFile);

// These two functions run the commands in docs/operations.md.
async function createBackup({
  databaseUrl,
  directory,
  filesDirectory,
}: Cluster) {
  const dumpPath = join(directory, 'database.dump');
  const archivePath = join(directory, 'files.tar');
  await runCommand('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    databaseUrl,
  ]);
  await runCommand('tar', ['-cf', archivePath, '-C', filesDirectory, '.']);
  return { dumpPath, archivePath };
}

/** Replaces the cluster with an API, at the same address, and a worker on new storage. */
async function restoreBackup(
  cluster: Cluster,
  { dumpPath, archivePath }: Awaited<ReturnType<typeof createBackup>>,
) {
  for (const { stop } of [...cluster.apis, ...cluster.workers])
    await stop('SIGKILL');
  const { databaseUrl, filesDirectory } = await createStorage();
  await runCommand('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    '--dbname',
    databaseUrl,
    dumpPath,
  ]);
  await runCommand('vacuumdb', ['--analyze', databaseUrl]);
  await runCommand('tar', ['-xf', archivePath, '-C', filesDirectory]);
  const settings = {
    ...cluster.settings,
    DATABASE_URL: databaseUrl,
    FILES_DIRECTORY: filesDirectory,
  };
  await Promise.all([
    startClusterProcess('api', settings, Number(new URL(cluster.url).port)),
    startClusterProcess('worker', settings),
  ]);
}

test('after a restore a device has the backup plus its unsent edits', async () => {
  const cluster = await startCluster();
  const device = createSyncDevice(cluster, await createAccount(cluster, 'ios'));
  const createReminder = (title: string) =>
    device.replica.createRow(reminderEntity, buildReminderFields({ title }));
  createReminder('before the backup');
  await device.synchronize();
  const backup = await createBackup(cluster);
  createReminder('after the backup');
  await device.synchronize();
  createReminder('unsent');

  await restoreBackup(cluster, backup);
  await device.synchronize();

  const confirmedTitles = device.replica
    .listRows(reminderEntity)
    .filter(({ isPending }) => !isPending)
    .map(({ title }) => title);
  expect(confirmedTitles.sort()).toEqual(['before the backup', 'unsent']);
});

test('a restored server has its files and tenders, and goes on ingesting', async () => {
  const cluster = await startCluster();
  const { user, company } = await createAccount(cluster, 'ios');
  const { fileRef } = await createDocument(cluster, company, {}, FILE_CONTENT);
  const countTenders = async () =>
    (
      await cluster.call(searchTendersEndpoint, {
        user,
        query: { q: 'cadeira' },
      })
    ).body.total;
  const header = { objetoCompra: 'Aquisição de cadeiras' };
  cluster.pncp.publishTender({ header });
  await enqueueIngestRun(cluster.db);
  await expect.poll(countTenders).toBe(1);
  const backup = await createBackup(cluster);
  cluster.pncp.publishTender({ header });

  await restoreBackup(cluster, backup);

  const { bytes } = await cluster.call(downloadFileEndpoint, {
    user,
    params: { companyId: company.id, fileRef },
  });
  expect(bytes.equals(FILE_CONTENT)).toBe(true);
  await expect.poll(countTenders).toBe(2);
});
