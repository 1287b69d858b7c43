import type { CompanyProfile } from '@tender-finder/domain/companies';
import type { SearchCriteria } from '@tender-finder/domain/search';
import { fromBrasiliaTime } from '@tender-finder/domain/time';
import { type RawBuilder, sql } from 'kysely';

export type Sql = RawBuilder<unknown>;

/** The columns that `search_tender`, `search_posting` and every match share. */
export const FILTER_COLUMNS = sql.raw(`tender_id, proposal_close_at,
  published_at, modality_code, has_exclusive_items, has_goods, has_services, uf,
  ibge_city_code, estimated_value`);

/** Joins the conditions that are present with AND. */
export function joinConditions(
  conditions: (Sql | false | '' | 0 | undefined)[],
): Sql {
  const present = conditions.filter(Boolean);
  return present.length > 0 ? sql.join(present, sql` AND `) : sql`true`;
}

/** Open at `now`, and within every filter of `criteria` but the value range. */
export function buildFilterSql(criteria: SearchCriteria, now: Date): Sql {
  const { uf, city, modality, buyerCnpj, closesFrom, closesTo } = criteria;
  return joinConditions([
    sql`proposal_close_at > ${now}`,
    closesFrom && sql`proposal_close_at >= ${fromBrasiliaTime(closesFrom)}`,
    closesTo &&
      sql`proposal_close_at <= ${fromBrasiliaTime(closesTo, '23:59:59.999')}`,
    uf?.length && sql`uf = ANY(${uf})`,
    city?.length && sql`ibge_city_code = ANY(${city})`,
    modality?.length && sql`modality_code = ANY(${modality}::integer[])`,
    criteria.exclusiveOnly && sql`has_exclusive_items`,
    criteria.kind === 'goods' && sql`has_goods`,
    criteria.kind === 'services' && sql`has_services`,
    buyerCnpj && buildBuyerSql(buyerCnpj),
  ]);
}

export function buildBuyerSql(buyerCnpj: string): Sql {
  return sql`tender_id IN (
    SELECT tender_id FROM search_tender WHERE buyer_cnpj = ${buyerCnpj}
  )`;
}

/** Evaluates to NULL for an unknown value that a bound leaves out. */
export function buildValueRangeSql(criteria: SearchCriteria): Sql {
  const { valueMin, valueMax, includeUnknownValue } = criteria;
  const isInRange = joinConditions([
    valueMin && sql`estimated_value >= ${valueMin}`,
    valueMax && sql`estimated_value <= ${valueMax}`,
  ]);
  return includeUnknownValue
    ? sql`((${isInRange}) IS NOT FALSE)`
    : sql`(${isInRange})`;
}

/** No regions means the whole country. */
export function buildRegionSql({
  regionUfs,
  regionCities,
}: Pick<CompanyProfile, 'regionUfs' | 'regionCities'>): Sql {
  if (regionUfs.length + regionCities.length === 0) return sql`true`;
  return sql`(uf = ANY(${regionUfs}) OR ibge_city_code = ANY(${regionCities}))`;
}
