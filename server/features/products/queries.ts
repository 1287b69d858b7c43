import type { ItemChoice, ProductFields } from '@tender-finder/domain/products';
import type { Database } from '../../platform/database';

export type StoredProduct = ProductFields & { id: string };

export function listProducts(
  db: Database,
  companyId: string,
): Promise<StoredProduct[]> {
  return db
    .selectFrom('product')
    .select(['id', 'name', 'unit', 'unitCost', 'brand', 'code'])
    .where('companyId', '=', companyId)
    .orderBy('id')
    .execute();
}

export function listItemChoices(
  db: Database,
  companyId: string,
  controlNumbers: string[],
): Promise<ItemChoice[]> {
  return db
    .selectFrom('itemChoice')
    .select(['controlNumber', 'itemNumber', 'isOwn', 'productId'])
    .where('companyId', '=', companyId)
    .where((eb) => eb('controlNumber', '=', eb.fn.any(eb.val(controlNumbers))))
    .execute();
}
