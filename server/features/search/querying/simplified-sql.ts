import { sql } from 'kysely';
import { FILLER_TERMS } from '../analysis/query-lexicon';
import { parseQuery } from '../matching/parse-query';
import { buildSubstringPattern } from '../matching/phrase-pattern';
import type { Sql } from './filter-sql';

function buildContainsSql(text: string): Sql {
  const { words } = parseQuery(text);
  if (words.length === 0) return sql`false`;
  const patterns = words
    .filter(({ term }) => !FILLER_TERMS.has(term))
    .map(({ start, end }) => buildSubstringPattern(text.slice(start, end)));
  return sql`object ~* ALL(${patterns}::text[])`;
}

/** The object contains every word of one of `texts`. Reads no postings. */
export function buildObjectContainsSql(texts: string[]): Sql {
  if (texts.length === 0) return sql`true`;
  return sql`(
    SELECT ${sql.join(texts.map(buildContainsSql), sql` OR `)}
    FROM tender WHERE id = tender_id
  )`;
}
