import type { Instant } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { joinConditions, type Sql } from '../search';

/** One member's view of a company's hits. The caller has checked the membership. */
export interface InboxFilter {
  companyId: string;
  userId: string;
  alertProfileId?: string;
  controlNumber?: string;
  createdAfter?: Instant;
  createdUntil?: Instant;
  isUnreadOnly?: boolean;
}

/** One row for each profile and open tender that hit it. The search index holds the open tenders. */
export function buildHitsSql(filter: InboxFilter, now: Date): Sql {
  const {
    companyId,
    userId,
    alertProfileId,
    controlNumber,
    createdAfter,
    createdUntil,
  } = filter;
  const conditions = joinConditions([
    sql`profile.company_id = ${companyId}`,
    sql`search_tender.proposal_close_at > ${now}`,
    alertProfileId && sql`profile.id = ${alertProfileId}`,
    controlNumber &&
      sql`hit.tender_id = (SELECT id FROM tender WHERE control_number = ${controlNumber})`,
    createdAfter && sql`hit_group.created_at > ${createdAfter}`,
    createdUntil && sql`hit_group.created_at <= ${createdUntil}`,
    filter.isUnreadOnly && sql`mark.tender_id IS NULL`,
  ]);
  return sql`
    SELECT hit.tender_id, hit_group.created_at, profile.id AS profile_id,
      profile.number AS profile_number, mark.tender_id IS NOT NULL AS read
    FROM alert_profile profile
    JOIN alert_hit_group hit_group ON hit_group.profile_number = profile.number
    CROSS JOIN unnest(hit_group.tender_ids) AS hit (tender_id)
    JOIN search_tender ON search_tender.tender_id = hit.tender_id
    LEFT JOIN alert_read_mark mark
      ON (mark.company_id, mark.user_id, mark.tender_id) = (${companyId}, ${userId}, hit.tender_id)
    WHERE ${conditions}`;
}
