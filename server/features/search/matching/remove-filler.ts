import {
  BUYING_VERBS,
  FILLER_ADJECTIVES,
  FILLER_PHRASES,
  FILLER_TERMS,
  PURPOSE_TERMS,
} from '../analysis/query-lexicon';
import {
  createRuleIndex,
  findRuleAt,
  PHRASE_RULES,
  readTerms,
} from '../analysis/thesaurus';

const FILLER_RULES = createRuleIndex(
  FILLER_PHRASES.map((phrase) => ({ terms: readTerms(phrase), concept: '' })),
);

const YEAR = /^20[23]\d$/;

/** In "escola precisa de ventilador", what precedes the verb is who buys. */
function removeBuyer(terms: string[]): string[] {
  const verbIndex = terms.findIndex((term) => BUYING_VERBS.has(term));
  const following = terms.slice(verbIndex + 1);
  return following.some((term) => !FILLER_TERMS.has(term)) ? following : terms;
}

/** A pasted object ends in its purpose: "para atender às necessidades da…". */
function removePurpose(terms: string[]): string[] {
  const purposeIndex = terms.findIndex((term) => PURPOSE_TERMS.has(term));
  return purposeIndex > 0 ? terms.slice(0, purposeIndex) : terms;
}

/** Drops the words that describe the search rather than the product. */
export function removeFiller(queryTerms: string[]): string[] {
  const terms = removePurpose(removeBuyer(queryTerms));
  const keptTerms: string[] = [];
  let isFiller = false;
  for (let index = 0; index < terms.length;) {
    const term = terms[index] ?? '';
    const phrase = findRuleAt(PHRASE_RULES, terms, index);
    const fillerPhrase = findRuleAt(FILLER_RULES, terms, index);
    const qualifiesFiller: boolean = isFiller && FILLER_ADJECTIVES.has(term);
    isFiller =
      !phrase &&
      (fillerPhrase !== undefined ||
        qualifiesFiller ||
        FILLER_TERMS.has(term) ||
        YEAR.test(term));
    const run = (phrase ?? fillerPhrase)?.terms ?? [term];
    if (!isFiller) keptTerms.push(...run);
    index += run.length;
  }
  return keptTerms;
}
