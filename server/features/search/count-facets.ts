import type {
  SearchCriteria,
  SearchFacets,
} from '@tender-finder/domain/search';
import { fromBrasiliaTime, toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Caller } from '../../platform/http';
import { buildValueRangeSql, joinConditions } from './querying/filter-sql';
import { IS_BOUGHT_SQL } from './querying/match-sql';
import { runSearch } from './querying/run-search';

interface FacetRow {
  uf: string;
  dayStart: string | null;
  tenderCount: number;
}

const ANY_BRASILIA_MIDNIGHT = fromBrasiliaTime('2020-01-01');

function sumFacets(rows: FacetRow[]): SearchFacets {
  const facets: SearchFacets = { total: 0, countByUf: {}, countByDay: {} };
  for (const { uf, dayStart, tenderCount } of rows) {
    facets.total += tenderCount;
    facets.countByUf[uf] = (facets.countByUf[uf] ?? 0) + tenderCount;
    if (dayStart) {
      const day = toBrasiliaDate(dayStart);
      facets.countByDay[day] = (facets.countByDay[day] ?? 0) + tenderCount;
    }
  }
  return facets;
}

/** Counts exactly the tenders that `searchTenders` lists for `criteria`. */
export function countFacets(
  context: Context,
  caller: Caller,
  criteria: SearchCriteria,
): Promise<SearchFacets> {
  const isListed = joinConditions([
    buildValueRangeSql(criteria),
    !criteria.includeMentions && IS_BOUGHT_SQL,
  ]);
  return runSearch(context, { caller, criteria }, async ({ db, matches }) => {
    const { rows } = await sql<FacetRow>`
      SELECT uf, count(*) AS tender_count,
        date_bin('1 day', proposal_close_at, ${ANY_BRASILIA_MIDNIGHT}) AS day_start
      FROM (${matches}) search_match
      WHERE ${isListed}
      GROUP BY uf, day_start`.execute(db);
    return sumFacets(rows);
  });
}
