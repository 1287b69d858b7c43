import { buildCatalogTerm } from './analyze-tender';
import { type Clause, parseQuery } from './parse-query';

/** Something that a company sells. It matches when any of its clauses does. */
export interface Keyword {
  /** The user's text, a catalogue name or a code. */
  label: string;
  clauses: Clause[];
}

/** Each term costs a join, and further words add no precision. */
export const MAX_CLAUSE_TERMS = 8;

/** `text` reads as in the search box, without places or typo correction. */
export function compileKeyword(text: string): Keyword {
  const { terms, exclusions, phrasePatterns } = parseQuery(text);
  const clause = {
    terms: terms.slice(0, MAX_CLAUSE_TERMS),
    exclusions,
    phrasePatterns,
  };
  return { label: text, clauses: terms.length > 0 ? [clause] : [] };
}

/** A code matches the items that carry it, and stands for its catalogue name. */
export function compileCatalogCode(
  catalogCode: string,
  catalogName: string | undefined,
): Keyword {
  const codeClause = {
    terms: [buildCatalogTerm(catalogCode)],
    exclusions: [],
    phrasePatterns: [],
  };
  const { clauses } = compileKeyword(catalogName ?? '');
  return {
    label: catalogName ?? catalogCode,
    clauses: [codeClause, ...clauses],
  };
}

/** An excluded word rules out its item or, in the object, the whole tender. */
export function addExclusions(
  { label, clauses }: Keyword,
  exclusions: Clause['exclusions'],
): Keyword {
  return {
    label,
    clauses: clauses.map((clause) => ({
      ...clause,
      exclusions: [...clause.exclusions, ...exclusions],
    })),
  };
}
