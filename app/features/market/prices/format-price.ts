import {
  type Decimal,
  formatMoney,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';

/** A statistic shows fractions of a cent only under R$ 1, where they matter. */
export function formatPrice(value: Decimal): string {
  return Number(value) < 1 ? formatUnitPrice(value) : formatMoney(value);
}

export function formatPriceRange(low: Decimal, high: Decimal): string {
  return `${formatPrice(low)} a ${formatPrice(high)}`;
}
