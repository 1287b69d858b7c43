import Big from 'big.js';
import { z } from 'zod';
import {
  amountInputSchema,
  amountSchema,
  percentSchema,
  type PricingRates,
  pricingRatesEntity,
  type UnitPricePlaces,
} from '../calculator';
import type { Decimal } from '../numbers';
import { defineEntity } from '../sync';
import { controlNumberSchema } from '../tenders';
import { createTextSchema } from '../text';

/** Keeps a whole sheet within the API's request size limit. */
export const MAX_BID_LINE_COUNT = 3000;

const DEFAULT_VALIDITY_DAYS = 60;
const VALIDITY_MESSAGE = 'Use de 1 a 365 dias';

export const brandSchema = createTextSchema(100);

/** `unitCost` and `brand` are copied from the matched product when the item is chosen. */
const chosenItemSchema = z.object({
  number: z.int(),
  unitCost: amountSchema.optional(),
  brand: brandSchema.optional(),
});
export type ChosenItem = z.infer<typeof chosenItemSchema>;

const bidSheetSchema = pricingRatesEntity.fieldsSchema.extend({
  controlNumber: controlNumberSchema,
  /** One field, so that choosing any number of items is one mutation. */
  chosenItems: z.array(chosenItemSchema).max(MAX_BID_LINE_COUNT),
  unitPricePlaces: z.literal([2, 4]),
  validityDays: z
    .int(VALIDITY_MESSAGE)
    .min(1, VALIDITY_MESSAGE)
    .max(365, VALIDITY_MESSAGE),
  /** Printed below the items: delivery, warranty, bank details. */
  terms: createTextSchema(4000),
});
export type BidSheet = z.infer<typeof bidSheetSchema>;

/** The items that a company bids on in one tracked tender, and what applies to all of them. */
export const bidSheetEntity = defineEntity({
  name: 'bidSheet',
  scopeKind: 'company',
  fieldsSchema: bidSheetSchema,
  immutableFields: ['controlNumber'],
  label: 'Planilha de preços',
  fieldLabels: {
    ...pricingRatesEntity.fieldLabels,
    controlNumber: 'licitação',
    chosenItems: 'itens escolhidos',
    unitPricePlaces: 'casas decimais',
    validityDays: 'validade da proposta',
    terms: 'condições',
  },
  typedFields: [...pricingRatesEntity.typedFields, 'controlNumber', 'terms'],
  duplicateMessage: 'Esta licitação já tinha uma planilha',
});

/** Null means the value of the sheet, of the chosen item or of the calculation. */
const lineOverridesSchema = z.object({
  unitCost: amountSchema.nullable(),
  /** For the line's whole quantity. */
  freight: amountSchema.nullable(),
  brand: brandSchema.nullable(),
  taxPct: percentSchema.nullable(),
  overheadPct: percentSchema.nullable(),
  marginPct: percentSchema.nullable(),
  typedUnitPrice: amountSchema.nullable(),
});
export type LineOverrides = z.infer<typeof lineOverridesSchema>;

export const NO_OVERRIDES: LineOverrides = {
  unitCost: null,
  freight: null,
  brand: null,
  taxPct: null,
  overheadPct: null,
  marginPct: null,
  typedUnitPrice: null,
};

const bidItemSchema = z.object({
  controlNumber: controlNumberSchema,
  itemNumber: z.int(),
  ...lineOverridesSchema.shape,
});
export type BidItem = z.infer<typeof bidItemSchema>;

/** What was typed on one line. A line has no row until its first edit. */
export const bidItemEntity = defineEntity({
  name: 'bidItem',
  scopeKind: 'company',
  fieldsSchema: bidItemSchema,
  immutableFields: ['controlNumber', 'itemNumber'],
  label: 'Item da planilha de preços',
  fieldLabels: {
    ...pricingRatesEntity.fieldLabels,
    controlNumber: 'licitação',
    itemNumber: 'item',
    unitCost: 'custo',
    freight: 'frete',
    brand: 'marca',
    typedUnitPrice: 'preço unitário',
  },
  typedFields: ['controlNumber', ...Object.keys(NO_OVERRIDES)],
  duplicateMessage: 'Outro aparelho também alterou este item da planilha',
});

/** Everything that a sheet's prices depend on, apart from the tender's items. */
export const bidSchema = z.object({
  sheet: bidSheetSchema,
  editedItems: z
    .array(bidItemSchema.omit({ controlNumber: true }))
    .max(MAX_BID_LINE_COUNT),
});
export type Bid = z.infer<typeof bidSchema>;

export function buildEmptySheet(
  controlNumber: string,
  { taxPct, overheadPct, marginPct }: PricingRates,
): BidSheet {
  return {
    controlNumber,
    chosenItems: [],
    taxPct,
    overheadPct,
    marginPct,
    unitPricePlaces: 2,
    validityDays: DEFAULT_VALIDITY_DAYS,
    terms: '',
  };
}

export const validityInputSchema = z
  .string()
  .transform(Number)
  .pipe(bidSheetSchema.shape.validityDays);

export function createUnitPriceInputSchema(
  places: UnitPricePlaces,
): z.ZodType<Decimal, string> {
  return amountInputSchema.refine(
    (price) => new Big(price).round(places).eq(price),
    `Use até ${places} casas decimais`,
  );
}

/** An item that was already chosen keeps its cost and brand, so a later product edit changes no bid. */
export function buildChosenItems(
  itemNumbers: readonly number[],
  previousItems: readonly ChosenItem[],
  suggestedItems: readonly ChosenItem[],
): ChosenItem[] {
  const previousByNumber = new Map(
    previousItems.map((item) => [item.number, item]),
  );
  const suggestedByNumber = new Map(
    suggestedItems.map((item) => [item.number, item]),
  );
  return itemNumbers.map((number) => ({
    ...suggestedByNumber.get(number),
    ...previousByNumber.get(number),
    number,
  }));
}
