import { addConcepts } from './add-concepts';
import { WORD_JOINER } from './compounds';
import { findSubject, type TextKind } from './find-subject';
import { ADJECTIVES_BY_NOUN, BUYER_TERMS, SERVICE_TERMS } from './lexicon';
import type { Subject } from './noun-phrases';
import { addRole, type AnalyzedText, HEADS, type Role, ROLES } from './roles';
import { readTokens } from './thesaurus';
import { isContentToken, type Token } from './tokenize';

// A long specification mentions everything, so only its start describes.
const MAX_ATTRIBUTE_OFFSET = 60;
// A rented car's specification has every word of "locação de ar condicionado".
const MAX_SERVICE_ATTRIBUTE_OFFSET = 16;

const BUYER_NAME_LENGTH = 3;

// Bidding portals prefix the object with their own name.
export const PORTAL_TAG = /^\s*\[[^\]]*\]/;

// Some portals join an item's name to a description that repeats it, with no space.
const REPEATED_NAME = /^(\p{L}{3}.{0,80}?)(?=\1)/u;

function addToken(text: AnalyzedText, token: Token, role: Role): void {
  addRole(text, token.term, role);
  // "dipirona 500" finds "dipirona 500 mg".
  if (token.measure) addRole(text, token.measure.number, role);
  if (token.term.includes(WORD_JOINER)) {
    for (const word of token.term.split(WORD_JOINER)) {
      addRole(text, word, ROLES.mention);
    }
  }
}

/** "Papel tipo toalha" has the phrase "papel toalha". "Café com leite" has none. */
function isInSequence(token: Token): boolean {
  return isContentToken(token) ? token.term !== 'tipo' : token.term === 'com';
}

function addRelationalAdjectives(text: AnalyzedText): void {
  for (const [noun, adjective] of ADJECTIVES_BY_NOUN) {
    const role = text.get(noun);
    if (role !== undefined) addRole(text, adjective, role & ROLES.attribute);
  }
}

function getMaxAttributeOffset(subject: Subject, textKind: TextKind): number {
  const isService = [...subject].some(
    ([{ term }, role]) => role & HEADS && SERVICE_TERMS.has(term),
  );
  return textKind === 'item' && isService
    ? MAX_SERVICE_ATTRIBUTE_OFFSET
    : MAX_ATTRIBUTE_OFFSET;
}

/** "Material para a Secretaria Municipal de Esporte" is no "material de esporte". */
function isInBuyerName(sequence: string[]): boolean {
  return sequence
    .slice(-BUYER_NAME_LENGTH)
    .some((term) => BUYER_TERMS.has(term));
}

/** Reads an object or an item description into terms with roles. */
export function analyzeText(
  source: string,
  textKind: TextKind = 'item',
): AnalyzedText {
  const tokens = readTokens(
    source.replace(PORTAL_TAG, '').replace(REPEATED_NAME, ''),
  );
  const subject = findSubject(tokens, textKind);
  const maxOffset = getMaxAttributeOffset(subject, textKind);
  const text: AnalyzedText = new Map();
  const sequence: string[] = [];

  for (const token of tokens) {
    if (isInSequence(token)) sequence.push(token.term);
    if (!isContentToken(token)) continue;
    const isMention =
      sequence.length > maxOffset ||
      (textKind === 'object' && isInBuyerName(sequence));
    const role = isMention ? ROLES.mention : ROLES.attribute;
    addToken(text, token, subject.get(token) ?? role);
  }
  addConcepts({ text, textKind, sequence });
  addRelationalAdjectives(text);
  return text;
}

/** The terms for what `text` buys, with their synonyms and categories. */
export function listHeadTerms(text: AnalyzedText): string[] {
  return [...text].filter(([, role]) => role & HEADS).map(([term]) => term);
}
