import {
  type CatalogEntry,
  catalogEntrySchema,
} from '@tender-finder/domain/catalog';
import type { Database } from '../../platform/database';

export const ENTRY_COLUMNS = catalogEntrySchema.keyof().options;

/** Unknown codes are left out. */
export async function listCatalogEntries(
  db: Database,
  codes: readonly string[],
): Promise<CatalogEntry[]> {
  if (codes.length === 0) return [];
  return db
    .selectFrom('catalogEntry')
    .select(ENTRY_COLUMNS)
    .where((eb) => eb('code', '=', eb.fn.any(eb.val([...codes]))))
    .orderBy('code')
    .execute();
}
