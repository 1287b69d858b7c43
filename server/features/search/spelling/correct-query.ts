import { foldText } from '@tender-finder/domain/text';
import { sql } from 'kysely';
import { readTokens } from '../analysis/thesaurus';
import type { Token } from '../analysis/tokenize';
import { selectProductTerms } from '../matching/parse-query';
import { buildFilterSql } from '../querying/filter-sql';
import { buildClauseMatchesSql, IS_BOUGHT_SQL } from '../querying/match-sql';
import type { IndexReader, TenderCounts } from '../querying/vocabulary';
import { correctWord } from './correct-word';

const SPELLING_SAMPLE_SIZE = 5;

/** A term has no accents, so its spelling is read from tenders that use it. */
async function findSpelling(
  { db }: IndexReader,
  term: string,
): Promise<string> {
  const { rows } = await sql<{ source: string }>`
    SELECT coalesce(description, object) AS source
    FROM (
      SELECT tender_id, position(B'1' IN occurs) - 1 AS unit_index
      FROM search_posting WHERE term = ${term}
      ORDER BY proposal_close_at LIMIT ${SPELLING_SAMPLE_SIZE}
    ) posting
    JOIN search_tender USING (tender_id)
    JOIN tender ON id = tender_id
    LEFT JOIN tender_item item
      ON item.tender_id = id AND number = item_numbers[unit_index]`.execute(db);
  const spellings = rows.flatMap(({ source }) =>
    readTokens(source)
      .filter((token) => token.term === term)
      .map(({ start, end }) => source.slice(start, end).toLowerCase()),
  );
  const accented = spellings.find(
    (spelling) => spelling !== foldText(spelling),
  );
  return accented ?? spellings[0] ?? term;
}

async function isBought(reader: IndexReader, words: Token[]): Promise<boolean> {
  const terms = selectProductTerms(words);
  if (terms.length === 0) return true;
  const matches = buildClauseMatchesSql(
    { terms, exclusions: [], phrasePatterns: [] },
    buildFilterSql({}, reader.now),
  );
  const { rows } = await sql`
    SELECT tender_id FROM (${matches}) clause_match
    WHERE ${IS_BOUGHT_SQL}
    ORDER BY tier LIMIT 1`.execute(reader.db);
  return rows.length > 0;
}

/** Returns `query` with the typos among `words` corrected, if that finds a tender. */
export async function correctQuery(
  reader: IndexReader,
  { query, words }: { query: string; words: Token[] },
  counts: TenderCounts,
): Promise<string | undefined> {
  const corrections = new Map<Token, string>();
  for (const word of words) {
    const term = await correctWord(reader, { query, word }, counts);
    if (term) corrections.set(word, term);
  }
  const correctedWords = words.map((word) => ({
    ...word,
    term: corrections.get(word) ?? word.term,
  }));
  if (corrections.size === 0 || !(await isBought(reader, correctedWords))) {
    return undefined;
  }

  let correctedQuery = query;
  for (const [{ start, end }, term] of [...corrections].reverse()) {
    correctedQuery =
      correctedQuery.slice(0, start) +
      (await findSpelling(reader, term)) +
      correctedQuery.slice(end);
  }
  return correctedQuery;
}
