import type { FitSearchQuery } from '@tender-finder/domain/fit';
import type { SearchPage } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Caller } from '../../platform/http';
import {
  buildFilterSql,
  buildKeywordMatchesSql,
  readSearchPage,
  runSearch,
  type Sql,
} from '../search';
import type { FitProfile } from './fit-profile';
import {
  buildPointsSql,
  buildScoreSql,
  PRODUCT_POINTS_SQL,
} from './formula-sql';

/** The products' points of `tender_id`, for any open tender within `filter`. */
function buildIndexedPointsSql({ keywords }: FitProfile, filter: Sql): Sql {
  if (keywords.length === 0) return sql`0`;
  const noKeywordBits = '0'.repeat(keywords.length);
  // A join could become a nested loop, as the planner underestimates both sets
  // of matches. This uncorrelated subquery builds its lookup object only once.
  const pointsByTenderId = sql`(
    SELECT jsonb_object_agg(tender_id, ${PRODUCT_POINTS_SQL}) FROM (
      SELECT tender_id, substring(bit_or(matched) FROM 2) AS item_bits,
        bit_or(set_bit(${noKeywordBits}::varbit, keyword_index, 1)) AS keyword_bits
      FROM (${buildKeywordMatchesSql(keywords, filter)}) keyword_match
      GROUP BY tender_id
    ) tender_match
  )`;
  return sql`coalesce((${pointsByTenderId} -> tender_id::text)::integer, 0)`;
}

export function searchByFit(
  context: Context,
  { caller, profile }: { caller: Caller; profile: FitProfile },
  query: FitSearchQuery,
): Promise<SearchPage> {
  const filter = buildFilterSql(query, context.clock.now());
  const productPoints = buildIndexedPointsSql(profile, filter);
  const score = buildScoreSql(buildPointsSql(profile, productPoints));

  return runSearch(context, { caller, criteria: query }, (search) =>
    readSearchPage({ ...search, isSingleScan: false }, query, sql`-${score}`),
  );
}
