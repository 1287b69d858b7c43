import type { Award } from '@tender-finder/domain/market';
import { type CalendarDate, toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import type { StoredTender } from '../../tenders';
import type { MarketContext } from '../context';
import { type AwardRecord, buildTenderPurchase } from '../history/award-record';
import { listTenderAwards } from '../history/list-awards';
import { storeAwards } from '../history/store-awards';
import { storePurchases } from '../history/store-purchases';
import { runHistoryTransaction } from '../history/transaction';

/** The current awards by item number. An item that is absent was not read. */
export type ItemAwards = Map<number, AwardRecord[]>;

async function removeFormerWinners(
  tx: Database,
  controlNumber: string,
  awardsByItem: ItemAwards,
): Promise<void> {
  const records = [...awardsByItem.values()].flat();
  await sql`
    DELETE FROM award USING purchase
    WHERE purchase.id = purchase_id AND control_number = ${controlNumber}
      AND item_number = ANY(${[...awardsByItem.keys()]})
      AND (item_number, supplier_id, part_index) NOT IN (SELECT * FROM unnest(
        ${records.map(({ itemNumber }) => itemNumber)}::bigint[],
        ${records.map(({ supplier }) => supplier.id)}::text[],
        ${records.map(({ partIndex }) => partIndex)}::smallint[]
      ))`.execute(tx);
}

async function storeCancelledItems(
  tx: Database,
  controlNumber: string,
  awardsByItem: ItemAwards,
  seenOn: CalendarDate,
): Promise<void> {
  const itemNumbers = [...awardsByItem]
    .filter(([, awards]) => awards.length === 0)
    .map(([itemNumber]) => itemNumber);
  await sql`
    INSERT INTO cancelled_item (purchase_id, item_number, seen_on)
    SELECT id, unnest(${itemNumbers}::bigint[]), ${seenOn}
    FROM purchase WHERE control_number = ${controlNumber}
    ON CONFLICT (purchase_id, item_number) DO UPDATE SET seen_on = excluded.seen_on`.execute(
    tx,
  );
}

function describeOutcome(awards: Award[]): string {
  return JSON.stringify(
    awards.map(({ itemNumber, supplier, quantity, unitValue }) => [
      itemNumber,
      supplier.id,
      quantity,
      unitValue,
    ]),
  );
}

export function storeTenderResults(
  { db, clock, resultListeners }: MarketContext,
  tender: StoredTender,
  awardsByItem: ItemAwards,
): Promise<void> {
  const { controlNumber } = tender;
  const today = toBrasiliaDate(clock.now());
  return runHistoryTransaction(db, async (tx) => {
    const before = await listTenderAwards(tx, controlNumber);
    await storePurchases(tx, [buildTenderPurchase(tender)]);
    await removeFormerWinners(tx, controlNumber, awardsByItem);
    await storeCancelledItems(tx, controlNumber, awardsByItem, today);
    await storeAwards(tx, [...awardsByItem.values()].flat(), 'pncp');
    const after = await listTenderAwards(tx, controlNumber);
    if (describeOutcome(before) === describeOutcome(after)) return;
    for (const listener of resultListeners)
      await listener(tx, { tender, before, after });
  });
}
