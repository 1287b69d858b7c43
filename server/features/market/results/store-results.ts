import type { Award } from '@tender-finder/domain/market';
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
      AND (item_number, supplier_id) NOT IN (SELECT * FROM unnest(
        ${records.map(({ itemNumber }) => itemNumber)}::bigint[],
        ${records.map(({ supplier }) => supplier.id)}::text[]
      ))`.execute(tx);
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
  { db, resultListeners }: MarketContext,
  tender: StoredTender,
  awardsByItem: ItemAwards,
): Promise<void> {
  const { controlNumber } = tender;
  return runHistoryTransaction(db, async (tx) => {
    const before = await listTenderAwards(tx, controlNumber);
    await storePurchases(tx, [buildTenderPurchase(tender)]);
    await removeFormerWinners(tx, controlNumber, awardsByItem);
    await storeAwards(tx, [...awardsByItem.values()].flat(), 'pncp');
    const after = await listTenderAwards(tx, controlNumber);
    if (describeOutcome(before) === describeOutcome(after)) return;
    for (const listener of resultListeners)
      await listener(tx, { tender, before, after });
  });
}
