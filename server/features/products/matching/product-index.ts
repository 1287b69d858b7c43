import type { TenderItem } from '@tender-finder/domain/tenders';
import { buildProductProfile, type ProductProfile } from '../../market';
import {
  analyzeText,
  compileKeyword,
  listHeadTerms,
  readTerms,
} from '../../search';
import type { StoredProduct } from '../queries';
import {
  type AnalyzedProduct,
  hasSameUnit,
  scoreProduct,
} from './compare-product';

interface ProductMatch {
  productId: string;
  hasSameUnit: boolean;
}

export interface ProductIndex {
  findBestMatch(item: TenderItem): ProductMatch | undefined;
  /** Undefined when the product has been deleted. */
  compareProduct(item: TenderItem, productId: string): ProductMatch | undefined;
}

interface Entry {
  product: StoredProduct;
  /** As a search reads the name: what it is, then what qualifies it. */
  terms: string[];
  /** Filled when an item first needs it. */
  analysis?: AnalyzedProduct;
}

// What a product is shows at the start of its name.
const MAX_NAME_LENGTH = 100;
const MIN_ABBREVIATION_LENGTH = 5;
const MIN_CUT_LENGTH = 3;
/** `COPO 200ML C/100` */
const TRAILING_PACK_SIZE = /\b(?:c\/ ?|com )(\d+)$/i;

function buildProfile({
  description,
  unit,
}: Pick<TenderItem, 'description' | 'unit'>): ProductProfile {
  return buildProductProfile({
    description: description.replace(TRAILING_PACK_SIZE, '$1 unidades'),
    unit: unit.replace(/^(resmas?|rm)$/i, 'resma com 500 folhas'),
    catalogCode: null,
  });
}

function createEntry(product: StoredProduct): Entry {
  const [clause] = compileKeyword(
    product.name.slice(0, MAX_NAME_LENGTH),
  ).clauses;
  const terms = (clause?.terms ?? []).filter((term) => !/^\d/.test(term));
  const brandTerms = readTerms(product.brand ?? '');
  const unbrandedTerms = terms.filter((term) => !brandTerms.includes(term));
  return { product, terms: unbrandedTerms.length > 0 ? unbrandedTerms : terms };
}

function getAnalysis(entry: Entry): AnalyzedProduct {
  if (entry.analysis) return entry.analysis;
  const { name: description, unit } = entry.product;
  const [headTerm = '', ...qualifiers] = entry.terms;
  const profile = buildProfile({ description, unit });
  entry.analysis = {
    headTerm,
    isSpecific: !readTerms(description).includes(headTerm),
    qualifiers,
    profile,
  };
  return entry.analysis;
}

/** Stock systems cut words short: `DETERG LIQ 500ML`. */
function listSpellings(term: string): string[] {
  const spellings = [term];
  const maxLength = /^[a-z]+$/.test(term) ? term.length - MIN_CUT_LENGTH : 0;
  for (let length = MIN_ABBREVIATION_LENGTH; length <= maxLength; length++)
    spellings.push(term.slice(0, length));
  return spellings;
}

export function createProductIndex(products: StoredProduct[]): ProductIndex {
  const entriesById = new Map(
    products.map((product) => [product.id, createEntry(product)]),
  );
  const entriesByHeadTerm = new Map<string | undefined, Entry[]>();
  for (const entry of entriesById.values()) {
    const entries = entriesByHeadTerm.get(entry.terms[0]);
    if (entries) entries.push(entry);
    else entriesByHeadTerm.set(entry.terms[0], [entry]);
  }

  return {
    findBestMatch(item) {
      if (products.length === 0) return undefined;
      const text = analyzeText(item.description);
      const candidates = listHeadTerms(text)
        .flatMap(listSpellings)
        .flatMap((term) => entriesByHeadTerm.get(term) ?? []);
      if (candidates.length === 0) return undefined;
      const profile = buildProfile(item);
      let best: { entry: Entry; score: number } | undefined;
      for (const entry of candidates) {
        const score = scoreProduct({ text, profile }, getAnalysis(entry));
        if (score !== undefined && (!best || score > best.score))
          best = { entry, score };
      }
      return (
        best && {
          productId: best.entry.product.id,
          hasSameUnit: hasSameUnit(profile, getAnalysis(best.entry).profile),
        }
      );
    },
    compareProduct(item, productId) {
      const entry = entriesById.get(productId);
      return (
        entry && {
          productId,
          hasSameUnit: hasSameUnit(
            buildProfile(item),
            getAnalysis(entry).profile,
          ),
        }
      );
    },
  };
}
