import {
  type BidResult,
  bidResultEntity,
  listItemResults,
  summarizeResults,
} from '@tender-finder/domain/bids';
import type { Context } from '../../platform/context';
import { listTenderAwards } from '../market';
import { publishChange } from '../sync';
import type { PricedCard } from './queries';

/** Stores what the tender's awards mean for the card. The caller holds the scope's lock. */
export async function refreshResult(
  context: Context,
  card: PricedCard,
): Promise<BidResult | undefined> {
  const { db } = context;
  const { companyId, cardId, lines } = card;
  const rowKey = { companyId, id: cardId };
  const change = {
    scope: { kind: 'company', id: companyId } as const,
    entity: bidResultEntity,
    rowIds: [cardId],
  };

  const awards = await listTenderAwards(db, card.controlNumber);
  if (awards.length === 0) {
    const withdrawn = await db
      .deleteFrom('bidResult')
      .where((eb) => eb.and(rowKey))
      .returning('id')
      .executeTakeFirst();
    if (withdrawn) await publishChange(context, { ...change, isDeleted: true });
    return undefined;
  }

  const result = summarizeResults(
    listItemResults(awards, lines, card.companyCnpj),
    lines,
    card.items,
  );
  await db
    .insertInto('bidResult')
    .values({ ...rowKey, ...result })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'id']).doUpdateSet(result),
    )
    .execute();
  await publishChange(context, change);
  return result;
}
