import Big from 'big.js';
import { z } from 'zod';
import { CURRENCY_PREFIX, type Decimal, formatNumber } from '../numbers';
import type { Tender, TenderItem } from '../tenders';
import type { ItemChoice } from './item-choice';

export const itemMatchSchema = z.object({
  itemNumber: z.int(),
  productId: z.string().nullable(),
  /** The company's keyword or catalogue name that the item buys. */
  keyword: z.string().nullable(),
  /** One unit of the product is one unit of the item, so its cost applies. */
  hasSameUnit: z.boolean(),
  /** The buyer's estimate for the item's whole quantity. */
  estimatedValue: z.string().nullable(),
});
export type ItemMatch = z.infer<typeof itemMatchSchema>;

/** A match with neither a product nor a keyword. */
export function buildItemMatch(
  { isValueAbsurd }: Pick<Tender, 'isValueAbsurd'>,
  { number, estUnitValue, quantity }: TenderItem,
): ItemMatch {
  return {
    itemNumber: number,
    productId: null,
    keyword: null,
    hasSameUnit: false,
    estimatedValue:
      estUnitValue === null || isValueAbsurd
        ? null
        : new Big(estUnitValue).times(quantity).toFixed(2),
  };
}

/**
 * Applies the user's choices, including those that the server has not seen.
 * Only the server compares units, so a newly chosen product's do not agree yet.
 */
export function applyItemChoices(
  { controlNumber, matches }: { controlNumber: string; matches: ItemMatch[] },
  choices: readonly ItemChoice[],
): ItemMatch[] {
  const matchesByNumber = new Map(
    matches.map((match) => [match.itemNumber, match]),
  );
  for (const choice of choices) {
    if (choice.controlNumber !== controlNumber) continue;
    const { itemNumber, isOwn, productId } = choice;
    const match = matchesByNumber.get(itemNumber);
    if (!isOwn) matchesByNumber.delete(itemNumber);
    else if (match?.productId !== productId)
      matchesByNumber.set(itemNumber, {
        keyword: null,
        estimatedValue: null,
        ...match,
        itemNumber,
        productId,
        hasSameUnit: false,
      });
  }
  return [...matchesByNumber.values()];
}

/** Null unless every match has an estimate: a partial sum would mislead. */
function sumEstimates(matches: readonly ItemMatch[]): Decimal | null {
  let total = new Big(0);
  for (const { estimatedValue } of matches) {
    if (estimatedValue === null) return null;
    total = total.plus(estimatedValue);
  }
  return total.gte(1) ? total.toFixed(2) : null;
}

/** `14 de 212 itens são seus · R$ 38.200`, or null without a match. */
export function describeOwnItems(
  matches: readonly ItemMatch[],
  itemCount: number,
): string | null {
  if (matches.length === 0 || itemCount === 0) return null;
  const verb = matches.length === 1 ? 'é seu' : 'são seus';
  const share =
    itemCount === 1
      ? 'O único item é seu'
      : `${formatNumber(matches.length)} de ${formatNumber(itemCount)} itens ${verb}`;
  const total = sumEstimates(matches);
  return total === null
    ? share
    : `${share} · ${CURRENCY_PREFIX}${formatNumber(total, { maxPlaces: 0 })}`;
}
