import { sql } from 'kysely';
import { TIERS } from '../matching/tiers';
import type { Keyword } from '../matching/keyword';
import type { Clause } from '../matching/parse-query';
import { FILTER_COLUMNS, type Sql } from './filter-sql';

const TIER_SQL = sql.raw(`CASE
  WHEN bit_count(named | described) = 0 THEN ${TIERS.mention}
  WHEN get_bit(named, 0) = 1 THEN ${TIERS.objectNamed}
  WHEN get_bit(described, 0) = 1 THEN ${TIERS.objectDescribed}
  WHEN bit_count(named) > 0 THEN ${TIERS.itemNamed}
  ELSE ${TIERS.itemDescribed}
END::smallint`);

/** True of a match that is more than a mention. Selects the partial index. */
export const IS_BOUGHT_SQL = sql.raw(`tier < ${TIERS.mention}`);

/** `matchTerms` of `analysis/roles.ts`, for all the units of a tender at once. */
function buildTermJoinSql(terms: string[], filter: Sql): Sql {
  const combine = (column: string, operator: '&' | '|'): Sql =>
    sql.raw(
      `(${terms.map((_, index) => `p${index}.${column}`).join(operator)})`,
    );
  const joins = terms.slice(1).map(
    (term, index) => sql`
      JOIN (
        SELECT proposal_close_at, tender_id, occurs, describes, names, heads
        FROM search_posting WHERE term = ${term} AND ${filter}
      ) ${sql.raw(`p${index + 1}`)} USING (proposal_close_at, tender_id)`,
  );
  return sql`
    SELECT ${FILTER_COLUMNS},
      ${combine('occurs', '&')} AS occurs,
      ${combine('names', '&')} & ${combine('heads', '|')} AS named,
      ${combine('describes', '&')} & p0.heads AS described
    FROM (SELECT * FROM search_posting WHERE term = ${terms[0]} AND ${filter}) p0
    ${sql.join(joins, sql``)}`;
}

/** Keeps the units of `candidates` whose bit is set in the `mask` that `maskSql` selects. */
function buildMaskedSql(candidates: Sql, maskSql: Sql): Sql {
  return sql`
    SELECT ${FILTER_COLUMNS}, occurs & mask AS occurs,
      named & mask AS named, described & mask AS described
    FROM (${candidates}) candidate, LATERAL (${maskSql}) unit_mask
    WHERE bit_count(occurs) > 0`;
}

function buildExclusionMaskSql(terms: string[]): Sql {
  const distinctTerms = [...new Set(terms)];
  return sql`
    SELECT CASE
      WHEN count(*) < ${distinctTerms.length} THEN candidate.occurs
      WHEN get_bit(bit_and(excluded.occurs), 0) = 0 THEN ~bit_and(excluded.occurs)
    END AS mask
    FROM search_posting excluded
    WHERE excluded.term = ANY(${distinctTerms})
      AND excluded.proposal_close_at = candidate.proposal_close_at
      AND excluded.tender_id = candidate.tender_id`;
}

/** The index has no word order, so this reads the text of the candidate units. */
function buildPhraseMaskSql(patterns: string[]): Sql {
  return sql`
    SELECT string_agg(CASE
      WHEN get_bit(candidate.occurs, unit.position::integer - 1) = 0 THEN false
      WHEN unit.number IS NULL THEN (
        SELECT object ~* ALL(${patterns}) FROM tender WHERE id = indexed.tender_id
      )
      ELSE EXISTS (
        SELECT FROM tender_item item
        WHERE item.tender_id = indexed.tender_id AND item.number = unit.number
          AND description ~* ALL(${patterns})
      )
    END::integer::text, '' ORDER BY unit.position)::varbit AS mask
    FROM search_tender indexed,
      unnest(NULL::bigint || item_numbers) WITH ORDINALITY unit (number, position)
    WHERE indexed.tender_id = candidate.tender_id`;
}

/**
 * One row per tender within `filter` that has the clause's terms in one unit:
 * `FILTER_COLUMNS`, `tier`, and the bit strings `matched` and `occurs`.
 */
export function buildClauseMatchesSql(clause: Clause, filter: Sql): Sql {
  const masks = clause.exclusions.map(buildExclusionMaskSql);
  if (clause.phrasePatterns.length > 0) {
    masks.push(buildPhraseMaskSql(clause.phrasePatterns));
  }
  if (clause.terms.length === 1 && masks.length === 0) {
    return sql`
      SELECT ${FILTER_COLUMNS}, tier, heads AS matched, occurs
      FROM search_posting WHERE term = ${clause.terms[0]} AND ${filter}`;
  }
  const candidates = masks.reduce(
    buildMaskedSql,
    buildTermJoinSql(clause.terms, filter),
  );
  return sql`
    SELECT ${FILTER_COLUMNS}, ${TIER_SQL} AS tier,
      named | described AS matched, occurs
    FROM (${candidates}) candidate
    WHERE bit_count(occurs) > 0`;
}

/** Every tender within `filter`, in the shape of a match. */
export function buildUnmatchedSql(
  filter: Sql,
  tier: number = TIERS.objectNamed,
): Sql {
  return sql`
    SELECT ${FILTER_COLUMNS}, ${sql.lit(tier)} AS tier,
      NULL::varbit AS matched, NULL::varbit AS occurs
    FROM search_tender WHERE ${filter}`;
}

/**
 * `matchKeyword` over the index. One row per clause and tender that buys it:
 * `keyword_index`, `FILTER_COLUMNS`, `tier`, `occurs` and `matched`, whose bit
 * 0 is the object and bit n the nth item.
 */
export function buildKeywordMatchesSql(keywords: Keyword[], filter: Sql): Sql {
  const branches = keywords.flatMap(({ clauses }, keywordIndex) =>
    clauses.map(
      (clause) => sql`
        SELECT ${sql.lit(keywordIndex)} AS keyword_index, *
        FROM (${buildClauseMatchesSql(clause, filter)}) clause_match
        WHERE ${IS_BOUGHT_SQL}`,
    ),
  );
  if (branches.length > 0) return sql.join(branches, sql` UNION ALL `);
  return sql`
    SELECT 0 AS keyword_index, *
    FROM (${buildUnmatchedSql(sql`false`)}) no_match`;
}

/** Merges the rows of `matches` into one per tender. */
export function buildMergedMatchesSql(matches: Sql): Sql {
  return sql`
    SELECT ${FILTER_COLUMNS}, min(tier) AS tier,
      bit_or(matched) AS matched, bit_or(occurs) AS occurs
    FROM (${matches}) any_match
    GROUP BY ${FILTER_COLUMNS}`;
}
