import type { ProductProfile } from './product-profile';

/**
 * A product is stored under these keys, and an item reads the newest products
 * of each of its own. The narrow keys find the close matches of a common
 * product, and the wide ones whatever there is of a rare one.
 */
export function listLookupKeys({
  words,
  nameKind,
  measures,
  catalogCode,
}: ProductProfile): string[] {
  const [firstWord, secondWord, thirdWord, ...otherWords] = words;
  const amounts = measures.map(([, baseAmount]) => baseAmount);
  const [amount] = amounts;
  const hasQualifier = secondWord !== undefined && nameKind !== 'single';
  // Sorted, since "sulfato de bário" is also written "bário, sulfato".
  const name = hasQualifier ? [firstWord, secondWord].sort() : [firstWord, '-'];
  const keyParts = [
    ['#', catalogCode],
    [firstWord],
    [firstWord, amount],
    name,
    [...name, amount ?? '-'],
    ['=', firstWord, secondWord, thirdWord, ...otherWords, ...amounts],
  ];
  return keyParts
    .filter((parts) => !parts.includes(undefined))
    .map((parts) => parts.join(' '));
}
