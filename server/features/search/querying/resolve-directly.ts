import { getMunicipalities } from '@brazilian-utils/brazilian-utils';
import { STATE_NAMES } from '@tender-finder/domain/places';
import type { SearchCriteria } from '@tender-finder/domain/search';
import { FILLER_TERMS } from '../analysis/query-lexicon';
import {
  KNOWN_SPELLINGS,
  readTerms,
  replacePhrases,
} from '../analysis/thesaurus';
import { type ParsedQuery, parseQuery } from '../matching/parse-query';
import { buildFilterSql } from './filter-sql';
import { buildClauseMatchesSql, buildUnmatchedSql } from './match-sql';
import { type ResolvedText, resolveWithoutText } from './resolve-text';

const PLACE_NAMES: ReadonlySet<string> = new Set(
  [
    ...getMunicipalities().map(({ name }) => name),
    ...Object.entries(STATE_NAMES).flat(),
  ].map((name) => readTerms(name).join()),
);

/** One word or phrase of the synonym table, which is neither a typo nor a place. */
function isKnownProduct({
  words,
  terms,
  exclusions,
  hasQuotes,
}: ParsedQuery): boolean {
  const wordTerms = words
    .map(({ term }) => term)
    .filter((term) => !FILLER_TERMS.has(term));
  return (
    terms.length === 1 &&
    exclusions.length === 0 &&
    !hasQuotes &&
    replacePhrases(wordTerms).length === 1 &&
    wordTerms.every((term) => KNOWN_SPELLINGS.has(term)) &&
    !PLACE_NAMES.has(wordTerms.join())
  );
}

/** Resolves the criteria that need no look-up and take a single index scan. */
export function resolveDirectly(
  criteria: SearchCriteria,
  now: Date,
): ResolvedText | undefined {
  if (criteria.companyId || criteria.simplified) return undefined;
  const filter = buildFilterSql(criteria, now);
  if (!criteria.q) return resolveWithoutText(buildUnmatchedSql(filter));
  const query = parseQuery(criteria.q);
  if (!isKnownProduct(query)) return undefined;
  return {
    matches: buildClauseMatchesSql(query, filter),
    isSingleScan: true,
    terms: query.words.map(({ term }) => term),
    correctedQuery: null,
  };
}
