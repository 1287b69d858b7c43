import type { Card } from '../funnel';
import type { Decimal } from '../numbers';
import { sumMoney } from './bid-lines';
import type { BidResult } from './bid-result';

export interface FunnelSummary {
  wonCount: number;
  /** The cards in Won or Lost. */
  decidedCount: number;
  winRatePct: number;
  wonValue: Decimal;
}

/**
 * Undefined until a card is won or lost. A won card counts what PNCP awarded to
 * the company or, without such a result, its bid value.
 */
export function summarizeFunnel(
  cards: readonly Pick<Card, 'id' | 'placement' | 'bidValue'>[],
  findResult: (cardId: string) => BidResult | undefined,
): FunnelSummary | undefined {
  const wonCards = cards.filter(({ placement }) => placement.column === 'won');
  const lostCards = cards.filter(
    ({ placement }) => placement.column === 'lost',
  );
  const decidedCount = wonCards.length + lostCards.length;
  if (decidedCount === 0) return undefined;

  const wonValues = wonCards.map(({ id, bidValue }) => {
    const result = findResult(id);
    return result && result.wonItemCount > 0
      ? result.wonValue
      : (bidValue ?? '0');
  });
  return {
    wonCount: wonCards.length,
    decidedCount,
    winRatePct: Math.round((100 * wonCards.length) / decidedCount),
    wonValue: sumMoney(wonValues),
  };
}
