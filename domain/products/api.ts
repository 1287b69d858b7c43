import { z } from 'zod';
import { companyParamsSchema, defineEndpoint, defineProblem } from '../api';
import { formatNumber } from '../numbers';
import { controlNumberSchema } from '../tenders';
import { itemMatchSchema } from './item-match';
import { MAX_PRODUCT_COUNT, productFieldsSchema } from './product';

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

const MAX_FILE_MEGABYTES = 5;

export const productProblems = {
  fileTooLarge: defineProblem(
    'file_too_large',
    413,
    `A planilha é grande demais. Envie só a lista de produtos, com até ${MAX_FILE_MEGABYTES} MB.`,
  ),
  tooManyProducts: defineProblem(
    'too_many_products',
    413,
    `Cada empresa pode ter até ${formatNumber(MAX_PRODUCT_COUNT)} produtos. Deixe só os que você oferece em licitações.`,
  ),
} as const;

const fileProblemSchema = z.object({
  /** Null unless the file has several sheets. */
  sheet: z.string().nullable(),
  /** Counted from 1. Null for a problem of the whole file or sheet. */
  line: z.int().nullable(),
  /** In pt-BR: where it is, its cause and its fix. */
  message: z.string(),
});
export type FileProblem = z.infer<typeof fileProblemSchema>;

const productReadingSchema = z.object({
  items: z.array(productFieldsSchema),
  problems: z.array(fileProblemSchema),
});
export type ProductReading = z.infer<typeof productReadingSchema>;

export const readProductsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/products/read',
  summary: 'Read the products of a CSV or XLSX file, storing nothing',
  access: 'member',
  params: companyParamsSchema,
  upload: {
    maxBytes: MAX_FILE_MEGABYTES * 1024 * 1024,
    tooLargeProblem: productProblems.fileTooLarge,
  },
  response: productReadingSchema,
  problems: [productProblems.tooManyProducts],
});

export const importProductsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/products',
  summary: 'Save products, updating those that the company already has',
  access: 'member',
  requiresSubscription: true,
  params: companyParamsSchema,
  body: z.object({
    items: z.array(productFieldsSchema).max(MAX_PRODUCT_COUNT),
  }),
  maxBodyBytes: 8 * 1024 * 1024,
  response: z.object({ createdCount: z.int(), updatedCount: z.int() }),
  problems: [productProblems.tooManyProducts],
});

export const deleteProductsEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/companies/:companyId/products',
  summary: "Delete all of the company's products",
  access: 'member',
  params: companyParamsSchema,
});

export const downloadProductTemplateEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/product-template',
  summary: 'Download an empty XLSX file with the columns of a product list',
  access: 'user',
  download: true,
});
