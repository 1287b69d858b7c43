import Big from 'big.js';
import { compareWithEstimate } from '../calculator';
import { type Decimal, describeDifference } from '../numbers';
import type { TenderItem } from '../tenders';

export interface LineWarning {
  tone: 'danger' | 'warning';
  message: string;
}

interface UnitPrices {
  unitPrice: Decimal | null;
  unitCost: Decimal | null;
  breakEvenUnitPrice: Decimal | null;
}

function checkCost(
  price: Big,
  { unitCost, breakEvenUnitPrice }: UnitPrices,
): LineWarning[] {
  if (unitCost !== null && price.lt(unitCost))
    return [{ tone: 'danger', message: 'Abaixo do custo.' }];
  if (breakEvenUnitPrice !== null && price.lt(breakEvenUnitPrice))
    return [
      { tone: 'danger', message: 'Abaixo do preço mínimo: dá prejuízo.' },
    ];
  return [];
}

function checkEstimate(
  unitPrice: Decimal,
  { estUnitValue, kind }: TenderItem,
): LineWarning[] {
  if (estUnitValue === null) return [];
  const { status } = compareWithEstimate(unitPrice, estUnitValue, kind);
  if (status === 'above')
    return [
      {
        tone: 'warning',
        message: describeDifference(unitPrice, estUnitValue, 'estimado'),
      },
    ];
  if (status === 'below_half')
    return [
      {
        tone: 'warning',
        message: 'Menos da metade do estimado: confira a unidade.',
      },
    ];
  return [];
}

export function listLineWarnings(
  item: TenderItem,
  prices: UnitPrices,
): LineWarning[] {
  if (item.status === 'cancelled')
    return [
      { tone: 'warning', message: 'Cancelado pelo órgão: fora da proposta.' },
    ];
  if (prices.unitPrice === null) return [];
  const price = new Big(prices.unitPrice);
  if (price.eq(0))
    return [{ tone: 'warning', message: 'Preço zero: fora da proposta.' }];
  return [
    ...checkCost(price, prices),
    ...checkEstimate(prices.unitPrice, item),
  ];
}
