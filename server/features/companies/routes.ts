import {
  createCompanyEndpoint,
  listCompaniesEndpoint,
} from '@tender-finder/domain/companies';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { listCompanies } from './company-queries';
import { createCompany } from './create-company';

export function createCompanyRoutes(context: Context): Route[] {
  return [
    defineRoute(listCompaniesEndpoint, async ({ caller }) => ({
      items: await listCompanies(context.db, caller.userId),
    })),
    defineRoute(createCompanyEndpoint, ({ caller, body }) =>
      createCompany(context, caller.userId, body),
    ),
  ];
}
