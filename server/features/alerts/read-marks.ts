import type { AlertSummary } from '@tender-finder/domain/alerts';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { buildHitsSql, type InboxFilter } from './inbox-sql';

export async function markHitsRead(
  { db, clock }: Context,
  filter: InboxFilter,
): Promise<void> {
  // The order keeps two concurrent calls from deadlocking.
  await sql`
    INSERT INTO alert_read_mark (company_id, user_id, tender_id)
    SELECT ${filter.companyId}, ${filter.userId}, tender_id
    FROM (${buildHitsSql({ ...filter, isUnreadOnly: true }, clock.now())}) hit
    ORDER BY tender_id
    ON CONFLICT DO NOTHING`.execute(db);
}

export async function countUnreadHits(
  { db, clock }: Context,
  filter: InboxFilter,
): Promise<Pick<AlertSummary, 'unreadCount' | 'unreadCountByProfile'>> {
  // ROLLUP adds the total, as the row with no profile.
  const { rows } = await sql<{ profileId: string | null; tenderCount: number }>`
    SELECT profile_id, count(DISTINCT tender_id) AS tender_count
    FROM (${buildHitsSql({ ...filter, isUnreadOnly: true }, clock.now())}) hit
    GROUP BY ROLLUP (profile_id)`.execute(db);
  return {
    unreadCount:
      rows.find(({ profileId }) => profileId === null)?.tenderCount ?? 0,
    unreadCountByProfile: Object.fromEntries(
      rows.flatMap(({ profileId, tenderCount }) =>
        profileId ? [[profileId, tenderCount]] : [],
      ),
    ),
  };
}
