import {
  type BidSheet,
  buildEmptySheet,
  type ItemAward,
  type LineInput,
  priceLine,
} from '@tender-finder/domain/bids';
import type { TenderItem } from '@tender-finder/domain/tenders';
import { buildTenderItem } from './tenders';

/** With these rates a price is 1.5 times its cost, and the break-even price 1.25 times. */
export const BID_RATES = { overheadPct: '0', marginPct: '20', taxPct: '20' };

export const RIVAL = {
  id: '20321273000145',
  name: 'Concorrente Exemplo Ltda',
  taxId: '20.321.273/0001-45',
};

export function buildBidSheet(
  controlNumber: string,
  overrides: Partial<BidSheet> = {},
): BidSheet {
  return { ...buildEmptySheet(controlNumber, BID_RATES), ...overrides };
}

/** 100 units that cost 1.00 each, estimated at 2.45. */
export function buildBidLine({
  item,
  ...overrides
}: Partial<Omit<LineInput, 'item'>> & { item?: Partial<TenderItem> } = {}) {
  return priceLine({
    ...BID_RATES,
    item: buildTenderItem(item),
    unitCost: '1',
    freight: '0',
    brand: '',
    typedUnitPrice: null,
    unitPricePlaces: 2,
    ...overrides,
  });
}

export function buildItemAward(overrides: Partial<ItemAward> = {}): ItemAward {
  return {
    itemNumber: 1,
    description: 'Detergente neutro 500 ml',
    quantity: '100',
    unitValue: '1.4',
    supplier: RIVAL,
    ...overrides,
  };
}

/** A result as PNCP publishes it. */
export function buildResultRecord(
  itemNumber: number,
  winner: { id: string; name: string },
  unitValue: number,
) {
  return {
    numeroItem: itemNumber,
    niFornecedor: winner.id,
    nomeRazaoSocialFornecedor: winner.name,
    valorUnitarioHomologado: unitValue,
  };
}
