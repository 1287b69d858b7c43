import { foldText } from '@tender-finder/domain/text';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { FILLER_TERMS } from './analysis/query-lexicon';
import { CONCEPT_NAMES } from './analysis/thesaurus';
import { parseQuery } from './matching/parse-query';
import { IS_BOUGHT_SQL } from './querying/match-sql';

const SUGGESTION_COUNT = 8;
const MIN_PREFIX_LENGTH = 2;

/** Counts the product names of the open tenders. Unchanged rows are not written. */
export async function rebuildSuggestions(db: Database): Promise<void> {
  await sql`
    WITH product AS (
      SELECT unnest(product_names) AS name FROM search_tender
      UNION ALL
      SELECT name
      FROM json_to_recordset(${JSON.stringify(CONCEPT_NAMES)}) AS listed (name text, concept text),
        LATERAL (
          SELECT FROM search_posting WHERE term = concept AND ${IS_BOUGHT_SQL}
          ORDER BY tier LIMIT 1
        ) bought
    ), spelling AS (
      SELECT name, count(*) AS tender_count,
        regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f]', '', 'g') AS folded_name
      FROM product
      GROUP BY name
    ), counted AS (
      -- Many buyers omit accents, so an accented spelling is preferred.
      SELECT folded_name, sum(tender_count) AS tender_count,
        (array_agg(name ORDER BY
          tender_count * CASE WHEN name = folded_name THEN 1 ELSE 5 END DESC, name
        ))[1] AS name
      FROM spelling GROUP BY folded_name
    ), deleted AS (
      DELETE FROM search_suggestion stored WHERE NOT EXISTS (
        SELECT FROM counted WHERE counted.folded_name = stored.folded_name
      )
    )
    INSERT INTO search_suggestion (folded_name, name, tender_count)
    SELECT folded_name, name, tender_count FROM counted
    EXCEPT SELECT folded_name, name, tender_count FROM search_suggestion
    ON CONFLICT (folded_name)
    DO UPDATE SET name = excluded.name, tender_count = excluded.tender_count`.execute(
    db,
  );
}

/** The most bought product names that start with `query`, after its filler. */
export async function listSuggestions(
  db: Database,
  query: string,
): Promise<string[]> {
  const { words } = parseQuery(query);
  // The last word is unfinished: "ver" may become "verniz".
  const firstWord =
    words.find(({ term }) => !FILLER_TERMS.has(term)) ?? words.at(-1);
  const prefix = foldText(query.slice(firstWord?.start)).replace(/\s+/g, ' ');
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  const rows = await db
    .selectFrom('searchSuggestion')
    .select('name')
    .where('foldedName', '>=', prefix)
    .where('foldedName', '<', `${prefix}\uffff`)
    .orderBy('tenderCount', 'desc')
    .orderBy('foldedName')
    .limit(SUGGESTION_COUNT)
    .execute();
  return rows.map(({ name }) => name);
}
