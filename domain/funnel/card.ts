import { z } from 'zod';
import { decimalSchema } from '../numbers';
import { defineEntity, type Fields, type Row } from '../sync';
import { controlNumberSchema } from '../tenders';
import { createTextSchema } from '../text';
import { cardTenderSchema } from './card-tender';
import { funnelColumnSchema, getColumnResult } from './columns';
import { rankSchema } from './rank';

const MAX_NOTES_LENGTH = 10_000;

const placementSchema = z.object({
  column: funnelColumnSchema,
  rank: rankSchema,
});
export type Placement = z.infer<typeof placementSchema>;

/** A tender that a company tracks. */
export const cardEntity = defineEntity({
  name: 'card',
  scopeKind: 'company',
  fieldsSchema: z.object({
    controlNumber: controlNumberSchema,
    /** One field, so that concurrent moves never mix a column with another's rank. */
    placement: placementSchema,
    notes: createTextSchema(MAX_NOTES_LENGTH),
    bidValue: decimalSchema.nullable(),
    assigneeId: z.uuid().nullable(),
  }),
  immutableFields: ['controlNumber'],
  derivedSchema: z.object({ tender: cardTenderSchema }),
  label: 'Cartão do funil',
  fieldLabels: {
    controlNumber: 'licitação',
    placement: 'etapa',
    notes: 'anotações',
    bidValue: 'valor da proposta',
    assigneeId: 'responsável',
  },
  typedFields: ['controlNumber', 'notes', 'bidValue'],
  duplicateMessage: 'Licitação já acompanhada',
});

export type Card = Row<typeof cardEntity>;
export type CardFields = Fields<typeof cardEntity>;

/** The card has no result yet, so its deadlines and documents still matter. */
export function isCardActive({ placement }: Pick<Card, 'placement'>): boolean {
  return getColumnResult(placement.column) === 'pending';
}

export function findCardByTender(
  cards: readonly Card[],
  controlNumber: string,
): Card | undefined {
  return cards.find((card) => card.controlNumber === controlNumber);
}
