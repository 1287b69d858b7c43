import { analyzeText } from '../analysis/analyze-text';
import { type AnalyzedText, ROLES } from '../analysis/roles';

export interface TenderText {
  object: string;
  items: readonly { description: string; catalogCode?: string | null }[];
}

/** The object or one item: the scope in which a query's words must meet. */
export interface Unit {
  source: string;
  text: AnalyzedText;
}

export interface AnalyzedTender {
  /** The object, then the items in order. */
  units: Unit[];
  unitIndexesByTerm: Map<string, number[]>;
}

export const OBJECT_UNIT_INDEX = 0;

export function buildCatalogTerm(catalogCode: string): string {
  return `#${catalogCode.replace(/^0+/, '')}`;
}

function analyzeItem(item: TenderText['items'][number]): Unit {
  const text = analyzeText(item.description, 'item');
  if (item.catalogCode)
    text.set(buildCatalogTerm(item.catalogCode), ROLES.head);
  return { source: item.description, text };
}

/** Prepares a tender, open or closed, for any number of `matchKeyword` calls. */
export function analyzeTender({ object, items }: TenderText): AnalyzedTender {
  const units = [
    { source: object, text: analyzeText(object, 'object') },
    ...items.map(analyzeItem),
  ];
  const unitIndexesByTerm = new Map<string, number[]>();
  for (const [unitIndex, { text }] of units.entries()) {
    for (const term of text.keys()) {
      const unitIndexes = unitIndexesByTerm.get(term);
      if (unitIndexes) unitIndexes.push(unitIndex);
      else unitIndexesByTerm.set(term, [unitIndex]);
    }
  }
  return { units, unitIndexesByTerm };
}
