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
} from '../search';
import type { FitProfile } from './fit-profile';
import {
  buildPointsSql,
  buildProductFitSql,
  buildScoreSql,
} from './formula-sql';

export function searchByFit(
  context: Context,
  { caller, profile }: { caller: Caller; profile: FitProfile },
  query: FitSearchQuery,
): Promise<SearchPage> {
  const keywordMatches = buildKeywordMatchesSql(
    profile.keywords,
    buildFilterSql(query, context.clock.now()),
  );
  // The planner underestimates both sets of matches and would join them in a
  // nested loop. An uncorrelated subquery builds this lookup object only once.
  const productPoints = sql`((
    SELECT jsonb_object_agg(tender_id, points)
    FROM (${buildProductFitSql(profile, keywordMatches)}) product_fit
  ) -> tender_id::text)::integer`;
  const score = buildScoreSql(buildPointsSql(profile, productPoints));

  return runSearch(context, { caller, criteria: query }, (search) =>
    readSearchPage({ ...search, isSingleScan: false }, query, sql`-${score}`),
  );
}
