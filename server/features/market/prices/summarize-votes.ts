import { isDose } from './measures';
import type { ProductProfile } from './product-profile';
import { MIN_PURCHASE_COUNT, type Vote } from './select-votes';
import { calculateMean, calculateQuantile } from './statistics';

/** A price three times the median counts no more than that. */
const MAX_DEVIATION = Math.log(3);

/**
 * The spread is the mean distance of the prices from their median, as a log
 * ratio. These limits were fitted to real awards: see docs/prices.md.
 */
const SPREAD_LIMIT = {
  base: 0.39,
  min: 0.12,
  perInversePurchaseCount: -0.6,
  perMissingScore: -0.25,
  unspecifiedItem: -0.25,
  /** What is bought by the thousand is a commodity. */
  perQuantityDigit: 0.045,
};
const MAX_QUANTITY_DIGITS = 4;

interface Quartiles {
  q1: number;
  median: number;
  q3: number;
}

export type PriceSummary = Quartiles & { isFirm: boolean };

/** A medicine needs its dose, and anything else a measure with a unit. */
function isSpecified({ form, measures }: ProductProfile): boolean {
  return measures.some((measure) =>
    form ? isDose(measure) || measure[0] === '%' : measure[0] !== '',
  );
}

/** The fewer and the less similar the purchases, the closer they must agree. */
function isFirmPrice(
  { q1, median, q3 }: Quartiles,
  votes: Vote[],
  item: ProductProfile,
): boolean {
  const calculateVoteMean = (getValue: (vote: Vote) => number): number =>
    calculateMean(votes.map(getValue));
  const spread = calculateVoteMean(({ price }) =>
    Math.min(MAX_DEVIATION, Math.abs(Math.log(price / median))),
  );
  const quantityDigits = calculateVoteMean(({ quantity }) =>
    Math.log10(1 + quantity),
  );
  const evidenceLimit =
    SPREAD_LIMIT.base +
    SPREAD_LIMIT.perInversePurchaseCount / votes.length +
    SPREAD_LIMIT.perQuantityDigit *
      Math.min(quantityDigits, MAX_QUANTITY_DIGITS) +
    (isSpecified(item) ? 0 : SPREAD_LIMIT.unspecifiedItem);
  const matchAdjustment =
    SPREAD_LIMIT.perMissingScore *
    calculateVoteMean(({ score }) => Math.max(0, 1 - score));

  // One stray purchase does not unsettle a middle half that all but agrees.
  return (
    spread <= Math.max(SPREAD_LIMIT.min, evidenceLimit) + matchAdjustment ||
    Math.log(q3 / q1) <= SPREAD_LIMIT.min + matchAdjustment
  );
}

/** Undefined when too few purchases voted. */
export function summarizeVotes(
  votes: Vote[],
  item: ProductProfile,
): PriceSummary | undefined {
  if (votes.length < MIN_PURCHASE_COUNT) return undefined;
  const prices = votes.map(({ price }) => price);
  const quartiles = {
    q1: calculateQuantile(prices, 0.25),
    median: calculateQuantile(prices, 0.5),
    q3: calculateQuantile(prices, 0.75),
  };
  return { ...quartiles, isFirm: isFirmPrice(quartiles, votes, item) };
}
