import { listSharedMeasures } from './measures';
import { hasSameCode, type ProductProfile } from './product-profile';

const WORD_WEIGHTS = [1, 0.7, 0.49, 0.34, 0.24, 0.17, 0.12, 0.08];
const MIN_SIMILARITY = 0.4;
/** The item's words matter more than those that only the product has. */
const ITEM_WORD_SHARE = 0.6;
const CATALOG_CODE_BONUS = 0.5;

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

/** The "nitrílica" of "luva nitrílica", or the name when it is a single word. */
function getQualifier({ words, nameKind }: ProductProfile): string {
  return (nameKind === 'single' ? words[0] : (words[1] ?? words[0])) ?? '';
}

/** A "luva nitrílica" is a "luva", but a "luva" or a "luva de látex" is not one. */
function hasSameName(item: ProductProfile, product: ProductProfile): boolean {
  const [name] = item.words;
  const [productName = '', productSecondWord] = product.words;
  const isReordered =
    name === productSecondWord && item.words.includes(productName);
  if (name !== productName && !isReordered) return false;
  const hasProductQualifier = item.words.includes(getQualifier(product));
  if (product.words.includes(getQualifier(item)))
    return hasProductQualifier || product.nameKind !== 'compound';
  // A measure may stand in for the qualifier: "seringa 10 ml".
  return (
    hasProductQualifier &&
    item.nameKind !== 'compound' &&
    listSharedMeasures(item.measures, product.measures).some(
      ([unit]) => unit !== 'size',
    )
  );
}

export function compareWords(
  item: ProductProfile,
  product: ProductProfile,
): number | undefined {
  if (hasSameCode(item, product)) return -CATALOG_CODE_BONUS;
  if (!hasSameName(item, product)) return undefined;
  const similarity =
    ITEM_WORD_SHARE * calculateSharedWeight(item.words, product.words) +
    (1 - ITEM_WORD_SHARE) * calculateSharedWeight(product.words, item.words);
  return similarity < MIN_SIMILARITY ? undefined : 1 - similarity;
}
