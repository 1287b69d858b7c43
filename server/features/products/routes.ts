import { listItemMatchesEndpoint } from '@tender-finder/domain/products';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { listItemMatches } from './matching/list-item-matches';

export function createProductRoutes(context: Context): Route[] {
  return [
    defineRoute(listItemMatchesEndpoint, async ({ scope, body }) => ({
      items: await listItemMatches(context.db, scope, body.controlNumbers),
    })),
  ];
}
