import { type BidResult, describeBidResult } from '@tender-finder/domain/bids';
import { formatMoney } from '@tender-finder/domain/numbers';
import type { Context } from '../../platform/context';
import { isCompanyPaid } from '../billing';
import { listCompanyCards } from '../funnel';
import { notifyCompanies } from '../notifications';
import type { PricedCard } from './queries';

function buildTitle(result: BidResult): string {
  const outcome = describeBidResult(result);
  return result.wonItemCount > 0
    ? `${outcome}: ${formatMoney(result.wonValue)}`
    : outcome;
}

/** Notifies the team unless its last notice about the card had the same outcome. */
export async function notifyResult(
  context: Context,
  { companyId, cardId }: PricedCard,
  result: BidResult,
): Promise<void> {
  const { db } = context;
  const title = buildTitle(result);
  const changedResult = await db
    .updateTable('bidResult')
    .set({ notifiedTitle: title })
    .where((eb) => eb.and({ companyId, id: cardId }))
    .where('notifiedTitle', 'is distinct from', title)
    .returning('id')
    .executeTakeFirst();
  if (!changedResult || !(await isCompanyPaid(context, companyId))) return;

  const [card] = await listCompanyCards(db, companyId, [cardId]);
  if (!card || card.placement.column === 'dropped') return;
  await notifyCompanies(context, [
    {
      companyId,
      kind: 'deadlines',
      key: `result:${cardId}:${title}`,
      title,
      body: `${card.tender.summary} · ${card.tender.buyerName}`,
      path: `/funil?cardId=${cardId}`,
    },
  ]);
}
