import { foldText } from '@tender-finder/domain/text';

const ACCENTED_LETTERS: Record<string, string> = {
  a: 'áàâãÁÀÂÃª',
  c: 'çÇ',
  e: 'éêÉÊ',
  i: 'íÍ',
  o: 'óôõÓÔÕº',
  u: 'úüÚÜ',
  2: '²',
  3: '³',
};

const SEPARATOR = '[^a-z0-9À-ÿ]';

function buildCharacterPattern(character: string): string {
  const accentedLetters = ACCENTED_LETTERS[character];
  return accentedLetters ? `[${character}${accentedLetters}]` : character;
}

/**
 * Matches the words of `text` in order, whatever their accents and
 * punctuation. Valid, case-insensitively, in JavaScript and in PostgreSQL.
 */
export function buildSubstringPattern(text: string): string {
  const words = foldText(text).match(/\p{L}+|\d+/gu) ?? [];
  return words
    .map((word) => [...word].map(buildCharacterPattern).join(''))
    .join(`${SEPARATOR}*`);
}

/** As `buildSubstringPattern`, on word boundaries. */
export function buildPhrasePattern(phrase: string): string {
  return `(?:^|${SEPARATOR})${buildSubstringPattern(phrase)}(?:$|${SEPARATOR})`;
}
