import { foldText } from '@tender-finder/domain/text';

const MAX_WORD_COUNT = 100;

/** Folded words and numbers, with `10ml` split like `10 ML`. */
export function splitWords(text: string): string[] {
  const words = foldText(text).match(/[a-z]{1,40}|\d{1,40}/g) ?? [];
  return words.slice(0, MAX_WORD_COUNT);
}
