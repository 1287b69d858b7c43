import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { listLookupKeys } from './lookup-keys';
import type { ProductProfile } from './product-profile';

// These bound the work for an item, however large the history grows.
const MAX_SCANNED_PER_KEY = 200;
const MAX_PRODUCTS_PER_KEY = 40;
/** Forty lots of one purchase must not crowd out the other purchases. */
const MAX_PRODUCTS_PER_PURCHASE = 3;

export interface StoredProduct {
  id: number;
  profile: ProductProfile;
}

/** For each item, the newest products that share a lookup key with it. */
export async function findNearbyProducts(
  db: Database,
  items: ProductProfile[],
  uf?: string,
): Promise<StoredProduct[][]> {
  const keysByItem = items.map(listLookupKeys);
  const stateFilter =
    uf === undefined
      ? sql``
      : sql`AND coalesce(only_uf = ${uf}, (
          SELECT true FROM award WHERE product_id = lookup.product_id AND uf = ${uf} LIMIT 1
        ))`;
  const { rows } = await sql<{
    key: string;
    ids: number[] | null;
    profiles: ProductProfile[] | null;
  }>`
    SELECT item_key AS key, ids, profiles
    FROM unnest(${[...new Set(keysByItem.flat())]}::text[]) AS item_key, LATERAL (
      SELECT json_agg(product_id) AS ids, json_agg(profile) AS profiles FROM (
        SELECT product_id, profile FROM (
          SELECT product_id, profile, first_purchase_id, only_uf,
            lag(first_purchase_id, ${sql.lit(MAX_PRODUCTS_PER_PURCHASE)}) OVER (
              ORDER BY first_purchase_id DESC, product_id DESC
            ) AS earlier_purchase_id
          FROM product_lookup WHERE key = item_key LIMIT ${MAX_SCANNED_PER_KEY}
        ) AS lookup
        WHERE earlier_purchase_id IS DISTINCT FROM first_purchase_id ${stateFilter}
        LIMIT ${MAX_PRODUCTS_PER_KEY}
      ) AS newest
    ) AS products`.execute(db);
  const productsByKey = new Map(
    rows.map(({ key, ids, profiles }) => [
      key,
      profiles?.map((profile, index) => [ids?.[index] ?? 0, profile] as const),
    ]),
  );
  return keysByItem.map((keys) =>
    Array.from(
      new Map(keys.flatMap((key) => productsByKey.get(key) ?? [])),
      ([id, profile]) => ({ id, profile }),
    ),
  );
}
