import { foldText } from '../text';
import type { Product } from './product';

/** Sorts by name once. The returned function keeps the products that have every word of its text. */
export function createProductSearch(
  products: readonly Product[],
): (text: string) => Product[] {
  const entries = products
    .map((product) => ({
      product,
      text: foldText([product.name, product.brand, product.code].join(' ')),
    }))
    // `localeCompare` is too slow on Hermes for thousands of rows.
    .sort((left, right) => (left.text < right.text ? -1 : 1));
  return (text) => {
    const words = foldText(text).split(/\s+/);
    return entries
      .filter((entry) => words.every((word) => entry.text.includes(word)))
      .map(({ product }) => product);
  };
}

function listWords(text: string): string[] {
  return foldText(text).match(/[a-z]{3,}|\d+/g) ?? [];
}

/** The products that share the most words with `description` come first. */
export function sortByResemblance(
  products: readonly Product[],
  description: string,
): Product[] {
  const words = new Set(listWords(description));
  return products
    .map((product) => ({
      product,
      sharedCount: listWords(product.name).filter((word) => words.has(word))
        .length,
    }))
    .sort((left, right) => right.sharedCount - left.sharedCount)
    .map(({ product }) => product);
}
