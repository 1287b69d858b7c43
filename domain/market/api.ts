import { z } from 'zod';
import { companyParamsSchema, defineEndpoint, defineProblem } from '../api';
import { catalogCodeSchema } from '../catalog';
import { ufSchema } from '../places';
import { controlNumberSchema, tenderNotFoundProblem } from '../tenders';
import { createTextSchema } from '../text';
import { supplierIdSchema } from './award';
import {
  buyerCnpjSchema,
  buyerProfileSchema,
  buyerRankingSchema,
} from './buyer';
import { competitorListSchema, supplierProfileSchema } from './competitor';
import { coverageSchema } from './coverage';
import {
  MAX_PRICED_ITEM_COUNT,
  pricedItemSchema,
  priceEvidenceSchema,
  referencePriceSchema,
} from './reference-price';

export const marketProblems = {
  supplierNotFound: defineProblem(
    'supplier_not_found',
    404,
    'Não encontramos vitórias deste fornecedor nos últimos 24 meses.',
  ),
  buyerNotFound: defineProblem(
    'buyer_not_found',
    404,
    'Não encontramos licitações deste órgão.',
  ),
} as const;

export const rankingSortSchema = z.enum(['count', 'value']);
export type RankingSort = z.infer<typeof rankingSortSchema>;

const rankingQuerySchema = z.object({
  uf: ufSchema.optional(),
  sort: rankingSortSchema.default('count'),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
export type RankingQuery = z.output<typeof rankingQuerySchema>;

export const getReferencePricesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/reference-prices',
  summary: 'Get the reference and expected prices of items, in order',
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  body: z.object({
    items: z.array(pricedItemSchema).max(MAX_PRICED_ITEM_COUNT),
    uf: ufSchema.optional(),
  }),
  response: z.object({
    items: z.array(referencePriceSchema),
    coverage: coverageSchema,
  }),
});

export const getPriceEvidenceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/reference-prices/evidence',
  summary: 'Look up one price, with the purchases behind it',
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  body: z.object({ item: pricedItemSchema, uf: ufSchema.optional() }),
  response: priceEvidenceSchema,
});

const competitorQuerySchema = rankingQuerySchema
  .extend({
    q: createTextSchema(300).optional(),
    catalogCode: catalogCodeSchema.optional(),
    /** The products of this tender's items, or of `itemNumber` alone. */
    controlNumber: controlNumberSchema.optional(),
    itemNumber: z.coerce.number<number>().int().optional(),
  })
  .refine(
    ({ q, catalogCode, controlNumber }) =>
      [q, catalogCode, controlNumber].filter(Boolean).length === 1,
    'Expected exactly one of q, catalogCode and controlNumber',
  );
export type CompetitorQuery = z.output<typeof competitorQuerySchema>;

export const listCompetitorsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/competitors',
  summary: "Rank the winners of a term, a catalogue code or a tender's items",
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  query: competitorQuerySchema,
  response: competitorListSchema,
  problems: [tenderNotFoundProblem],
});

export const getSupplierEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/suppliers/:supplierId',
  summary: 'Get what a supplier wins, where and from whom',
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema.extend({ supplierId: supplierIdSchema }),
  response: supplierProfileSchema,
  problems: [marketProblems.supplierNotFound],
});

export const rankBuyersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/buyers',
  summary: 'Rank the public bodies by their tenders of the last 12 months',
  access: 'user',
  query: rankingQuerySchema.extend({
    /** Counts only tenders for what this company sells. Needs membership. */
    companyId: z.uuid().optional(),
  }),
  response: buyerRankingSchema,
});

/** The body's open tenders are a search with `buyerCnpj`. */
export const getBuyerEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/buyers/:buyerCnpj',
  summary: 'Get a public body and its totals of the last 12 months',
  access: 'user',
  params: z.object({ buyerCnpj: buyerCnpjSchema }),
  response: buyerProfileSchema,
  problems: [marketProblems.buyerNotFound],
});

export const listBuyerSuppliersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/buyers/:buyerCnpj/suppliers',
  summary: 'Rank the suppliers that win at a public body',
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema.extend({ buyerCnpj: buyerCnpjSchema }),
  query: rankingQuerySchema,
  response: competitorListSchema,
});
