import Big, { type BigSource } from 'big.js';

/** `1.234,5`: rounds half up to `maxPlaces` and pads to `minPlaces`. */
export function formatNumber(
  value: BigSource,
  { minPlaces = 0, maxPlaces = 4 } = {},
): string {
  const [integer = '', fraction = ''] = new Big(value)
    .round(maxPlaces, Big.roundHalfUp)
    .toFixed()
    .split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, '.');
  const paddedFraction = fraction.padEnd(minPlaces, '0');
  return paddedFraction
    ? `${groupedInteger},${paddedFraction}`
    : groupedInteger;
}

/** With a no-break space, so that a line never ends before the amount. */
export const CURRENCY_PREFIX = 'R$\u00a0';

function formatCurrency(value: BigSource, maxPlaces: number): string {
  const amount = formatNumber(value, { minPlaces: 2, maxPlaces });
  return amount.startsWith('-')
    ? `-${CURRENCY_PREFIX}${amount.slice(1)}`
    : CURRENCY_PREFIX + amount;
}

/** `R$ 48.500,00` */
export function formatMoney(value: BigSource): string {
  return formatCurrency(value, 2);
}

/** `R$ 0,1835`: unit prices keep up to four decimal places. */
export function formatUnitPrice(value: BigSource): string {
  return formatCurrency(value, 4);
}

const COMPACT_SCALES = [
  { divisor: 1e9, suffix: 'bi' },
  { divisor: 1e6, suffix: 'mi' },
  { divisor: 1e3, suffix: 'mil' },
];

/** `R$ 1,2 mi`. Hermes on iOS has no compact notation. */
export function formatCompactMoney(value: BigSource): string {
  const amount = new Big(value);
  const scale = COMPACT_SCALES.find(({ divisor }) =>
    amount.div(divisor).round(4).gte(1),
  );
  if (!scale) return formatMoney(amount);
  return `${CURRENCY_PREFIX}${formatNumber(amount.div(scale.divisor), { maxPlaces: 1 })} ${scale.suffix}`;
}

/** `1 licitação`, `1.250 licitações` */
export function formatCount(
  count: number,
  singular: string,
  plural: string,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
