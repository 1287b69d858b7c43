import { sumLineTotals } from '@tender-finder/domain/bids';
import type { Context } from '../../platform/context';
import { setCardBidValue } from '../funnel';
import type { PricedCard } from './queries';

/**
 * Copies the sheet's total to the card when the total has changed, so a bid
 * value typed on the card lasts until then. The caller holds the scope's lock.
 */
export async function refreshTotal(
  context: Context,
  { companyId, controlNumber, cardId, lines }: PricedCard,
): Promise<void> {
  const total = sumLineTotals(lines);
  const changedSheet = await context.db
    .updateTable('bidSheet')
    .set({ total })
    .where((eb) => eb.and({ companyId, controlNumber }))
    .where('total', 'is distinct from', total)
    .returning('id')
    .executeTakeFirst();
  if (changedSheet)
    await setCardBidValue(context, { companyId, cardId }, total);
}
