import {
  cardEntity,
  type CardFields,
  type CardTender,
  toCardTender,
} from '@tender-finder/domain/funnel';
import type { Database } from '../../platform/database';
import { listTendersByControlNumber } from '../tenders';

export type StoredCard = CardFields & { id: string; tender: CardTender };

export type TrackingCard = Omit<CardFields, 'notes'> & {
  id: string;
  companyId: string;
};

const FIELD_COLUMNS = cardEntity.fieldsSchema.keyof().options;

/** The company's cards as devices see them: all, or those in `cardIds`. */
export async function listCompanyCards(
  db: Database,
  companyId: string,
  cardIds?: string[],
): Promise<StoredCard[]> {
  let query = db
    .selectFrom('card')
    .select(['id', ...FIELD_COLUMNS])
    .where('companyId', '=', companyId);
  if (cardIds)
    query = query.where((eb) => eb('id', '=', eb.fn.any(eb.val(cardIds))));
  const cards = await query.execute();

  const cardsByTender = new Map(
    cards.map((card) => [card.controlNumber, card]),
  );
  const tenders = await listTendersByControlNumber(db, [
    ...cardsByTender.keys(),
  ]);
  return tenders.flatMap((tender) => {
    const card = cardsByTender.get(tender.controlNumber);
    return card ? { ...card, tender: toCardTender(tender) } : [];
  });
}

/** Every company's cards for these tenders, in the order in which scopes are locked. */
export function listTrackingCards(
  db: Database,
  controlNumbers: string[],
): Promise<TrackingCard[]> {
  return db
    .selectFrom('card')
    .select([
      'id',
      'companyId',
      'controlNumber',
      'placement',
      'bidValue',
      'assigneeId',
    ])
    .where((eb) => eb('controlNumber', '=', eb.fn.any(eb.val(controlNumbers))))
    .orderBy('companyId')
    .execute();
}

/** The tenders that at least one company tracks. */
export async function listTrackedTenderIds(db: Database): Promise<number[]> {
  const tenders = await db
    .selectFrom('tender')
    .select('id')
    .where('controlNumber', 'in', db.selectFrom('card').select('controlNumber'))
    .execute();
  return tenders.map(({ id }) => id);
}
