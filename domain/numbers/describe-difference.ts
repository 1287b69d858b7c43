import Big, { type BigSource } from 'big.js';
import { formatNumber } from './format-number';

/** `12,5% acima do preço de referência.` `baseName` is masculine and `base` is positive. */
export function describeDifference(
  value: BigSource,
  base: BigSource,
  baseName: string,
): string {
  const amount = new Big(value);
  if (amount.eq(base)) return `Igual ao ${baseName}.`;
  const percent = amount.minus(base).abs().times(100).div(base);
  const percentText = percent.lt('0.1')
    ? 'Menos de 0,1'
    : formatNumber(percent, { maxPlaces: 1 });
  const direction = amount.gt(base) ? 'acima' : 'abaixo';
  return `${percentText}% ${direction} do ${baseName}.`;
}
