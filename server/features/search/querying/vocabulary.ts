import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { PLACE_PREFIX } from '../analysis/place-terms';

/** The index, as of one instant. */
export interface IndexReader {
  db: Database;
  now: Date;
}

/** Terms that no open tender has are absent. */
export type TenderCounts = ReadonlyMap<string, number>;

// Enough to tell a rare term from a common one.
const SAMPLE_SIZE = 40;

/** Counts the open tenders that have each term, up to `SAMPLE_SIZE`. */
export async function countTenders(
  { db, now }: IndexReader,
  terms: string[],
): Promise<TenderCounts> {
  const { rows } = await sql<{ term: string; tenderCount: number }>`
    SELECT sought.term, count(*) AS tender_count
    FROM unnest(${[...new Set(terms)]}::text[]) sought (term), LATERAL (
      SELECT FROM search_posting
      WHERE term = sought.term AND proposal_close_at > ${now}
      ORDER BY proposal_close_at LIMIT ${SAMPLE_SIZE}
    ) posting
    GROUP BY sought.term`.execute(db);
  return new Map(rows.map(({ term, tenderCount }) => [term, tenderCount]));
}

/** The terms that tenders mostly use when naming their own buyer or city. */
export async function selectOwnNameTerms(
  { db, now }: IndexReader,
  terms: string[],
): Promise<string[]> {
  const { rows } = await sql<{ term: string }>`
    SELECT sought.term
    FROM unnest(${terms}::text[]) sought (term), LATERAL (
      SELECT proposal_close_at, tender_id, heads FROM search_posting
      WHERE term = sought.term AND proposal_close_at > ${now}
      ORDER BY proposal_close_at LIMIT ${SAMPLE_SIZE}
    ) posting
    GROUP BY sought.term
    HAVING count(*) <= 2 * count(*) FILTER (
      WHERE bit_count(heads) = 0 AND EXISTS (
        SELECT FROM search_posting place
        WHERE place.term = ${PLACE_PREFIX} || sought.term
          AND place.proposal_close_at = posting.proposal_close_at
          AND place.tender_id = posting.tender_id
      )
    )`.execute(db);
  return rows.map(({ term }) => term);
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
