import type { ProductFields } from '@tender-finder/domain/products';
import type { TenderItem } from '@tender-finder/domain/tenders';
import {
  buildProductProfile,
  COUNTED_TERMS,
  type ProductProfile,
} from '../../market';
import { CLASSIFIER_TERMS, compileKeyword, readTerms } from '../../search';

export interface AnalyzedProduct {
  headTerm: string;
  /** The head alone says what it is, as "água sanitária" does and "luva" does not. */
  isSpecific: boolean;
  /** The words after the head. Some are brands, which no item has. */
  qualifiers: string[];
  profile: ProductProfile;
}

// What a product is shows at the start of its name.
const MAX_NAME_LENGTH = 100;
/** `COPO 200ML C/100` */
const TRAILING_PACK_SIZE = /\b(?:c\/ ?|com )(\d+)$/i;
const REAM = /^(resmas?|rm)$/i;

/** Spells out two shorthands of suppliers before reading measures and packaging. */
export function buildProfile({
  description,
  unit,
}: Pick<TenderItem, 'description' | 'unit'>): ProductProfile {
  return buildProductProfile({
    description: description.replace(TRAILING_PACK_SIZE, '$1 unidades'),
    unit: unit.replace(REAM, 'resma com 500 folhas'),
    catalogCode: null,
  });
}

/** As a search reads `name`: what it is, then what qualifies it. */
export function listNameTerms(name: string, brandTerms: string[]): string[] {
  const [clause] = compileKeyword(name.slice(0, MAX_NAME_LENGTH)).clauses;
  const terms = clause?.terms ?? [];
  const unbrandedTerms = terms.filter((term) => !brandTerms.includes(term));
  return moveClassifierBack(
    unbrandedTerms.some(isWord) ? unbrandedTerms : terms,
  );
}

/** "Cloridrato de metformina" is a metformina, and "par de luvas" a luva. */
function moveClassifierBack(terms: string[]): string[] {
  const [first = '', second, ...rest] = terms;
  return CLASSIFIER_TERMS.has(first) && second && isWord(second)
    ? [second, first, ...rest]
    : terms;
}

function isWord(term: string): boolean {
  return !/^\d/.test(term);
}

export function analyzeProduct(
  { name, unit }: ProductFields,
  terms: string[],
): AnalyzedProduct {
  const [headTerm = '', ...words] = terms.filter(isWord);
  const qualifiers = words.filter((term) => !COUNTED_TERMS.has(term));
  const profile = buildProfile({ description: name, unit });
  // The thesaurus gives a known phrase a term that is none of its words.
  const isSpecific =
    !profile.words.includes(headTerm) && !readTerms(name).includes(headTerm);
  return { headTerm, isSpecific, qualifiers, profile };
}
