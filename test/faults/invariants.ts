import { downloadFileEndpoint } from '@tender-finder/domain/vault';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { callEndpoint } from '../../dev/call-endpoint';
import type { Cluster } from './cluster';
import { FILE_CONTENT, type Workload } from './workload';

// The app gives up on a request after this long.
const REQUEST_TIMEOUT_MS = 8000;

function expectPromptReplies({ attempts }: Workload) {
  expect(attempts.filter(({ status }) => status === 500)).toEqual([]);
  expect(
    attempts.filter(({ durationMs }) => durationMs > REQUEST_TIMEOUT_MS),
  ).toEqual([]);
}

async function expectWritesKept(
  { db, apis }: Cluster,
  { accounts, acknowledged }: Workload,
) {
  const reminders = await db.selectFrom('reminder').select('id').execute();
  expect(reminders.map(({ id }) => id).sort()).toEqual(
    [...acknowledged.reminderIds].sort(),
  );

  const documents = await db.selectFrom('document').select('fileRef').execute();
  expect(documents.map(({ fileRef }) => fileRef).sort()).toEqual(
    [...acknowledged.fileRefs].sort(),
  );

  const { url } = apis.find((api) => !api.wasSignalled())!;
  const { user, company } = accounts[0]!;
  for (const fileRef of acknowledged.fileRefs) {
    const { bytes } = await callEndpoint(url, downloadFileEndpoint, {
      user,
      params: { companyId: company.id, fileRef },
    });
    expect(bytes.equals(FILE_CONTENT)).toBe(true);
  }
}

export async function countAlertHits({ db }: Cluster) {
  const { rows } = await sql<{ total: number; distinct: number }>`
    SELECT count(*) AS total, count(DISTINCT (profile_number, tender_id)) AS distinct
    FROM alert_hit_group, unnest(tender_ids) AS tender_id`.execute(db);
  return rows[0]!;
}

async function expectEachHitOnce(
  cluster: Cluster,
  { accounts, acknowledged }: Workload,
) {
  const hitCount = accounts.length * acknowledged.tenderCount;
  await expect
    .poll(() => countAlertHits(cluster))
    .toEqual({ total: hitCount, distinct: hitCount });
}

/** Each push as its device and collapse id, repeats included. */
export function listAlertPushes({ push }: Cluster) {
  return push
    .listPushes()
    .filter(({ kind }) => kind === 'alerts')
    .map(({ token, id }) => `${token}/${id}`);
}

async function expectMessagesDelivered(
  cluster: Cluster,
  { acknowledged }: Workload,
) {
  const hitGroups = await cluster.db
    .selectFrom('alertHitGroup')
    .select('batchId')
    .execute();
  await expect
    .poll(() => new Set(listAlertPushes(cluster)).size)
    .toBe(hitGroups.length);
  await expect
    .poll(() => new Set(cluster.mailRecipients))
    .toEqual(new Set(acknowledged.emails));
}

async function expectProcessesHealthy({ db, apis, workers }: Cluster) {
  const lockedJobs = sql`SELECT task_identifier FROM graphile_worker.jobs WHERE locked_by IS NOT NULL`;
  await expect
    .poll(async () => (await lockedJobs.execute(db)).rows)
    .toEqual([]);
  for (const { wasSignalled, getReadinessStatus } of [...apis, ...workers])
    if (!wasSignalled()) expect(await getReadinessStatus()).toBe(200);
}

/** What must hold after any fault, once the workload has stopped. */
export async function expectInvariants(cluster: Cluster, workload: Workload) {
  expectPromptReplies(workload);
  await expectEachHitOnce(cluster, workload);
  await expectMessagesDelivered(cluster, workload);
  await expectProcessesHealthy(cluster);
  await expectWritesKept(cluster, workload);
}
