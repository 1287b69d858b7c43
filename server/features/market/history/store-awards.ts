import { setImmediate } from 'node:timers/promises';
import Big from 'big.js';
import { sql } from 'kysely';
import { buildInsertSql } from '../../../platform/bulk-insert';
import type { Database, Tables } from '../../../platform/database';
import { isValueAbsurd } from '../../ingest';
import type { AwardRecord } from './award-record';
import { assignProductIds, insertProducts } from './store-products';
import { storePurchases } from './store-purchases';

/** Where awards were read: PNCP's item results, or one price file. */
type AwardOrigin = 'pncp' | { priceFileId: number };

// Of an award in both sources, the price file has the fuller description and
// the catalogue code, and PNCP has the estimate and the latest corrections.
const MERGE_PNCP_SQL = sql`
  (is_in_pncp, awarded_on, uf, quantity, unit_value, total_value, estimate_ratio) =
    (true, excluded.awarded_on, excluded.uf, excluded.quantity,
     excluded.unit_value, excluded.total_value, excluded.estimate_ratio),
  product_id = CASE WHEN award.price_file_id IS NULL
    THEN excluded.product_id ELSE award.product_id END`;
const MERGE_PRICE_FILE_SQL = sql`
  (price_file_id, product_id) = (excluded.price_file_id, excluded.product_id)`;

/** The last record of a supplier for an item is its current version. */
function removeDuplicates(records: AwardRecord[]): AwardRecord[] {
  const recordsByKey = new Map(
    records.map((record) => [
      `${record.purchase.key} ${record.itemNumber} ${record.supplier.id} ${record.partIndex}`,
      record,
    ]),
  );
  return [...recordsByKey.values()];
}

/** A supplier's name is the one on its latest award. */
async function storeSuppliers(
  tx: Database,
  records: AwardRecord[],
): Promise<void> {
  const suppliers = new Map<string, Tables['supplier']>();
  for (const { supplier, awardedOn } of records) {
    if (awardedOn > (suppliers.get(supplier.id)?.namedOn ?? ''))
      suppliers.set(supplier.id, { ...supplier, namedOn: awardedOn });
  }
  await sql`
    ${buildInsertSql('supplier', [...suppliers.values()])}
    ON CONFLICT (id) DO UPDATE SET (name, named_on) = (excluded.name, excluded.named_on)
    WHERE excluded.named_on > supplier.named_on`.execute(tx);
}

function calculateValues({
  quantity,
  unitValue,
  estUnitValue,
}: AwardRecord): Pick<Tables['award'], 'totalValue' | 'estimateRatio'> {
  const totalValue = new Big(unitValue).times(quantity).toFixed(2);
  if (isValueAbsurd(totalValue, null) || isValueAbsurd(unitValue, estUnitValue))
    return { totalValue: null, estimateRatio: null };
  const hasEstimate =
    estUnitValue !== null && !isValueAbsurd(estUnitValue, unitValue);
  return {
    totalValue,
    estimateRatio: hasEstimate
      ? Number(unitValue) / Number(estUnitValue)
      : null,
  };
}

/**
 * The one importer of both sources. An award is a purchase's item and its
 * supplier, so storing it again, from either source, adds nothing. `tx` comes
 * from `runHistoryTransaction`.
 */
export async function storeAwards(
  tx: Database,
  allRecords: AwardRecord[],
  origin: AwardOrigin,
): Promise<void> {
  const records = removeDuplicates(allRecords);
  if (records.length === 0) return;
  const purchaseIds = await storePurchases(
    tx,
    records.map(({ purchase }) => purchase),
  );
  const { productIds, newProducts } = await assignProductIds(
    tx,
    records.map(({ product, purchase }) => ({
      ...product,
      firstPurchaseId: purchaseIds.get(purchase.key) ?? 0,
      onlyUf: purchase.uf,
    })),
  );
  await storeSuppliers(tx, records);

  const isInPncp = origin === 'pncp';
  const rows = records.map((record, index) => ({
    purchaseId: purchaseIds.get(record.purchase.key),
    itemNumber: record.itemNumber,
    supplierId: record.supplier.id,
    partIndex: record.partIndex,
    productId: productIds[index],
    priceFileId: isInPncp ? null : origin.priceFileId,
    isInPncp,
    awardedOn: record.awardedOn,
    uf: record.purchase.uf,
    quantity: record.quantity,
    unitValue: record.unitValue,
    ...calculateValues(record),
  }));
  const insertAwardsSql = sql`
    ${buildInsertSql('award', rows)}
    ON CONFLICT (purchase_id, item_number, supplier_id, part_index)
    DO UPDATE SET ${isInPncp ? MERGE_PNCP_SQL : MERGE_PRICE_FILE_SQL}`;
  // PostgreSQL inserts the awards while this process analyses the new products.
  await Promise.all([
    insertAwardsSql.execute(tx),
    setImmediate().then(() => insertProducts(tx, newProducts)),
  ]);
}
