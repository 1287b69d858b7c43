import type { AlertHit, InboxPage } from '@tender-finder/domain/alerts';
import type { MatchedItem } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { buildExcerpt, readTerms, type Sql } from '../search';
import { listTenders } from '../tenders';
import { buildHitsSql, type InboxFilter } from './inbox-sql';

interface HitRow extends Pick<AlertHit, 'reasons' | 'createdAt' | 'read'> {
  tenderId: number;
  itemNumber: number | null;
  itemDescription: string | null;
  otherItemCount: number;
}

function formatCursor({ createdAt, tenderId }: HitRow): string {
  return `${Date.parse(createdAt)}-${tenderId}`;
}

function buildCursorSql(cursor: string | undefined): Sql {
  if (!cursor) return sql`true`;
  const [createdAtMs, tenderId] = cursor.split('-');
  return sql`(max(created_at), tender_id) < (${new Date(Number(createdAtMs))}, ${tenderId}::bigint)`;
}

function toMatchedItem({
  itemNumber,
  itemDescription,
  otherItemCount,
  reasons,
}: HitRow): MatchedItem | null {
  if (itemNumber === null || itemDescription === null) return null;
  const terms = new Set(reasons.flatMap(({ keyword }) => readTerms(keyword)));
  return {
    number: itemNumber,
    segments: buildExcerpt(itemDescription, terms),
    otherItemCount,
  };
}

/** Lists each tender once, at the time of its latest hit, newest first. */
export async function listHits(
  { db, clock }: Context,
  filter: InboxFilter,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<InboxPage> {
  const { rows } = await sql<HitRow>`
    SELECT page.*, tender_item.description AS item_description
    FROM (
      SELECT tender_id, read, max(created_at) AS created_at, min(item_number) AS item_number,
        (array_agg(other_item_count ORDER BY item_number))[1] AS other_item_count,
        json_agg(
          json_build_object('alertProfileId', profile_id, 'profileName', profile_name, 'keyword', keyword)
          ORDER BY profile_number
        ) AS reasons
      FROM (${buildHitsSql(filter, clock.now())}) hit
      GROUP BY tender_id, read
      HAVING ${buildCursorSql(cursor)}
      ORDER BY max(created_at) DESC, tender_id DESC
      LIMIT ${limit + 1}
    ) page
    LEFT JOIN tender_item ON (tender_item.tender_id, tender_item.number) = (page.tender_id, page.item_number)
    ORDER BY page.created_at DESC, page.tender_id DESC`.execute(db);

  const pageRows = rows.slice(0, limit);
  const rowsByTender = new Map(pageRows.map((row) => [row.tenderId, row]));
  const tenders = await listTenders(db, [...rowsByTender.keys()]);
  const lastRow = pageRows.at(-1);
  return {
    items: tenders.flatMap((tender) => {
      const row = rowsByTender.get(tender.id);
      if (!row) return [];
      return {
        controlNumber: tender.controlNumber,
        tender: { ...tender, matchedItem: toMatchedItem(row) },
        reasons: row.reasons,
        createdAt: row.createdAt,
        read: row.read,
      };
    }),
    nextCursor: lastRow && rows.length > limit ? formatCursor(lastRow) : null,
  };
}
