import { listHeadTerms } from '../analysis/analyze-text';
import type { AnalyzedTender } from './analyze-tender';
import type { Keyword } from './keyword';
import { type KeywordMatch, matchKeyword } from './match-keyword';

export interface KeywordIndex {
  /** Equal to `matchKeyword` for every keyword, without visiting them all. */
  matchTender(tender: AnalyzedTender): Map<Keyword, KeywordMatch>;
}

export function createKeywordIndex(keywords: Iterable<Keyword>): KeywordIndex {
  const keywordsByTerm = new Map<string, Keyword[]>();
  for (const keyword of keywords) {
    for (const term of keyword.clauses.flatMap(({ terms }) => terms)) {
      const termKeywords = keywordsByTerm.get(term);
      if (termKeywords) termKeywords.push(keyword);
      else keywordsByTerm.set(term, [keyword]);
    }
  }

  return {
    matchTender(tender) {
      // In every match, one of the keyword's terms is a head.
      const headTerms = new Set(
        tender.units.flatMap(({ text }) => listHeadTerms(text)),
      );
      const candidates = new Set(
        [...headTerms].flatMap((term) => keywordsByTerm.get(term) ?? []),
      );
      const matches = new Map<Keyword, KeywordMatch>();
      for (const keyword of candidates) {
        const match = matchKeyword(keyword, tender);
        if (match) matches.set(keyword, match);
      }
      return matches;
    },
  };
}
