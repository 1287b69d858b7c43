import { searchProblems } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import { ProblemError } from '../../../platform/http';
import { type Keyword, MAX_CLAUSE_TERMS } from '../matching/keyword';
import { type ParsedQuery, parseQuery } from '../matching/parse-query';
import { correctQuery } from '../spelling/correct-query';
import type { Sql } from './filter-sql';
import { findPlace, listPlaceCandidates } from './find-place';
import { buildUnmatchedSql } from './match-sql';
import { listReadings, mergeReadings } from './reading-sql';
import { countTenders, type IndexReader } from './vocabulary';

export interface ResolvedText {
  /** One row per tender, in the shape of `buildClauseMatchesSql`. */
  matches: Sql;
  /** `matches` is one index scan, cheaper to repeat than to store. */
  isSingleScan?: boolean;
  /** The terms to highlight. */
  terms: string[];
  /** Highlighted in place of `terms`, each in the items that buy it. */
  keywords?: Keyword[];
  correctedQuery: string | null;
}

const MAX_QUERY_WORDS = 16;
const MAX_EXCLUSIONS = 8;

export function resolveWithoutText(matches: Sql): ResolvedText {
  return { matches, isSingleScan: true, terms: [], correctedQuery: null };
}

function parseBoundedQuery(query: string): ParsedQuery {
  const parsed = parseQuery(query);
  const { words, terms, exclusions } = parsed;
  if (
    words.length > MAX_QUERY_WORDS ||
    terms.length > MAX_CLAUSE_TERMS ||
    exclusions.length > MAX_EXCLUSIONS
  ) {
    throw new ProblemError(
      searchProblems.tooManyWords,
      `q exceeds ${MAX_QUERY_WORDS} words, ${MAX_CLAUSE_TERMS} product terms or ${MAX_EXCLUSIONS} exclusions`,
    );
  }
  return parsed;
}

export async function resolveText(
  reader: IndexReader,
  { query, exactSpelling }: { query: string; exactSpelling?: boolean },
  filter: Sql,
): Promise<ResolvedText> {
  const parsed = parseBoundedQuery(query);
  const { words, exclusions, phrasePatterns } = parsed;
  if (words.length + exclusions.length === 0) {
    return resolveWithoutText(buildUnmatchedSql(sql`false`));
  }

  const terms = words.map(({ term }) => term);
  const counts = await countTenders(reader, [
    ...terms,
    ...listPlaceCandidates(terms),
  ]);
  const place = await findPlace(reader, { query, words }, counts);
  const readings = listReadings(parsed, { place, counts }, filter);
  const correctedQuery =
    exactSpelling || parsed.hasQuotes
      ? undefined
      : await correctQuery(
          reader,
          { query, words: place?.productWords ?? words },
          counts,
        );
  if (!correctedQuery) {
    const isSingleScan =
      !place &&
      readings.length === 1 &&
      [...parsed.terms, ...exclusions, ...phrasePatterns].length <= 1;
    return {
      matches: mergeReadings(readings),
      isSingleScan,
      terms,
      correctedQuery: null,
    };
  }

  const corrected = await resolveText(
    reader,
    { query: correctedQuery, exactSpelling: true },
    filter,
  );
  // Tenders that make the same mistake are kept.
  const typedReadings = terms.every((term) => counts.has(term)) ? readings : [];
  return {
    matches: mergeReadings([corrected.matches, ...typedReadings]),
    terms: [...terms, ...corrected.terms],
    correctedQuery,
  };
}
