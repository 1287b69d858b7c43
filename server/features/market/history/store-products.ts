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

interface ProductKeys {
  id: number;
  contentHash: string;
}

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

async function insertProducts(
  tx: Database,
  productsByHash: Map<string, BoughtProduct>,
): Promise<ProductKeys[]> {
  if (productsByHash.size === 0) return [];
  const analysesByHash = new Map<string, ProductAnalysis>();
  const newRows = [...productsByHash].map(([contentHash, product]) => {
    const analysis = analyzeProduct(product);
    analysesByHash.set(contentHash, analysis);
    return { contentHash, ...product, ...analysis.columns };
  });
  const { rows } = await sql<ProductKeys>`
    ${buildInsertSql('awardedProduct', newRows)}
    RETURNING id, content_hash`.execute(tx);
  await insertLookups(
    tx,
    rows.flatMap(({ id, contentHash }) => {
      const analysis = analysesByHash.get(contentHash);
      return analysis ? { ...analysis, id } : [];
    }),
  );
  return rows;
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

/** Returns the id of each product, in order. Only new ones are analysed. */
export async function storeProducts(
  tx: Database,
  products: BoughtProduct[],
): Promise<(number | undefined)[]> {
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
  const rows = [...storedRows, ...(await insertProducts(tx, productsByHash))];
  const idsByHash = new Map(rows.map((row) => [row.contentHash, row.id]));
  return hashes.map((hash) => idsByHash.get(hash));
}
