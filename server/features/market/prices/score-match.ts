import { compareWords } from './compare-words';
import { isPackClass } from './lexicon';
import {
  isContent,
  isDose,
  listSharedMeasures,
  listUnsharedMeasures,
} from './measures';
import { hasSameCode, type ProductProfile } from './product-profile';

/** Deducted for a fact that only one of the two sides states. */
const OMISSION_PENALTY = 0.1;
/** A price with no unit may be that of a whole box. */
const UNKNOWN_UNIT_PENALTY = 0.15;

/** One sellable thing, which buyers also call a "unidade". */
const SINGLE_UNIT_CLASSES = new Set(
  'piece tablet ampoule syringe cartridge bottle tube jar drum sachet roll pair kit'.split(
    ' ',
  ),
);
/** What a product with neither a unit nor a stated content is sold by. */
const BULK_UNIT_CLASSES = new Set(['kilogram', 'litre', 'metre', 'm2', 'm3']);

export function isBulkUnit(unitClass: string): boolean {
  return BULK_UNIT_CLASSES.has(unitClass);
}

/** The penalty for a difference, or undefined for a contradiction. */
type Comparison = (
  item: ProductProfile,
  product: ProductProfile,
) => number | undefined;

function isLiquid({ measures }: ProductProfile): boolean {
  return measures.some(([unit]) => unit.endsWith('ml'));
}

export const compareForms: Comparison = (item, product) => {
  if (item.form === product.form) return 0;
  if (item.form && product.form) return undefined;
  const hasTablet = (item.form ?? product.form) === 'tablet';
  if (hasTablet && (isLiquid(item) || isLiquid(product))) return undefined;
  return OMISSION_PENALTY;
};

/** A dose with no form, volume or container: "fluoxetina 20 mg". */
function isBareDose(profile: ProductProfile): boolean {
  const { form, measures, unitClass } = profile;
  const hasContainer = unitClass !== '' && unitClass !== 'piece';
  return !form && !hasContainer && measures.some(isDose) && !isLiquid(profile);
}

/** A bare dose is usually a tablet, so it says nothing of "fluoxetina 20 mg/ml". */
const compareBareDoses: Comparison = (item, product) =>
  (isLiquid(item) && isBareDose(product)) ||
  (isLiquid(product) && isBareDose(item))
    ? undefined
    : 0;

/** Two doses in one unit are two ingredients. */
export function isCombination({ measures }: ProductProfile): boolean {
  const units = measures.filter(isDose).map(([unit]) => unit);
  return new Set(units).size < units.length;
}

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
  const statesAllDoses =
    (item.form ?? product.form) === 'tablet' || isCombination(item);
  if (statesAllDoses && [...itemOnly, ...productOnly].some(isDose))
    return undefined;
  // A liquid's concentration implies its usual volume. Nothing else implies a size.
  const hasImpliedVolume = mainMeasure?.[0] === 'ml' && isLiquid(product);
  const sharesNothing = mainMeasure && itemOnly.length === item.measures.length;
  if (sharesNothing && mainMeasure[0] !== '' && !hasImpliedVolume)
    return undefined;

  const omissionCount =
    (lacksMainMeasure ? 1 : 0) +
    (2 * itemOnly.length) / (item.measures.length || 1) +
    productOnly.length / (product.measures.length || 1);
  return OMISSION_PENALTY * omissionCount;
};

function hasComparableUnit(
  item: ProductProfile,
  product: ProductProfile,
): boolean {
  const knownClasses = [item.unitClass, product.unitClass].filter(Boolean);
  const isSingle = (name: string): boolean => SINGLE_UNIT_CLASSES.has(name);
  const isVague = knownClasses.length === 1 || knownClasses.includes('piece');
  if (isVague && knownClasses.every(isSingle)) return true;
  if (product.unitClass === '' && isBulkUnit(item.unitClass)) {
    const productOnly = listUnsharedMeasures(product.measures, item.measures);
    return !productOnly.some(isContent);
  }
  // Whatever holds it, the same count or the same content is the same purchase.
  const sharedMeasures = listSharedMeasures(item.measures, product.measures);
  if (knownClasses.every(isSingle)) {
    // A dose alone is not a content: a bottle of "dipirona 500 mg" is not a tablet.
    const isSameForm = item.form === product.form && item.form !== 'tablet';
    return sharedMeasures.some((measure) => isSameForm || !isDose(measure));
  }
  if (!knownClasses.every((name) => isSingle(name) || isPackClass(name)))
    return false;
  if (item.packSize) return true;
  // A box of "vaselina 90 g" holds several, where a packet of "café 500 g" is one.
  const isPacket = !knownClasses.includes('box') && !item.form && !product.form;
  return isPacket && sharedMeasures.some(isContent);
}

export const compareUnits: Comparison = (item, product) => {
  if (item.packSize !== product.packSize) return undefined;
  // A dose says nothing of how many the box holds.
  if (isPackClass(item.unitClass) && item.form && !item.packSize)
    return undefined;
  if (item.unitClass === product.unitClass) return 0;
  return hasComparableUnit(item, product) ? OMISSION_PENALTY : undefined;
};

const COMPARISONS = [
  compareWords,
  compareForms,
  compareUnits,
  compareMeasures,
  compareBareDoses,
];

/**
 * How closely `product` is what `item` asks for: 1 when nothing differs, and
 * more for the same catalogue code. Undefined when it is another product,
 * measure or unit.
 */
export function scoreMatch(
  item: ProductProfile,
  product: ProductProfile,
): number | undefined {
  let score =
    item.unitClass && !product.unitClass ? 1 - UNKNOWN_UNIT_PENALTY : 1;
  for (const compare of COMPARISONS) {
    const penalty = compare(item, product);
    if (penalty === undefined) return undefined;
    score -= penalty;
  }
  return score;
}
