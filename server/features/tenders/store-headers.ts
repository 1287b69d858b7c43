import type { Database } from '../../platform/database';
import { listTendersByControlNumber, type StoredTender } from './queries';
import type { TenderHeader } from './tables';
import { hasSameFields, upsertRows } from './upsert-rows';

export interface HeaderChange {
  /** Null for a tender that was not stored before. */
  before: StoredTender | null;
  after: StoredTender;
}

/** Writes the headers that are new or different, and returns only those. */
export async function upsertTenderHeaders(
  db: Database,
  headers: TenderHeader[],
): Promise<HeaderChange[]> {
  const headersByKey = new Map(
    headers.map((header) => [header.controlNumber, header]),
  );
  const storedTenders = await listTendersByControlNumber(db, [
    ...headersByKey.keys(),
  ]);
  const storedByKey = new Map(
    storedTenders.map((tender) => [tender.controlNumber, tender]),
  );
  const changedHeaders = [...headersByKey.values()].filter(
    (header) => !hasSameFields(storedByKey.get(header.controlNumber), header),
  );
  if (changedHeaders.length === 0) return [];

  await upsertRows(db, 'tender', ['controlNumber'], changedHeaders);
  const changedTenders = await listTendersByControlNumber(
    db,
    changedHeaders.map((header) => header.controlNumber),
  );
  return changedTenders.map((after) => ({
    before: storedByKey.get(after.controlNumber) ?? null,
    after,
  }));
}

/** Keeps what is known of a tender that the source has deleted. */
export async function markTenderWithdrawn(
  db: Database,
  tender: StoredTender,
): Promise<StoredTender> {
  // A null item count would promise items that can no longer arrive.
  const fields = {
    status: 'withdrawn',
    itemCount: tender.itemCount ?? 0,
  } as const;
  await db
    .updateTable('tender')
    .set(fields)
    .where('id', '=', tender.id)
    .execute();
  return { ...tender, ...fields };
}
