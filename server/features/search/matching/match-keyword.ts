import { matchTerms } from '../analysis/roles';
import {
  type AnalyzedTender,
  OBJECT_UNIT_INDEX,
  type Unit,
} from './analyze-tender';
import type { Keyword } from './keyword';
import type { Clause } from './parse-query';

export interface KeywordMatch {
  isObjectMatch: boolean;
  /** Ascending indexes into the `items` given to `analyzeTender`. */
  itemIndexes: number[];
}

function isExcluded({ exclusions }: Clause, { text }: Unit): boolean {
  return exclusions.some((terms) => terms.every((term) => text.has(term)));
}

function isUnitMatch(clause: Clause, unit: Unit): boolean {
  const level = matchTerms(clause.terms, unit.text);
  return (
    (level === 'named' || level === 'described') &&
    !isExcluded(clause, unit) &&
    clause.phrasePatterns.every((pattern) =>
      new RegExp(pattern, 'i').test(unit.source),
    )
  );
}

function listMatchingUnits(clause: Clause, tender: AnalyzedTender): number[] {
  const { units, unitIndexesByTerm } = tender;
  const object = units[OBJECT_UNIT_INDEX];
  if (object && isExcluded(clause, object)) return [];
  const candidateIndexes = clause.terms
    .map((term) => unitIndexesByTerm.get(term) ?? [])
    .reduce((fewest, next) => (next.length < fewest.length ? next : fewest));
  return candidateIndexes.filter((index) => {
    const unit = units[index];
    return unit !== undefined && isUnitMatch(clause, unit);
  });
}

/** Says where `tender` buys `keyword`. A mere mention is no match. */
export function matchKeyword(
  keyword: Keyword,
  tender: AnalyzedTender,
): KeywordMatch | undefined {
  const unitIndexes = keyword.clauses.flatMap((clause) =>
    listMatchingUnits(clause, tender),
  );
  if (unitIndexes.length === 0) return undefined;
  return {
    isObjectMatch: unitIndexes.includes(OBJECT_UNIT_INDEX),
    itemIndexes: [...new Set(unitIndexes)]
      .filter((index) => index !== OBJECT_UNIT_INDEX)
      .map((index) => index - 1)
      .sort((left, right) => left - right),
  };
}
