import {
  type SearchCriteria,
  searchCriteriaSchema,
  searchSortSchema,
} from '@tender-finder/domain/search';
import { controlNumberSchema } from '@tender-finder/domain/tenders';
import { calendarDateSchema } from '@tender-finder/domain/time';
import { z } from 'zod';

const searchStateSchema = searchCriteriaSchema
  .omit({ companyId: true, simplified: true })
  .extend({
    /** Without text, `all` lifts the default of the company's own profile. */
    scope: z.literal('all').optional(),
    sort: searchSortSchema.or(z.literal('fit')).optional(),
    view: z.enum(['list', 'map', 'calendar']).optional(),
    /** The day chosen in the calendar. */
    day: calendarDateSchema.optional(),
    /** The tender shown beside the list on wide screens. */
    selected: controlNumberSchema.optional(),
  });

/** Everything that the Find tab shows. It lives in the URL. */
export type SearchState = z.output<typeof searchStateSchema>;
export type SearchParams = Partial<Record<keyof SearchState, string>>;
export type SortOrder = NonNullable<SearchState['sort']>;

export interface SearchStateProps {
  state: SearchState;
  onChange: (changes: SearchState) => void;
}

/** Ignores each invalid parameter and keeps the others. */
export function parseSearchParams(params: SearchParams = {}): SearchState {
  const validEntries = Object.entries(params).filter(
    ([name, value]) => searchStateSchema.safeParse({ [name]: value }).success,
  );
  return searchStateSchema.parse(Object.fromEntries(validEntries));
}

export function formatSearchParams(state: SearchState): SearchParams {
  return Object.fromEntries(
    Object.entries(state)
      .map(([name, value]) => [name, String(value || '')] as const)
      .filter(([, text]) => text !== ''),
  );
}

/** A link may ask for the sort by fit, which needs a subscription. */
export function resolveSort(
  { sort }: SearchState,
  isPaid: boolean,
): SortOrder | undefined {
  return sort === 'fit' && !isPaid ? undefined : sort;
}

export function buildCriteria(
  state: SearchState,
  companyId: string,
): SearchCriteria {
  const isCompanyScope = !state.q && state.scope !== 'all';
  // Parsing drops the fields that only the screen uses.
  return searchCriteriaSchema.parse(
    isCompanyScope ? { ...state, companyId } : state,
  );
}
