import { z } from 'zod';
import { companyParamsSchema, defineEndpoint } from '../api';
import { controlNumberSchema, tenderNotFoundProblem } from '../tenders';
import { bidSchema } from './bid-sheet';
import { itemAwardSchema } from './item-results';

const BID_ENDPOINT = {
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema.extend({ controlNumber: controlNumberSchema }),
  problems: [tenderNotFoundProblem],
} as const;

/** The device sends the bid, so that the file includes edits that are not yet synced. */
export const exportBidEndpoint = defineEndpoint({
  ...BID_ENDPOINT,
  method: 'POST',
  path: '/v1/companies/:companyId/bids/:controlNumber/spreadsheet',
  summary: 'Price the given bid sheet and return it as XLSX; stores nothing',
  body: bidSchema.extend({ includesCosts: z.boolean().default(false) }),
  allowsExpiredPlan: true,
  download: true,
});

export const downloadDocumentPackEndpoint = defineEndpoint({
  ...BID_ENDPOINT,
  method: 'GET',
  path: '/v1/companies/:companyId/bids/:controlNumber/documents',
  summary: "Download the documents of a tender's checklist as a ZIP",
  allowsExpiredPlan: true,
  download: true,
});

export const listItemAwardsEndpoint = defineEndpoint({
  ...BID_ENDPOINT,
  method: 'GET',
  path: '/v1/companies/:companyId/bids/:controlNumber/awards',
  summary: "List who won a tender's items, and at what price",
  response: z.object({ items: z.array(itemAwardSchema) }),
});
