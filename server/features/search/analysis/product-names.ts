import { PORTAL_TAG } from './analyze-text';
import { findSubject, type TextKind } from './find-subject';
import { readTokens } from './thesaurus';

const MAX_NAME_WORDS = 3;
// The subject of an object starts within this many characters.
const MAX_SOURCE_LENGTH = 200;
const PLAIN_WORDS = /^\p{L}{2,}(?:[ -]\p{L}+)*(?<=\p{L}{2})$/u;

/** "Papel toalha branco, 20 cm" gives papel, papel toalha and papel toalha branco. */
export function listProductNames(text: string, textKind: TextKind): string[] {
  const source = text.replace(PORTAL_TAG, '');
  const tokens = readTokens(source.slice(0, MAX_SOURCE_LENGTH));
  const words = [...findSubject(tokens, textKind).keys()]
    .slice(0, MAX_NAME_WORDS)
    .filter(({ end }) => end < MAX_SOURCE_LENGTH);
  return words
    .map(({ end }) => source.slice(words[0]?.start, end).toLowerCase())
    .filter((name) => PLAIN_WORDS.test(name));
}
