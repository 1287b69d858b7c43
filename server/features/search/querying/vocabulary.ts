import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { PREPARED } from '../../../platform/prepared-statements';
import { PLACE_PREFIX } from '../analysis/place-terms';
import { IS_BOUGHT_SQL } from './match-sql';

/** The index, as of one instant. */
export interface IndexReader {
  db: Database;
  now: Date;
}

/** Terms that no open tender has are absent. */
export type TenderCounts = ReadonlyMap<string, number>;

// Enough to tell a rare term from a common one.
export const MAX_TENDER_COUNT = 150;
const SAMPLE_SIZE = 40;

/** Counts the open tenders that have each term, up to `MAX_TENDER_COUNT`. */
export async function countTenders(
  { db, now }: IndexReader,
  terms: string[],
): Promise<TenderCounts> {
  const { rows } = await sql<{ term: string; tenderCount: number }>`${PREPARED}
    SELECT sought.term, count(*) AS tender_count
    FROM unnest(${[...new Set(terms)]}::text[]) sought (term), LATERAL (
      SELECT FROM search_posting
      WHERE term = sought.term AND proposal_close_at > ${now}
      ORDER BY proposal_close_at LIMIT ${sql.lit(MAX_TENDER_COUNT)}
    ) posting
    GROUP BY sought.term ORDER BY sought.term`.execute(db);
  return new Map(rows.map(({ term, tenderCount }) => [term, tenderCount]));
}

interface Usage {
  term: string;
  /** More than a tenth of the tenders that use the term buy it. */
  isProduct: boolean;
  /** A third or more have it in the name of their own buyer or city. */
  isOwnName: boolean;
}

export async function sampleUsage(
  { db, now }: IndexReader,
  terms: string[],
): Promise<Usage[]> {
  if (terms.length === 0) return [];
  const { rows } = await sql<Usage>`
    SELECT sought.term,
      count(*) FILTER (WHERE ${IS_BOUGHT_SQL}) * 10 > count(*) AS is_product,
      count(*) FILTER (WHERE EXISTS (
        SELECT FROM search_posting place
        WHERE place.term = ${PLACE_PREFIX} || sought.term
          AND place.proposal_close_at = posting.proposal_close_at
          AND place.tender_id = posting.tender_id
      )) * 3 >= count(*) AS is_own_name
    FROM unnest(${terms}::text[]) sought (term), LATERAL (
      SELECT proposal_close_at, tender_id, tier FROM search_posting
      WHERE term = sought.term AND proposal_close_at > ${now}
      ORDER BY proposal_close_at LIMIT ${SAMPLE_SIZE}
    ) posting
    GROUP BY sought.term`.execute(db);
  return rows;
}

/** Skips through the index from one distinct term to the next. */
export async function listTermsWithPrefix(
  { db }: IndexReader,
  prefix: string,
): Promise<string[]> {
  const { rows } = await sql<{ term: string }>`
    WITH RECURSIVE found (term) AS (
      SELECT ${prefix}::text COLLATE "C"
      UNION ALL
      SELECT (SELECT min(term) FROM search_posting WHERE term > found.term)
      FROM found WHERE starts_with(term, ${prefix})
    )
    SELECT term FROM found WHERE starts_with(term, ${prefix})`.execute(db);
  return rows.map(({ term }) => term);
}
