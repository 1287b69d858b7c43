import type { AnalyzedTender } from './analyze-tender';
import type { Keyword } from './keyword';
import { type KeywordMatch, matchKeyword } from './match-keyword';

export interface KeywordIndex {
  /** Equal to `matchKeyword` for every keyword, without visiting them all. */
  matchTender(tender: AnalyzedTender): Map<Keyword, KeywordMatch>;
}

interface IndexedClause {
  keyword: Keyword;
  terms: string[];
}

export function createKeywordIndex(keywords: Iterable<Keyword>): KeywordIndex {
  // A clause needs all its terms, so one finds it. The last is usually the rarest.
  const clausesByTerm = new Map<string | undefined, IndexedClause[]>();
  for (const keyword of keywords) {
    for (const { terms } of keyword.clauses) {
      const termClauses = clausesByTerm.get(terms.at(-1));
      if (termClauses) termClauses.push({ keyword, terms });
      else clausesByTerm.set(terms.at(-1), [{ keyword, terms }]);
    }
  }

  return {
    matchTender(tender) {
      const hasTerm = (term: string): boolean =>
        tender.unitIndexesByTerm.has(term);
      const matches = new Map<Keyword, KeywordMatch>();
      for (const term of tender.unitIndexesByTerm.keys()) {
        for (const { keyword, terms } of clausesByTerm.get(term) ?? []) {
          const match = terms.every(hasTerm) && matchKeyword(keyword, tender);
          if (match) matches.set(keyword, match);
        }
      }
      return matches;
    },
  };
}
