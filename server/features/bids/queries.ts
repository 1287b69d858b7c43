import { type BidLine, priceBid } from '@tender-finder/domain/bids';
import type { TenderItem } from '@tender-finder/domain/tenders';
import type { Database } from '../../platform/database';
import { listTenderItems } from '../tenders';

/** Identifies a company's card, and with it the card's sheet. */
export interface BidKey {
  companyId: string;
  controlNumber: string;
}

export interface PricedCard extends BidKey {
  cardId: string;
  companyCnpj: string;
  items: TenderItem[];
  /** Empty when the card has no sheet. */
  lines: BidLine[];
}

export async function findRowId(
  db: Database,
  table: 'card' | 'bidSheet',
  { companyId, controlNumber }: BidKey,
): Promise<string | undefined> {
  const row = await db
    .selectFrom(table)
    .select('id')
    .where('companyId', '=', companyId)
    .where('controlNumber', '=', controlNumber)
    .executeTakeFirst();
  return row?.id;
}

export function getBidKey(
  db: Database,
  table: 'card' | 'bidSheet' | 'bidItem',
  companyId: string,
  rowId: string,
): Promise<BidKey> {
  return db
    .selectFrom(table)
    .select(['companyId', 'controlNumber'])
    .where('companyId', '=', companyId)
    .where('id', '=', rowId)
    .executeTakeFirstOrThrow();
}

async function listLines(
  db: Database,
  { companyId, controlNumber }: BidKey,
  items: TenderItem[],
): Promise<BidLine[]> {
  const sheet = await db
    .selectFrom('bidSheet')
    .selectAll()
    .where((eb) => eb.and({ companyId, controlNumber }))
    .executeTakeFirst();
  if (!sheet) return [];
  const editedItems = await db
    .selectFrom('bidItem')
    .selectAll()
    .where((eb) => eb.and({ companyId, controlNumber }))
    .execute();
  return priceBid({ sheet, editedItems }, items);
}

/** Undefined when the card is gone or the tender's items are not loaded. */
export async function findPricedCard(
  db: Database,
  key: BidKey,
): Promise<PricedCard | undefined> {
  const card = await db
    .selectFrom('card')
    .innerJoin('company', 'company.id', 'card.companyId')
    .innerJoin('tender', 'tender.controlNumber', 'card.controlNumber')
    .select([
      'card.id as cardId',
      'company.cnpj as companyCnpj',
      'tender.id as tenderId',
    ])
    .select(['card.companyId', 'card.controlNumber'])
    .where('card.companyId', '=', key.companyId)
    .where('card.controlNumber', '=', key.controlNumber)
    .where('tender.itemCount', 'is not', null)
    .executeTakeFirst();
  if (!card) return undefined;
  const items = await listTenderItems(db, card.tenderId);
  return { ...card, items, lines: await listLines(db, key, items) };
}
