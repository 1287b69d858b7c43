import { buysPhrase, getSharedRole, type Passage } from './buys-phrase';
import { GOODS_CLASSIFIER_TERMS, SUPPLIES_TERM } from './lexicon';
import { addRole, getRole, HEADS, NAMES, ROLES } from './roles';
import {
  CATEGORY_RULES,
  COMPOUND_RULES,
  findRuleAt,
  PHRASE_RULES,
} from './thesaurus';

/** Marks "material de limpeza e conservação", which buys no service. */
function markSupplies({ text, sequence }: Passage): void {
  const firstHead = sequence.find((term) => getRole(text, term) & HEADS);
  const buysService = getRole(text, 'servico') & HEADS;
  if (GOODS_CLASSIFIER_TERMS.has(firstHead ?? '') && !buysService) {
    addRole(text, SUPPLIES_TERM, ROLES.mention);
  }
}

/** Outside the subject, a phrase counts only with its words in sequence. */
function addSequentialPhrases({ text, sequence }: Passage): void {
  for (const index of sequence.keys()) {
    const rule = findRuleAt(PHRASE_RULES, sequence, index);
    if (rule) addRole(text, rule.concept, getSharedRole(text, rule.terms));
  }
}

/** Moves the head role from "água" to "água sanitária". */
function applyCompounds({ text, sequence }: Passage): void {
  for (const [term, role] of text) {
    if (!(role & HEADS)) continue;
    const index = sequence.indexOf(term);
    const compound = findRuleAt(COMPOUND_RULES, sequence, index);
    if (!compound) continue;
    const longestPhrase = findRuleAt(PHRASE_RULES, sequence, index) ?? compound;
    text.set(term, ROLES.modifier);
    addRole(text, compound.concept, role);
    addRole(text, longestPhrase.concept, role);
  }
}

/** In the subject, a phrase matches as a query would: "cadeira, base giratória". */
function addSubjectPhrases(passage: Passage): void {
  const { text } = passage;
  for (const [term, role] of text) {
    if (!(role & (NAMES | HEADS))) continue;
    for (const { terms, concept } of PHRASE_RULES.get(term) ?? []) {
      const sharedRole = getSharedRole(text, terms);
      if (buysPhrase(passage, terms))
        addRole(text, concept, sharedRole | HEADS);
      else if (sharedRole & NAMES) addRole(text, concept, ROLES.attribute);
    }
  }
}

function addCategories(passage: Passage, term: string): void {
  const { text } = passage;
  for (const { terms, concept } of CATEGORY_RULES.get(term) ?? []) {
    if (getRole(text, concept) & HEADS) continue;
    if (buysPhrase(passage, terms)) {
      addRole(text, concept, ROLES.impliedHead);
      addCategories(passage, concept);
    } else if (getSharedRole(text, terms) & NAMES) {
      // "Locação de van" is a "locação de veículo".
      addRole(text, concept, ROLES.attribute);
    }
  }
}

/**
 * Adds the synonym table's terms to `passage.text`. Expanding the text, and
 * not the query, keeps every search a single conjunction.
 */
export function addConcepts(passage: Passage): void {
  markSupplies(passage);
  addSequentialPhrases(passage);
  applyCompounds(passage);
  addSubjectPhrases(passage);
  for (const [term, role] of passage.text) {
    if (role & (NAMES | HEADS)) addCategories(passage, term);
  }
  // A category may complete a phrase: "seguro de ambulância", "seguro de veículo".
  addSubjectPhrases(passage);
}
