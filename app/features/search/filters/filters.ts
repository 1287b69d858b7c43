import { formatSearchParams, type SearchState } from '../search-state';

/** Each filter's title and its fields in the search state, in the order shown. */
export const FILTERS = {
  uf: { title: 'Estado', fields: ['uf'] },
  city: { title: 'Município', fields: ['city'] },
  modality: { title: 'Modalidade', fields: ['modality'] },
  value: { title: 'Valor', fields: ['valueMin', 'valueMax'] },
  deadline: { title: 'Prazo', fields: ['closesFrom', 'closesTo'] },
  exclusive: { title: 'Exclusivas ME/EPP', fields: ['exclusiveOnly'] },
  kind: { title: 'Tipo', fields: ['kind'] },
  buyer: { title: 'Órgão', fields: ['buyerCnpj'] },
} as const;

export type FilterName = keyof typeof FILTERS;

export const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

export const KIND_LABELS = { goods: 'Produtos', services: 'Serviços' };

export function listActiveFilters(state: SearchState): FilterName[] {
  const params = formatSearchParams(state);
  return FILTER_NAMES.filter((name) =>
    FILTERS[name].fields.some((field) => field in params),
  );
}

/** The state changes that turn the filters `names` off. */
export function buildClearedFilters(names = FILTER_NAMES): SearchState {
  return Object.fromEntries(
    names
      .flatMap((name) => FILTERS[name].fields)
      .map((field) => [field, undefined]),
  );
}
