import {
  bidItemEntity,
  bidResultEntity,
  bidSheetEntity,
} from '@tender-finder/domain/bids';
import type { Entity } from '@tender-finder/domain/sync';
import {
  createTableHandler,
  type EntityHandler,
  type WriteContext,
} from '../sync';
import { findPricedCard, findRowId, getBidKey } from './queries';
import { refreshResult } from './refresh-result';
import { refreshTotal } from './refresh-total';

/** A write of only these fields changes no price. */
const UNPRICED_FIELDS = new Set([
  'controlNumber',
  'itemNumber',
  'brand',
  'terms',
  'validityDays',
]);

/**
 * A table handler that reprices the card after each write. Only the server sees
 * every teammate's lines, so only its total is right. Rows are deleted with their card.
 */
function createRepricingHandler<E extends Entity>(
  entity: E,
  table: 'bidSheet' | 'bidItem',
  jsonFields?: string[],
): EntityHandler<E> {
  const rows = createTableHandler(entity, table, jsonFields);

  async function repriceCard(
    context: WriteContext,
    rowId: string,
    writtenFields: string[],
  ): Promise<void> {
    if (writtenFields.every((name) => UNPRICED_FIELDS.has(name))) return;
    const { db, scope } = context;
    const card = await findPricedCard(
      db,
      await getBidKey(db, table, scope.id, rowId),
    );
    if (!card) return;
    await refreshTotal(context, card);
    await refreshResult(context, card);
  }

  return {
    entity,
    read: rows.read,
    async create(context, rowId, fields) {
      await rows.create(context, rowId, fields);
      const filledFields = Object.keys(fields).filter(
        (name) => fields[name] !== null,
      );
      await repriceCard(context, rowId, filledFields);
    },
    async update(context, rowId, fields) {
      await rows.update(context, rowId, fields);
      await repriceCard(context, rowId, Object.keys(fields));
    },
  };
}

const sheetHandler: EntityHandler<typeof bidSheetEntity> = {
  ...createRepricingHandler(bidSheetEntity, 'bidSheet', ['chosenItems']),
  findDuplicate: ({ db, scope }, { controlNumber }) =>
    findRowId(db, 'bidSheet', { companyId: scope.id, controlNumber }),
  async findRefusal({ db, scope }, { fields: { controlNumber } }) {
    if (!controlNumber) return undefined;
    const cardId = await findRowId(db, 'card', {
      companyId: scope.id,
      controlNumber,
    });
    return cardId ? undefined : 'gone';
  },
};

const itemHandler: EntityHandler<typeof bidItemEntity> = {
  ...createRepricingHandler(bidItemEntity, 'bidItem'),
  async findDuplicate({ db, scope }, { controlNumber, itemNumber }) {
    const item = await db
      .selectFrom('bidItem')
      .select('id')
      .where((eb) => eb.and({ companyId: scope.id, controlNumber, itemNumber }))
      .executeTakeFirst();
    return item?.id;
  },
  async findRefusal({ db, scope }, { fields: { controlNumber } }) {
    if (!controlNumber) return undefined;
    const sheetId = await findRowId(db, 'bidSheet', {
      companyId: scope.id,
      controlNumber,
    });
    return sheetId ? undefined : 'gone';
  },
};

const resultHandler: EntityHandler<typeof bidResultEntity> = {
  entity: bidResultEntity,
  read: createTableHandler(bidResultEntity, 'bidResult').read,
};

export const bidHandlers: EntityHandler[] = [
  sheetHandler,
  itemHandler,
  resultHandler,
];
