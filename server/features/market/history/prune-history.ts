import { addMonths } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { getHistoryStart } from './period';
import { runHistoryTransaction } from './transaction';

/** Deletes what is older than 24 months, except the results shown on a card. */
export function pruneHistory(
  { db, clock }: Context,
  trackedTenderIds: number[],
): Promise<void> {
  const historyStart = getHistoryStart(clock);
  const statements = [
    sql`
      DELETE FROM award WHERE awarded_on < ${historyStart} AND NOT EXISTS (
        SELECT FROM purchase JOIN tender USING (control_number)
        WHERE purchase.id = award.purchase_id AND tender.id = ANY(${trackedTenderIds})
      )`,
    sql`
      WITH deleted AS (
        DELETE FROM awarded_product
        WHERE NOT EXISTS (SELECT FROM award WHERE product_id = awarded_product.id)
        RETURNING id
      )
      DELETE FROM product_lookup WHERE product_id IN (SELECT id FROM deleted)`,
    sql`
      DELETE FROM supplier
      WHERE NOT EXISTS (SELECT FROM award WHERE supplier_id = supplier.id)`,
    sql`DELETE FROM cancelled_item WHERE seen_on < ${historyStart}`,
    sql`
      DELETE FROM purchase
      WHERE NOT EXISTS (SELECT FROM award WHERE purchase_id = purchase.id)
        AND NOT EXISTS (SELECT FROM cancelled_item WHERE purchase_id = purchase.id)
        AND NOT EXISTS (SELECT FROM tender WHERE control_number = purchase.control_number)`,
    sql`DELETE FROM price_file WHERE month <= ${addMonths(historyStart, -1)}`,
  ];
  return runHistoryTransaction(db, async (tx) => {
    for (const statement of statements) await statement.execute(tx);
  });
}
