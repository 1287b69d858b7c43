// The formula is SQL, so that badges and the sort over the index share it.
import type { FitPart } from '@tender-finder/domain/fit';
import { sql } from 'kysely';
import { buildRegionSql, buildValueRangeSql, type Sql } from '../search';
import type { FitProfile } from './fit-profile';

/** These add up to `MAX_FIT_SCORE`. */
export const MAX_POINTS: Record<FitPart, number> = {
  products: 40,
  region: 25,
  value: 15,
  modality: 10,
  documents: 10,
};

/** Rounds half up in integers, which is exact and faster than `numeric`. */
function buildSharePointsSql(bits: Sql): Sql {
  return sql`(
    (${sql.lit(2 * MAX_POINTS.products)} * bit_count(${bits})::integer + length(${bits}))
    / (2 * greatest(length(${bits}), 1))
  )`;
}

// These three read the bit strings `keyword_bits` and `item_bits`.
export const KEYWORD_POINTS_SQL = buildSharePointsSql(sql`keyword_bits`);

/** Where the object matches but no item does, the object counts as the only item. */
export const ITEM_POINTS_SQL = sql`CASE
  WHEN bit_count(item_bits) > 0 THEN ${buildSharePointsSql(sql`item_bits`)}
  WHEN bit_count(keyword_bits) > 0 THEN ${sql.lit(MAX_POINTS.products)}
  ELSE 0
END`;

export const PRODUCT_POINTS_SQL = sql`greatest(${KEYWORD_POINTS_SQL}, ${ITEM_POINTS_SQL})`;

function buildHasNoRedItemsSql(profile: FitProfile): Sql {
  const isTrueByDefault = profile.countRedItems() === 0;
  const exceptions = profile.switchedControlNumbers.filter(
    (controlNumber) =>
      (profile.countRedItems(controlNumber) === 0) !== isTrueByDefault,
  );
  if (exceptions.length === 0) return sql.lit(isTrueByDefault);
  const isException = sql`tender_id IN (
    SELECT id FROM tender WHERE control_number = ANY(${exceptions})
  )`;
  return isTrueByDefault ? sql`NOT ${isException}` : isException;
}

/**
 * Each part's points, over the search index's filter columns. An empty
 * preference earns its points, and an unknown value earns none against a range.
 */
export function buildPointsSql(
  profile: FitProfile,
  productPoints: Sql,
): Record<FitPart, Sql> {
  const { company } = profile;
  const awardPoints = (part: FitPart, condition: Sql): Sql =>
    sql`CASE WHEN ${condition} THEN ${sql.lit(MAX_POINTS[part])} ELSE 0 END`;
  const isValueInRange = buildValueRangeSql({
    valueMin: company.valueMin ?? undefined,
    valueMax: company.valueMax ?? undefined,
  });
  const isModalityPreferred =
    company.modalities.length > 0
      ? sql`modality_code = ANY(${company.modalities}::integer[])`
      : sql`true`;
  return {
    products: productPoints,
    region: awardPoints('region', buildRegionSql(company)),
    value: awardPoints('value', isValueInRange),
    modality: awardPoints('modality', isModalityPreferred),
    documents: awardPoints('documents', buildHasNoRedItemsSql(profile)),
  };
}

export function buildScoreSql(points: Record<FitPart, Sql>): Sql {
  return sql`(${sql.join(Object.values(points), sql` + `)})`;
}
