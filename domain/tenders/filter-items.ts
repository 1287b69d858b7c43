import { foldText } from '../text';
import type { TenderItem } from './tender';

/** The items whose number, description or catalogue code hold every word of `text`. */
export function filterItems<Item extends TenderItem>(
  items: Item[],
  text: string,
): Item[] {
  const words = foldText(text).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(({ number, description, catalogCode }) => {
    const itemText = foldText(`${number} ${description} ${catalogCode ?? ''}`);
    return words.every((word) => itemText.includes(word));
  });
}

export function moveItemFirst<Item extends TenderItem>(
  items: Item[],
  itemNumber: string | undefined,
): Item[] {
  const item = items.find(({ number }) => String(number) === itemNumber);
  return item ? [item, ...items.filter((other) => other !== item)] : items;
}
