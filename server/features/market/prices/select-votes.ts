import Big from 'big.js';
import type { Candidate } from './find-candidates';
import type { ProductProfile } from './product-profile';

export const MIN_PURCHASE_COUNT = 3;
const MAX_PURCHASE_COUNT = 20;
/** A purchase votes only if it scores within this of the third best. */
const MAX_SCORE_GAP = 0.2;
/** Per factor of e between two quantities: large orders get lower prices. */
const QUANTITY_PENALTY = 0.08;

export interface Vote extends Candidate {
  /** The match score, less the penalty for a different quantity. */
  score: number;
  /** The unit value per the item's unit. */
  price: number;
}

function scoreCandidate(candidate: Candidate, itemUnitCount: number): number {
  const unitCount = candidate.quantity * candidate.unitCount;
  if (unitCount === 0 || itemUnitCount === 0) return candidate.matchScore;
  const quantityDistance = Math.abs(Math.log(unitCount / itemUnitCount));
  return candidate.matchScore - QUANTITY_PENALTY * quantityDistance;
}

/** The closest award of each of the closest purchases. `quantity` is 0 when unknown. */
export function selectVotes(
  candidates: Candidate[],
  { unitCount = 1 }: ProductProfile,
  quantity: number,
): Vote[] {
  const scoredCandidates = candidates
    .map((candidate) => ({
      candidate,
      score: scoreCandidate(candidate, quantity * unitCount),
    }))
    .sort((left, right) => right.score - left.score);

  const votes: Vote[] = [];
  for (const { candidate, score } of scoredCandidates) {
    const thirdScore = votes[MIN_PURCHASE_COUNT - 1]?.score ?? score;
    if (votes.length === MAX_PURCHASE_COUNT) break;
    if (score < thirdScore - MAX_SCORE_GAP) break;
    if (votes.some((vote) => vote.purchaseId === candidate.purchaseId))
      continue;
    const price =
      (Number(candidate.unitValue) * unitCount) / candidate.unitCount;
    votes.push({ score, price, ...candidate });
  }
  return votes;
}

/** Rounds to the four places of the sources' unit prices. */
export function toUnitPrice(price: number): string {
  // Fifteen digits drop the binary error, so that a half always rounds up.
  return new Big(price.toPrecision(15)).round(4).toFixed();
}
