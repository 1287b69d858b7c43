import { z } from 'zod';
import { defineEndpoint, defineProblem } from '../api';
import { companyProfileSchema, roleSchema } from './company';

export const MAX_COMPANY_COUNT = 100;

export const tooManyCompaniesProblem = defineProblem(
  'too_many_companies',
  409,
  `Uma conta pode ter até ${MAX_COMPANY_COUNT} empresas.`,
);

/** A company as one of its members sees it. */
const companySchema = companyProfileSchema.extend({
  id: z.uuid(),
  ownerUserId: z.uuid(),
  role: roleSchema,
});
export type Company = z.infer<typeof companySchema>;

export const listCompaniesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies',
  summary: "List the caller's companies",
  access: 'user',
  response: z.object({ items: z.array(companySchema) }),
});

export const createCompanyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies',
  summary: 'Create a company with the caller as its admin',
  access: 'user',
  body: companyProfileSchema,
  response: companySchema,
  problems: [tooManyCompaniesProblem],
});
