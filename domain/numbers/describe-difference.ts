import Big, { type BigSource } from 'big.js';
import { capitalize } from '../text';
import { formatNumber } from './format-number';

/** `12,5%`: how far `value` is from the positive `base`, in either direction. */
export function formatDifferencePercent(
  value: BigSource,
  base: BigSource,
): string {
  const percent = new Big(value).minus(base).abs().times(100).div(base);
  return percent.lt('0.1')
    ? 'menos de 0,1%'
    : `${formatNumber(percent, { maxPlaces: 1 })}%`;
}

/** `12,5% acima do preço de referência.` `baseName` is masculine and `base` is positive. */
export function describeDifference(
  value: BigSource,
  base: BigSource,
  baseName: string,
): string {
  const amount = new Big(value);
  if (amount.eq(base)) return `Igual ao ${baseName}.`;
  const direction = amount.gt(base) ? 'acima' : 'abaixo';
  return `${capitalize(formatDifferencePercent(value, base))} ${direction} do ${baseName}.`;
}
