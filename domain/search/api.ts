import { z } from 'zod';
import {
  createQueryListSchema,
  defineEndpoint,
  defineProblem,
  queryBooleanSchema,
} from '../api';
import { decimalSchema } from '../numbers';
import { ibgeCityCodeSchema, ufSchema } from '../places';
import { modalityCodeSchema, tenderSchema } from '../tenders';
import { createTextSchema } from '../text';
import { calendarDateSchema } from '../time';

export const MAX_QUERY_LENGTH = 300;

/** What the list, the map and the calendar have in common. */
export const searchCriteriaSchema = z.object({
  q: createTextSchema(MAX_QUERY_LENGTH).optional(),
  /** Only what this company sells, in its regions of interest. Needs membership. */
  companyId: z.uuid().optional(),
  uf: createQueryListSchema(
    z.string().toUpperCase().pipe(ufSchema),
    27,
  ).optional(),
  /** IBGE codes. */
  city: createQueryListSchema(ibgeCityCodeSchema, 100).optional(),
  modality: createQueryListSchema(
    z.coerce.number<number>().pipe(modalityCodeSchema),
    30,
  ).optional(),
  buyerCnpj: z
    .string()
    .regex(/^[0-9A-Z]{14}$/)
    .optional(),
  valueMin: decimalSchema.optional(),
  valueMax: decimalSchema.optional(),
  /** Keeps tenders without an estimate when a value bound is set. */
  includeUnknownValue: queryBooleanSchema.optional(),
  /** Closing days in Brasília time, both inclusive. */
  closesFrom: calendarDateSchema.optional(),
  closesTo: calendarDateSchema.optional(),
  /** Only tenders with an item exclusive to ME/EPP. */
  exclusiveOnly: queryBooleanSchema.optional(),
  kind: z.enum(['goods', 'services']).optional(),
  /** Appends the tenders that only mention the words. */
  includeMentions: queryBooleanSchema.optional(),
  /** Turns typo correction off. */
  exactSpelling: queryBooleanSchema.optional(),
  /** Plain text match on the object: the fallback after a timeout. */
  simplified: queryBooleanSchema.optional(),
});
export type SearchCriteria = z.output<typeof searchCriteriaSchema>;

export const searchSortSchema = z.enum([
  'relevance',
  'deadline',
  'value',
  'newest',
]);
export type SearchSort = z.infer<typeof searchSortSchema>;

export const searchQuerySchema = searchCriteriaSchema.extend({
  sort: searchSortSchema.default('relevance'),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
  cursor: z.string().max(200).optional(),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const matchedItemSchema = z.object({
  number: z.int(),
  /** An excerpt of the description, in order. */
  segments: z.array(z.object({ text: z.string(), isMatch: z.boolean() })),
  /** How many more items of the tender match. */
  otherItemCount: z.int(),
});
export type MatchedItem = z.infer<typeof matchedItemSchema>;

const searchResultSchema = tenderSchema.extend({
  matchedItem: matchedItemSchema.nullable(),
  /** The words appear, but not as what is being bought. */
  isMention: z.boolean(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = z.object({
  items: z.array(searchResultSchema),
  total: z.int(),
  nextCursor: z.string().nullable(),
  /** How many tenders `includeMentions` adds. */
  mentionCount: z.int(),
  /** How many tenders `includeUnknownValue` adds. */
  unknownValueCount: z.int(),
  /** The text that was searched instead of `q`, when a typo was corrected. */
  correctedQuery: z.string().nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

const searchFacetsSchema = z.object({
  total: z.int(),
  countByUf: z.record(z.string(), z.int()),
  countByDay: z.record(z.string(), z.int()),
});
export type SearchFacets = z.infer<typeof searchFacetsSchema>;

export const searchProblems = {
  timeout: defineProblem(
    'search_timeout',
    504,
    'A busca demorou demais. Tente de novo.',
  ),
  tooManyWords: defineProblem(
    'too_many_words',
    400,
    'A busca tem palavras demais. Digite só o nome do produto ou serviço.',
  ),
} as const;

export const searchTendersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/tenders',
  summary: 'Search the open tenders',
  access: 'user',
  query: searchQuerySchema,
  response: searchPageSchema,
  problems: Object.values(searchProblems),
});

export const getSearchFacetsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/search/facets',
  summary: 'Count the results of a search by state and by closing day',
  access: 'user',
  query: searchCriteriaSchema,
  response: searchFacetsSchema,
  problems: Object.values(searchProblems),
});

export const getSuggestionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/search/suggestions',
  summary: 'Complete the name of a product or service',
  access: 'user',
  query: z.object({ q: createTextSchema(MAX_QUERY_LENGTH).default('') }),
  response: z.object({ items: z.array(z.string()) }),
});

const openBuyerSchema = tenderSchema
  .pick({ buyerCnpj: true, buyerName: true, city: true, uf: true })
  .extend({ tenderCount: z.int() });
export type OpenBuyer = z.infer<typeof openBuyerSchema>;

export const searchBuyersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/search/buyers',
  summary: 'Find the buyers that have open tenders, by name, city or CNPJ',
  access: 'user',
  query: z.object({ q: createTextSchema(100).default('') }),
  response: z.object({ items: z.array(openBuyerSchema) }),
});
