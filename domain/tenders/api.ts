import { z } from 'zod';
import { defineEndpoint, defineProblem } from '../api';
import { instantSchema } from '../time';
import { controlNumberSchema } from './control-number';
import { tenderDetailSchema } from './tender';

export const tenderNotFoundProblem = defineProblem(
  'tender_not_found',
  404,
  'Não encontramos esta licitação.',
);

export const getTenderEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/tenders/:controlNumber',
  summary: 'Get a tender with all its items and attachments',
  access: 'user',
  params: z.object({ controlNumber: controlNumberSchema }),
  response: tenderDetailSchema,
  problems: [tenderNotFoundProblem],
});

export const getStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/status',
  summary: 'Get the freshness of the tender data',
  access: 'public',
  response: z.object({
    serverTime: instantSchema,
    source: z.object({
      /** End of the last complete ingest run. */
      updatedAt: instantSchema.nullable(),
      /** True until the first load, with its items and awards, has ended. */
      loading: z.boolean(),
      /** False when the configured source is not PNCP itself. */
      isOfficial: z.boolean(),
    }),
  }),
});
