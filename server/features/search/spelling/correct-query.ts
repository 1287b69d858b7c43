import { sql } from 'kysely';
import type { Token } from '../analysis/tokenize';
import { parseQuery, selectProductTerms } from '../matching/parse-query';
import { buildFilterSql } from '../querying/filter-sql';
import { buildClauseMatchesSql, IS_BOUGHT_SQL } from '../querying/match-sql';
import type { IndexReader, TenderCounts } from '../querying/vocabulary';
import { correctWord, listSuspects, type Suspect } from './correct-word';
import { findSpelling } from './find-spelling';
import { listRespacedQueries } from './respace-query';

type Correction = Suspect & { term: string };

// A word that this many tenders use is taken for a real one.
const MIN_TRUSTED_TENDER_COUNT = 2;

/** Ignores the filters, so that they never change how a query is read. */
async function isBought(
  reader: IndexReader,
  terms: string[],
): Promise<boolean> {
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

async function applyCorrections(
  reader: IndexReader,
  query: string,
  corrections: Correction[],
): Promise<string> {
  let correctedQuery = query;
  for (const { word, spelling, term } of corrections.toReversed()) {
    correctedQuery =
      correctedQuery.slice(0, word.start) +
      (await findSpelling(reader, term, spelling)) +
      correctedQuery.slice(word.end);
  }
  return correctedQuery;
}

/** Returns `query` with the typos among `words` corrected, if that finds a tender. */
export async function correctQuery(
  reader: IndexReader,
  { query, words }: { query: string; words: Token[] },
  counts: TenderCounts,
): Promise<string | undefined> {
  const suspects = listSuspects(query, words, counts);
  if (suspects.length === 0) return undefined;
  const hasUnknownWord = suspects.some(({ tenderCount }) => tenderCount === 0);
  const hasResults =
    !hasUnknownWord && (await isBought(reader, selectProductTerms(words)));

  const corrections: Correction[] = [];
  for (const suspect of suspects) {
    const isTrusted =
      hasResults ||
      suspect.tenderCount >= (hasUnknownWord ? 1 : MIN_TRUSTED_TENDER_COUNT);
    const term = await correctWord(reader, suspect, { isTrusted });
    if (term) corrections.push({ ...suspect, term });
  }
  const correctedWords = words.map((word) => ({
    ...word,
    term:
      corrections.find((correction) => correction.word === word)?.term ??
      word.term,
  }));
  if (
    corrections.length > 0 &&
    (await isBought(reader, selectProductTerms(correctedWords)))
  ) {
    return applyCorrections(reader, query, corrections);
  }

  if (hasResults) return undefined;
  const rareWords = suspects.map(({ word }) => word);
  for (const respaced of await listRespacedQueries(reader, query, {
    words,
    rareWords,
  })) {
    if (await isBought(reader, parseQuery(respaced).terms)) return respaced;
  }
  return undefined;
}
