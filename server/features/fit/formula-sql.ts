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

/**
 * One row per tender of `keywordMatches`, which has the columns `tender_id`,
 * `keyword_index` and `matched`. Where only the object matches, it counts as
 * the tender's only item.
 */
export function buildProductFitSql(
  { keywords }: FitProfile,
  keywordMatches: Sql,
): Sql {
  return sql`
    SELECT tender_id, keyword_indexes, item_bits,
      keyword_share > item_share AS is_keyword_share_larger,
      round(${sql.lit(MAX_POINTS.products)} * greatest(keyword_share, item_share))::integer AS points
    FROM (
      SELECT tender_id, array_agg(DISTINCT keyword_index) AS keyword_indexes,
        substring(bit_or(matched) FROM 2) AS item_bits
      FROM (${keywordMatches}) keyword_match
      GROUP BY tender_id
    ) tender_match, LATERAL (
      SELECT cardinality(keyword_indexes) / ${keywords.length}::numeric AS keyword_share,
        CASE bit_count(item_bits)
          WHEN 0 THEN 1
          ELSE bit_count(item_bits) / length(item_bits)::numeric
        END AS item_share
    ) shares`;
}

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
    products: sql`coalesce(${productPoints}, 0)`,
    region: awardPoints('region', buildRegionSql(company)),
    value: awardPoints('value', isValueInRange),
    modality: awardPoints('modality', isModalityPreferred),
    documents: awardPoints('documents', buildHasNoRedItemsSql(profile)),
  };
}

export function buildScoreSql(points: Record<FitPart, Sql>): Sql {
  return sql`(${sql.join(Object.values(points), sql` + `)})`;
}
