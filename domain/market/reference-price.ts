import Big from 'big.js';
import { z } from 'zod';
import { decimalSchema } from '../numbers';
import { createTextSchema } from '../text';
import { awardSchema } from './award';
import { coverageSchema } from './coverage';

export const MAX_PRICED_ITEM_COUNT = 200;

const amountSchema = z.union([
  decimalSchema,
  z
    .number()
    .min(0)
    .max(1e20)
    .transform((value) => new Big(value).round(10).toFixed()),
]);

/** A `TenderItem` is a valid value. */
export const pricedItemSchema = z.object({
  description: createTextSchema(10_000),
  /** When empty, the unit in which the product is most often bought is used. */
  unit: createTextSchema(200).nullish(),
  quantity: amountSchema.nullish(),
  catalogCode: createTextSchema(50).nullish(),
  /** The buyer's estimate. Only `expectedPrice` reads it. */
  estUnitValue: amountSchema.nullish(),
});
export type PricedItem = z.output<typeof pricedItemSchema>;

/** Our own estimate of the winning unit price. Screens label it as such. */
const expectedPriceSchema = z.object({
  value: decimalSchema,
  /** About six in ten winning prices fall between `low` and `high`. */
  low: decimalSchema,
  high: decimalSchema,
  basis: z.enum(['estimate', 'history', 'estimate_and_history']),
});
export type ExpectedPrice = z.infer<typeof expectedPriceSchema>;

const referencePriceStatusSchema = z.enum([
  'ok',
  'too_varied',
  'not_enough_data',
]);
export type ReferencePriceStatus = z.infer<typeof referencePriceStatusSchema>;

export const referencePriceSchema = z.object({
  /** Only an `ok` median may be used in a comparison. */
  status: referencePriceStatusSchema,
  /** The median and quartiles are null for `not_enough_data`. */
  median: decimalSchema.nullable(),
  q1: decimalSchema.nullable(),
  q3: decimalSchema.nullable(),
  /** The unit that the prices are for: the item's, unless it had none. */
  unit: z.string(),
  purchaseCount: z.int(),
  coverage: coverageSchema,
  expectedPrice: expectedPriceSchema.nullable(),
});
export type ReferencePrice = z.infer<typeof referencePriceSchema>;

const referencePurchaseSchema = awardSchema.extend({
  /** The price per the item's unit; `unitValue` unless a pack was converted. */
  comparableUnitValue: decimalSchema,
});

export const priceEvidenceSchema = referencePriceSchema.extend({
  /** One award for each purchase that voted, newest first. */
  purchases: z.array(referencePurchaseSchema),
  /** The units in which the product was bought, the most frequent first. */
  units: z.array(z.string()),
});
export type PriceEvidence = z.infer<typeof priceEvidenceSchema>;
