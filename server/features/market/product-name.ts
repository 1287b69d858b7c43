import { findSubject, readTokens } from '../search';

const MAX_TEXT_LENGTH = 200;
const NAME_WORD_COUNT = 2;

/** "Lote 1 - Papel A4 branco, 75 g" gives "Papel A4". Empty when nothing is named. */
export function readProductName(
  text: string,
  textKind: 'item' | 'object' = 'item',
): string {
  const tokens = readTokens(text.slice(0, MAX_TEXT_LENGTH));
  const words = [...findSubject(tokens, textKind).keys()]
    .slice(0, NAME_WORD_COUNT)
    .filter(({ kind }) => kind === 'word');
  return text.slice(words[0]?.start, words.at(-1)?.end ?? 0);
}
