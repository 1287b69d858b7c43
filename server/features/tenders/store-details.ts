import type {
  TenderAttachment,
  TenderItem,
} from '@tender-finder/domain/tenders';
import type { Database } from '../../platform/database';
import { listTenderAttachments, listTenderItems } from './queries';
import { hasSameFields, upsertRows } from './upsert-rows';

export interface RowDifference<Row> {
  added: Row[];
  /** With their new values. */
  updated: Row[];
  removed: Row[];
}

function compareRows<Row extends { number: number }>(
  storedRows: Row[],
  rows: Row[],
): RowDifference<Row> {
  const storedByNumber = new Map(storedRows.map((row) => [row.number, row]));
  const rowsByNumber = new Map(rows.map((row) => [row.number, row]));
  const changedRows = [...rowsByNumber.values()].filter(
    (row) => !hasSameFields(storedByNumber.get(row.number), row),
  );
  return {
    added: changedRows.filter((row) => !storedByNumber.has(row.number)),
    updated: changedRows.filter((row) => storedByNumber.has(row.number)),
    removed: storedRows.filter((row) => !rowsByNumber.has(row.number)),
  };
}

async function applyDifference(
  db: Database,
  table: 'tenderItem' | 'tenderAttachment',
  tenderId: number,
  { added, updated, removed }: RowDifference<{ number: number }>,
): Promise<void> {
  const rows = [...added, ...updated].map((row) => ({ ...row, tenderId }));
  await upsertRows(db, table, ['tenderId', 'number'], rows);
  if (removed.length === 0) return;
  const removedNumbers = removed.map((row) => row.number);
  await db
    .deleteFrom(table)
    .where('tenderId', '=', tenderId)
    .where((eb) => eb('number', '=', eb.fn.any(eb.val(removedNumbers))))
    .execute();
}

/** Makes `items` the tender's items, and updates the fields that summarize them. */
export async function replaceTenderItems(
  db: Database,
  tenderId: number,
  items: TenderItem[],
): Promise<RowDifference<TenderItem>> {
  const difference = compareRows(await listTenderItems(db, tenderId), items);
  await applyDifference(db, 'tenderItem', tenderId, difference);
  await db
    .updateTable('tender')
    .set({
      itemCount: new Set(items.map((item) => item.number)).size,
      hasExclusiveItems: items.some((item) => item.benefit === 'exclusive'),
      isValueSecret: items.some((item) => item.isValueSecret),
    })
    .where('id', '=', tenderId)
    .execute();
  return difference;
}

export async function replaceTenderAttachments(
  db: Database,
  tenderId: number,
  attachments: TenderAttachment[],
): Promise<RowDifference<TenderAttachment>> {
  const difference = compareRows(
    await listTenderAttachments(db, tenderId),
    attachments,
  );
  await applyDifference(db, 'tenderAttachment', tenderId, difference);
  return difference;
}
