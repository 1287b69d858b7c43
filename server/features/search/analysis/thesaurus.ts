import { SECTORS } from '../synonyms';
import { joinCompounds, WORD_JOINER } from './compounds';
import { markNegations } from './negations';
import { stemWord } from './stem';
import { isContentToken, type Token, tokenize } from './tokenize';

/** A text that has `terms` also has the term `concept`. */
interface Rule {
  terms: string[];
  concept: string;
}

/** Rules by their first term, longest first. */
type RuleIndex = ReadonlyMap<string, Rule[]>;

export function createRuleIndex(rules: Rule[]): RuleIndex {
  const index = new Map<string, Rule[]>();
  const longestFirst = rules.toSorted(
    (left, right) => right.terms.length - left.terms.length,
  );
  for (const rule of longestFirst) {
    const [firstTerm = ''] = rule.terms;
    index.set(firstTerm, [...(index.get(firstTerm) ?? []), rule]);
  }
  return index;
}

/** The longest rule whose terms start at `terms[start]`, in order. */
export function findRuleAt(
  rules: RuleIndex,
  terms: string[],
  start: number,
): Rule | undefined {
  return rules
    .get(terms[start] ?? '')
    ?.find((rule) =>
      rule.terms.every((term, offset) => terms[start + offset] === term),
    );
}

function splitPhrases(phrases: string): string[] {
  return phrases.split(',').filter((phrase) => phrase.trim());
}

function listContentTerms(tokens: Token[]): string[] {
  return tokens.filter(isContentToken).map(({ term }) => term);
}

const SYNONYM_GROUPS = SECTORS.flatMap(({ synonyms }) =>
  synonyms.trim().split('\n').map(splitPhrases),
);
const CATEGORIES = SECTORS.flatMap(({ categories }) =>
  Object.entries(categories),
);
const COMPOUNDS = SECTORS.flatMap(({ compounds }) => splitPhrases(compounds));

/** Maps each single word of a synonym group to the group's first. */
const CANONICAL_TERMS = new Map(
  SYNONYM_GROUPS.flatMap((phrases) => {
    const words = phrases
      .map((phrase) => listContentTerms(joinCompounds(tokenize(phrase))))
      .filter((terms) => terms.length === 1)
      .flat();
    return words.map((word) => [word, words[0] ?? word]);
  }),
);

/** Tokenizes `text`, with one term for a compound, a negation or a set of synonyms. */
export function readTokens(text: string): Token[] {
  const tokens = joinCompounds(tokenize(text));
  for (const token of tokens) {
    token.term = CANONICAL_TERMS.get(token.term) ?? token.term;
  }
  return markNegations(tokens);
}

export function readWordTerm(foldedWord: string): string {
  const stem = stemWord(foldedWord);
  return CANONICAL_TERMS.get(stem) ?? stem;
}

export function readTerms(text: string): string[] {
  return listContentTerms(readTokens(text));
}

function createPhraseRules(): Rule[] {
  const singletonGroups = [
    ...CATEGORIES.map(([name]) => [name]),
    ...COMPOUNDS.map((compound) => [compound]),
  ];
  const rulesByPhrase = new Map<string, Rule>();
  // Synonym groups come last and replace the singleton of the same phrase.
  for (const group of [...singletonGroups, ...SYNONYM_GROUPS]) {
    const phrases = group.map(readTerms);
    const name = phrases.find((terms) => terms.length === 1) ?? phrases[0];
    const concept = name?.join(WORD_JOINER) ?? '';
    for (const terms of phrases.filter(({ length }) => length > 1)) {
      rulesByPhrase.set(terms.join(), { terms, concept });
    }
  }
  return [...rulesByPhrase.values()];
}

/** Give each phrase of several words in the table a single term. */
export const PHRASE_RULES = createRuleIndex(createPhraseRules());

/** Replaces each phrase of the table with its single term. */
export function replacePhrases(terms: string[]): string[] {
  const replacedTerms: string[] = [];
  for (let index = 0; index < terms.length;) {
    const rule = findRuleAt(PHRASE_RULES, terms, index);
    replacedTerms.push(rule?.concept ?? terms[index] ?? '');
    index += rule?.terms.length ?? 1;
  }
  return replacedTerms;
}

function readConcept(phrase: string): string {
  return replacePhrases(readTerms(phrase)).join(WORD_JOINER);
}

/** Lead from a product to each category that includes it. */
export const CATEGORY_RULES = createRuleIndex(
  CATEGORIES.flatMap(([name, members]) => {
    const concept = readConcept(name);
    return splitPhrases(members).map((member) => ({
      terms: replacePhrases(readTerms(member)),
      concept,
    }));
  }),
);

export const COMPOUND_RULES = createRuleIndex(
  COMPOUNDS.map((compound) => ({
    terms: readTerms(compound),
    concept: readConcept(compound),
  })),
);

function collectSpellings(): Map<string, string[]> {
  const text = [...SYNONYM_GROUPS, ...CATEGORIES, COMPOUNDS].join();
  const spellingsByTerm = new Map<string, string[]>();
  for (const { term, start, end } of readTokens(text).filter(isContentToken)) {
    const spellings = spellingsByTerm.get(term) ?? [];
    spellingsByTerm.set(term, [
      ...new Set([...spellings, text.slice(start, end)]),
    ]);
  }
  return spellingsByTerm;
}

/** Every term of the table, as the table spells it. None is a typo. */
export const KNOWN_SPELLINGS: ReadonlyMap<string, string[]> =
  collectSpellings();

/** The synonyms and categories, which a tender may buy without using the word. */
export const CONCEPT_NAMES = [...SYNONYM_GROUPS, ...CATEGORIES].map(
  ([name = '']) => ({
    name: name.trim().toLowerCase(),
    concept: readConcept(name),
  }),
);
