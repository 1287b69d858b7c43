import { isDose, listUnsharedMeasures } from './measures';
import type { ProductProfile } from './product-profile';

const WORD_WEIGHTS = [1, 0.7, 0.49, 0.34, 0.24, 0.17, 0.12, 0.08];
const MIN_WORD_SIMILARITY = 0.4;
/** The item's words matter more than those that only the product has. */
const ITEM_WORD_SHARE = 0.6;
const CATALOG_CODE_BONUS = 0.5;
/** Deducted for a fact that only one of the two sides states. */
const OMISSION_PENALTY = 0.1;

/** One sellable thing, which buyers also call a "unidade". */
const SINGLE_UNIT_CLASSES = new Set(
  'piece tablet ampoule bottle tube jar drum sachet roll pair kit'.split(' '),
);

/** The penalty for a difference, or undefined for a contradiction. */
type Comparison = (
  item: ProductProfile,
  product: ProductProfile,
) => number | undefined;

function hasSameCode(item: ProductProfile, product: ProductProfile): boolean {
  return Boolean(item.catalogCode) && item.catalogCode === product.catalogCode;
}

function sharesMeasure(item: ProductProfile, product: ProductProfile): boolean {
  const itemOnly = listUnsharedMeasures(item.measures, product.measures);
  return itemOnly.length < item.measures.length;
}

function calculateSharedWeight(words: string[], otherWords: string[]): number {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const [index, word] of words.entries()) {
    const weight = WORD_WEIGHTS[index] ?? 0;
    totalWeight += weight;
    if (otherWords.includes(word)) sharedWeight += weight;
  }
  return sharedWeight / totalWeight;
}

/** The second word tells "luva nitrílica" from "luva de látex" and from "luva". */
function hasSameName(item: ProductProfile, product: ProductProfile): boolean {
  const [name = '', qualifier = name] = item.words;
  const [productName = '', productQualifier = productName] = product.words;
  if (name !== productName && name !== productQualifier) return false;
  if (!item.words.includes(productName)) return false;
  const hasItemQualifier = product.words.includes(qualifier);
  const hasProductQualifier = item.words.includes(productQualifier);
  if (hasItemQualifier) return hasProductQualifier || !product.isCompound;
  // A medicine is identified by its first word and its dose.
  const isMedicine = (item.form ?? product.form) !== undefined;
  return hasProductQualifier && isMedicine && sharesMeasure(item, product);
}

const compareWords: Comparison = (item, product) => {
  if (hasSameCode(item, product)) return -CATALOG_CODE_BONUS;
  if (!hasSameName(item, product)) return undefined;
  const similarity =
    ITEM_WORD_SHARE * calculateSharedWeight(item.words, product.words) +
    (1 - ITEM_WORD_SHARE) * calculateSharedWeight(product.words, item.words);
  return similarity < MIN_WORD_SIMILARITY ? undefined : 1 - similarity;
};

function isLiquid({ measures }: ProductProfile): boolean {
  return measures.some(([unit]) => unit.endsWith('ml'));
}

const compareForms: Comparison = (item, product) => {
  if (item.form === product.form) return 0;
  if (item.form && product.form) return undefined;
  const hasTablet = (item.form ?? product.form) === 'tablet';
  if (hasTablet && (isLiquid(item) || isLiquid(product))) return undefined;
  return OMISSION_PENALTY;
};

const compareMeasures: Comparison = (item, product) => {
  const itemOnly = listUnsharedMeasures(item.measures, product.measures);
  const productOnly = listUnsharedMeasures(product.measures, item.measures);
  const [mainMeasure] = item.measures;
  // After the first, two bare numbers need not measure the same thing.
  const isContradicted = itemOnly.some(
    (measure) =>
      (measure[0] !== '' || measure === mainMeasure) &&
      productOnly.some(([unit]) => unit === measure[0]),
  );
  if (isContradicted) return undefined;
  if (hasSameCode(item, product)) return 0;

  // A dose that one side omits cannot be assumed to be the other's.
  const lacksMainMeasure = mainMeasure && itemOnly[0] === mainMeasure;
  if (lacksMainMeasure && isDose(mainMeasure)) return undefined;
  if (!mainMeasure && item.form === 'tablet' && productOnly.some(isDose))
    return undefined;
  const omissionCount =
    (lacksMainMeasure ? 1 : 0) +
    (2 * itemOnly.length) / (item.measures.length || 1) +
    productOnly.length / (product.measures.length || 1);
  return OMISSION_PENALTY * omissionCount;
};

/** Both state the same count or the same measure, whatever holds it. */
function hasSameContent(
  item: ProductProfile,
  product: ProductProfile,
): boolean {
  // A dose says nothing of how many the box holds.
  const isMedicine = (item.form ?? product.form) !== undefined;
  return (
    Boolean(item.packSize) || (!isMedicine && sharesMeasure(item, product))
  );
}

function hasComparableUnit(
  item: ProductProfile,
  product: ProductProfile,
): boolean {
  const knownClasses = [item.unitClass, product.unitClass].filter(Boolean);
  const isSingle = (name: string): boolean => SINGLE_UNIT_CLASSES.has(name);
  const isVague = knownClasses.length === 1 || knownClasses.includes('piece');
  if (isVague && knownClasses.every(isSingle)) return true;
  // Food without a unit or a pack weight is sold by the kilogram.
  if (item.unitClass === 'kilogram' && product.unitClass === '')
    return !product.measures.some(isDose) || sharesMeasure(item, product);
  return (
    knownClasses.every((name) => isSingle(name) || name === 'pack') &&
    hasSameContent(item, product)
  );
}

const compareUnits: Comparison = (item, product) => {
  if (item.packSize !== product.packSize) return undefined;
  if (item.unitClass === product.unitClass) return 0;
  return hasComparableUnit(item, product) ? OMISSION_PENALTY : undefined;
};

const COMPARISONS = [compareForms, compareUnits, compareWords, compareMeasures];

/**
 * How closely `product` is what `item` asks for: 1 when nothing differs, and
 * more for the same catalogue code. Undefined when it is another product,
 * measure or unit.
 */
export function scoreMatch(
  item: ProductProfile,
  product: ProductProfile,
): number | undefined {
  let score = 1;
  for (const compare of COMPARISONS) {
    const penalty = compare(item, product);
    if (penalty === undefined) return undefined;
    score -= penalty;
  }
  return score;
}
