import { sql } from 'kysely';
import { buildInsertSql } from '../../../platform/bulk-insert';
import type { Database } from '../../../platform/database';
import type { Purchase } from './award-record';

/**
 * Returns the ids by key. Only PNCP knows a purchase's control number and its
 * buyer's CNPJ, so its version replaces that of a price file.
 */
export async function storePurchases(
  tx: Database,
  purchases: Purchase[],
): Promise<Map<string, number>> {
  const unstored = new Map(purchases.map((row) => [row.key, row]));
  const storedRows = await tx
    .selectFrom('purchase')
    .select(['id', 'key', 'controlNumber'])
    .where(sql<boolean>`key = ANY(${[...unstored.keys()]})`)
    .execute();
  for (const { key, controlNumber } of storedRows) {
    const newControlNumber = unstored.get(key)?.controlNumber;
    if (newControlNumber === null || newControlNumber === controlNumber)
      unstored.delete(key);
  }
  const ids = new Map(storedRows.map(({ key, id }) => [key, id]));
  if (unstored.size === 0) return ids;

  const newRows = [...unstored.values()].map(({ uf, ...columns }) => columns);
  const { rows } = await sql<{ key: string; id: number }>`
    ${buildInsertSql('purchase', newRows)}
    ON CONFLICT (key) DO UPDATE SET (control_number, buyer_cnpj, buyer_name) =
      (excluded.control_number, excluded.buyer_cnpj, excluded.buyer_name)
    RETURNING key, id`.execute(tx);
  for (const { key, id } of rows) ids.set(key, id);
  return ids;
}
