import { sql } from 'kysely';
import { buildInsertSql } from '../../../platform/bulk-insert';
import type { Database } from '../../../platform/database';
import {
  analyzeProduct,
  hashValues,
  type ProductAnalysis,
} from './analyze-product';
import type { Product } from './award-record';

type BoughtProduct = Product & { firstPurchaseId: number };

export type AnalyzedProduct = ProductAnalysis & {
  id: number;
  firstPurchaseId: number;
};

interface ProductKeys {
  id: number;
  contentHash: string;
}

export async function insertLookups(
  tx: Database,
  products: AnalyzedProduct[],
): Promise<void> {
  const rows = products.map(({ id, firstPurchaseId, profile, lookupKeys }) => ({
    id,
    purchase: firstPurchaseId,
    profile,
    keys: lookupKeys,
  }));
  await sql`
    INSERT INTO product_lookup (key, product_id, first_purchase_id, profile)
    SELECT unnest(keys), id, purchase, profile
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS product (id integer, purchase integer, profile json, keys text[])`.execute(
    tx,
  );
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
  const { rows } = await sql<ProductKeys & { firstPurchaseId: number }>`
    ${buildInsertSql('awardedProduct', newRows)}
    RETURNING id, content_hash, first_purchase_id`.execute(tx);
  await insertLookups(
    tx,
    rows.flatMap(({ contentHash, ...ids }) => {
      const analysis = analysesByHash.get(contentHash);
      return analysis ? { ...analysis, ...ids } : [];
    }),
  );
  return rows;
}

/** Returns the id of each product, in order. Only new ones are analysed. */
export async function storeProducts(
  tx: Database,
  products: BoughtProduct[],
): Promise<(number | undefined)[]> {
  const hashedProducts = products.map((product) => {
    const { description, unit, catalogCode } = product;
    return [hashValues(description, unit, catalogCode), product] as const;
  });
  const unstored = new Map(hashedProducts);
  const storedRows = await tx
    .selectFrom('awardedProduct')
    .select(['id', 'contentHash'])
    .where(sql<boolean>`content_hash = ANY(${[...unstored.keys()]})`)
    .execute();
  for (const { contentHash } of storedRows) unstored.delete(contentHash);

  const rows = [...storedRows, ...(await insertProducts(tx, unstored))];
  const idsByHash = new Map(rows.map((row) => [row.contentHash, row.id]));
  return hashedProducts.map(([hash]) => idsByHash.get(hash));
}
