/** The term says something true of what is bought. */
export const DESCRIBES = 0b001;
/** The term is in the noun phrase that names what is bought. */
export const NAMES = 0b010;
/** The term is what is bought. */
export const HEADS = 0b100;

/** A set of the flags above. A repeated term has the union of its roles. */
export type Role = number;

/** The examples read "Luva nitrílica, cor azul, sem pó". */
export const ROLES = {
  /** pó */
  mention: 0,
  /** azul */
  attribute: DESCRIBES,
  /** nitrílica */
  modifier: DESCRIBES | NAMES,
  /** EPI, which the thesaurus derives from the head. */
  impliedHead: DESCRIBES | HEADS,
  /** luva */
  head: DESCRIBES | NAMES | HEADS,
} as const;

/** An object or an item description: the role of each of its terms. */
export type AnalyzedText = Map<string, Role>;

type MatchLevel = 'named' | 'described' | 'mentioned';

/**
 * The matching rule. `match-sql.ts` states it again over the index's bit
 * strings, and a property test keeps the two equal.
 */
export function matchTerms(
  terms: readonly string[],
  text: AnalyzedText,
): MatchLevel | undefined {
  let firstRole: Role | undefined;
  let sharedFlags: Role = ROLES.head;
  let anyFlags: Role = ROLES.mention;
  for (const term of terms) {
    const role = text.get(term);
    if (role === undefined) return undefined;
    firstRole ??= role;
    sharedFlags &= role;
    anyFlags |= role;
  }
  if (firstRole === undefined) return undefined;
  if (sharedFlags & NAMES && anyFlags & HEADS) return 'named';
  if (sharedFlags & DESCRIBES && firstRole & HEADS) return 'described';
  return 'mentioned';
}

export function getRole(text: AnalyzedText, term: string): Role {
  return text.get(term) ?? ROLES.mention;
}

export function addRole(text: AnalyzedText, term: string, role: Role): void {
  text.set(term, getRole(text, term) | role);
}
