import type { RankingSort } from '@tender-finder/domain/market';
import {
  type Decimal,
  formatCompactMoney,
} from '@tender-finder/domain/numbers';

interface Totals {
  count: number;
  countText: string;
  totalValue: Decimal;
}

/** Splits a ranked row's totals into the one that `sort` ranks by and the other. */
export function describeTotals(
  { count, countText, totalValue }: Totals,
  sort: RankingSort,
): { amount: number; amountText: string; otherText: string } {
  const value = Number(totalValue);
  const valueText =
    value > 0 ? formatCompactMoney(totalValue) : 'Valor não informado';
  return sort === 'count'
    ? { amount: count, amountText: countText, otherText: valueText }
    : { amount: value, amountText: valueText, otherText: countText };
}
