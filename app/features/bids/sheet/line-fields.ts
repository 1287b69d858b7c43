import {
  type BidLine,
  brandSchema,
  createUnitPriceInputSchema,
  formatBidPrice,
  type LineOverrides,
} from '@tender-finder/domain/bids';
import {
  amountInputSchema,
  percentInputSchema,
} from '@tender-finder/domain/calculator';
import { type Decimal, formatNumber } from '@tender-finder/domain/numbers';
import { createOptionalInputSchema } from '@tender-finder/domain/text';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

export type LineFieldName = keyof LineOverrides;

interface LineFieldDefinition {
  label: string;
  inputMode: TextInputProps['inputMode'];
  getSchema: (line: BidLine) => z.ZodType<string | null, string>;
  /** The value in effect, whether typed on the line or inherited. */
  formatValue: (line: BidLine) => string;
}

export const RATE_NAMES = ['overheadPct', 'marginPct', 'taxPct'] as const;

// A blank field reads as null, which restores the inherited value.
const amountFieldSchema = createOptionalInputSchema(amountInputSchema);
const percentFieldSchema = createOptionalInputSchema(percentInputSchema);
const PRICE_FIELD_SCHEMAS = {
  2: createOptionalInputSchema(createUnitPriceInputSchema(2)),
  4: createOptionalInputSchema(createUnitPriceInputSchema(4)),
};

const AMOUNT_FIELD = {
  inputMode: 'decimal',
  getSchema: () => amountFieldSchema,
} as const;
const PERCENT_FIELD = {
  inputMode: 'decimal',
  getSchema: () => percentFieldSchema,
} as const;

function formatAmount(amount: Decimal | null): string {
  return amount === null
    ? ''
    : formatNumber(amount, { minPlaces: 2, maxPlaces: 10 });
}

export const LINE_FIELDS: Record<LineFieldName, LineFieldDefinition> = {
  brand: {
    label: 'Marca',
    inputMode: 'text',
    getSchema: () => brandSchema,
    formatValue: (line) => line.brand,
  },
  unitCost: {
    ...AMOUNT_FIELD,
    label: 'Custo',
    formatValue: (line) => formatAmount(line.unitCost),
  },
  freight: {
    ...AMOUNT_FIELD,
    label: 'Frete total',
    formatValue: (line) => formatAmount(line.freight),
  },
  overheadPct: {
    ...PERCENT_FIELD,
    label: 'Despesas %',
    formatValue: (line) => formatNumber(line.overheadPct),
  },
  marginPct: {
    ...PERCENT_FIELD,
    label: 'Margem %',
    formatValue: (line) =>
      line.typedUnitPrice === null ? formatNumber(line.marginPct) : '',
  },
  taxPct: {
    ...PERCENT_FIELD,
    label: 'Impostos %',
    formatValue: (line) => formatNumber(line.taxPct),
  },
  typedUnitPrice: {
    label: 'Preço',
    inputMode: 'decimal',
    getSchema: (line) => PRICE_FIELD_SCHEMAS[line.unitPricePlaces],
    formatValue: ({ unitPrice, unitPricePlaces }) =>
      unitPrice === null ? '' : formatBidPrice(unitPrice, unitPricePlaces),
  },
};
