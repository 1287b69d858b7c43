import {
  getFitEndpoint,
  listFitScoresEndpoint,
  searchByFitEndpoint,
} from '@tender-finder/domain/fit';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { explainFit } from './explain-fit';
import { loadFitProfile } from './fit-profile';
import { scoreTenders } from './score-tenders';
import { searchByFit } from './search-by-fit';

export function createFitRoutes(context: Context): Route[] {
  return [
    defineRoute(listFitScoresEndpoint, async ({ scope, body }) => {
      const profile = await loadFitProfile(context, scope);
      return {
        items: await scoreTenders(context.db, profile, body.controlNumbers),
      };
    }),

    defineRoute(getFitEndpoint, async ({ scope, params }) => {
      const profile = await loadFitProfile(context, scope);
      return explainFit(context, profile, params.controlNumber);
    }),

    defineRoute(searchByFitEndpoint, async ({ scope, caller, query }) => {
      const profile = await loadFitProfile(context, scope);
      return searchByFit(context, { caller, profile }, query);
    }),
  ];
}
