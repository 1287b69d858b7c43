import { sql } from 'kysely';
import { buildInsertSql } from '../../../platform/bulk-insert';
import type { Context } from '../../../platform/context';
import type { HitGroup } from './match-profile';

export async function insertHitGroups(
  { db, clock }: Context,
  batchId: number,
  groups: HitGroup[],
): Promise<void> {
  const records = groups.map(({ profile, hits }) => ({
    number: profile.number,
    tender_ids: hits.map(({ tender }) => tender.id),
    keywords: hits.map(({ keyword }) => keyword),
    item_numbers: hits.map(({ itemNumber }) => itemNumber),
    other_item_counts: hits.map(({ otherItemCount }) => otherItemCount),
  }));
  // The row lock skips a profile deleted since it was read, whose foreign key would fail the batch.
  await sql`
    INSERT INTO alert_hit_group (batch_id, created_at, profile_number, tender_ids, keywords, item_numbers, other_item_counts)
    SELECT ${batchId}, ${clock.now()}, hit_group.*
    FROM jsonb_to_recordset(${JSON.stringify(records)}) AS hit_group (
      number integer, tender_ids integer[], keywords text[], item_numbers bigint[], other_item_counts integer[]
    )
    WHERE EXISTS (SELECT FROM alert_profile WHERE number = hit_group.number FOR KEY SHARE)`.execute(
    db,
  );
}

export async function recordHitProfiles(
  { db, clock }: Context,
  profileNumbersByTender: Map<number, number[]>,
): Promise<void> {
  const rows = [...profileNumbersByTender]
    .filter(([, profileNumbers]) => profileNumbers.length > 0)
    .map(([tenderId, profileNumbers]) => ({
      tenderId,
      profileNumbers,
      createdAt: clock.now(),
    }));
  if (rows.length === 0) return;
  await sql`
    ${buildInsertSql('alertTender', rows)}
    ON CONFLICT (tender_id)
    DO UPDATE SET profile_numbers = alert_tender.profile_numbers || excluded.profile_numbers`.execute(
    db,
  );
}
