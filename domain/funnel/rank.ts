import { BASE_62_DIGITS, generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';

// A rank gains one character per six insertions into the same gap.
const MAX_RANK_LENGTH = 1000;
const TAIL_LENGTH = 3;
// A fractional key must not end in zero.
const TAIL_DIGITS = BASE_62_DIGITS.slice(1);

function isFractionalKey(text: string): boolean {
  try {
    generateKeyBetween(text, null);
    return true;
  } catch {
    return false;
  }
}

/** Orders the cards of a column, compared by bytes. */
export const rankSchema = z
  .string()
  .max(MAX_RANK_LENGTH)
  .regex(/^[0-9A-Za-z]+$/)
  .refine(isFractionalKey);

/**
 * A rank strictly between `lower` and `upper`, where null is an open end. The
 * random tail separates the ranks that two devices generate for the same gap.
 */
export function generateRank(
  lower: string | null,
  upper: string | null,
  random: () => number = Math.random,
): string {
  let key = generateKeyBetween(lower, upper);
  // With a tail, a prefix of `upper` could sort after it.
  while (upper?.startsWith(key)) key = generateKeyBetween(lower, key);
  const tail = Array.from({ length: TAIL_LENGTH }, () =>
    TAIL_DIGITS.charAt(Math.floor(random() * TAIL_DIGITS.length)),
  );
  return key + tail.join('');
}
