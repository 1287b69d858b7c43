import {
  compareForms,
  compareUnits,
  isBulkUnit,
  isCombination,
  isContent,
  isPackClass,
  listSharedMeasures,
  listUnsharedMeasures,
  type Measure,
  type ProductProfile,
} from '../../market';
import { type AnalyzedText, DESCRIBES, NAMES, readTerms } from '../../search';
import type { AnalyzedProduct } from './analyze-product';

export interface AnalyzedItem {
  text: AnalyzedText;
  profile: ProductProfile;
}

/** They qualify a name without making it another product, as "carbono" does to "papel". */
const NEUTRAL_TERMS = new Set(
  readTerms(
    'líquido, comum, tradicional, branco, beneficiado, descartável, formato, novo, premium',
  ),
);
const UNSHARED_QUALIFIER_PENALTY = 0.1;
const SAME_UNIT_BONUS = 0.5;

/** The measures, of both sides, for which the other side states another amount. */
function listConflicts(
  item: ProductProfile,
  product: ProductProfile,
): Measure[] {
  const itemOnly = listUnsharedMeasures(item.measures, product.measures);
  const productOnly = listUnsharedMeasures(product.measures, item.measures);
  return itemOnly.filter(hasUnit).flatMap((measure) => {
    const other = productOnly.find(([unit]) => unit === measure[0]);
    return other ? [measure, other] : [];
  });
}

function hasUnit([unit]: Measure): boolean {
  return unit !== '' && unit !== 'size';
}

/** Whether the cost of one unit of `product` is the cost of one unit of `item`. */
export function hasSameUnit(
  item: ProductProfile,
  product: ProductProfile,
): boolean {
  if (!item.unitClass || !product.unitClass) return false;
  const isSameClass = item.unitClass === product.unitClass;
  if (isSameClass && isBulkUnit(item.unitClass)) return true;
  // Reference prices convert a box of tablets to tablets, but a cost is used as it is.
  if (item.unitCount !== product.unitCount) return false;
  if (compareUnits(item, product) === undefined) return false;
  if (listConflicts(item, product).length > 0) return false;
  if (item.packSize) return true;

  const sharedMeasures = listSharedMeasures(item.measures, product.measures);
  // A packet of "café 500 g" is one unit, but a packet of "copo 200 ml" holds many.
  if (isPackClass(item.unitClass) !== isPackClass(product.unitClass))
    return sharedMeasures.some(([unit]) => unit === 'mg');

  const [hasItemContent, hasProductContent] = [item, product].map(
    ({ measures }) => measures.some(isContent),
  );
  if (!hasItemContent && !hasProductContent) return true;
  // A product of unknown size need not be the item's 5 litres, nor a drum its "unidade".
  return (
    sharedMeasures.length > 0 || (isSameClass && item.measures.length === 0)
  );
}

/** Each side has a bare number that the other lacks: `CE285A` and `CE278A`, `R13` and `R14`. */
function hasOtherModel(item: ProductProfile, product: ProductProfile): boolean {
  return [
    listUnsharedMeasures(item.measures, product.measures),
    listUnsharedMeasures(product.measures, item.measures),
  ].every((measures) => measures.some(([unit]) => unit === ''));
}

function isOtherMedicine(
  item: ProductProfile,
  product: ProductProfile,
): boolean {
  const haveMeasures = item.measures.length > 0 && product.measures.length > 0;
  return (
    compareForms(item, product) === undefined ||
    (haveMeasures && isCombination(item) !== isCombination(product))
  );
}

/** The item's name has a word, such as the "endotraqueal" of "tubo endotraqueal", that the product lacks. */
function hasOtherQualifier(
  { text, profile }: AnalyzedItem,
  product: AnalyzedProduct,
): boolean {
  const [, term = ''] = profile.words;
  return (
    Boolean((text.get(term) ?? 0) & NAMES) &&
    !NEUTRAL_TERMS.has(term) &&
    !product.profile.words.some((word) => term.startsWith(word))
  );
}

/** How many shared words and measures it takes to believe that both are the same thing. */
function getRequiredEvidenceCount(
  item: AnalyzedItem,
  product: AnalyzedProduct,
): number {
  const isAbbreviated = !item.text.has(product.headTerm);
  const isNameEnough =
    !isAbbreviated &&
    (product.isSpecific ||
      product.qualifiers.length === 0 ||
      item.profile.words.length === 1);
  if (!hasOtherQualifier(item, product)) return isNameEnough ? 0 : 1;
  if (!isNameEnough) return 2;
  return Math.min(
    1,
    product.qualifiers.length + product.profile.measures.length,
  );
}

/**
 * Ranks a product whose name the item buys. Undefined for another dose, form,
 * dimension or model. Another package size is still the same product.
 */
export function scoreProduct(
  item: AnalyzedItem,
  product: AnalyzedProduct,
): number | undefined {
  const { qualifiers } = product;
  const conflicts = listConflicts(item.profile, product.profile);
  if (
    !conflicts.every(isContent) ||
    isOtherMedicine(item.profile, product.profile)
  )
    return undefined;
  const sharedMeasures = listSharedMeasures(
    item.profile.measures,
    product.profile.measures,
  );
  if (
    !sharedMeasures.some(hasUnit) &&
    hasOtherModel(item.profile, product.profile)
  )
    return undefined;

  // Deep in a specification a word is no evidence, though it breaks a tie.
  const evidenceCount =
    qualifiers.filter((term) => item.profile.words.includes(term)).length +
    sharedMeasures.filter(hasUnit).length;
  if (evidenceCount < getRequiredEvidenceCount(item, product)) return undefined;

  const sharedCount = qualifiers.filter(
    (term) => (item.text.get(term) ?? 0) & DESCRIBES,
  ).length;
  return (
    sharedCount +
    sharedMeasures.length -
    conflicts.length -
    UNSHARED_QUALIFIER_PENALTY * (qualifiers.length - sharedCount) +
    (hasSameUnit(item.profile, product.profile) ? SAME_UNIT_BONUS : 0)
  );
}
