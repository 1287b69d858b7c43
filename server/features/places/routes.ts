import { listCitiesEndpoint } from '@tender-finder/domain/places';
import { defineRoute, type Route } from '../../platform/http';
import { findCity, searchCities } from './cities';

export function createPlaceRoutes(): Route[] {
  return [
    defineRoute(listCitiesEndpoint, ({ query }) => ({
      items:
        query.codes?.flatMap((code) => findCity(code) ?? []) ??
        searchCities(query.q),
    })),
  ];
}
