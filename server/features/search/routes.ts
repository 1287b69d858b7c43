import {
  getSearchFacetsEndpoint,
  getSuggestionsEndpoint,
  searchBuyersEndpoint,
  searchTendersEndpoint,
} from '@tender-finder/domain/search';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { countFacets } from './count-facets';
import { searchBuyers } from './search-buyers';
import { searchTenders } from './search-tenders';
import { listSuggestions } from './suggestions';

export function createSearchRoutes(context: Context): Route[] {
  return [
    defineRoute(searchTendersEndpoint, ({ caller, query }) =>
      searchTenders(context, caller, query),
    ),
    defineRoute(getSearchFacetsEndpoint, ({ caller, query }) =>
      countFacets(context, caller, query),
    ),
    defineRoute(getSuggestionsEndpoint, async ({ query }) => ({
      items: await listSuggestions(context.db, query.q),
    })),
    defineRoute(searchBuyersEndpoint, async ({ query }) => ({
      items: await searchBuyers(context, query.q),
    })),
  ];
}
