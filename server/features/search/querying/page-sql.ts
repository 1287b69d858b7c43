import { commonProblems } from '@tender-finder/domain/api';
import type { SearchCriteria } from '@tender-finder/domain/search';
import { instantSchema } from '@tender-finder/domain/time';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { ProblemError } from '../../../platform/http';
import { PREPARED } from '../../../platform/prepared-statements';
import { type StoredTender, TENDER_COLUMNS } from '../../tenders';
import { buildValueRangeSql, type Sql } from './filter-sql';
import { IS_BOUGHT_SQL } from './match-sql';
import type { ResolvedText } from './resolve-text';

export type PageQuery = SearchCriteria & { limit: number; cursor?: string };

export interface Hit extends Omit<StoredTender, 'sourceUrl'> {
  isMention: boolean;
  sortKey: string;
  /** The first item in which the query matched or, in a mention, occurs. */
  item: { number: number; description: string; otherItemCount: number } | null;
}

/** The counts repeat on each row. An empty page has one row with no hit. */
type PageRow = (Hit | { id: null }) & {
  total: number;
  mentionCount: number;
  unknownValueCount: number;
};

const TENDER_COLUMNS_SQL = sql.join(
  TENDER_COLUMNS.map((column) => sql.ref(`tender.${column}`)),
);

const FIRST_ITEM_SQL = sql.raw(`
  SELECT json_build_object('number', number, 'description', description,
    'otherItemCount', bit_count(substring(unit_bits FROM 2)) - 1)
  FROM tender_item
  WHERE tender_id = page.tender_id AND number = (
    SELECT item_numbers[position(B'1' IN substring(unit_bits FROM 2))]
    FROM search_tender WHERE tender_id = page.tender_id
  )`);

const cursorSchema = z.tuple([
  z.enum(['true', 'false']),
  z.string().regex(/^-?\d{1,30}(\.\d{1,30})?$/),
  instantSchema,
  z.string().regex(/^\d{1,9}$/),
]);

export function encodeCursor(hit: Hit): string {
  const text = [hit.isMention, hit.sortKey, hit.proposalCloseAt, hit.id].join();
  return Buffer.from(text).toString('base64url');
}

function buildAfterCursorSql(cursor: string | undefined): Sql {
  if (!cursor) return sql`true`;
  const text = Buffer.from(cursor, 'base64url').toString();
  const { data } = cursorSchema.safeParse(text.split(','));
  if (!data) {
    throw new ProblemError(
      commonProblems.invalidRequest,
      'cursor is malformed',
    );
  }
  const [isMention, sortKey, proposalCloseAt, tenderId] = data;
  return sql`(is_mention, sort_key, proposal_close_at, tender_id) >
    (${isMention}, ${sortKey}::numeric, ${proposalCloseAt}, ${tenderId})`;
}

/** Selects the exact counts and one hit more than the page holds. */
export function buildPageSql(
  { matches, isSingleScan }: ResolvedText,
  query: PageQuery,
  sortKey: Sql,
): RawBuilder<PageRow> {
  const isListed = query.includeMentions ? sql`true` : IS_BOUGHT_SQL;
  // Without this key, an index gives the page in order.
  const mentionsLast = query.includeMentions ? sql`is_mention,` : sql``;
  const unitBits = query.includeMentions
    ? sql`CASE WHEN ${IS_BOUGHT_SQL} THEN matched ELSE occurs END`
    : sql`matched`;
  // OFFSET 0 has a computed tier evaluated once, and not at each use.
  const [strategy, fence] = isSingleScan
    ? [sql`NOT MATERIALIZED`, sql``]
    : [sql`MATERIALIZED`, sql`OFFSET 0`];
  // The best plan for a join or a pattern depends on the words searched.
  const preparation = isSingleScan && !query.simplified ? PREPARED : sql``;
  return sql`${preparation}
    WITH hit AS ${strategy} (
      SELECT tender_id, proposal_close_at, tier, ${unitBits} AS unit_bits,
        NOT ${IS_BOUGHT_SQL} AS is_mention, ${sortKey} AS sort_key,
        ${buildValueRangeSql(query)} AS is_in_range
      FROM (${matches} ${fence}) search_match
    )
    SELECT counts.*, ${TENDER_COLUMNS_SQL}, is_mention, sort_key::text,
      (${FIRST_ITEM_SQL}) AS item
    FROM (
      SELECT count(*) FILTER (WHERE ${isListed} AND is_in_range) AS total,
        count(*) FILTER (WHERE is_mention AND is_in_range) AS mention_count,
        count(*) FILTER (WHERE ${isListed} AND is_in_range IS NULL) AS unknown_value_count
      FROM hit
    ) counts
    LEFT JOIN (
      SELECT * FROM hit
      WHERE ${isListed} AND is_in_range AND ${buildAfterCursorSql(query.cursor)}
      ORDER BY ${mentionsLast} sort_key, proposal_close_at, tender_id
      LIMIT ${sql.lit(query.limit + 1)}
    ) page ON true
    LEFT JOIN tender ON id = tender_id
    ORDER BY is_mention, page.sort_key, page.proposal_close_at, tender_id`;
}
