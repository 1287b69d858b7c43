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

const WORD_CHARACTERS = 'a-z0-9À-ÿ';

function buildCharacterPattern(character: string): string {
  const accentedLetters = ACCENTED_LETTERS[character];
  return accentedLetters ? `[${character}${accentedLetters}]` : character;
}

/**
 * Matches the words of `phrase` in order, whatever their accents and
 * punctuation. Valid, case-insensitively, in JavaScript and in PostgreSQL.
 */
export function buildPhrasePattern(phrase: string): string {
  const words = foldText(phrase).match(/\p{L}+|\d+/gu) ?? [];
  const sequence = words
    .map((word) => [...word].map(buildCharacterPattern).join(''))
    .join(`[^${WORD_CHARACTERS}]*`);
  return `(?:^|[^${WORD_CHARACTERS}])${sequence}(?:$|[^${WORD_CHARACTERS}])`;
}
