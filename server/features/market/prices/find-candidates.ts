import type { Decimal } from '@tender-finder/domain/numbers';
import type { CalendarDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { buildHistoryFilterSql, type SourceFlags } from '../history/period';
import { findNearbyProducts, type StoredProduct } from './find-products';
import type { ProductProfile } from './product-profile';
import { scoreMatch } from './score-match';

const MAX_AWARDS_PER_ITEM = 60;

/** An award of a product that matches an item. */
export interface Candidate extends SourceFlags {
  awardId: number;
  purchaseId: number;
  awardedOn: CalendarDate;
  quantity: number;
  unitValue: Decimal;
  estimateRatio: number | null;
  matchScore: number;
  /** That of the product's profile. */
  unitCount: number;
}

// Tuples in one JSON value per item: the driver takes longer to decode a row
// than PostgreSQL takes to find it.
type AwardTuple = [
  productId: number,
  awardId: number,
  purchaseId: number,
  awardedOn: CalendarDate,
  quantity: number,
  unitValue: Decimal,
  estimateRatio: number | null,
  isInPncp: boolean,
  isInComprasgov: boolean,
];

/** Reads each list's products in order, taking one award of a purchase's lots. */
async function readNewestAwards(
  { db, clock }: Context,
  productIdsByItem: number[][],
  uf: string | undefined,
): Promise<AwardTuple[][]> {
  const { rows } = await sql<{ awards: AwardTuple[] | null }>`
    SELECT (
      SELECT json_agg(json_build_array(
        product_id, id, purchase_id, awarded_on, quantity, unit_value::text,
        estimate_ratio, is_in_pncp, price_file_id IS NOT NULL
      )) FROM (
        SELECT newest.* FROM unnest(product_ids::integer[]) AS matched_id, LATERAL (
          SELECT DISTINCT ON (awarded_on, purchase_id)
            product_id, id, purchase_id, awarded_on, quantity, unit_value,
            estimate_ratio, is_in_pncp, price_file_id
          FROM award
          WHERE product_id = matched_id AND total_value IS NOT NULL
            AND ${buildHistoryFilterSql(clock, uf)}
          ORDER BY awarded_on DESC, purchase_id, id
        ) AS newest
        LIMIT ${MAX_AWARDS_PER_ITEM}
      ) AS candidate
    ) AS awards
    FROM unnest(${productIdsByItem.map((ids) => `{${ids.join()}}`)}::text[])
      WITH ORDINALITY AS item (product_ids, item_index)
    ORDER BY item_index`.execute(db);
  return rows.map(({ awards }) => awards ?? []);
}

/** The products that match `item` by id, the closest first. */
function matchProducts(item: ProductProfile, products: StoredProduct[]) {
  const matches = products.flatMap(({ id, profile }) => {
    const matchScore = scoreMatch(item, profile);
    const unitCount = profile.unitCount ?? 1;
    return matchScore === undefined ? [] : { id, matchScore, unitCount };
  });
  matches.sort((left, right) => right.matchScore - left.matchScore);
  return new Map(matches.map((match) => [match.id, match]));
}

/** For each item, the newest awards of the products that match it best. */
export async function findCandidates(
  context: Context,
  items: ProductProfile[],
  uf?: string,
): Promise<Candidate[][]> {
  const productsByItem = await findNearbyProducts(context.db, items, uf);
  const matchesByItem = items.map((item, index) =>
    matchProducts(item, productsByItem[index] ?? []),
  );
  const awardsByItem = await readNewestAwards(
    context,
    matchesByItem.map((matches) => [...matches.keys()]),
    uf,
  );
  return awardsByItem.map((awards, index) =>
    awards.map((award) => {
      const [productId, awardId, purchaseId, awardedOn, ...rest] = award;
      const [quantity, unitValue, estimateRatio, isInPncp, isInComprasgov] =
        rest;
      const match = matchesByItem[index]?.get(productId);
      return {
        awardId,
        purchaseId,
        awardedOn,
        quantity,
        unitValue,
        estimateRatio,
        isInPncp,
        isInComprasgov,
        matchScore: match?.matchScore ?? 0,
        unitCount: match?.unitCount ?? 1,
      };
    }),
  );
}
