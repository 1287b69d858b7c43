import {
  listCatalogEntriesEndpoint,
  searchCatalogEndpoint,
} from '@tender-finder/domain/catalog';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { listCatalogEntries } from './queries';
import { searchCatalog } from './search-catalog';

export function createCatalogRoutes({ db }: Context): Route[] {
  return [
    defineRoute(searchCatalogEndpoint, async ({ query }) => ({
      items: await searchCatalog(db, query.q),
    })),
    defineRoute(listCatalogEntriesEndpoint, async ({ query }) => ({
      items: await listCatalogEntries(db, query.codes),
    })),
  ];
}
