export { analyzeText, listHeadTerms } from './analysis/analyze-text';
export { findSubject } from './analysis/find-subject';
export { CLASSIFIER_TERMS } from './analysis/lexicon';
export { type AnalyzedText, DESCRIBES, HEADS, NAMES } from './analysis/roles';
export { readTerms, readTokens } from './analysis/thesaurus';
export type { Token } from './analysis/tokenize';
export { indexTenders } from './indexing/index-tenders';
export { createSearchJobHandlers, requestReindex } from './jobs';
export { loadKeywords } from './load-keywords';
export { matchStoredTenders, type TenderMatches } from './match-stored-tenders';
export {
  type AnalyzedTender,
  analyzeTender,
  type TenderText,
} from './matching/analyze-tender';
export {
  addExclusions,
  compileCatalogCode,
  compileKeyword,
  type Keyword,
} from './matching/keyword';
export { createKeywordIndex } from './matching/keyword-index';
export { matchKeyword } from './matching/match-keyword';
export { parseExclusions } from './matching/parse-query';
export { buildKeywordExcerpt } from './querying/build-excerpt';
export {
  buildFilterSql,
  buildRegionSql,
  buildValueRangeSql,
  joinConditions,
  type Sql,
} from './querying/filter-sql';
export { buildKeywordMatchesSql } from './querying/match-sql';
export { createSearchRoutes } from './routes';
export type * from './tables';
export { runSearchWithTimeout } from './querying/run-search';
export {
  readSearchPage,
  searchByKeywords,
  searchTenders,
} from './search-tenders';
