import { foldText } from '@tender-finder/domain/text';
import { distance } from 'fastest-levenshtein';
import { sql } from 'kysely';
import { KNOWN_SPELLINGS, readTokens } from '../analysis/thesaurus';
import type { IndexReader } from '../querying/vocabulary';

const SAMPLE_SIZE = 8;

async function listIndexedSpellings(
  { db }: IndexReader,
  term: string,
): Promise<string[]> {
  const { rows } = await sql<{ source: string }>`
    SELECT coalesce(
      (SELECT description FROM tender_item
       WHERE tender_id = posting.tender_id AND number = item_numbers[unit_index]),
      (SELECT object FROM tender WHERE id = posting.tender_id)
    ) AS source
    FROM (
      SELECT tender_id, position(B'1' IN occurs) - 1 AS unit_index
      FROM search_posting WHERE term = ${term}
      ORDER BY proposal_close_at LIMIT ${SAMPLE_SIZE}
    ) posting
    JOIN search_tender USING (tender_id)`.execute(db);
  return rows.flatMap(({ source }) =>
    readTokens(source)
      .filter((token) => token.term === term)
      .map(({ start, end }) => source.slice(start, end).toLowerCase()),
  );
}

/** How to show `term`, which has no accents or gender, in place of `typedSpelling`. */
export async function findSpelling(
  reader: IndexReader,
  term: string,
  typedSpelling: string,
): Promise<string> {
  const spellings =
    KNOWN_SPELLINGS.get(term) ?? (await listIndexedSpellings(reader, term));
  const getCost = (spelling: string): number => {
    const folded = foldText(spelling);
    const lacksAccents = folded === spelling;
    return distance(folded, typedSpelling) + Number(lacksAccents) / 2;
  };
  return (
    spellings.toSorted((left, right) => getCost(left) - getCost(right))[0] ??
    term
  );
}
