import type {
  Competitor,
  CompetitorList,
  RankingQuery,
} from '@tender-finder/domain/market';
import type { CalendarDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { mapAwardsById } from '../history/list-awards';
import {
  buildHistoryFilterSql,
  listSources,
  type SourceFlags,
} from '../history/period';
import type { AwardScope } from './award-scopes';

const MIN_ESTIMATE_COUNT = 3;

const ORDERS_SQL = {
  count: sql`win_count DESC, total_value DESC, supplier_id`,
  value: sql`total_value DESC, win_count DESC, supplier_id`,
};

type Totals = Omit<CompetitorList, 'items' | 'coverage'> &
  SourceFlags & { from: CalendarDate; to: CalendarDate };

type CompetitorRow = Omit<Competitor, 'recentAwards'> & {
  recentAwardIds: number[];
  totals: Totals;
};

type RankingOptions = RankingQuery & { recentAwardCount?: number };

async function readCompetitorRows(
  { db, clock }: Context,
  scope: AwardScope,
  { uf, sort, limit, recentAwardCount = 3 }: RankingOptions,
): Promise<CompetitorRow[]> {
  const { rows } = await sql<CompetitorRow>`
    WITH win AS MATERIALIZED (
      SELECT award.id, supplier_id, awarded_on, uf, total_value, estimate_ratio,
        part_index, is_in_pncp, price_file_id
      FROM ${scope} WHERE ${buildHistoryFilterSql(clock, uf)}
    ), winner AS MATERIALIZED (
      SELECT supplier_id, count(*) FILTER (WHERE part_index = 0) AS win_count,
        coalesce(sum(total_value), 0) AS total_value,
        min(awarded_on) AS first_day, max(awarded_on) AS last_day,
        bool_or(is_in_pncp) AS is_in_pncp, count(price_file_id) > 0 AS is_in_comprasgov
      FROM win GROUP BY supplier_id
    ), leader AS MATERIALIZED (
      SELECT * FROM winner ORDER BY ${ORDERS_SQL[sort]} LIMIT ${limit}
    ), leader_detail AS (
      SELECT supplier_id, array_agg(uf) AS win_ufs,
        count(estimate_ratio) AS estimate_count,
        percentile_cont(0.5) WITHIN GROUP (ORDER BY estimate_ratio) AS median_ratio,
        (array_agg(id ORDER BY awarded_on DESC, id))[:${recentAwardCount}] AS recent_ids
      FROM win WHERE supplier_id IN (SELECT supplier_id FROM leader)
      GROUP BY supplier_id
    )
    SELECT json_build_object('id', id, 'name', name, 'taxId', tax_id) AS supplier,
      win_count, total_value, to_json(recent_ids) AS recent_award_ids,
      ARRAY(
        SELECT uf FROM unnest(win_ufs) AS uf WHERE uf <> ''
        GROUP BY uf ORDER BY count(*) DESC, uf
      ) AS ufs,
      CASE WHEN estimate_count >= ${MIN_ESTIMATE_COUNT}
        THEN round(1000 * (1 - median_ratio)) / 10 END AS typical_discount_percent,
      (
        SELECT json_build_object(
          'supplierCount', count(*), 'winCount', sum(win_count),
          'totalValue', sum(total_value)::text,
          'from', min(first_day), 'to', max(last_day),
          'isInPncp', bool_or(is_in_pncp), 'isInComprasgov', bool_or(is_in_comprasgov)
        ) FROM winner
      ) AS totals
    FROM leader JOIN leader_detail USING (supplier_id) JOIN supplier ON id = supplier_id
    ORDER BY ${ORDERS_SQL[sort]}`.execute(db);
  return rows;
}

export async function rankSuppliers(
  context: Context,
  scope: AwardScope,
  options: RankingOptions,
): Promise<CompetitorList> {
  const rows = await readCompetitorRows(context, scope, options);
  const totals = rows[0]?.totals;
  if (!totals) {
    const zeroTotals = { supplierCount: 0, winCount: 0, totalValue: '0' };
    return { ...zeroTotals, items: [], coverage: null };
  }
  const awardsById = await mapAwardsById(
    context.db,
    rows.flatMap(({ recentAwardIds }) => recentAwardIds),
  );
  const { supplierCount, winCount, totalValue, from, to } = totals;
  return {
    items: rows.map(({ recentAwardIds, totals, ...competitor }) => ({
      ...competitor,
      recentAwards: recentAwardIds.flatMap((id) => awardsById.get(id) ?? []),
    })),
    supplierCount,
    winCount,
    totalValue,
    coverage: { from, to, sources: listSources([totals]) },
  };
}
