import Big from 'big.js';
import {
  type BidPrice,
  calculateBidPrice,
  calculateBidValue,
  type PricingRates,
  splitRevenue,
  type UnitPricePlaces,
} from '../calculator';
import { type Decimal, formatNumber } from '../numbers';
import type { TenderItem } from '../tenders';
import { type Bid, NO_OVERRIDES } from './bid-sheet';
import { type LineWarning, listLineWarnings } from './line-warnings';

/** A line's values after its overrides are applied to the sheet's. */
export interface LineInput extends PricingRates {
  item: TenderItem;
  unitCost: Decimal | null;
  freight: Decimal;
  brand: string;
  typedUnitPrice: Decimal | null;
  unitPricePlaces: UnitPricePlaces;
}

export interface BidLine extends LineInput {
  /** Null without a cost or a typed price. */
  unitPrice: Decimal | null;
  /** Null when the line is left out of the proposal. */
  total: Decimal | null;
  /** Null without a cost, like `netProfit`. */
  breakEvenUnitPrice: Decimal | null;
  netProfit: Decimal | null;
  warnings: LineWarning[];
}

export type OfferedLine = BidLine & { unitPrice: Decimal; total: Decimal };

/** In the tender's order. A chosen item that the buyer has removed has no line. */
export function listLineInputs(
  { sheet, editedItems }: Bid,
  items: readonly TenderItem[],
): LineInput[] {
  const chosenByNumber = new Map(
    sheet.chosenItems.map((chosen) => [chosen.number, chosen]),
  );
  const overridesByNumber = new Map(
    editedItems.map((edited) => [edited.itemNumber, edited]),
  );
  return items.flatMap((item) => {
    const chosen = chosenByNumber.get(item.number);
    if (!chosen) return [];
    const overrides = overridesByNumber.get(item.number) ?? NO_OVERRIDES;
    return {
      item,
      unitCost: overrides.unitCost ?? chosen.unitCost ?? null,
      brand: overrides.brand ?? chosen.brand ?? '',
      freight: overrides.freight ?? '0',
      taxPct: overrides.taxPct ?? sheet.taxPct,
      overheadPct: overrides.overheadPct ?? sheet.overheadPct,
      marginPct: overrides.marginPct ?? sheet.marginPct,
      typedUnitPrice: overrides.typedUnitPrice,
      unitPricePlaces: sheet.unitPricePlaces,
    };
  });
}

function calculateFromCost(input: LineInput, unitCost: Decimal): BidPrice {
  // The source has items with quantity 0, over which freight cannot be spread.
  const lot = new Big(input.item.quantity).eq(0)
    ? { quantity: '1', freight: '0' }
    : { quantity: input.item.quantity };
  return calculateBidPrice(
    { ...input, ...lot, unitCost },
    input.unitPricePlaces,
  );
}

export function priceLine(input: LineInput): BidLine {
  const { item, unitCost, typedUnitPrice, unitPricePlaces } = input;
  const { quantity } = item;
  const calculated =
    unitCost === null ? null : calculateFromCost(input, unitCost);
  const unitPrice =
    typedUnitPrice === null
      ? (calculated?.unitPrice ?? null)
      : new Big(typedUnitPrice).toFixed(unitPricePlaces, Big.roundHalfUp);
  const isOffered =
    unitPrice !== null &&
    new Big(unitPrice).gt(0) &&
    item.status !== 'cancelled';
  const total = isOffered ? calculateBidValue(unitPrice, quantity) : null;
  const breakEvenUnitPrice = calculated?.breakEvenUnitPrice ?? null;
  return {
    ...input,
    unitPrice,
    total,
    breakEvenUnitPrice,
    warnings: listLineWarnings(item, {
      unitPrice,
      unitCost,
      breakEvenUnitPrice,
    }),
    netProfit:
      total === null || unitCost === null
        ? null
        : splitRevenue({ ...input, unitCost, quantity }, total).netProfit,
  };
}

export function priceBid(bid: Bid, items: readonly TenderItem[]): BidLine[] {
  return listLineInputs(bid, items).map(priceLine);
}

export function isLineOffered(line: BidLine): line is OfferedLine {
  return line.total !== null;
}

export function needsReview(line: BidLine): boolean {
  return !isLineOffered(line) || line.warnings.length > 0;
}

/** The card's bid value. Null when no line is offered. */
export function sumLineTotals(lines: readonly BidLine[]): Decimal | null {
  const totals = lines.filter(isLineOffered).map(({ total }) => total);
  return totals.length === 0 ? null : sumMoney(totals);
}

/** Null unless every offered line has a cost. */
export function sumNetProfit(lines: readonly BidLine[]): Decimal | null {
  const profits = lines.filter(isLineOffered).map(({ netProfit }) => netProfit);
  return profits.length > 0 && profits.every((profit) => profit !== null)
    ? sumMoney(profits)
    : null;
}

export function sumMoney(amounts: readonly Decimal[]): Decimal {
  return amounts
    .reduce((sum, amount) => sum.plus(amount), new Big(0))
    .toFixed(2);
}

/** `0,1800`: every place is shown, as a portal registers it. */
export function formatBidPrice(
  unitPrice: Decimal,
  places: UnitPricePlaces,
): string {
  return formatNumber(unitPrice, { minPlaces: places });
}
