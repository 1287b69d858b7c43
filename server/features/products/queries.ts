import type { ItemChoice, ProductFields } from '@tender-finder/domain/products';
import { sql } from 'kysely';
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

/** Changes with any write to the company's products. Null when it has none. */
export async function getProductsDigest(
  db: Database,
  companyId: string,
): Promise<string | null> {
  const { rows } = await sql<{ digest: string | null }>`
    SELECT sum(hashtextextended(product::text, 0))::text AS digest
    FROM product WHERE company_id = ${companyId}`.execute(db);
  return rows[0]?.digest ?? null;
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
