import type { AlertHit, InboxPage } from '@tender-finder/domain/alerts';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Sql } from '../search';
import { listTenders } from '../tenders';
import { explainHits } from './explain-hits';
import { buildHitsSql, type InboxFilter } from './inbox-sql';

interface HitRow extends Pick<AlertHit, 'createdAt' | 'read'> {
  tenderId: number;
  profileNumbers: number[];
}

function formatCursor({ createdAt, tenderId }: HitRow): string {
  return `${Date.parse(createdAt)}-${tenderId}`;
}

function buildCursorSql(cursor: string | undefined): Sql {
  if (!cursor) return sql`true`;
  const [createdAtMs, tenderId] = cursor.split('-');
  return sql`(max(created_at), tender_id) < (${new Date(Number(createdAtMs))}, ${tenderId}::bigint)`;
}

/** Lists each tender once, at the time of its latest hit, newest first. */
export async function listHits(
  { db, clock }: Context,
  filter: InboxFilter,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<InboxPage> {
  const { rows } = await sql<HitRow>`
    SELECT tender_id, read, max(created_at) AS created_at, array_agg(profile_number) AS profile_numbers
    FROM (${buildHitsSql(filter, clock.now())}) hit
    GROUP BY tender_id, read
    HAVING ${buildCursorSql(cursor)}
    ORDER BY max(created_at) DESC, tender_id DESC
    LIMIT ${limit + 1}`.execute(db);

  const pageRows = rows.slice(0, limit);
  const tenders = await listTenders(
    db,
    pageRows.map(({ tenderId }) => tenderId),
  );
  const hits = await explainHits(
    db,
    pageRows.flatMap((row) => {
      const tender = tenders.find(({ id }) => id === row.tenderId);
      return tender ? { ...row, tender } : [];
    }),
  );
  const lastRow = pageRows.at(-1);
  return {
    items: hits.map(({ tender, matchedItem, reasons, createdAt, read }) => ({
      controlNumber: tender.controlNumber,
      tender: { ...tender, matchedItem },
      reasons,
      createdAt,
      read,
    })),
    nextCursor: lastRow && rows.length > limit ? formatCursor(lastRow) : null,
  };
}
