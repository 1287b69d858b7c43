import type { z } from 'zod';
import type { CompanyProfile } from '../companies';
import { valueRangeInputSchema } from '../numbers';
import type { SearchCriteria } from '../search';
import { capitalize, createTextSchema, foldText, truncateText } from '../text';
import {
  type AlertCriteria,
  alertCriteriaSchema,
  hasProducts,
  MAX_PROFILE_NAME_LENGTH,
} from './alert-profile';

const MAX_NAMED_STATE_COUNT = 3;

export const EMPTY_ALERT_CRITERIA: AlertCriteria = {
  keywords: [],
  catalogCodes: [],
  excludedWords: [],
  ufs: [],
  cities: [],
  valueMin: null,
  valueMax: null,
  modalities: [],
};

/** `Cadeira – SP` or `Detergente e mais 4 – MG, SP`. */
export function suggestProfileName({
  keywords,
  catalogCodes,
  ufs,
}: AlertCriteria): string {
  const [firstProduct = '', ...otherProducts] = [
    ...keywords,
    ...catalogCodes.map((code) => `código ${code}`),
  ];
  const countSuffix =
    otherProducts.length > 0 ? ` e mais ${otherProducts.length}` : '';
  const stateSuffix =
    ufs.length > 0 && ufs.length <= MAX_NAMED_STATE_COUNT
      ? ` – ${ufs.join(', ')}`
      : '';
  const suffix = countSuffix + stateSuffix;
  return (
    truncateText(
      capitalize(firstProduct),
      MAX_PROFILE_NAME_LENGTH - suffix.length,
    ) + suffix
  );
}

/** The company's value range and modalities are left out: they are preferences, which hide no tender. */
export function buildCompanyAlertCriteria({
  keywords,
  catalogCodes,
  regionUfs,
  regionCities,
}: CompanyProfile): AlertCriteria {
  return {
    ...EMPTY_ALERT_CRITERIA,
    keywords,
    catalogCodes,
    ufs: regionUfs,
    cities: regionCities,
  };
}

/** In a search a city narrows the states, whereas in an alert it adds to them. */
function pickSearchRegions({
  uf = [],
  city = [],
}: SearchCriteria): Partial<AlertCriteria> {
  if (city.length > 0) return { ufs: [], cities: city };
  return uf.length > 0 ? { ufs: uf, cities: [] } : {};
}

export function buildSearchAlertCriteria(
  search: SearchCriteria,
  company: CompanyProfile,
): AlertCriteria {
  return {
    ...(search.companyId
      ? buildCompanyAlertCriteria(company)
      : EMPTY_ALERT_CRITERIA),
    ...(search.q && { keywords: [search.q] }),
    ...pickSearchRegions(search),
    valueMin: search.valueMin ?? null,
    valueMax: search.valueMax ?? null,
    modalities: search.modality ?? [],
  };
}

/** Ignores the order of lists, letter case and accents. */
export function hasSameCriteria(
  left: AlertCriteria,
  right: AlertCriteria,
): boolean {
  const normalizeValue = (value: unknown): string =>
    [value]
      .flat()
      .map((element) => foldText(String(element)))
      .sort()
      .join();
  return alertCriteriaSchema
    .keyof()
    .options.every(
      (field) => normalizeValue(left[field]) === normalizeValue(right[field]),
    );
}

/** The profile's form. A blank name becomes the suggested one. */
export const alertProfileInputSchema = valueRangeInputSchema
  .safeExtend({
    ...alertCriteriaSchema.omit({ valueMin: true, valueMax: true }).shape,
    name: createTextSchema(MAX_PROFILE_NAME_LENGTH),
  })
  .refine(hasProducts, {
    path: ['keywords'],
    message: 'Informe ao menos uma palavra-chave ou um código de catálogo',
  })
  .transform(({ name, ...criteria }) => ({
    ...criteria,
    name: name || suggestProfileName(criteria),
  }));
export type AlertProfileInput = z.input<typeof alertProfileInputSchema>;
