import { buildCatalogTerm } from './analyze-tender';
import { type Clause, parseExclusions, parseQuery } from './parse-query';

/** Something that a company sells. It matches when any of its clauses does. */
export interface Keyword {
  /** The user's text, a catalogue name or a code. */
  label: string;
  clauses: Clause[];
}

/** Each term costs a join, and further words add no precision. */
export const MAX_CLAUSE_TERMS = 8;

/** `text` reads as in the search box, without places or typo correction. */
export function compileKeyword(
  text: string,
  excludedWords: readonly string[] = [],
): Keyword {
  const { terms, exclusions, phrasePatterns } = parseQuery(text);
  const clause = {
    terms: terms.slice(0, MAX_CLAUSE_TERMS),
    exclusions: [...exclusions, ...parseExclusions(excludedWords)],
    phrasePatterns,
  };
  return { label: text, clauses: terms.length > 0 ? [clause] : [] };
}

/** A code matches the items that carry it, and stands for its catalogue name. */
export function compileCatalogCode(
  catalogCode: string,
  catalogName: string | undefined,
  excludedWords: readonly string[] = [],
): Keyword {
  const codeClause = {
    terms: [buildCatalogTerm(catalogCode)],
    exclusions: parseExclusions(excludedWords),
    phrasePatterns: [],
  };
  const { clauses } = compileKeyword(catalogName ?? '', excludedWords);
  return {
    label: catalogName ?? catalogCode,
    clauses: [codeClause, ...clauses],
  };
}
