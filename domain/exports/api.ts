import { z } from 'zod';
import { companyParamsSchema, defineEndpoint } from '../api';
import {
  searchCriteriaSchema,
  searchProblems,
  searchSortSchema,
} from '../search';

export const MAX_EXPORTED_TENDER_COUNT = 2000;

export const exportSearchEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/exports/search',
  summary: `Download the first ${MAX_EXPORTED_TENDER_COUNT} results of a search as XLSX`,
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  query: searchCriteriaSchema.extend({
    sort: z.enum([...searchSortSchema.options, 'fit']).default('relevance'),
  }),
  download: true,
  problems: Object.values(searchProblems),
});

export const exportFunnelEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/exports/funnel',
  summary:
    'Download the funnel as XLSX, with a subscription that may have expired',
  access: 'member',
  requiresSubscription: true,
  allowsExpiredPlan: true,
  params: companyParamsSchema,
  download: true,
});
