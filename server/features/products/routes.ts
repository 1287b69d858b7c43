import { buffer } from 'node:stream/consumers';
import {
  deleteProductsEndpoint,
  downloadProductTemplateEndpoint,
  importProductsEndpoint,
  listItemMatchesEndpoint,
  readProductsEndpoint,
} from '@tender-finder/domain/products';
import { XLSX_CONTENT_TYPE } from '@tender-finder/domain/text';
import { MINUTE_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { createProductIndexLoader } from './matching/index-cache';
import { listItemMatches } from './matching/list-item-matches';
import { readProductFile } from './reading/read-product-file';
import { deleteProducts, importProducts } from './save-products';
import { writeTemplate } from './write-template';

const READ_LIMIT: RateLimit = {
  name: 'read_products',
  maxCount: 500,
  windowMs: 10 * MINUTE_MS,
};

export function createProductRoutes(context: Context): Route[] {
  const { db } = context;
  const loadProductIndex = createProductIndexLoader(db);
  return [
    defineRoute(listItemMatchesEndpoint, async ({ scope, body }) => ({
      items: await listItemMatches(
        { db, loadProductIndex },
        scope,
        body.controlNumbers,
      ),
    })),
    defineRoute(readProductsEndpoint, async ({ caller, upload }) => {
      await consumeRateLimit(context, READ_LIMIT, caller.userId);
      return readProductFile(await buffer(upload));
    }),
    defineRoute(importProductsEndpoint, ({ scope, body }) =>
      importProducts(context, scope.companyId, body.items),
    ),
    defineRoute(deleteProductsEndpoint, ({ scope }) =>
      deleteProducts(context, scope.companyId),
    ),
    defineRoute(downloadProductTemplateEndpoint, async () => ({
      content: await writeTemplate(),
      contentType: XLSX_CONTENT_TYPE,
      fileName: 'Modelo de produtos.xlsx',
    })),
  ];
}
