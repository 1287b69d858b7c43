import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import type { CompanyScope } from '../../platform/http';

/** For the data export. Unlike the inbox, it includes the tenders that have closed. */
export async function listStoredHits(
  db: Database,
  { companyId, userId }: CompanyScope,
): Promise<object[]> {
  const { rows } = await sql<object>`
    SELECT profile.id AS alert_profile_id, tender.control_number, hit_group.created_at,
      mark.tender_id IS NOT NULL AS read
    FROM alert_profile profile
    JOIN alert_hit_group hit_group ON hit_group.profile_number = profile.number
    JOIN tender ON tender.id = ANY(hit_group.tender_ids)
    LEFT JOIN alert_read_mark mark
      ON (mark.company_id, mark.user_id, mark.tender_id) = (${companyId}, ${userId}, tender.id)
    WHERE profile.company_id = ${companyId}
    ORDER BY hit_group.created_at, tender.id`.execute(db);
  return rows;
}
