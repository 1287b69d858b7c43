import { sql } from 'kysely';
import { buildInsertSql } from '../../../platform/bulk-insert';
import type { Database } from '../../../platform/database';
import {
  analyzeProduct,
  hashValues,
  type ProductAnalysis,
} from './analyze-product';
import type { Product } from './award-record';

type BoughtProduct = Product & {
  firstPurchaseId: number;
  onlyUf: string | null;
};

export type AnalyzedProduct = ProductAnalysis & { id: number };

type NewProduct = BoughtProduct & { id: number; contentHash: string };

export async function insertLookups(
  tx: Database,
  products: AnalyzedProduct[],
): Promise<void> {
  const rows = products.map(({ id, profile, lookupKeys }) => ({
    id,
    profile,
    keys: lookupKeys,
  }));
  await sql`
    INSERT INTO product_lookup (key, product_id, first_purchase_id, only_uf, profile)
    SELECT unnest(keys), id, first_purchase_id, only_uf, profile
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS analysis (id integer, profile json, keys text[])
    JOIN awarded_product USING (id)`.execute(tx);
}

export async function insertProducts(
  tx: Database,
  products: NewProduct[],
): Promise<void> {
  if (products.length === 0) return;
  const analyses = products.map((product) => ({
    ...analyzeProduct(product),
    id: product.id,
  }));
  const rows = products.map((product, index) => ({
    ...product,
    ...analyses[index]?.columns,
  }));
  await buildInsertSql('awardedProduct', rows).execute(tx);
  await insertLookups(tx, analyses);
}

async function reserveProductIds(
  tx: Database,
  count: number,
): Promise<number[]> {
  const { rows } = await sql<{ ids: number[] }>`
    SELECT ARRAY(
      SELECT nextval('awarded_product_id_seq')::integer FROM generate_series(1, ${count})
    ) AS ids`.execute(tx);
  return rows[0]?.ids ?? [];
}

async function clearOnlyUf(tx: Database, productIds: number[]): Promise<void> {
  await sql`
    WITH product AS (
      UPDATE awarded_product SET only_uf = NULL WHERE id = ANY(${productIds})
    )
    UPDATE product_lookup SET only_uf = NULL WHERE product_id = ANY(${productIds})`.execute(
    tx,
  );
}

/** `productIds` are in the order of `products`. The caller inserts `newProducts`. */
export async function assignProductIds(
  tx: Database,
  products: BoughtProduct[],
): Promise<{ productIds: (number | undefined)[]; newProducts: NewProduct[] }> {
  const productsByHash = new Map<string, BoughtProduct>();
  const hashes = products.map((product) => {
    const { description, unit, catalogCode, onlyUf } = product;
    const hash = hashValues(description, unit, catalogCode);
    const isSameState = (productsByHash.get(hash) ?? product).onlyUf === onlyUf;
    productsByHash.set(
      hash,
      isSameState ? product : { ...product, onlyUf: null },
    );
    return hash;
  });
  const storedRows = await tx
    .selectFrom('awardedProduct')
    .select(['id', 'contentHash', 'onlyUf'])
    .where(sql<boolean>`content_hash = ANY(${[...productsByHash.keys()]})`)
    .execute();
  const rowsWithNewState = storedRows.filter(
    ({ contentHash, onlyUf }) =>
      onlyUf !== null && onlyUf !== productsByHash.get(contentHash)?.onlyUf,
  );
  await clearOnlyUf(
    tx,
    rowsWithNewState.map(({ id }) => id),
  );

  for (const { contentHash } of storedRows) productsByHash.delete(contentHash);
  const newIds = await reserveProductIds(tx, productsByHash.size);
  const newProducts = [...productsByHash].map(
    ([contentHash, product], index) => ({
      id: newIds[index] ?? 0,
      contentHash,
      ...product,
    }),
  );
  const rows = [...storedRows, ...newProducts];
  const idsByHash = new Map(rows.map((row) => [row.contentHash, row.id]));
  return { productIds: hashes.map((hash) => idsByHash.get(hash)), newProducts };
}
