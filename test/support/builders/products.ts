import type { ItemMatch, ProductFields } from '@tender-finder/domain/products';

export function buildProduct(
  overrides: Partial<ProductFields> = {},
): ProductFields {
  return {
    name: 'Detergente neutro 500 ml',
    unit: 'UN',
    unitCost: '1.85',
    brand: null,
    code: null,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<ItemMatch> = {}): ItemMatch {
  return {
    itemNumber: 1,
    productId: null,
    keyword: 'detergente',
    hasSameUnit: false,
    estimatedValue: '38200.00',
    ...overrides,
  };
}
