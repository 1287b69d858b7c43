import {
  type Buyer,
  type BuyerProfile,
  type BuyerRanking,
  type Coverage,
  marketProblems,
  type RankingQuery,
} from '@tender-finder/domain/market';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { ProblemError } from '../../../platform/http';
import type { Keyword } from '../../search';
import { buildTenderQueriesSql } from '../term-vector';
import { getRankingState } from './ranking-state';

const ORDERS_SQL = {
  count: sql`tender_count DESC, total_value DESC, cnpj`,
  value: sql`total_value DESC, tender_count DESC, cnpj`,
};

async function getRankingCoverage(db: Database): Promise<Coverage> {
  const { rankedFrom: from, rankedTo: to } = await getRankingState(db);
  return from && to ? { from, to, sources: ['pncp'] } : null;
}

function buildStoredTotalsSql(uf: string | undefined): RawBuilder<unknown> {
  return sql`
    SELECT * FROM buyer_total
    WHERE ranking_uf ${uf === undefined ? sql`IS NULL` : sql`= ${uf}`}`;
}

function buildProductTotalsSql(
  keywords: Keyword[],
  { from, to }: NonNullable<Coverage>,
  uf: string | undefined,
): RawBuilder<unknown> {
  return sql`
    SELECT buyer_cnpj AS cnpj, count(*) AS tender_count,
      coalesce(sum(value), 0) AS total_value, max(tender_id) AS sample_tender_id
    FROM ranked_tender
    WHERE terms @@ ANY(${buildTenderQueriesSql(keywords)})
      AND published_on BETWEEN ${from} AND ${to}
      ${uf === undefined ? sql`` : sql`AND uf = ${uf}`}
    GROUP BY buyer_cnpj`;
}

/** With `keywords`, only the tenders that buy one of them count. */
export async function rankBuyers(
  db: Database,
  { uf, sort, limit }: RankingQuery,
  keywords?: Keyword[],
): Promise<BuyerRanking> {
  const coverage = await getRankingCoverage(db);
  if (!coverage) return { items: [], coverage };
  const totals = keywords
    ? buildProductTotalsSql(keywords, coverage, uf)
    : buildStoredTotalsSql(uf);
  const { rows } = await sql<Buyer>`
    SELECT cnpj, buyer_name AS name, uf, city, tender_count, total_value
    FROM (${totals} ORDER BY ${ORDERS_SQL[sort]} LIMIT ${limit}) AS leader
    JOIN tender ON id = sample_tender_id
    ORDER BY ${ORDERS_SQL[sort]}`.execute(db);
  return { items: rows, coverage };
}

/** A buyer whose tenders all lie outside the ranked period has totals of zero. */
export async function getBuyerProfile(
  db: Database,
  cnpj: string,
): Promise<BuyerProfile> {
  // A control number starts with its buyer's CNPJ, and is indexed.
  const { rows } = await sql<Buyer>`
    WITH total AS (${buildStoredTotalsSql(undefined)} AND cnpj = ${cnpj})
    SELECT buyer_cnpj AS cnpj, buyer_name AS name, uf, city,
      coalesce(tender_count, 0) AS tender_count, coalesce(total_value, 0) AS total_value
    FROM tender LEFT JOIN total ON true
    WHERE id = coalesce((SELECT sample_tender_id FROM total), (
      SELECT id FROM tender WHERE control_number LIKE ${`${cnpj}-%`}
      ORDER BY control_number LIMIT 1
    ))`.execute(db);
  if (!rows[0]) {
    throw new ProblemError(
      marketProblems.buyerNotFound,
      `No tender has buyerCnpj ${cnpj}`,
    );
  }
  return { ...rows[0], coverage: await getRankingCoverage(db) };
}
