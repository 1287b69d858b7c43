import { z } from 'zod';
import { createQueryListSchema, defineEndpoint } from '../api';
import { createTextSchema } from '../text';

export const catalogCodeSchema = z
  .string()
  .regex(/^\d{1,9}$/, 'Código inválido');

/** An entry of the federal catalogues, CATMAT (goods) and CATSER (services). */
export const catalogEntrySchema = z.object({
  code: z.string(),
  /** The product's short name, such as `Seringa`. Many codes share one. */
  name: z.string(),
  /** The name with the attributes that tell this code from the others. */
  description: z.string(),
  kind: z.enum(['goods', 'services']),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

const catalogEntriesSchema = z.object({ items: z.array(catalogEntrySchema) });

export const searchCatalogEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/catalog',
  summary: 'Find up to 20 catalogue entries by name or by the start of a code',
  access: 'user',
  query: z.object({ q: createTextSchema(100).default('') }),
  response: catalogEntriesSchema,
});

export const listCatalogEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/catalog/entries',
  summary: 'Get the entries of the given codes, leaving out unknown ones',
  access: 'user',
  query: z.object({
    codes: createQueryListSchema(catalogCodeSchema, 100).default([]),
  }),
  response: catalogEntriesSchema,
});
