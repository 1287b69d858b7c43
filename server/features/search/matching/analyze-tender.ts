import { analyzeText } from '../analysis/analyze-text';
import { type AnalyzedText, getRole, HEADS, ROLES } from '../analysis/roles';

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

function buysTerm({ text }: Unit, term: string): boolean {
  return Boolean(getRole(text, term) & HEADS);
}

/** The items of a fleet's insurance name the vehicles that it covers. */
function demoteInsuredVehicles(object: Unit, items: Unit[]): void {
  if (!buysTerm(object, 'seguro') || buysTerm(object, 'veiculo')) return;
  for (const { text } of items.filter((item) => buysTerm(item, 'veiculo'))) {
    for (const [term, role] of text) text.set(term, role & ~HEADS);
  }
}

/** Prepares a tender, open or closed, for any number of `matchKeyword` calls. */
export function analyzeTender({ object, items }: TenderText): AnalyzedTender {
  const objectUnit = { source: object, text: analyzeText(object, 'object') };
  const itemUnits = items.map(analyzeItem);
  demoteInsuredVehicles(objectUnit, itemUnits);
  const units = [objectUnit, ...itemUnits];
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
