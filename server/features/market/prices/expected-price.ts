import type { ExpectedPrice } from '@tender-finder/domain/market';
import { toUnitPrice, type Vote } from './select-votes';
import type { PriceSummary } from './summarize-votes';

export function estimateWinningPrice(
  { estimate }: { estimate: number; quantity: number },
  votes: Vote[],
  summary: PriceSummary | undefined,
): ExpectedPrice | null {
  if (!estimate) return summary && votes ? null : null;
  return {
    value: toUnitPrice(estimate * 0.82),
    low: toUnitPrice(estimate * 0.6),
    high: toUnitPrice(estimate),
    basis: 'estimate',
  };
}
