import type { FitSearchQuery } from '@tender-finder/domain/fit';
import type { SearchPage } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Caller } from '../../platform/http';
import {
  buildFilterSql,
  buildKeywordMatchesSql,
  readSearchPage,
  runSearchWithTimeout,
  type Sql,
} from '../search';
import type { FitProfile } from './fit-profile';
import {
  buildPointsSql,
  buildScoreSql,
  PRODUCT_POINTS_SQL,
} from './formula-sql';

/** `tender_id` and `product_points` of the tenders within `filter` that buy a keyword. */
function buildProductPointsSql({ keywords }: FitProfile, filter: Sql): Sql {
  const noKeywordBits = '0'.repeat(Math.max(keywords.length, 1));
  return sql`
    SELECT tender_id, ${PRODUCT_POINTS_SQL} AS product_points FROM (
      SELECT tender_id, substring(bit_or(matched) FROM 2) AS item_bits,
        bit_or(set_bit(${noKeywordBits}::varbit, keyword_index, 1)) AS keyword_bits
      FROM (${buildKeywordMatchesSql(keywords, filter)}) keyword_match
      GROUP BY tender_id OFFSET 0
    ) tender_match`;
}

/**
 * The planner underestimates both sides, and could run a left join as a nested
 * loop. It cannot do that to a full join, which OFFSET 0 stops it from reducing.
 */
function joinProductPointsSql(matches: Sql, productPoints: Sql): Sql {
  return sql`
    SELECT * FROM (
      SELECT * FROM (${matches}) text_match
      FULL JOIN (${productPoints}) product_match USING (tender_id) OFFSET 0
    ) any_match WHERE tier IS NOT NULL`;
}

export function searchByFit(
  context: Context,
  { caller, profile }: { caller: Caller; profile: FitProfile },
  query: FitSearchQuery,
): Promise<SearchPage> {
  const filter = buildFilterSql(query, context.clock.now());
  const productPoints = buildProductPointsSql(profile, filter);
  const score = buildScoreSql(
    buildPointsSql(profile, sql`coalesce(product_points, 0)`),
  );

  return runSearchWithTimeout(
    context,
    { caller, criteria: query },
    (search) => {
      const matches = joinProductPointsSql(search.matches, productPoints);
      return readSearchPage(
        { ...search, matches, isSingleScan: false },
        query,
        sql`-${score}`,
      );
    },
  );
}
