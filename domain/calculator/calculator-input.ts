import Big from 'big.js';
import { z } from 'zod';
import { decimalInputSchema, decimalSchema } from '../numbers';
import { createOptionalInputSchema } from '../text';
import { pricingRatesInputSchema } from './pricing-rates';

// Keeps every result within the 24 digits of `decimalSchema`.
const MAX_AMOUNT = 1e10;

export const amountSchema = decimalSchema.pipe(
  z
    .string()
    .refine(
      (value) => new Big(value).lte(MAX_AMOUNT),
      'Use no máximo 10 bilhões',
    ),
);

export const amountInputSchema = decimalInputSchema.pipe(amountSchema);

/** The calculator's form. */
export const calculatorInputSchema = pricingRatesInputSchema.extend({
  unitCost: amountInputSchema,
  quantity: amountInputSchema.refine(
    (value) => new Big(value).gt(0),
    'Use um número maior que zero',
  ),
  /** For the whole quantity. */
  freight: createOptionalInputSchema(amountInputSchema).transform(
    (value) => value ?? '0',
  ),
});
export type CalculatorInput = z.output<typeof calculatorInputSchema>;
