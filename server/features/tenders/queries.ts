import {
  buildPncpPageUrl,
  type Tender,
  type TenderAttachment,
  type TenderItem,
  tenderAttachmentSchema,
  tenderItemSchema,
  tenderSchema,
} from '@tender-finder/domain/tenders';
import type { Database } from '../../platform/database';

/** A tender with its surrogate key, which never leaves the server. */
export type StoredTender = Tender & { id: number };

export const TENDER_COLUMNS = [
  'id',
  ...tenderSchema.omit({ sourceUrl: true }).keyof().options,
] as const;
const ITEM_COLUMNS = tenderItemSchema.keyof().options;
const ATTACHMENT_COLUMNS = tenderAttachmentSchema.keyof().options;

export function toStoredTender(
  row: Omit<StoredTender, 'sourceUrl'>,
): StoredTender {
  return { ...row, sourceUrl: buildPncpPageUrl(row.controlNumber) };
}

export async function findTender(
  db: Database,
  controlNumber: string,
): Promise<StoredTender | undefined> {
  const row = await db
    .selectFrom('tender')
    .select(TENDER_COLUMNS)
    .where('controlNumber', '=', controlNumber)
    .executeTakeFirst();
  return row && toStoredTender(row);
}

/** Returns the tenders that exist, in the order of `tenderIds`. */
export async function listTenders(
  db: Database,
  tenderIds: number[],
): Promise<StoredTender[]> {
  const rows = await db
    .selectFrom('tender')
    .select(TENDER_COLUMNS)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
  const tendersById = new Map(rows.map((row) => [row.id, toStoredTender(row)]));
  return tenderIds.flatMap((id) => tendersById.get(id) ?? []);
}

/** Returns the tenders that exist, in id order. */
export async function listTendersByControlNumber(
  db: Database,
  controlNumbers: string[],
): Promise<StoredTender[]> {
  const rows = await db
    .selectFrom('tender')
    .select(TENDER_COLUMNS)
    .where((eb) => eb('controlNumber', '=', eb.fn.any(eb.val(controlNumbers))))
    .orderBy('id')
    .execute();
  return rows.map(toStoredTender);
}

export function listTenderItems(
  db: Database,
  tenderId: number,
): Promise<TenderItem[]> {
  return db
    .selectFrom('tenderItem')
    .select(ITEM_COLUMNS)
    .where('tenderId', '=', tenderId)
    .orderBy('number')
    .execute();
}

export function listTenderAttachments(
  db: Database,
  tenderId: number,
): Promise<TenderAttachment[]> {
  return db
    .selectFrom('tenderAttachment')
    .select(ATTACHMENT_COLUMNS)
    .where('tenderId', '=', tenderId)
    .orderBy('number')
    .execute();
}
