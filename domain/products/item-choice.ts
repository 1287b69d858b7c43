import { z } from 'zod';
import { defineEntity, type Fields } from '../sync';
import { controlNumberSchema } from '../tenders';

/** The user's correction of one item's automatic match. */
export const itemChoiceEntity = defineEntity({
  name: 'itemChoice',
  scopeKind: 'company',
  fieldsSchema: z.object({
    controlNumber: controlNumberSchema,
    itemNumber: z.int32(),
    isOwn: z.boolean(),
    /** Null for a dismissed item, and for an own item with no listed product. */
    productId: z.uuid().nullable(),
  }),
  immutableFields: ['controlNumber', 'itemNumber'],
  label: 'Produto de um item',
  duplicateMessage: 'Este item já foi alterado em outro aparelho.',
  fieldLabels: {
    controlNumber: 'licitação',
    itemNumber: 'item',
    isOwn: 'item seu',
    productId: 'produto',
  },
});

export type ItemChoice = Fields<typeof itemChoiceEntity>;

export function findItemChoice<Choice extends ItemChoice>(
  choices: readonly Choice[],
  {
    controlNumber,
    itemNumber,
  }: Pick<ItemChoice, 'controlNumber' | 'itemNumber'>,
): Choice | undefined {
  return choices.find(
    (choice) =>
      choice.controlNumber === controlNumber &&
      choice.itemNumber === itemNumber,
  );
}
