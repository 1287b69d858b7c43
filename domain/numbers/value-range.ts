import Big from 'big.js';
import { z } from 'zod';
import { createOptionalInputSchema } from '../text';
import type { Decimal } from './decimal';
import { formatNumber } from './format-number';
import { decimalInputSchema } from './parse-decimal';

const boundInputSchema = createOptionalInputSchema(decimalInputSchema);

/** The two form fields of a range of estimated values. Extend it with `safeExtend`. */
export const valueRangeInputSchema = z
  .object({ valueMin: boundInputSchema, valueMax: boundInputSchema })
  .refine(
    ({ valueMin, valueMax }) =>
      !valueMin || !valueMax || new Big(valueMin).lte(valueMax),
    {
      path: ['valueMax'],
      message: 'O valor máximo não pode ser menor que o mínimo',
    },
  );

/** The text with which a form field shows a stored number. */
export function formatDecimalInput(value: Decimal | null | undefined): string {
  if (!value) return '';
  return formatNumber(value, {
    minPlaces: value.includes('.') ? 2 : 0,
    maxPlaces: 10,
  });
}
