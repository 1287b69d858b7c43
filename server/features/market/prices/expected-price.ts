import type { ExpectedPrice } from '@tender-finder/domain/market';
import { toUnitPrice, type Vote } from './select-votes';
import { calculateQuantile } from './statistics';
import type { PriceSummary } from './summarize-votes';

/** Winning prices are densest from 76% to 100% of the estimate. This is the middle. */
const USUAL_ESTIMATE_RATIO = 0.87;
/** The usual ratio counts for this many purchases against a product's own. */
const USUAL_RATIO_WEIGHT = 60;
const MAX_REFERENCE_WEIGHT = 0.9;
/** An estimate this many times the reference halves its weight: it may be another product. */
const HALF_WEIGHT_FACTOR = 4;

/** The quartiles of the winning price over the expected one. */
const RANGE_FACTORS = {
  estimate: { low: 0.68, high: 1.15 },
  estimate_and_history: { low: 0.88, high: 1.15 },
};

function estimateFromDiscounts(estimate: number, votes: Vote[]): number {
  const ratios = votes.flatMap(({ estimateRatio }) => estimateRatio ?? []);
  if (ratios.length === 0) return estimate * USUAL_ESTIMATE_RATIO;
  const ownWeight = ratios.length / (ratios.length + USUAL_RATIO_WEIGHT);
  return (
    estimate *
    (ownWeight * calculateQuantile(ratios, 0.5) +
      (1 - ownWeight) * USUAL_ESTIMATE_RATIO)
  );
}

function moveTowardsReference(price: number, reference: number): number {
  const distance = Math.log(reference / price) / Math.log(HALF_WEIGHT_FACTOR);
  const weight = MAX_REFERENCE_WEIGHT / (1 + distance ** 2);
  return price * (reference / price) ** weight;
}

function buildExpectedPrice(
  basis: ExpectedPrice['basis'],
  prices: { value: number; low: number; high: number },
): ExpectedPrice {
  return {
    basis,
    value: toUnitPrice(prices.value),
    low: toUnitPrice(prices.low),
    high: toUnitPrice(prices.high),
  };
}

/** `estimate` is the buyer's, or 0 when secret. Null when there is nothing to go on. */
export function estimateWinningPrice(
  estimate: number,
  votes: Vote[],
  summary: PriceSummary | undefined,
): ExpectedPrice | null {
  const reference = summary?.isFirm ? summary : undefined;
  if (estimate === 0) {
    if (!reference) return null;
    const { median: value, q1: low, q3: high } = reference;
    return buildExpectedPrice('history', { value, low, high });
  }

  const discounted = estimateFromDiscounts(estimate, votes);
  const value = Math.min(
    reference ? moveTowardsReference(discounted, reference.median) : discounted,
    estimate * USUAL_ESTIMATE_RATIO,
  );
  const basis = reference ? 'estimate_and_history' : 'estimate';
  return buildExpectedPrice(basis, {
    value,
    low: value * RANGE_FACTORS[basis].low,
    // A bid that stays above the estimate is disqualified (Lei 14.133, art. 59, III).
    high: Math.min(value * RANGE_FACTORS[basis].high, estimate),
  });
}
