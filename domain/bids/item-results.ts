import Big from 'big.js';
import type { z } from 'zod';
import { awardSchema } from '../market';
import { formatDifferencePercent } from '../numbers';
import { type BidLine, isLineOffered, type OfferedLine } from './bid-lines';

export const itemAwardSchema = awardSchema.pick({
  itemNumber: true,
  description: true,
  quantity: true,
  unitValue: true,
  supplier: true,
});
export type ItemAward = z.infer<typeof itemAwardSchema>;

const OUTCOME_ORDER = ['won', 'lost', 'not_bid'] as const;

export interface ItemResult {
  outcome: (typeof OUTCOME_ORDER)[number];
  /** The company's own award or, without one, the item's lowest. */
  award: ItemAward;
  /** Every award to the company: a buyer may award one item in several parts. */
  ownAwards: ItemAward[];
  /** Undefined when the sheet offered no price for the item. */
  line: OfferedLine | undefined;
}

function compareItem(
  awards: readonly [ItemAward, ...ItemAward[]],
  line: OfferedLine | undefined,
  companyCnpj: string,
): ItemResult {
  const ownAwards = awards.filter(
    ({ supplier }) => supplier.id === companyCnpj,
  );
  const [ownAward] = ownAwards;
  if (ownAward) return { outcome: 'won', award: ownAward, ownAwards, line };
  const lowestAward = awards.reduce((lowest, award) =>
    new Big(award.unitValue).lt(lowest.unitValue) ? award : lowest,
  );
  return {
    outcome: line ? 'lost' : 'not_bid',
    award: lowestAward,
    ownAwards,
    line,
  };
}

/** One result for each awarded item: the won ones first, then the lost, then the rest. */
export function listItemResults(
  awards: readonly ItemAward[],
  lines: readonly BidLine[],
  companyCnpj: string,
): ItemResult[] {
  const linesByNumber = new Map(
    lines.filter(isLineOffered).map((line) => [line.item.number, line]),
  );
  const awardsByNumber = new Map<number, [ItemAward, ...ItemAward[]]>();
  for (const award of awards)
    awardsByNumber.set(award.itemNumber, [
      award,
      ...(awardsByNumber.get(award.itemNumber) ?? []),
    ]);
  const results = [...awardsByNumber].map(([itemNumber, itemAwards]) =>
    compareItem(itemAwards, linesByNumber.get(itemNumber), companyCnpj),
  );
  return OUTCOME_ORDER.flatMap((outcome) =>
    results.filter((result) => result.outcome === outcome),
  );
}

/** `Perdeu por 3%; seu preço mínimo teria vencido` */
export function describeItemResult({
  outcome,
  award,
  line,
}: ItemResult): string {
  if (outcome === 'won') return 'Você ganhou';
  if (!line) return 'Fora da sua planilha';

  const winningPrice = new Big(award.unitValue);
  // Lots, ME/EPP preference and disqualification can all pass over a lower price.
  if (winningPrice.gt(line.unitPrice)) return 'Perdeu, mesmo com preço menor';
  if (winningPrice.eq(line.unitPrice)) return 'Perdeu com o mesmo preço';
  if (winningPrice.eq(0)) return 'Perdeu';

  const gap = `Perdeu por ${formatDifferencePercent(line.unitPrice, winningPrice)}`;
  if (line.breakEvenUnitPrice === null) return gap;
  return winningPrice.gt(line.breakEvenUnitPrice)
    ? `${gap}; seu preço mínimo teria vencido`
    : `${gap}; nem seu preço mínimo venceria`;
}
