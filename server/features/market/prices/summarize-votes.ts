import type { ProductProfile } from './product-profile';
import { MIN_PURCHASE_COUNT, type Vote } from './select-votes';
import { calculateMean, calculateQuantile } from './statistics';

/** A price three times the median counts no more than that. */
const MAX_DEVIATION = Math.log(3);

/** The spread that a firm price may have, and what each doubt takes from it. */
const SPREAD_LIMIT = {
  max: 0.55,
  min: 0.1,
  perInversePurchaseCount: 0.6,
  perMissingScore: 0.4,
  withoutMeasure: 0.1,
};

export interface PriceSummary {
  q1: number;
  median: number;
  q3: number;
  /** The mean distance of the prices from the median, as a log ratio. */
  spread: number;
  isFirm: boolean;
}

/** The fewer and the less similar the purchases, the closer they must agree. */
function getSpreadLimit(votes: Vote[], item: ProductProfile): number {
  const missingScore = calculateMean(
    votes.map(({ score }) => Math.max(0, 1 - score)),
  );
  const limit =
    SPREAD_LIMIT.max -
    SPREAD_LIMIT.perInversePurchaseCount / votes.length -
    SPREAD_LIMIT.perMissingScore * missingScore -
    (item.measures.length === 0 ? SPREAD_LIMIT.withoutMeasure : 0);
  return Math.max(SPREAD_LIMIT.min, limit);
}

/** Undefined when too few purchases voted. */
export function summarizeVotes(
  votes: Vote[],
  item: ProductProfile,
): PriceSummary | undefined {
  if (votes.length < MIN_PURCHASE_COUNT) return undefined;
  const prices = votes.map(({ price }) => price);
  const median = calculateQuantile(prices, 0.5);
  const spread = calculateMean(
    prices.map((price) =>
      Math.min(MAX_DEVIATION, Math.abs(Math.log(price / median))),
    ),
  );
  return {
    q1: calculateQuantile(prices, 0.25),
    median,
    q3: calculateQuantile(prices, 0.75),
    spread,
    isFirm: spread <= getSpreadLimit(votes, item),
  };
}
