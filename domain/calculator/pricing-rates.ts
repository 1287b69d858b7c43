import Big from 'big.js';
import { z } from 'zod';
import { decimalSchema, parseDecimal } from '../numbers';
import { defineEntity } from '../sync';

const MAX_PERCENT = 99;
const PERCENT_MESSAGE = `Use de 0 a ${MAX_PERCENT}%`;

export const percentSchema = decimalSchema.pipe(
  z
    .string()
    .refine((value) => new Big(value).lte(MAX_PERCENT), PERCENT_MESSAGE),
);

/** A form field that holds a typed percentage. Blank is zero. */
export const percentInputSchema = z
  .string()
  // A percentage has no thousands, so the dot of `9.972` is a decimal separator.
  .transform((text) => parseDecimal(text.trim().replace('.', ',') || '0'))
  .pipe(z.string(PERCENT_MESSAGE))
  .pipe(percentSchema);

const pricingRatesSchema = z.object({
  taxPct: percentSchema,
  overheadPct: percentSchema,
  /** A mark-up on cost plus overhead, not a share of the price. */
  marginPct: percentSchema,
});
export type PricingRates = z.infer<typeof pricingRatesSchema>;

export const pricingRatesInputSchema = z.object({
  taxPct: percentInputSchema,
  overheadPct: percentInputSchema,
  marginPct: percentInputSchema,
});

/** The percentages with which a company's calculations start. */
export const pricingRatesEntity = defineEntity({
  name: 'pricingRates',
  scopeKind: 'company',
  fieldsSchema: pricingRatesSchema,
  defaults: { taxPct: '0', overheadPct: '0', marginPct: '0' },
  label: 'Percentuais da calculadora',
  fieldLabels: {
    taxPct: 'impostos',
    overheadPct: 'despesas fixas',
    marginPct: 'margem',
  },
  typedFields: ['taxPct', 'overheadPct', 'marginPct'],
});
