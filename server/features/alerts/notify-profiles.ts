import { formatCount, formatNumber } from '@tender-finder/domain/numbers';
import { summarizeObject } from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { defineJob } from '../../platform/jobs';
import { type CompanyNotice, notifyCompanies } from '../notifications';
import { listTenders } from '../tenders';

const MAX_LISTED_TENDER_COUNT = 2;
const MAX_SUMMARY_LENGTH = 80;

const profilePageSchema = z.object({
  batchId: z.int(),
  profileNumbers: z.array(z.int()),
});
type ProfilePage = z.infer<typeof profilePageSchema>;

/**
 * One job for each page of profiles. Queueing a push locks its device, so doing
 * it in the batch's transaction would block sign-outs until the batch ended.
 */
export const notifyProfilesJob = defineJob({
  name: 'notify_alert_profiles',
  payloadSchema: profilePageSchema,
});

interface ProfileHits {
  companyId: string;
  id: string;
  number: number;
  name: string;
  tenderCount: number;
  listedTenderIds: number[];
}

async function listProfileHits(
  db: Database,
  { batchId, profileNumbers }: ProfilePage,
): Promise<ProfileHits[]> {
  // LIMIT forces one index lookup for each profile: a new batch has no planner statistics.
  const { rows } = await sql<ProfileHits>`
    SELECT company_id, id, number, name, cardinality(tender_ids) AS tender_count,
      tender_ids[1:${sql.lit(MAX_LISTED_TENDER_COUNT)}] AS listed_tender_ids
    FROM alert_profile, LATERAL (
      SELECT tender_ids FROM alert_hit_group
      WHERE profile_number = number AND batch_id = ${batchId}
      LIMIT 1
    ) hit_group
    WHERE number = ANY(${profileNumbers}::integer[])`.execute(db);
  return rows;
}

function buildNotice(
  batchId: number,
  hits: ProfileHits,
  summariesById: Map<number, string>,
): CompanyNotice {
  const lines = hits.listedTenderIds.map((id) => summariesById.get(id));
  const unlistedCount = hits.tenderCount - lines.length;
  if (unlistedCount > 0) lines.push(`e mais ${formatNumber(unlistedCount)}`);
  return {
    companyId: hits.companyId,
    key: `alert:${hits.number}:${batchId}`,
    kind: 'alerts',
    title: `${formatCount(hits.tenderCount, 'nova licitação', 'novas licitações')} para ${hits.name}`,
    body: lines.join('\n'),
    path: `/alertas?alertProfileId=${hits.id}`,
  };
}

/** Queues one push for each profile. Repeating it queues nothing, because each notice has a key. */
export async function notifyProfiles(
  { db, clock }: Context,
  page: ProfilePage,
): Promise<void> {
  const profileHits = await listProfileHits(db, page);
  const tenderIds = new Set(
    profileHits.flatMap((hits) => hits.listedTenderIds),
  );
  const tenders = await listTenders(db, [...tenderIds]);
  const summariesById = new Map(
    tenders.map(({ id, object }) => [
      id,
      truncateText(summarizeObject(object), MAX_SUMMARY_LENGTH),
    ]),
  );
  const notices = profileHits.map((hits) =>
    buildNotice(page.batchId, hits, summariesById),
  );
  await db
    .transaction()
    .execute((transaction) =>
      notifyCompanies({ db: transaction, clock }, notices),
    );
}
