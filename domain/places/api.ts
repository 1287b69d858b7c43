import { z } from 'zod';
import { createQueryListSchema, defineEndpoint } from '../api';
import { createTextSchema } from '../text';
import { citySchema, ibgeCityCodeSchema } from './city';

export const listCitiesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/cities',
  summary: 'Find municipalities by name, or get them by IBGE code',
  access: 'user',
  query: z.object({
    /** The start of a name, optionally followed by the state: `campinas sp`. */
    q: createTextSchema(100).default(''),
    codes: createQueryListSchema(ibgeCityCodeSchema, 100).optional(),
  }),
  response: z.object({ items: z.array(citySchema) }),
});
