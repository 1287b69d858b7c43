import { z } from 'zod';
import { defineEntity, type Fields, type Row } from '../sync';
import { controlNumberSchema } from '../tenders';
import { createTextSchema } from '../text';
import {
  dateInputSchema,
  fromBrasiliaTime,
  instantSchema,
  parseTime,
} from '../time';

/** Done reminders are deleted this long after they were due. */
export const DONE_REMINDER_RETENTION_DAYS = 180;

const titleSchema = createTextSchema(200).min(1, 'Escreva o que lembrar');

export const reminderEntity = defineEntity({
  name: 'reminder',
  scopeKind: 'company',
  fieldsSchema: z.object({
    title: titleSchema,
    dueAt: instantSchema,
    linkedControlNumber: controlNumberSchema.nullable(),
    done: z.boolean(),
  }),
  label: 'Lembrete',
  fieldLabels: {
    title: 'título',
    dueAt: 'data e hora',
    linkedControlNumber: 'licitação',
    done: 'concluído',
  },
  typedFields: ['title'],
});

export type Reminder = Row<typeof reminderEntity>;
export type ReminderFields = Fields<typeof reminderEntity>;

/** The reminder's form. Its date and time are read in Brasília. */
export const reminderInputSchema = z
  .object({
    title: titleSchema,
    date: dateInputSchema.refine(
      (date) => date.startsWith('20'),
      'Confira o ano',
    ),
    time: z
      .string()
      .transform(parseTime)
      .pipe(z.string('Digite a hora, como 14:30')),
    linkedControlNumber: controlNumberSchema.nullable(),
  })
  .transform(({ date, time, ...fields }) => ({
    ...fields,
    dueAt: fromBrasiliaTime(date, time).toISOString(),
  }));
