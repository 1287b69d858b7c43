import { cardEntity } from '@tender-finder/domain/funnel';
import type { Decimal } from '@tender-finder/domain/numbers';
import type { Context } from '../../platform/context';
import { publishChange } from '../sync';

/** `context.db` is a transaction that holds the company's scope lock. */
export async function setCardBidValue(
  context: Context,
  { companyId, cardId }: { companyId: string; cardId: string },
  bidValue: Decimal | null,
): Promise<void> {
  await context.db
    .updateTable('card')
    .set({ bidValue })
    .where('companyId', '=', companyId)
    .where('id', '=', cardId)
    .execute();
  await publishChange(context, {
    scope: { kind: 'company', id: companyId },
    entity: cardEntity,
    rowIds: [cardId],
  });
}
