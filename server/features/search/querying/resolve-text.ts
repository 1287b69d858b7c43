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
import { correctQuery } from '../spelling/correct-query';
import { listHomophoneTerms } from '../spelling/correct-word';
import { joinConditions, type Sql } from './filter-sql';
import { findPlace, listPlaceCandidates } from './find-place';
import {
  buildClauseMatchesSql,
  buildMergedMatchesSql,
  buildUnmatchedSql,
  TIERS,
} from './match-sql';
import { countTenders, type IndexReader } from './vocabulary';

export interface ResolvedText {
  /** One row per tender, in the shape of `buildClauseMatchesSql`. */
  matches: Sql;
  /** The terms to highlight. */
  terms: string[];
  correctedQuery: string | null;
}

const MAX_QUERY_WORDS = 16;
const MAX_EXCLUSIONS = 8;

export function parseBoundedQuery(query: string): ParsedQuery {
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

/** Matches `query` as a product and, where it names one, as a product in a place. */
export async function resolveText(
  reader: IndexReader,
  { query, exactSpelling }: { query: string; exactSpelling?: boolean },
  filter: Sql,
): Promise<ResolvedText> {
  const parsed = parseBoundedQuery(query);
  const { words } = parsed;
  const terms = words.map(({ term }) => term);
  const counts = await countTenders(reader, [
    ...terms,
    ...listPlaceCandidates(words),
    ...words.flatMap((word) => listHomophoneTerms(query, word)),
  ]);
  const hasQuotes = parsed.phrasePatterns.length > 0;
  const place = await findPlace(reader, words, counts);

  if (!exactSpelling && !hasQuotes) {
    const suspects = { query, words: place?.productWords ?? words };
    const correctedQuery = await correctQuery(reader, suspects, counts);
    if (correctedQuery) {
      const corrected = { query: correctedQuery, exactSpelling: true };
      return {
        ...(await resolveText(reader, corrected, filter)),
        correctedQuery,
      };
    }
  }

  const productReading = buildReadingSql(parsed, {}, filter);
  const wholeName = buildPlaceTerm(terms);
  let placeReading: Sql | undefined;
  if (place) {
    const product = {
      ...parsed,
      terms: selectProductTerms(place.productWords),
    };
    placeReading = buildReadingSql(product, place, filter);
  } else if (counts.has(wholeName)) {
    const mention = { placeTerms: [wholeName], tier: TIERS.mention };
    placeReading = buildReadingSql({ ...parsed, terms: [] }, mention, filter);
  }
  const matches = placeReading
    ? buildMergedMatchesSql(sql`${productReading} UNION ALL ${placeReading}`)
    : productReading;
  return { matches, terms, correctedQuery: null };
}
