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
 * large for its postings. A lexeme's position is the index of its text, so
 * `a <0> b` means "in the same item". Weight A marks the noun phrase, and a
 * head has a second lexeme, so that the index alone can find it.
 */

type Clause = Keyword['clauses'][number];

const HEAD_PREFIX = '^';
const SAME_TEXT = ' <0> ';
// PostgreSQL limits a tsvector to 1 MB.
const MAX_ENTRY_COUNT = 10_000;

function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

export function buildTermVector(texts: AnalyzedText[]): string {
  const headEntries: string[] = [];
  const nameEntries: string[] = [];
  const attributeEntries: string[] = [];
  for (const [index, text] of texts.entries()) {
    for (const [term, role] of text) {
      const entry = `${quoteLexeme(term)}:${index + 1}`;
      if (role & HEADS)
        headEntries.push(`${quoteLexeme(HEAD_PREFIX + term)}:${index + 1}`);
      if (role & NAMES) nameEntries.push(`${entry}A`);
      else if (role & DESCRIBES) attributeEntries.push(entry);
    }
  }
  return [...headEntries, ...nameEntries, ...attributeEntries]
    .slice(0, MAX_ENTRY_COUNT)
    .join(' ');
}

function buildTermQuery({ terms, exclusions }: Clause): string {
  const alternatives = terms.map((head, index) => {
    // Only after the first term may the others lie outside the noun phrase.
    const weight = index === 0 ? '' : ':A';
    const requiredTerms = index === 0 ? terms.slice(1) : terms;
    return [
      quoteLexeme(HEAD_PREFIX + head),
      ...requiredTerms.map((term) => quoteLexeme(term) + weight),
      ...exclusions.map(
        (words) => `!(${words.map(quoteLexeme).join(SAME_TEXT)})`,
      ),
    ].join(SAME_TEXT);
  });
  return alternatives.join(' | ');
}

/** A `tsquery[]` with one element for each distinct clause. */
export function buildTermQueriesSql(clauses: Clause[]): RawBuilder<unknown> {
  return sql`${[...new Set(clauses.map(buildTermQuery))]}::tsquery[]`;
}
