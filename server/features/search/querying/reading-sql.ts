import { sql } from 'kysely';
import {
  buildPlaceNameTerm,
  buildPlaceWordTerm,
} from '../analysis/place-terms';
import { KNOWN_SPELLINGS } from '../analysis/thesaurus';
import { type ParsedQuery, selectProductTerms } from '../matching/parse-query';
import { TIERS } from '../matching/tiers';
import { joinConditions, type Sql } from './filter-sql';
import type { PlaceReading } from './find-place';
import {
  buildClauseMatchesSql,
  buildMergedMatchesSql,
  buildUnmatchedSql,
} from './match-sql';
import type { TenderCounts } from './vocabulary';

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

/** A query that reads as a product may still have meant Vassouras or Banco Central. */
function listPossiblePlaceTerms(
  terms: string[],
  counts: TenderCounts,
): string[] {
  const placeTerms = terms.map(buildPlaceWordTerm);
  const isPossible =
    placeTerms.every((term) => counts.has(term)) &&
    (counts.has(buildPlaceNameTerm(terms)) ||
      terms.length > 1 ||
      !terms.some((term) => KNOWN_SPELLINGS.has(term)));
  return isPossible ? placeTerms : [];
}

/** Reads the query as a product and, where it names a place, as a product there. */
export function listReadings(
  query: ParsedQuery,
  { place, counts }: { place?: PlaceReading; counts: TenderCounts },
  filter: Sql,
): Sql[] {
  const productReading = buildReadingSql(query, {}, filter);
  if (place) {
    const terms = selectProductTerms(place.productWords);
    const placeReading = buildReadingSql({ ...query, terms }, place, filter);
    // In "Campinas comprando pneus" the place cannot be part of the product.
    const isUnambiguous = terms.join() === query.terms.join();
    return isUnambiguous ? [placeReading] : [productReading, placeReading];
  }
  const placeTerms = listPossiblePlaceTerms(query.terms, counts);
  if (placeTerms.length === 0) return [productReading];
  const mention = { placeTerms, tier: TIERS.mention };
  return [
    productReading,
    buildReadingSql({ ...query, terms: [] }, mention, filter),
  ];
}

export function mergeReadings(readings: Sql[]): Sql {
  const union = sql.join(readings, sql` UNION ALL `);
  return readings.length > 1 ? buildMergedMatchesSql(union) : union;
}
