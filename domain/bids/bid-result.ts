import { z } from 'zod';
import { calculateBidValue } from '../calculator';
import { decimalSchema, formatCount, formatNumber } from '../numbers';
import { defineEntity } from '../sync';
import type { TenderItem } from '../tenders';
import { type BidLine, isLineOffered, sumMoney } from './bid-lines';
import type { ItemResult } from './item-results';

const bidResultSchema = z.object({
  wonItemCount: z.int(),
  /** Offered items that went to another supplier. */
  lostItemCount: z.int(),
  /** Offered items still in dispute; without a priced sheet, any of the tender's. */
  pendingItemCount: z.int(),
  /** At the awarded prices and quantities. */
  wonValue: decimalSchema,
});
export type BidResult = z.infer<typeof bidResultSchema>;

/** What PNCP's results mean for a card. It has the card's id, and only the server writes it. */
export const bidResultEntity = defineEntity({
  name: 'bidResult',
  scopeKind: 'company',
  fieldsSchema: bidResultSchema,
  label: 'Resultado da licitação',
  fieldLabels: {
    wonItemCount: 'itens ganhos',
    lostItemCount: 'itens perdidos',
    pendingItemCount: 'itens sem resultado',
    wonValue: 'valor ganho',
  },
});

export function summarizeResults(
  results: readonly ItemResult[],
  lines: readonly BidLine[],
  items: readonly TenderItem[],
): BidResult {
  const wonAwards = results.flatMap(({ ownAwards }) => ownAwards);
  const awardedNumbers = new Set(results.map(({ award }) => award.itemNumber));
  const offeredItems = lines.filter(isLineOffered).map(({ item }) => item);
  const pendingItems = (offeredItems.length > 0 ? offeredItems : items).filter(
    ({ number, status }) =>
      !awardedNumbers.has(number) &&
      (status === 'in_progress' || status === 'awarded'),
  );
  return {
    wonItemCount: results.filter(({ outcome }) => outcome === 'won').length,
    lostItemCount: results.filter(({ outcome }) => outcome === 'lost').length,
    pendingItemCount: pendingItems.length,
    wonValue: sumMoney(
      wonAwards.map(({ unitValue, quantity }) =>
        calculateBidValue(unitValue, quantity),
      ),
    ),
  };
}

/** `Ganhou 2 de 3 itens` */
export function describeBidResult({
  wonItemCount,
  lostItemCount,
}: BidResult): string {
  const decidedItems = formatCount(
    wonItemCount + lostItemCount,
    'item',
    'itens',
  );
  if (wonItemCount === 0)
    return lostItemCount === 0
      ? 'Resultado publicado'
      : `Perdeu ${decidedItems}`;
  return lostItemCount === 0
    ? `Ganhou ${decidedItems}`
    : `Ganhou ${formatNumber(wonItemCount)} de ${decidedItems}`;
}

/** One won item is a win. A loss waits until no item is pending. */
export function suggestColumn({
  wonItemCount,
  pendingItemCount,
}: BidResult): 'won' | 'lost' | undefined {
  if (wonItemCount > 0) return 'won';
  return pendingItemCount === 0 ? 'lost' : undefined;
}
