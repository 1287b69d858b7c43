import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { buildHistoryFilterSql } from '../history/period';
import { findNearbyProducts } from './find-products';
import type { ProductProfile } from './product-profile';
import { readSupplyUnit } from './read-packaging';
import { scoreMatch } from './score-match';

const MAX_UNIT_COUNT = 8;
/** Enough to tell a usual unit from a rare one. */
const MAX_COUNTED_AWARDS = 50;

interface UnitUsage {
  unit: string;
  awardCount: number;
}

/** Tells whether `product` would match if `item` were asked for in its unit. */
function matchesInOwnUnit(
  item: ProductProfile,
  product: ProductProfile,
): boolean {
  const { unitClass } = product;
  const packSize = item.packSize ?? product.packSize;
  return scoreMatch({ ...item, unitClass, packSize }, product) !== undefined;
}

/** `CX` says nothing without the count that the product's description states. */
function describeUnit(unit: string, { packSize, unitCount }: ProductProfile) {
  const count = packSize ?? unitCount;
  return count && !readSupplyUnit(unit).packSize
    ? `${unit} com ${count} unidades`
    : unit;
}

/** Joins spellings such as `UND` and `Unidade` under the most used one. */
function rankUnits(usages: UnitUsage[]): string[] {
  const compareCounts = (left: UnitUsage, right: UnitUsage): number =>
    right.awardCount - left.awardCount;
  const totals = new Map<string, UnitUsage>();
  for (const { unit, awardCount } of usages.toSorted(compareCounts)) {
    const key = JSON.stringify(readSupplyUnit(unit));
    const total = totals.get(key) ?? { unit, awardCount: 0 };
    totals.set(key, { ...total, awardCount: total.awardCount + awardCount });
  }
  return [...totals.values()]
    .sort(compareCounts)
    .slice(0, MAX_UNIT_COUNT)
    .map(({ unit }) => unit);
}

/** For each item, the units in which it was bought, the most frequent first. */
export async function listPurchaseUnits(
  { db, clock }: Context,
  items: ProductProfile[],
  uf?: string,
): Promise<string[][]> {
  const nearbyProducts = await findNearbyProducts(db, items, uf);
  const productsByItem = items.map((item, index) =>
    (nearbyProducts[index] ?? []).filter(({ profile }) =>
      matchesInOwnUnit(item, profile),
    ),
  );
  const { rows } = await sql<UnitUsage & { id: number }>`
    SELECT id, unit, (
      SELECT count(*) FROM (
        SELECT FROM award
        WHERE product_id = awarded_product.id AND ${buildHistoryFilterSql(clock, uf)}
        LIMIT ${MAX_COUNTED_AWARDS}
      ) AS counted
    ) AS award_count
    FROM awarded_product
    WHERE id = ANY(${productsByItem.flat().map(({ id }) => id)}) AND unit <> ''`.execute(
    db,
  );
  const usagesById = new Map(rows.map((row) => [row.id, row]));
  return productsByItem.map((products) =>
    rankUnits(
      products.flatMap(({ id, profile }) => {
        const usage = usagesById.get(id);
        if (!usage?.awardCount) return [];
        return { ...usage, unit: describeUnit(usage.unit, profile) };
      }),
    ),
  );
}
