import { z } from 'zod';
import { defineEntity } from '../sync';
import { controlNumberSchema } from '../tenders';
import { CHECKLIST_ITEMS } from './checklist-items';

const checklistSwitchSchema = z.object({
  /** Null for the company's own setting, which a tender's switch overrides. */
  controlNumber: controlNumberSchema.nullable(),
  itemId: z.enum(CHECKLIST_ITEMS.map((item) => item.id)),
  isRequired: z.boolean(),
});
export type ChecklistSwitch = z.infer<typeof checklistSwitchSchema>;

/** One row per item, so that teammates who switch different items never conflict. */
export const checklistSwitchEntity = defineEntity({
  name: 'checklistSwitch',
  scopeKind: 'company',
  fieldsSchema: checklistSwitchSchema,
  immutableFields: ['controlNumber', 'itemId'],
  label: 'Item do checklist',
  duplicateMessage: 'Este item do checklist já foi alterado em outro aparelho.',
  fieldLabels: {
    controlNumber: 'licitação',
    itemId: 'item',
    isRequired: 'exigência',
  },
});
