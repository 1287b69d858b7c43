import { decimalSchema } from '@tender-finder/domain/numbers';
import {
  fromBrasiliaTime,
  type Instant,
  instantSchema,
} from '@tender-finder/domain/time';
import Big from 'big.js';
import { z } from 'zod';
import { cleanSourceLink, cleanSourceText } from './clean-text';

const DECIMAL_PLACES = 4;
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
  // Some buyers' systems write the year 0001 for "no date".
  return instantSchema.safeParse(instant.toISOString()).data ?? null;
}

/** PNCP writes Brasília time without an offset. */
export const sourceInstantSchema = z
  .union([z.iso.datetime({ local: true, offset: true }), z.iso.date()])
  .nullish()
  .transform((timestamp) => (timestamp ? toInstant(timestamp) : null));
