import type { TenderItem } from '@tender-finder/domain/tenders';
import type { ProductProfile } from '../../market';
import {
  type AnalyzedText,
  analyzeText,
  listHeadTerms,
  readTerms,
} from '../../search';
import type { StoredProduct } from '../queries';
import {
  type AnalyzedProduct,
  analyzeProduct,
  buildProfile,
  listNameTerms,
} from './analyze-product';
import { hasSameUnit, scoreProduct } from './compare-product';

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
  terms: string[];
  /** Filled when an item first needs it. */
  analysis?: AnalyzedProduct;
}

const MAX_DESCRIPTION_LENGTH = 250;
/** A list may hold a thousand screws, and a full comparison is slow. */
const MAX_COMPARED_COUNT = 10;
const MIN_ABBREVIATION_LENGTH = 5;
const MIN_CUT_LENGTH = 3;

function createEntries(products: StoredProduct[]): Entry[] {
  const brands = new Set(products.map(({ brand }) => brand));
  const termsByBrand = new Map(
    [...brands].map((brand) => [brand, readTerms(brand ?? '')]),
  );
  return products.map((product) => ({
    product,
    terms: listNameTerms(product.name, termsByBrand.get(product.brand) ?? []),
  }));
}

function getAnalysis(entry: Entry): AnalyzedProduct {
  entry.analysis ??= analyzeProduct(entry.product, entry.terms);
  return entry.analysis;
}

function toMatch(entry: Entry, itemProfile: ProductProfile): ProductMatch {
  return {
    productId: entry.product.id,
    hasSameUnit: hasSameUnit(itemProfile, getAnalysis(entry).profile),
  };
}

/** Stock systems cut words short: `DETERG LIQ 500ML`. */
function listSpellings(term: string): string[] {
  const spellings = [term];
  const maxLength = /^[a-z]+$/.test(term) ? term.length - MIN_CUT_LENGTH : 0;
  for (let length = MIN_ABBREVIATION_LENGTH; length <= maxLength; length++)
    spellings.push(term.slice(0, length));
  return spellings;
}

/** The entries that share the most terms with `text`. */
function selectClosest(entries: Entry[], text: AnalyzedText): Entry[] {
  const entriesBySharedCount: Entry[][] = [];
  for (const entry of entries) {
    let sharedCount = 0;
    for (const term of entry.terms) if (text.has(term)) sharedCount += 1;
    const group = (entriesBySharedCount[sharedCount] ??= []);
    if (group.length < MAX_COMPARED_COUNT) group.push(entry);
  }
  return entriesBySharedCount.reverse().flat().slice(0, MAX_COMPARED_COUNT);
}

export function createProductIndex(products: StoredProduct[]): ProductIndex {
  const entries = createEntries(products);
  const entriesByHeadTerm = new Map<string | undefined, Entry[]>();
  for (const entry of entries) {
    const group = entriesByHeadTerm.get(entry.terms[0]);
    if (group) group.push(entry);
    else entriesByHeadTerm.set(entry.terms[0], [entry]);
  }

  return {
    findBestMatch(item) {
      if (entries.length === 0) return undefined;
      const text = analyzeText(
        item.description.slice(0, MAX_DESCRIPTION_LENGTH),
      );
      const candidates = listHeadTerms(text)
        .flatMap(listSpellings)
        .flatMap((term) => {
          const group = entriesByHeadTerm.get(term);
          return group ? selectClosest(group, text) : [];
        });
      if (candidates.length === 0) return undefined;

      const profile = buildProfile(item);
      let best: { entry: Entry; score: number } | undefined;
      for (const entry of candidates) {
        const score = scoreProduct({ text, profile }, getAnalysis(entry));
        if (score !== undefined && (!best || score > best.score))
          best = { entry, score };
      }
      return best && toMatch(best.entry, profile);
    },
    compareProduct(item, productId) {
      const entry = entries.find(({ product }) => product.id === productId);
      return entry && toMatch(entry, buildProfile(item));
    },
  };
}
