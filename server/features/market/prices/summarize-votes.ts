import type { ProductProfile } from './product-profile';
import { MIN_PURCHASE_COUNT, type Vote } from './select-votes';
import { calculateSpreadLimit } from './spread-limit';
import { calculateMean, calculateQuantile } from './statistics';

/** A price three times the median counts no more than that. */
const MAX_DEVIATION = Math.log(3);
/** Taken from both limits for each point that the mean match score is short of 1. */
const MATCH_DEDUCTION = 0.25;
/** Prices further apart than this are taken for those of different products. */
const MAX_PRICE_RATIO = 2.5;
/** The log ratio of quartiles that count as one price. */
const NARROW_QUARTILE_SPREAD = 0.12;

interface Quartiles {
  q1: number;
  median: number;
  q3: number;
}

export type PriceSummary = Quartiles & { isFirm: boolean };

function areFarApart(left: number, right: number): boolean {
  return Math.max(left / right, right / left) > MAX_PRICE_RATIO;
}

/** The median price of the purchases with the best score. `votes` are in order of score. */
function calculateClosestPrice(votes: Vote[]): number {
  const closestVotes = votes.filter(({ score }) => score === votes[0]?.score);
  return calculateQuantile(
    closestVotes.map(({ price }) => price),
    0.5,
  );
}

/** The fewer and the less similar the purchases, the closer they must agree. */
function isFirmPrice(
  { q1, median, q3 }: Quartiles,
  votes: Vote[],
  item: ProductProfile,
  quantity: number,
): boolean {
  if (areFarApart(q1, q3) || areFarApart(median, calculateClosestPrice(votes)))
    return false;
  const spread = calculateMean(
    votes.map(({ price }) =>
      Math.min(MAX_DEVIATION, Math.abs(Math.log(price / median))),
    ),
  );
  const spreadLimit = calculateSpreadLimit(votes, median, item, quantity);
  const matchDeduction =
    MATCH_DEDUCTION *
    calculateMean(votes.map(({ score }) => Math.max(0, 1 - score)));

  // One stray purchase does not unsettle a middle half that all but agrees.
  return (
    spread <= spreadLimit - matchDeduction ||
    Math.log(q3 / q1) <= NARROW_QUARTILE_SPREAD - matchDeduction
  );
}

/** Undefined when too few purchases voted. `quantity` is 0 when unknown. */
export function summarizeVotes(
  votes: Vote[],
  item: ProductProfile,
  quantity: number,
): PriceSummary | undefined {
  if (votes.length < MIN_PURCHASE_COUNT) return undefined;
  const prices = votes.map(({ price }) => price);
  const quartiles = {
    q1: calculateQuantile(prices, 0.25),
    median: calculateQuantile(prices, 0.5),
    q3: calculateQuantile(prices, 0.75),
  };
  return {
    ...quartiles,
    isFirm: isFirmPrice(quartiles, votes, item, quantity),
  };
}
