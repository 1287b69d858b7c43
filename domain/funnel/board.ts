import Big from 'big.js';
import type { Decimal } from '../numbers';
import type { Card, CardFields, Placement } from './card';
import type { FunnelColumn } from './columns';
import { generateRank } from './rank';

type PlacedCard = Pick<Card, 'id' | 'placement'>;

export interface BoardPosition {
  column: FunnelColumn;
  /** Counted without the card that is being placed. */
  index: number;
}

function compareCards(left: PlacedCard, right: PlacedCard): number {
  if (left.placement.rank === right.placement.rank)
    return left.id < right.id ? -1 : 1;
  return left.placement.rank < right.placement.rank ? -1 : 1;
}

/** The column's cards from top to bottom: a card's position is its index. */
export function listColumnCards<C extends PlacedCard>(
  cards: readonly C[],
  column: FunnelColumn,
): C[] {
  return cards
    .filter(({ placement }) => placement.column === column)
    .sort(compareCards);
}

/** `otherCards` excludes the card that is being placed. */
export function createPlacement(
  otherCards: readonly PlacedCard[],
  { column, index }: BoardPosition,
  random?: () => number,
): Placement {
  const ranks = listColumnCards(otherCards, column).map(
    ({ placement }) => placement.rank,
  );
  const lower = ranks[Math.min(index, ranks.length) - 1] ?? null;
  // No rank lies between two equal ones, so the card goes after both.
  const upper = ranks.find((rank) => lower === null || rank > lower) ?? null;
  return { column, rank: generateRank(lower, upper, random) };
}

/** A newly tracked tender goes to the top of the first column. */
export function buildNewCardFields(
  cards: readonly PlacedCard[],
  controlNumber: string,
): CardFields {
  return {
    controlNumber,
    placement: createPlacement(cards, { column: 'analysis', index: 0 }),
    notes: '',
    bidValue: null,
    assigneeId: null,
  };
}

/** Adds each card's bid or, without one, its estimate unless that is absurd. */
export function sumCardValues(
  cards: readonly Pick<Card, 'bidValue' | 'tender'>[],
): Decimal {
  let total = new Big(0);
  for (const { bidValue, tender } of cards) {
    const estimate = tender.isValueAbsurd ? null : tender.estimatedValue;
    total = total.plus(bidValue ?? estimate ?? 0);
  }
  return total.toFixed();
}
