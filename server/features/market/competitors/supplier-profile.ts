import {
  marketProblems,
  type SupplierProfile,
} from '@tender-finder/domain/market';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { ProblemError } from '../../../platform/http';
import { buildHistoryFilterSql } from '../history/period';
import { type AwardScope, buildSupplierScope } from './award-scopes';
import { rankSuppliers } from './rank-suppliers';

const RECENT_AWARD_COUNT = 20;
const TOP_GROUP_COUNT = 10;

type Breakdowns = Pick<SupplierProfile, 'states' | 'topBuyers' | 'topProducts'>;

/** Totals the rows of `source` by `columns`, as a JSON array. */
function buildBreakdownSql(
  columns: string[],
  source: RawBuilder<unknown>,
  limit: number | null,
): RawBuilder<unknown> {
  const groupColumns = sql.join(columns.map((column) => sql.ref(column)));
  return sql`(
    SELECT coalesce(json_agg(total), '[]') FROM (
      SELECT ${groupColumns}, count(*) FILTER (WHERE part_index = 0) AS "winCount",
        coalesce(sum(total_value), 0)::text AS "totalValue"
      FROM (${source}) AS source GROUP BY ${groupColumns}
      ORDER BY "winCount" DESC, ${groupColumns} LIMIT ${limit}
    ) AS total
  )`;
}

async function readBreakdowns(
  { db, clock }: Context,
  scope: AwardScope,
): Promise<Breakdowns | undefined> {
  const states = sql`SELECT uf, part_index, total_value FROM win WHERE uf <> ''`;
  // A buyer's name may be spelled in several ways under one CNPJ.
  const buyers = sql`
    SELECT buyer_cnpj AS cnpj, part_index, total_value,
      min(buyer_name) OVER (PARTITION BY coalesce(buyer_cnpj, buyer_name)) AS name
    FROM win JOIN purchase ON id = purchase_id`;
  const products = sql`
    SELECT name, part_index, total_value FROM win JOIN awarded_product ON id = product_id`;
  const { rows } = await sql<Breakdowns>`
    WITH win AS MATERIALIZED (
      SELECT purchase_id, product_id, uf, part_index, total_value
      FROM ${scope} WHERE ${buildHistoryFilterSql(clock)}
    )
    SELECT ${buildBreakdownSql(['uf'], states, null)} AS states,
      ${buildBreakdownSql(['name', 'cnpj'], buyers, TOP_GROUP_COUNT)} AS top_buyers,
      ${buildBreakdownSql(['name'], products, TOP_GROUP_COUNT)} AS top_products`.execute(
    db,
  );
  return rows[0];
}

export async function getSupplierProfile(
  context: Context,
  supplierId: string,
): Promise<SupplierProfile> {
  const scope = buildSupplierScope(supplierId);
  const { items, coverage } = await rankSuppliers(context, scope, {
    sort: 'count',
    limit: 1,
    recentAwardCount: RECENT_AWARD_COUNT,
  });
  const breakdowns = await readBreakdowns(context, scope);
  if (!items[0] || !breakdowns) {
    throw new ProblemError(
      marketProblems.supplierNotFound,
      `No award of the last 24 months has supplierId ${supplierId}`,
    );
  }
  return { ...items[0], ...breakdowns, coverage };
}
