import { MAX_PRODUCT_COUNT } from '@tender-finder/domain/products';
import { MINUTE_MS } from '@tender-finder/domain/time';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../../platform/database';
import { getProductsDigest, listProducts } from '../queries';
import { createProductIndex, type ProductIndex } from './product-index';

const MAX_CACHED_PRODUCT_COUNT = 4 * MAX_PRODUCT_COUNT;
const CACHE_TTL_MS = 30 * MINUTE_MS;

export type LoadProductIndex = (companyId: string) => Promise<ProductIndex>;

/** An index is reused only while the list has the same digest, so that a write by any process is seen at once. */
export function createProductIndexLoader(db: Database): LoadProductIndex {
  const cache = new LRUCache<
    string,
    { digest: string | null; index: ProductIndex }
  >({
    maxSize: MAX_CACHED_PRODUCT_COUNT,
    ttl: CACHE_TTL_MS,
  });
  return async (companyId) => {
    const digest = await getProductsDigest(db, companyId);
    const cached = cache.get(companyId);
    if (cached?.digest === digest) return cached.index;

    const products = await listProducts(db, companyId);
    const index = createProductIndex(products);
    cache.set(companyId, { digest, index }, { size: products.length + 1 });
    return index;
  };
}
