import { setImmediate } from 'node:timers/promises';
import type { AlertCriteria } from '@tender-finder/domain/alerts';
import type { Database } from '../../../platform/database';
import { createKeywordIndex, type Keyword, loadKeywords } from '../../search';
import type { BatchTender } from './batch-tenders';

/** A keyword or catalogue code, with the tenders of the batch that buy it. */
export interface ProductMatches {
  keyword: Keyword;
  tenders: BatchTender[];
}

/** Profiles share most of their products, so each product is matched once per batch. */
export interface ProductMatchCache {
  addProfiles(profiles: AlertCriteria[]): Promise<void>;
  /** `profile` must have been added. */
  listProducts(profile: AlertCriteria): ProductMatches[];
}

export function createProductMatchCache(
  db: Database,
  tenders: BatchTender[],
): ProductMatchCache {
  // Null stands for a product that no tender buys.
  const productsByField = {
    keywords: new Map<string, ProductMatches | null>(),
    catalogCodes: new Map<string, ProductMatches | null>(),
  };

  async function matchKeywords(keywords: Keyword[]): Promise<ProductMatches[]> {
    const products = new Map<Keyword, ProductMatches>(
      keywords.map((keyword) => [keyword, { keyword, tenders: [] }]),
    );
    const index = createKeywordIndex(keywords);
    for (const tender of tenders) {
      await setImmediate();
      for (const keyword of index.matchTender(tender.analysis).keys())
        products.get(keyword)?.tenders.push(tender);
    }
    return [...products.values()];
  }

  async function addProducts(
    profiles: AlertCriteria[],
    field: keyof typeof productsByField,
  ): Promise<void> {
    const productsByText = productsByField[field];
    const newTexts = [
      ...new Set(profiles.flatMap((profile) => profile[field])),
    ].filter((text) => !productsByText.has(text));
    if (newTexts.length === 0) return;
    const products = await matchKeywords(
      await loadKeywords(db, {
        keywords: [],
        catalogCodes: [],
        [field]: newTexts,
      }),
    );
    for (const [index, text] of newTexts.entries()) {
      const product = products[index];
      productsByText.set(text, product?.tenders.length ? product : null);
    }
  }

  return {
    async addProfiles(profiles) {
      await addProducts(profiles, 'keywords');
      await addProducts(profiles, 'catalogCodes');
    },
    listProducts: ({ keywords, catalogCodes }) =>
      [
        ...keywords.map((text) => productsByField.keywords.get(text) ?? null),
        ...catalogCodes.map(
          (code) => productsByField.catalogCodes.get(code) ?? null,
        ),
      ].filter((product) => product !== null),
  };
}
