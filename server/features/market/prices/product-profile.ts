import type { Product } from '../history/award-record';
import { type DosageForm, isPackClass } from './lexicon';
import { isSameMeasure, type Measure } from './measures';
import { foldSpelling } from './normalize-spelling';
import { type Description, readDescription } from './read-description';
import { readSupplyUnit } from './read-packaging';

/** What decides whether two prices are for the same thing. */
export interface ProductProfile {
  /** The first words that name and describe the product, in order. */
  words: string[];
  nameKind?: Description['nameKind'];
  measures: Measure[];
  form?: DosageForm;
  unitClass: string;
  /** The count stated for a pack whose price is not converted. */
  packSize?: number;
  /** How many `unitClass` one price pays for, where a pack is converted. */
  unitCount?: number;
  catalogCode?: string;
}

const MAX_DESCRIPTION_LENGTH = 400;
const MAX_UNIT_LENGTH = 60;
const MAX_WORD_COUNT = 8;
const MAX_MEASURE_COUNT = 4;

const FORMS_BY_UNIT_CLASS = new Map<string, DosageForm>([
  ['tablet', 'tablet'],
  ['ampoule', 'injection'],
  ['tube', 'cream'],
]);

function removeRepeats(measures: Measure[]): Measure[] {
  return measures.filter(
    (measure, index) =>
      measures.findIndex((other) => isSameMeasure(measure, other)) === index,
  );
}

/**
 * Only a box of tablets is converted. Elsewhere the count is not certain: a
 * `Caixa 25 UN` of cups holds 25 sleeves of 100.
 */
function resolvePack(
  unitClass: string,
  form: DosageForm | undefined,
  packSize: number | undefined,
): Pick<ProductProfile, 'unitClass' | 'packSize' | 'unitCount'> {
  if (isPackClass(unitClass) && form === 'tablet' && packSize)
    return { unitClass: 'tablet', unitCount: packSize };
  // The price is per tablet or ampoule, whatever box they are shipped in.
  if (unitClass === 'tablet' || unitClass === 'ampoule') return { unitClass };
  return { unitClass, packSize };
}

export function normalizeCatalogCode(text: string): string | undefined {
  return /^0*([1-9]\d{0,8})$/.exec(text)?.[1];
}

export function buildProductProfile(product: Product): ProductProfile {
  const description = readDescription(
    product.description.slice(0, MAX_DESCRIPTION_LENGTH),
  );
  const unit = readSupplyUnit(product.unit.slice(0, MAX_UNIT_LENGTH));
  const form = description.form ?? FORMS_BY_UNIT_CLASS.get(unit.unitClass);
  return {
    words: description.words.slice(0, MAX_WORD_COUNT),
    nameKind: description.nameKind,
    measures: removeRepeats([
      ...removeRepeats(description.measures).slice(0, MAX_MEASURE_COUNT),
      ...unit.measures,
    ]),
    form,
    ...resolvePack(unit.unitClass, form, unit.packSize ?? description.packSize),
    catalogCode: normalizeCatalogCode(product.catalogCode ?? ''),
  };
}

/** Its `words` are folded, so they compare with each other but not with search terms. */
export function buildMatchProfile(product: Product): ProductProfile {
  const profile = buildProductProfile(product);
  return { ...profile, words: profile.words.map(foldSpelling) };
}

export function hasSameCode(
  left: ProductProfile,
  right: ProductProfile,
): boolean {
  return Boolean(left.catalogCode) && left.catalogCode === right.catalogCode;
}
