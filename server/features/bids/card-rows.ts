import {
  bidItemEntity,
  bidResultEntity,
  bidSheetEntity,
} from '@tender-finder/domain/bids';
import type { cardEntity } from '@tender-finder/domain/funnel';
import type { Entity } from '@tender-finder/domain/sync';
import { type EntityHandler, publishChange, type WriteContext } from '../sync';
import { findPricedCard, getBidKey } from './queries';
import { refreshResult } from './refresh-result';

type CardHandler = EntityHandler<typeof cardEntity>;

async function publishDeletion(
  context: WriteContext,
  entity: Entity,
  rows: { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const rowIds = rows.map(({ id }) => id);
  await publishChange(context, {
    scope: context.scope,
    entity,
    rowIds,
    isDeleted: true,
  });
}

/** The foreign keys would delete these rows too, but devices need their tombstones. */
async function deleteBidRows(
  context: WriteContext,
  cardId: string,
): Promise<void> {
  const { db, scope } = context;
  const key = await getBidKey(db, 'card', scope.id, cardId);
  for (const entity of [bidItemEntity, bidSheetEntity]) {
    const rows = await db
      .deleteFrom(entity.name)
      .where((eb) => eb.and(key))
      .returning('id')
      .execute();
    await publishDeletion(context, entity, rows);
  }
  const results = await db
    .deleteFrom('bidResult')
    .where((eb) => eb.and({ companyId: scope.id, id: cardId }))
    .returning('id')
    .execute();
  await publishDeletion(context, bidResultEntity, results);
}

/** Gives a new card the results that are already published, and deletes a card's bid with it. */
export function attachBidRows(cardHandler: CardHandler): CardHandler {
  return {
    ...cardHandler,
    async create(context, cardId, fields) {
      await cardHandler.create?.(context, cardId, fields);
      const card = await findPricedCard(context.db, {
        companyId: context.scope.id,
        controlNumber: fields.controlNumber,
      });
      if (card) await refreshResult(context, card);
    },
    async delete(context, cardId) {
      await deleteBidRows(context, cardId);
      await cardHandler.delete?.(context, cardId);
    },
  };
}
