import {
  addRole,
  type AnalyzedText,
  HEADS,
  matchTerms,
  NAMES,
  type Role,
  ROLES,
} from './roles';
import {
  CATEGORY_RULES,
  COMPOUND_RULES,
  findRuleAt,
  PHRASE_RULES,
} from './thesaurus';

function getSharedRole(text: AnalyzedText, terms: string[]): Role {
  return terms.reduce<Role>(
    (role, term) => role & (text.get(term) ?? ROLES.mention),
    ROLES.modifier,
  );
}

/** Outside the subject, a phrase counts only with its words in sequence. */
function addSequentialPhrases(text: AnalyzedText, sequence: string[]): void {
  for (const index of sequence.keys()) {
    const rule = findRuleAt(PHRASE_RULES, sequence, index);
    if (rule) addRole(text, rule.concept, getSharedRole(text, rule.terms));
  }
}

/** The subject matches a phrase as it would match a query. */
function addSubjectPhrases(text: AnalyzedText): void {
  for (const [term, role] of text) {
    if (!(role & NAMES)) continue;
    for (const { terms, concept } of PHRASE_RULES.get(term) ?? []) {
      const level = matchTerms(terms, text);
      if (level === 'named') addRole(text, concept, ROLES.head);
      if (level === 'described') addRole(text, concept, ROLES.impliedHead);
    }
  }
}

/** Takes the head role from the "água" of "água sanitária". */
function demoteCompoundHeads(text: AnalyzedText, sequence: string[]): void {
  for (const [term, role] of text) {
    if (!(role & HEADS)) continue;
    const rule = findRuleAt(COMPOUND_RULES, sequence, sequence.indexOf(term));
    if (rule && rule.concept !== term) text.set(term, ROLES.modifier);
  }
}

function addCategories(text: AnalyzedText, term: string): void {
  for (const { terms, concept } of CATEGORY_RULES.get(term) ?? []) {
    if ((text.get(concept) ?? ROLES.mention) & HEADS) continue;
    const level = matchTerms(terms, text);
    if (level === 'named' || level === 'described') {
      addRole(text, concept, ROLES.impliedHead);
      addCategories(text, concept);
    } else if (level && getSharedRole(text, terms) & NAMES) {
      // "Locação de van" is a "locação de veículo".
      addRole(text, concept, ROLES.attribute);
    }
  }
}

/**
 * Adds the synonym table's terms to `text`, whose terms in reading order are
 * `sequence`. Expanding here keeps every query a single conjunction.
 */
export function addConcepts(text: AnalyzedText, sequence: string[]): void {
  addSequentialPhrases(text, sequence);
  addSubjectPhrases(text);
  demoteCompoundHeads(text, sequence);
  for (const [term, role] of text) {
    if (role & (NAMES | HEADS)) addCategories(text, term);
  }
}
