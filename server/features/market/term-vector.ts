import { type RawBuilder, sql } from 'kysely';
import {
  type AnalyzedText,
  DESCRIBES,
  HEADS,
  type Keyword,
  NAMES,
} from '../search';

/*
 * States the search feature's matching rule over a `tsvector`, for history too
 * large for its postings. Roles are spelled into the lexemes: with weights or
 * positions, PostgreSQL would read and recheck every vector that the index finds.
 */

type Clause = Keyword['clauses'][number];

// PostgreSQL limits a tsvector to 1 MB.
const MAX_LEXEME_COUNT = 8000;

/** The analyser's terms hold neither quotes nor backslashes. */
function quoteLexeme(...parts: string[]): string {
  return `'${parts.join(' ')}'`;
}

function buildQueriesSql(
  keywords: Keyword[],
  buildQuery: (clause: Clause) => string,
): RawBuilder<unknown> {
  const queries = keywords.flatMap(({ clauses }) => clauses.map(buildQuery));
  return sql`${[...new Set(queries)]}::tsquery[]`;
}

/** Each term, with a second lexeme for a head (`^`) and for the noun phrase (`=`). */
export function buildProductVector(texts: AnalyzedText[]): string {
  const lexemes: string[] = [];
  for (const [term, role] of texts.flatMap((text) => [...text])) {
    if (role & DESCRIBES) lexemes.push(quoteLexeme(term));
    if (role & HEADS) lexemes.push(quoteLexeme('^', term));
    if (role & NAMES) lexemes.push(quoteLexeme('=', term));
  }
  return lexemes.join(' ');
}

/** A `tsquery[]` for product vectors, with one element for each distinct clause. */
export function buildProductQueriesSql(
  keywords: Keyword[],
): RawBuilder<unknown> {
  const joinTerms = (terms: string[], operator: string, ...prefix: string[]) =>
    `(${terms.map((term) => quoteLexeme(...prefix, term)).join(operator)})`;
  return buildQueriesSql(keywords, ({ terms, exclusions }) => {
    const described = `${joinTerms(terms.slice(0, 1), '&', '^')} & ${joinTerms(terms, '&')}`;
    const named = `${joinTerms(terms, '|', '^')} & ${joinTerms(terms, '&', '=')}`;
    const refusals = exclusions.map((words) => `!${joinTerms(words, '&')}`);
    return [`(${described} | ${named})`, ...refusals].join(' & ');
  });
}

/**
 * Each head of the object and the items, alone and paired with the other terms
 * of its noun phrase, so that two words must meet in one item. Specifications
 * are left out: they would multiply the size of 1.5 million rows.
 */
export function buildTenderVector(texts: AnalyzedText[]): string {
  const heads = new Set<string>();
  const pairs = new Set<string>();
  for (const text of texts) {
    const entries = [...text].filter(([, role]) => role & (HEADS | NAMES));
    for (const [head] of entries.filter(([, role]) => role & HEADS)) {
      heads.add(quoteLexeme(head));
      for (const [term, role] of entries) {
        if (role & NAMES && term !== head) pairs.add(quoteLexeme(head, term));
      }
    }
  }
  return [...heads, ...pairs].slice(0, MAX_LEXEME_COUNT).join(' ');
}

/** A `tsquery[]` for tender vectors. Measures are ignored, like specifications. */
export function buildTenderQueriesSql(
  keywords: Keyword[],
): RawBuilder<unknown> {
  return buildQueriesSql(keywords, ({ terms, exclusions }) => {
    const words = terms.filter(
      (term, index) => index === 0 || /^\D/.test(term),
    );
    const alternatives = words.map((head) => {
      const toLexeme = (term: string): string =>
        term === head ? quoteLexeme(head) : quoteLexeme(head, term);
      const refusals = exclusions.map(
        (excluded) => `!(${excluded.map(toLexeme).join(' & ')})`,
      );
      return [...words.map(toLexeme), ...refusals].join(' & ');
    });
    return alternatives.join(' | ');
  });
}
