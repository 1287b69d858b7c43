import Big from 'big.js';
import { foldText } from '../text';
import type { ProductFields } from './product';

type SavedProduct = ProductFields & { id: string };

export type ImportStep =
  | { action: 'create'; fields: ProductFields }
  | { action: 'update' | 'keep'; fields: ProductFields; saved: SavedProduct };

function buildKey(...texts: (string | null | undefined)[]): string {
  return foldText(texts.join('\0')).replace(/\s+/g, ' ');
}

/** Equal for two rows that differ at most in cost, letter case, accents and spacing. */
export function getProductKey({
  name,
  unit,
  brand,
  code,
}: ProductFields): string {
  return buildKey(name, unit, brand, code);
}

/** From the strictest. Two suppliers' lists may both have a code `1`, so a code alone is not enough. */
const KEY_GETTERS: ((product: ProductFields) => string | null)[] = [
  getProductKey,
  ({ code, name }) => code && buildKey(code, name.split(' ')[0]),
  ({ name, unit, brand }) => buildKey(name, unit, brand),
  ({ name, unit }) => buildKey(name, unit),
  ({ name }) => buildKey(name),
];

function groupByKey<Product extends ProductFields>(
  products: readonly Product[],
  getKey: (product: ProductFields) => string | null,
): Map<string, Product[]> {
  const groups = new Map<string, Product[]>();
  for (const product of products) {
    const key = getKey(product);
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(product);
    else groups.set(key, [product]);
  }
  return groups;
}

function hasConflict(item: ProductFields, saved: ProductFields): boolean {
  return (['unit', 'brand', 'code'] as const).some(
    (field) =>
      item[field] &&
      saved[field] &&
      buildKey(item[field]) !== buildKey(saved[field]),
  );
}

function pairProducts(
  items: readonly ProductFields[],
  savedProducts: readonly SavedProduct[],
): Map<ProductFields, SavedProduct> {
  const savedByItem = new Map<ProductFields, SavedProduct>();
  const pairedIds = new Set<string>();
  for (const getKey of KEY_GETTERS) {
    const savedGroups = groupByKey(savedProducts, getKey);
    for (const [key, [item, ...otherItems]] of groupByKey(items, getKey)) {
      const [saved, ...otherSaved] = savedGroups.get(key) ?? [];
      if (!item || !saved || savedByItem.has(item) || pairedIds.has(saved.id))
        continue;
      const isAmbiguous =
        getKey !== getProductKey && otherItems.length + otherSaved.length > 0;
      if (isAmbiguous || hasConflict(item, saved)) continue;
      savedByItem.set(item, saved);
      pairedIds.add(saved.id);
    }
  }
  return savedByItem;
}

function planUpdate(item: ProductFields, saved: SavedProduct): ImportStep {
  // A file with fewer columns must not erase what was typed.
  const fields = {
    ...item,
    unit: item.unit || saved.unit,
    brand: item.brand ?? saved.brand,
    code: item.code ?? saved.code,
  };
  const isUnchanged =
    new Big(fields.unitCost).eq(saved.unitCost) &&
    (['name', 'unit', 'brand', 'code'] as const).every(
      (field) => fields[field] === saved[field],
    );
  return { action: isUnchanged ? 'keep' : 'update', fields, saved };
}

/** What saving `items` does. The app previews it, and the server applies it. */
export function planImport(
  items: readonly ProductFields[],
  savedProducts: readonly SavedProduct[],
): ImportStep[] {
  const distinctItems = [
    ...new Map(items.map((item) => [getProductKey(item), item])).values(),
  ];
  const savedByItem = pairProducts(distinctItems, savedProducts);
  return distinctItems.map((item) => {
    const saved = savedByItem.get(item);
    return saved ? planUpdate(item, saved) : { action: 'create', fields: item };
  });
}
