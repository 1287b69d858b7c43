import { searchByFitEndpoint } from '@tender-finder/domain/fit';
import {
  getSearchFacetsEndpoint,
  type SearchCriteria,
  type SearchFacets,
  type SearchPage,
  searchProblems,
  searchTendersEndpoint,
} from '@tender-finder/domain/search';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { isProblem, NetworkError } from '../../platform/api/errors';
import { useApi, useApiQuery } from '../../platform/api/use-api';
import { useEntitlement } from '../billing';
import { useCompany } from '../companies';
import { useFitVersion } from '../fit';
import {
  buildCriteria,
  resolveSort,
  type SearchState,
  type SortOrder,
} from './search-state';
import {
  FIRST_LOAD_POLL_INTERVAL_MS,
  useSourceStatus,
  useSourceUpdateEffect,
} from './use-source-status';

/** Its data holds the items of all the pages loaded so far. */
export type PagesQuery = UseInfiniteQueryResult<SearchPage>;

export interface Search {
  criteria: SearchCriteria;
  results: PagesQuery;
  facets: UseQueryResult<SearchFacets>;
  /** The rows of the current view: all results, one day's, or none. */
  rows: PagesQuery | undefined;
  retryFullSearch: () => void;
}

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
}

function mergePages({ pages }: InfiniteData<SearchPage>): SearchPage {
  const merged = pages.reduce((firstPage, page) => ({
    ...firstPage,
    items: [...firstPage.items, ...page.items],
  }));
  // A tender that changed between two requests can be in both pages.
  const itemsByNumber = new Map(
    merged.items.map((item) => [item.controlNumber, item]),
  );
  return { ...merged, items: [...itemsByNumber.values()] };
}

function useSearchPages(
  { sort, ...criteria }: SearchCriteria & { sort?: SortOrder },
  options: QueryOptions,
): PagesQuery {
  const api = useApi();
  const params = { companyId: useCompany().company.id };
  const fitVersion = useFitVersion();
  const sortKey = sort === 'fit' ? fitVersion : sort;
  return useInfiniteQuery({
    queryKey: [searchTendersEndpoint.path, 'pages', criteria, sortKey],
    queryFn: ({ pageParam: cursor, signal }) =>
      sort === 'fit'
        ? api.call(
            searchByFitEndpoint,
            { params, query: { ...criteria, cursor } },
            { signal },
          )
        : api.call(
            searchTendersEndpoint,
            { query: { ...criteria, sort, cursor } },
            { signal },
          ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });
}

function isTimeoutError(error: unknown): boolean {
  return (
    isProblem(error, searchProblems.timeout) ||
    (error instanceof NetworkError && error.isTimeout)
  );
}

/** After a timeout every view falls back to the simplified search, so that their totals agree. */
export function useSearch(state: SearchState): Search {
  const { view = 'list', day } = state;
  const sort = resolveSort(state, useEntitlement().isPaid);
  const fullCriteria = buildCriteria(state, useCompany().company.id);
  const criteriaKey = JSON.stringify(fullCriteria);
  const [timedOutKey, setTimedOutKey] = useState<string>();
  const isSimplified = timedOutKey === criteriaKey;
  const criteria = isSimplified
    ? { ...fullCriteria, simplified: true }
    : fullCriteria;
  const refetchInterval =
    useSourceStatus()?.loading && FIRST_LOAD_POLL_INTERVAL_MS;
  const isDayShown = view === 'calendar' && day !== undefined;

  const results = useSearchPages({ ...criteria, sort }, { refetchInterval });
  const dayResults = useSearchPages(
    { ...criteria, sort, closesFrom: day, closesTo: day },
    { enabled: isDayShown },
  );
  const facets = useApiQuery(
    getSearchFacetsEndpoint,
    { query: criteria },
    { enabled: view !== 'list', refetchInterval },
  );

  useSourceUpdateEffect(() => {
    for (const query of [results, dayResults, facets]) {
      if (query.isEnabled) void query.refetch();
    }
  });

  const hasTimedOut = [results, facets].some(
    ({ isLoadingError, error }) => isLoadingError && isTimeoutError(error),
  );
  if (hasTimedOut && !isSimplified) setTimedOutKey(criteriaKey);

  const rowsByView = {
    list: results,
    map: undefined,
    calendar:
      isDayShown && facets.data?.countByDay[day] ? dayResults : undefined,
  };
  return {
    criteria,
    results,
    facets,
    rows: rowsByView[view],
    retryFullSearch: () => setTimedOutKey(undefined),
  };
}
