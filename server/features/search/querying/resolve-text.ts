import { searchProblems } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import { ProblemError } from '../../../platform/http';
import { buildPlaceTerm } from '../analysis/place-terms';
import { MAX_CLAUSE_TERMS } from '../matching/keyword';
import {
  type ParsedQuery,
  parseQuery,
  selectProductTerms,
} from '../matching/parse-query';
import { TIERS } from '../matching/tiers';
import { correctQuery } from '../spelling/correct-query';
import { listHomophoneTerms } from '../spelling/correct-word';
import { joinConditions, type Sql } from './filter-sql';
import {
  findPlace,
  listPlaceCandidates,
  type PlaceReading,
} from './find-place';
import {
  buildClauseMatchesSql,
  buildMergedMatchesSql,
  buildUnmatchedSql,
} from './match-sql';
import {
  countTenders,
  type IndexReader,
  type TenderCounts,
} from './vocabulary';

export interface ResolvedText {
  /** One row per tender, in the shape of `buildClauseMatchesSql`. */
  matches: Sql;
  /** `matches` is one index scan, cheaper to repeat than to store. */
  isSingleScan?: boolean;
  /** The terms to highlight. */
  terms: string[];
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

function buildHasTermsSql(terms: string[], postingFilter: Sql): Sql {
  return joinConditions(
    terms.map(
      (term) => sql`EXISTS (
        SELECT FROM search_posting
        WHERE term = ${term} AND ${postingFilter}
          AND proposal_close_at = reading.proposal_close_at
          AND tender_id = reading.tender_id
      )`,
    ),
  );
}

/** The tenders of `placeTerms` that buy the query's product, or anything without one. */
function buildReadingSql(
  query: ParsedQuery,
  {
    placeTerms = [],
    tier = TIERS.objectNamed,
  }: { placeTerms?: string[]; tier?: number },
  filter: Sql,
): Sql {
  const isInPlace = buildHasTermsSql(placeTerms, filter);
  if (query.terms.length > 0) {
    return sql`
      SELECT * FROM (${buildClauseMatchesSql(query, filter)}) reading
      WHERE ${isInPlace}`;
  }
  const isInObject = sql`${filter} AND get_bit(occurs, 0) = 1`;
  const exclusions = query.exclusions.map(
    (terms) => sql`NOT (${buildHasTermsSql(terms, isInObject)})`,
  );
  return sql`
    SELECT * FROM (${buildUnmatchedSql(filter, tier)}) reading
    WHERE ${joinConditions([isInPlace, ...exclusions])}`;
}

/** Reads the query as a product and, where it names a place, as a product there. */
function listReadings(
  query: ParsedQuery,
  { place, counts }: { place?: PlaceReading; counts: TenderCounts },
  filter: Sql,
): Sql[] {
  const readings = [buildReadingSql(query, {}, filter)];
  const wholeName = buildPlaceTerm(query.words.map(({ term }) => term));
  if (place) {
    const terms = selectProductTerms(place.productWords);
    readings.push(buildReadingSql({ ...query, terms }, place, filter));
  } else if (counts.has(wholeName)) {
    const mention = { placeTerms: [wholeName], tier: TIERS.mention };
    readings.push(buildReadingSql({ ...query, terms: [] }, mention, filter));
  }
  return readings;
}

function mergeReadings(readings: Sql[]): Sql {
  const union = sql.join(readings, sql` UNION ALL `);
  return readings.length > 1 ? buildMergedMatchesSql(union) : union;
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
    ...listPlaceCandidates(words),
    ...words.flatMap((word) => listHomophoneTerms(query, word)),
  ]);
  const place = await findPlace(reader, words, counts);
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
