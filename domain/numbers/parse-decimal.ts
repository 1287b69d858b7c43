import Big from 'big.js';
import { z } from 'zod';
import { type Decimal, decimalSchema } from './decimal';

// The first match wins, so `50.000` is fifty thousand and `1,234` is a little
// over one, as in Brazil.
const NUMBER_FORMATS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,56
  /^(\d*)(?:[.,](\d*))?$/, // 1234,56 and 1234.56
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
];

/**
 * Reads a non-negative number as users type it, with or without `R$` or `%`.
 * Returns null for anything else.
 */
export function parseDecimal(text: string): Decimal | null {
  const bareText = text.replace(/^\s*r?\$|%\s*$/gi, '').trim();
  if (!/\d/.test(bareText)) return null;

  for (const format of NUMBER_FORMATS) {
    const match = format.exec(bareText);
    if (!match) continue;
    const [, integer = '', fraction = ''] = match;
    const decimal = new Big(
      `0${integer.replace(/\D/g, '')}.${fraction}0`,
    ).toFixed();
    return decimalSchema.safeParse(decimal).success ? decimal : null;
  }
  return null;
}

/** A form field that holds a typed number. */
export const decimalInputSchema = z
  .string()
  .transform(parseDecimal)
  .pipe(z.string('Digite um número, como 1.234,56'));
