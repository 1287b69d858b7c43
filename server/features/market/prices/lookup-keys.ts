import type { ProductProfile } from './product-profile';

/**
 * A product is stored under these keys, and an item reads the newest products
 * of each of its own. The narrow keys find the close matches of a common
 * product, and the wide ones whatever there is of a rare one.
 */
export function listLookupKeys({
  words,
  measures,
  catalogCode,
}: ProductProfile): string[] {
  const [firstWord, secondWord] = words;
  const amount = measures[0]?.[1];
  const keyParts = [
    ['#', catalogCode],
    [firstWord],
    [firstWord, amount],
    [firstWord, secondWord].sort(),
    [...[firstWord, secondWord ?? '-'].sort(), amount ?? '-'],
  ];
  return keyParts
    .filter((parts) => !parts.includes(undefined))
    .map((parts) => parts.join(' '))
    .filter((key, index, keys) => keys.indexOf(key) === index);
}
