import {
  type SearchPage,
  type SearchQuery,
  type SearchResult,
  searchTendersEndpoint,
} from '@tender-finder/domain/search';
import { buildTender } from '../builders/tenders';
import { mockEndpoint } from './api-server';

export function buildSearchResult(
  overrides: Partial<SearchResult> = {},
): SearchResult {
  return {
    ...buildTender(),
    matchedItem: null,
    isMention: false,
    ...overrides,
  };
}

/** Answers searches with `resolve`. Returns the queries received, as they arrive. */
export function mockSearch(
  resolve: (query: SearchQuery) => Partial<SearchPage> | Response = () => ({}),
) {
  const queries: SearchQuery[] = [];
  mockEndpoint(searchTendersEndpoint, ({ query }) => {
    queries.push(query);
    const page = resolve(query);
    if (page instanceof Response) return page;
    const { items = [buildSearchResult()] } = page;
    return {
      items,
      total: items.length,
      nextCursor: null,
      mentionCount: 0,
      unknownValueCount: 0,
      correctedQuery: null,
      ...page,
    };
  });
  return queries;
}
