import type { TextKind } from './find-subject';
import {
  APPOSITIVE_TERMS,
  CLASSIFIER_TERMS,
  isQualifier,
  SERVICE_TERMS,
  SUPPLIES_TERM,
} from './lexicon';
import {
  type AnalyzedText,
  DESCRIBES,
  getRole,
  HEADS,
  NAMES,
  type Role,
  ROLES,
} from './roles';
import { COMPOUND_RULES, findRuleAt, PHRASE_RULES } from './thesaurus';

export interface Passage {
  text: AnalyzedText;
  textKind: TextKind;
  /** The terms of `text` in reading order. */
  sequence: string[];
}

export function getSharedRole(text: AnalyzedText, terms: string[]): Role {
  return terms.reduce<Role>(
    (role, term) => role & getRole(text, term),
    ROLES.modifier,
  );
}

const NEARBY_GAP = 5;

/** How many other terms may come between those of a phrase of the table. */
function getMaxGap(terms: string[], textKind: TextKind): number {
  const [head = '', ...others] = terms;
  // A "cadeira" that has "rodas" is no "cadeira de rodas".
  if (findRuleAt(COMPOUND_RULES, terms, 0)) return 0;
  // "Aparelho", and a "pressão" somewhere after it, say nothing.
  if (CLASSIFIER_TERMS.has(head)) {
    if (textKind === 'item') return 0;
    return APPOSITIVE_TERMS.has(head) ? Infinity : NEARBY_GAP;
  }
  // A distant adjective still qualifies the item. A distant noun is an
  // ingredient or a part: most bread has salt, and is not "pão de sal".
  const isNounCompound =
    findRuleAt(PHRASE_RULES, terms, 0) && !others.every(isQualifier);
  return textKind === 'item' && isNounCompound ? NEARBY_GAP : Infinity;
}

/** "Locação de carro de som" is no "locação de carro". */
function endsInCompound(sequence: string[], terms: string[]): boolean {
  const [head = '', ...others] = terms;
  const index = sequence.indexOf(others.at(-1) ?? '', sequence.indexOf(head));
  return findRuleAt(COMPOUND_RULES, sequence, index) !== undefined;
}

/** Whether what `passage` buys is the phrase `terms`, whose first is its head. */
export function buysPhrase(
  { text, textKind, sequence }: Passage,
  terms: string[],
): boolean {
  const [head = ''] = terms;
  const sharedRole = getSharedRole(text, terms);
  if (!(getRole(text, head) & HEADS && sharedRole & DESCRIBES)) return false;
  if (
    SERVICE_TERMS.has(head) &&
    (text.has(SUPPLIES_TERM) || endsInCompound(sequence, terms))
  )
    return false;
  if (sharedRole & NAMES) return true;

  const start = sequence.indexOf(head);
  const end = Math.max(...terms.map((term) => sequence.indexOf(term, start)));
  return end - start + 1 - terms.length <= getMaxGap(terms, textKind);
}
