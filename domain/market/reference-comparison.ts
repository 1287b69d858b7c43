import Big from 'big.js';
import { type Decimal, describeDifference } from '../numbers';
import type { ReferencePrice } from './reference-price';

/** Relative to the interquartile range. */
export type ReferencePosition = 'below' | 'within' | 'above';

const POSITION_TEXTS: Record<ReferencePosition, string> = {
  below: 'Fica abaixo da faixa usual: pode haver espaço para cobrar mais.',
  within: 'Fica dentro da faixa usual.',
  above: 'Fica acima da faixa usual: pode ser difícil vencer.',
};

function getPosition(amount: Big, q1: Decimal, q3: Decimal): ReferencePosition {
  if (amount.lt(q1)) return 'below';
  return amount.gt(q3) ? 'above' : 'within';
}

/** Undefined unless the reference price is firm. */
export function compareWithReference(
  unitPrice: Decimal,
  { status, median, q1, q3 }: ReferencePrice,
): { position: ReferencePosition; message: string } | undefined {
  if (status !== 'ok' || !median || !q1 || !q3) return undefined;
  // A median under R$ 0,00005 is rounded to zero.
  if (new Big(median).eq(0)) return undefined;
  const position = getPosition(new Big(unitPrice), q1, q3);
  const difference = describeDifference(
    unitPrice,
    median,
    'preço de referência',
  );
  return { position, message: `${difference} ${POSITION_TEXTS[position]}` };
}
