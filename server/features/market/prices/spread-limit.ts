import { isDose } from './measures';
import type { ProductProfile } from './product-profile';
import type { Vote } from './select-votes';
import { calculateQuantile } from './statistics';

/*
 * The spread is the mean distance of the prices from their median, as a log
 * ratio. These limits and deductions were fitted to real awards: see docs/measurements.md.
 */
const MAX_LIMIT = 0.65;
const MIN_LIMITS = { specified: 0.25, unspecified: 0.12 };
const DEDUCTIONS = {
  perInversePurchaseCount: 0.65,
  unspecifiedItem: 0.26,
  // A small order often pays a retail price, which larger ones do not show.
  perTenfoldBelowWholesale: 0.25,
  perTenfoldBelowUsualQuantity: 0.18,
};
/** In reais. */
const WHOLESALE_ORDER_VALUE = 2000;

/** A medicine needs its dose, and anything else a measure with a unit. */
function isSpecified({ form, measures }: ProductProfile): boolean {
  return measures.some((measure) =>
    form ? isDose(measure) || measure[0] === '%' : measure[0] !== '',
  );
}

/** How many factors of ten `value` lies below `reference`. A `value` of 0 is unknown. */
function countTenfoldsBelow(value: number, reference: number): number {
  return value > 0 && value < reference ? Math.log10(reference / value) : 0;
}

/** The widest spread at which the `median` of `votes` is a firm price for `quantity` of `item`. */
export function calculateSpreadLimit(
  votes: Vote[],
  median: number,
  item: ProductProfile,
  quantity: number,
): number {
  const usualUnitCount = calculateQuantile(
    votes.map((vote) => vote.quantity * vote.unitCount),
    0.5,
  );
  const limit =
    MAX_LIMIT -
    DEDUCTIONS.perInversePurchaseCount / votes.length -
    DEDUCTIONS.perTenfoldBelowWholesale *
      countTenfoldsBelow(quantity * median, WHOLESALE_ORDER_VALUE) -
    DEDUCTIONS.perTenfoldBelowUsualQuantity *
      countTenfoldsBelow(quantity * (item.unitCount ?? 1), usualUnitCount);
  return isSpecified(item)
    ? Math.max(MIN_LIMITS.specified, limit)
    : Math.max(MIN_LIMITS.unspecified, limit - DEDUCTIONS.unspecifiedItem);
}
