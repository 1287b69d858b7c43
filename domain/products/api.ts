import { z } from 'zod';
import { companyParamsSchema, defineEndpoint } from '../api';
import { controlNumberSchema } from '../tenders';
import { itemMatchSchema } from './item-match';

export const MAX_MATCHED_TENDER_COUNT = 50;

const tenderMatchesSchema = z.object({
  controlNumber: z.string(),
  itemCount: z.int(),
  /** Includes the dismissed ones, which `applyItemChoices` removes. */
  matches: z.array(itemMatchSchema),
});
export type TenderItemMatches = z.infer<typeof tenderMatchesSchema>;

export const listItemMatchesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/item-matches',
  summary:
    "List the tenders' items that the company's products or keywords match",
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  body: z.object({
    controlNumbers: z.array(controlNumberSchema).max(MAX_MATCHED_TENDER_COUNT),
  }),
  response: z.object({ items: z.array(tenderMatchesSchema) }),
});
