import type { TenderItem } from '@tender-finder/domain/tenders';
import { buildProductProfile, scoreMatch } from '../../market';
import type { StoredProduct } from '../queries';

interface ProductMatch {
  productId: string;
  hasSameUnit: boolean;
}

export interface ProductIndex {
  findBestMatch(item: TenderItem): ProductMatch | undefined;
  /** Undefined when the product has been deleted. */
  compareProduct(item: TenderItem, productId: string): ProductMatch | undefined;
}

export function createProductIndex(products: StoredProduct[]): ProductIndex {
  const profiles = new Map(
    products.map(({ id, name, unit }) => [
      id,
      buildProductProfile({ description: name, unit, catalogCode: null }),
    ]),
  );
  return {
    findBestMatch(item) {
      const itemProfile = buildProductProfile(item);
      const [productId] =
        [...profiles].find(([, profile]) => scoreMatch(itemProfile, profile)) ??
        [];
      return productId ? { productId, hasSameUnit: true } : undefined;
    },
    compareProduct(item, productId) {
      const profile = profiles.get(productId);
      return (
        profile && {
          productId,
          hasSameUnit:
            scoreMatch(buildProductProfile(item), profile) !== undefined,
        }
      );
    },
  };
}
