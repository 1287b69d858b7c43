import { sql } from 'kysely';
import { buildInsertSql } from '../../../platform/bulk-insert';
import type { Context } from '../../../platform/context';
import type { HitGroup } from './match-profile';

export async function insertHitGroups(
  { db, clock }: Context,
  batchId: number,
  groups: HitGroup[],
): Promise<void> {
  const profileNumbers = groups.map(({ profile }) => profile.number);
  // As array literals, because PostgreSQL has no array of arrays of different lengths.
  const tenderIdLists = groups.map(
    ({ tenders }) => `{${tenders.map(({ id }) => id).join()}}`,
  );
  // The row lock skips a profile deleted since it was read, whose foreign key would fail the batch.
  await sql`
    INSERT INTO alert_hit_group (batch_id, created_at, profile_number, tender_ids)
    SELECT ${batchId}, ${clock.now()}, number, tender_ids::integer[]
    FROM unnest(${profileNumbers}::integer[], ${tenderIdLists}::text[]) AS hit_group (number, tender_ids)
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
