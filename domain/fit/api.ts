import { z } from 'zod';
import { companyParamsSchema, defineEndpoint } from '../api';
import { searchPageSchema, searchProblems, searchQuerySchema } from '../search';
import { controlNumberSchema, tenderNotFoundProblem } from '../tenders';
import { fitSchema, fitScoreSchema } from './fit';

export const MAX_SCORED_TENDER_COUNT = 100;

export const listFitScoresEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/fit-scores',
  summary: 'Score tenders, open or not, leaving out the unknown ones',
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  body: z.object({
    controlNumbers: z.array(controlNumberSchema).max(MAX_SCORED_TENDER_COUNT),
  }),
  response: z.object({ items: z.array(fitScoreSchema) }),
});

export const getFitEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/fit-scores/:controlNumber',
  summary: "Get a tender's fit score with its reasons",
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema.extend({ controlNumber: controlNumberSchema }),
  response: fitSchema,
  problems: [tenderNotFoundProblem],
});

const fitSearchQuerySchema = searchQuerySchema.omit({ sort: true });
export type FitSearchQuery = z.output<typeof fitSearchQuerySchema>;

export const searchByFitEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/tenders',
  summary: 'Search the open tenders, the highest fit score first',
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  query: fitSearchQuerySchema,
  response: searchPageSchema,
  problems: Object.values(searchProblems),
});
