import { ADJECTIVES_BY_NOUN, SUPPLIES_TERM } from '../analysis/lexicon';
import { readTerms, readTokens, replacePhrases } from '../analysis/thesaurus';
import { isContentToken, type Token } from '../analysis/tokenize';
import { buildPhrasePattern } from './phrase-pattern';
import { removeFiller } from './remove-filler';

/** A conjunction that the object or a single item must satisfy. */
export interface Clause {
  /** The first is the product; the others qualify it. */
  terms: string[];
  /** One of these rules out its item or, in the object, the whole tender. */
  exclusions: string[][];
  /** Regular expressions for the quoted phrases. */
  phrasePatterns: string[];
}

export interface ParsedQuery extends Clause {
  /** Every word but the excluded ones, with offsets in the query. */
  words: Token[];
  hasQuotes: boolean;
}

const EXCLUSION = /(?<=^|\s)-(?:["“”][^"“”]*["“”]|[\p{L}\d]\S*)/gu;
// A quote that follows a digit is the sign for inches.
const QUOTED_PHRASE = /(?<=^|\s)["“”]([^"“”]+)["“”]/g;

// Buyers omit these as often as they write them.
const OPTIONAL_FIRST_TERMS = new Set(['servico', 'aparelho']);

function isNumeric(term: string): boolean {
  return /^\d/.test(term);
}

function listMeaningfulTerms(words: Token[]): string[] {
  const terms = replacePhrases(removeFiller(words.map(({ term }) => term)));
  // "Cama de hospital" is the phrase "cama hospitalar".
  return replacePhrases(
    terms.map(
      (term, index) => (index > 0 && ADJECTIVES_BY_NOUN.get(term)) || term,
    ),
  );
}

/** The terms of `words` that say what is sought, the product first. */
export function selectProductTerms(words: Token[]): string[] {
  const terms = listMeaningfulTerms(words);
  if (terms.length > 1 && OPTIONAL_FIRST_TERMS.has(terms[0] ?? ''))
    terms.shift();
  const wordTerms = terms.filter((term) => !isNumeric(term));
  return [...new Set([...wordTerms, ...terms.filter(isNumeric)])];
}

/** "Serviço de pintura" is "pintura", less "material de pintura". */
function listImpliedExclusions(words: Token[]): string[][] {
  const [firstTerm, activity] = listMeaningfulTerms(words);
  return firstTerm === 'servico' && activity ? [[SUPPLIES_TERM]] : [];
}

export function parseExclusions(texts: readonly string[]): string[][] {
  return texts
    .map((text) => replacePhrases(readTerms(text)))
    .filter((terms) => terms.length > 0);
}

export function parseQuery(query: string): ParsedQuery {
  const includedText = query.replace(EXCLUSION, ({ length }) =>
    ' '.repeat(length),
  );
  const words = readTokens(includedText).filter(isContentToken);
  const phrases = [...includedText.matchAll(QUOTED_PHRASE)].map(
    ([, phrase = '']) => phrase,
  );
  const productTerms = selectProductTerms(words);
  return {
    words,
    terms: productTerms.length > 0 ? productTerms : phrases.flatMap(readTerms),
    exclusions: [
      ...parseExclusions(query.match(EXCLUSION) ?? []),
      ...listImpliedExclusions(words),
    ],
    phrasePatterns: phrases
      .filter((phrase) => readTerms(phrase).length > 1)
      .map(buildPhrasePattern),
    hasQuotes: phrases.length > 0,
  };
}
