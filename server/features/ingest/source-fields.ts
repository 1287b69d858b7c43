import { decimalSchema } from '@tender-finder/domain/numbers';
import { fromBrasiliaTime, type Instant } from '@tender-finder/domain/time';
import Big from 'big.js';
import { z } from 'zod';
import { cleanSourceLink, cleanSourceText } from './clean-text';

const DECIMAL_PLACES = 4;
const FIRST_YEAR = 1000;
const LAST_YEAR = 9999;
const UTC_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** Cleaned text; empty when the field is absent. */
export const sourceTextSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => cleanSourceText(String(value ?? '')));

export const sourceLinkSchema = z
  .string()
  .nullish()
  .transform((link) => cleanSourceLink(link ?? ''));

/** Codes are strings in PNCP's OpenAPI document and numbers in its replies. */
export const sourceCodeSchema = z.coerce.number().int().nullish();

/** A positive decimal, or null: PNCP sends 0 for a secret or unknown value. */
export const sourceAmountSchema = z.coerce
  .number()
  .nullish()
  .transform((value) => {
    const amount = new Big(value ?? 0).round(DECIMAL_PLACES);
    return amount.gt(0) ? amount.toFixed() : null;
  })
  .pipe(decimalSchema.nullable());

function toInstant(timestamp: string): Instant | null {
  const [date = '', time] = timestamp.split('T');
  const instant = UTC_OFFSET.test(timestamp)
    ? new Date(timestamp)
    : fromBrasiliaTime(date, time);
  // Buyers' systems write the year 0001 for "no date" and 9999 for "no end".
  const year = instant.getUTCFullYear();
  if (year < FIRST_YEAR) return null;
  return year > LAST_YEAR
    ? `${LAST_YEAR}-12-31T23:59:59.000Z`
    : instant.toISOString();
}

/** PNCP writes Brasília time without an offset. */
export const sourceInstantSchema = z
  .union([
    z.iso.datetime({ local: true, offset: true }),
    z.iso.date(),
    z.literal(''),
  ])
  .nullish()
  .transform((timestamp) => (timestamp ? toInstant(timestamp) : null));
