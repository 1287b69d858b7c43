import Big from 'big.js';
import { type Decimal, describeDifference } from '../numbers';
import type { TenderItem } from '../tenders';

export interface EstimateComparison {
  status: 'above' | 'within' | 'low_for_engineering' | 'below_half';
  message: string;
}

/**
 * The price limits of Lei 14.133 art. 59 and IN SEGES 73/2022. The source does
 * not mark engineering work, so its limits are worded as a condition for
 * everything that is not goods.
 */
export function compareWithEstimate(
  price: Decimal,
  estimate: Decimal,
  kind: TenderItem['kind'],
): EstimateComparison {
  const amount = new Big(price);
  const difference = describeDifference(
    amount,
    estimate,
    'valor estimado pelo órgão',
  );
  const isBelowShare = (share: Decimal): boolean =>
    amount.lt(new Big(estimate).times(share));

  if (amount.gt(estimate)) {
    return {
      status: 'above',
      message: `${difference} A proposta que permanecer acima dele é desclassificada.`,
    };
  }
  if (isBelowShare('0.5')) {
    return {
      status: 'below_half',
      message: `${difference} Menos da metade é indício de preço inexequível: o órgão pode pedir que você comprove seus custos.`,
    };
  }
  if (kind !== 'goods' && isBelowShare('0.85')) {
    const consequence = isBelowShare('0.75')
      ? 'menos de 75% do estimado é considerado inexequível'
      : 'menos de 85% do estimado exige garantia adicional';
    return {
      status: 'low_for_engineering',
      message: `${difference} Se for obra ou serviço de engenharia, ${consequence}.`,
    };
  }
  return { status: 'within', message: difference };
}
