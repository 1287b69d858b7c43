import type { ReminderFields } from '@tender-finder/domain/agenda';

/** Due on 20 January 2027 at 09:00 in Brasília. */
export function buildReminderFields(
  overrides: Partial<ReminderFields> = {},
): ReminderFields {
  return {
    title: 'Enviar amostras',
    dueAt: '2027-01-20T12:00:00.000Z',
    linkedControlNumber: null,
    done: false,
    ...overrides,
  };
}
