import { bidItemEntity, bidSheetEntity } from '@tender-finder/domain/bids';
import {
  type BoardPosition,
  buildNewCardFields,
  type Card,
  cardEntity,
  type CardFields,
  createPlacement,
  findCardByTender,
  type FunnelColumn,
  listColumnCards,
  toCardTender,
} from '@tender-finder/domain/funnel';
import type { Tender } from '@tender-finder/domain/tenders';
import { action, makeObservable } from 'mobx';
import type { Replica, SideEffect } from '../sync';

type CardDetails = Partial<
  Pick<CardFields, 'notes' | 'bidValue' | 'assigneeId'>
>;

/** One company's cards. The replica holds the state, so instances are interchangeable. */
export class FunnelStore {
  constructor(private readonly replica: Replica) {
    makeObservable(this, { trackTender: action });
  }

  get cards(): readonly Card[] {
    return this.replica.listRows(cardEntity);
  }

  /** Creates the tender's card unless it has one, writes `details` and returns the card's id. */
  trackTender(tender: Tender, details: CardDetails = {}): string {
    const cardId =
      findCardByTender(this.cards, tender.controlNumber)?.id ??
      this.replica.createRow(
        cardEntity,
        buildNewCardFields(this.cards, tender.controlNumber),
        { derivedFields: { tender: toCardTender(tender) } },
      );
    // A separate update, because a merged create loses its fields.
    this.updateCard(cardId, details);
    return cardId;
  }

  updateCard(cardId: string, details: CardDetails): void {
    this.replica.updateRow(cardEntity, cardId, details);
  }

  /** Returns -1 when the card is not in `column`. */
  getCardIndex(cardId: string, column: FunnelColumn): number {
    return listColumnCards(this.cards, column).findIndex(
      ({ id }) => id === cardId,
    );
  }

  moveCard(cardId: string, position: BoardPosition): void {
    if (this.getCardIndex(cardId, position.column) === position.index) return;
    const otherCards = this.cards.filter(({ id }) => id !== cardId);
    this.replica.updateRow(cardEntity, cardId, {
      placement: createPlacement(otherCards, position),
    });
  }

  deleteCard(cardId: string): void {
    this.replica.deleteRow(cardEntity, cardId, {
      sideEffects: this.listBidDeletions(cardId),
    });
  }

  /** The server deletes a card's bid sheet with it. */
  private listBidDeletions(cardId: string): SideEffect[] {
    const card = this.replica.findRow(cardEntity, cardId);
    return [bidSheetEntity, bidItemEntity].flatMap((entity) =>
      this.replica
        .listRows(entity)
        .filter(({ controlNumber }) => controlNumber === card?.controlNumber)
        .map(({ id }): SideEffect => ({
          op: 'delete',
          entity: entity.name,
          rowId: id,
          fields: {},
        })),
    );
  }
}
