import type { AgendaSources } from '@tender-finder/domain/agenda';
import {
  MAX_NOTICE_ID_LENGTH,
  planReminders,
} from '@tender-finder/domain/notifications';
import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
} from '@tender-finder/domain/settings';
import type { Tender } from '@tender-finder/domain/tenders';
import {
  fromBrasiliaTime,
  MINUTE_MS,
  toBrasiliaDateTime,
} from '@tender-finder/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildReminderFields } from '../../support/builders/agenda';
import { buildCard } from '../../support/builders/funnel';
import { buildTender } from '../../support/builders/tenders';
import { buildDocumentFields } from '../../support/builders/vault';

const ROW_ID = '00000000-0000-4000-8000-000000000009';
const CONTROL_NUMBER = '11222333000181-1-000001/2027';

/** `20 09:00` is 20 January 2027 at 09:00 in Brasília. */
function parseJanuaryTime(text: string) {
  return fromBrasiliaTime(`2027-01-${text.slice(0, 2)}`, text.slice(3));
}

function buildClosing(time: string, overrides: Partial<Tender> = {}) {
  const tender = buildTender({
    controlNumber: CONTROL_NUMBER,
    proposalCloseAt: parseJanuaryTime(time).toISOString(),
    ...overrides,
  });
  return { cards: [{ ...buildCard(tender), id: ROW_ID }] };
}

const EXPIRY = {
  documents: [
    { id: ROW_ID, ...buildDocumentFields({ expiresAt: '2027-01-20' }) },
  ],
};
const OWN_REMINDER = { reminders: [{ id: ROW_ID, ...buildReminderFields() }] };

interface PlanOptions extends Partial<UserSettings> {
  now?: Date;
  handledIds?: string[];
  companyName?: string;
}

function listReminders(
  sources: Partial<AgendaSources>,
  {
    now = parseJanuaryTime('08 12:00'),
    handledIds = [],
    companyName,
    ...settings
  }: PlanOptions = {},
) {
  return planReminders(
    {
      companyId: 'company-1',
      companyName,
      handledIds,
      sources: { cards: [], documents: [], reminders: [], ...sources },
      settings: { ...DEFAULT_USER_SETTINGS, ...settings },
    },
    now,
  );
}

function formatReminders(
  sources: Partial<AgendaSources>,
  options?: PlanOptions,
) {
  return listReminders(sources, options).map(
    ({ fireAt, title }) =>
      `${toBrasiliaDateTime(fireAt).slice(8, 16).replace('T', ' ')} ${title}`,
  );
}

test('a closing is reminded on the morning of each lead day', () => {
  expect(
    formatReminders(buildClosing('20 09:00'), {
      reminderLeadDays: [7, 1, 1, 0],
    }),
  ).toEqual([
    '13 08:00 Propostas encerram em 7 dias (20 jan)',
    '19 08:00 Propostas encerram amanhã às 09:00',
    '20 08:00 Propostas encerram hoje às 09:00',
  ]);
});

test('an expiry is reminded only on the lead days', () => {
  expect(formatReminders(EXPIRY)).toEqual([
    '13 08:00 Documento vence em 7 dias (20 jan)',
    '19 08:00 Documento vence amanhã',
  ]);
});

test("the user's own reminder also fires at its time", () => {
  expect(formatReminders(OWN_REMINDER, { reminderLeadDays: [1] })).toEqual([
    '19 08:00 Lembrete amanhã às 09:00',
    '20 09:00 Lembrete hoje às 09:00',
  ]);
});

test.each([
  ['19 15:00', '20 09:00', '20 08:00 Propostas encerram hoje às 09:00'],
  ['19 15:00', '20 08:00', '19 18:00 Propostas encerram amanhã às 08:00'],
  ['19 15:00', '20 00:00', '19 18:00 Propostas encerram amanhã às 00:00'],
  ['19 23:00', '20 08:00', '19 23:00 Propostas encerram amanhã às 08:00'],
  ['20 02:00', '20 17:00', '20 08:00 Propostas encerram hoje às 17:00'],
  ['20 12:00', '20 17:00', '20 12:00 Propostas encerram hoje às 17:00'],
])(
  'at %s, a closing at %s that is nearer than every lead day gets one reminder',
  (now, closing, expected) => {
    expect(
      formatReminders(buildClosing(closing), { now: parseJanuaryTime(now) }),
    ).toEqual([expected]);
  },
);

test('a deadline that has been reminded gets no extra reminder', () => {
  const handledIds = listReminders(EXPIRY).map(({ id }) => id);
  expect(
    listReminders(EXPIRY, { handledIds, now: parseJanuaryTime('19 15:00') }),
  ).toEqual([]);
});

test('a moved deadline gets new reminders', () => {
  const handledIds = listReminders(buildClosing('20 09:00')).map(
    ({ id }) => id,
  );
  expect(listReminders(buildClosing('20 14:00'), { handledIds })).toHaveLength(
    2,
  );
});

test('a suspended tender has no reminder', () => {
  expect(
    listReminders(buildClosing('20 09:00', { status: 'suspended' })),
  ).toEqual([]);
});

test('an overdue deadline has no reminder', () => {
  expect(
    listReminders(
      { ...EXPIRY, ...OWN_REMINDER },
      { now: parseJanuaryTime('21 00:00') },
    ),
  ).toEqual([]);
});

test('a kind that is switched off has no reminder', () => {
  const notifPrefs = { alerts: true, deadlines: false, documents: true };
  const reminders = listReminders(
    { ...buildClosing('20 09:00'), ...EXPIRY, ...OWN_REMINDER },
    { notifPrefs },
  );
  expect(reminders.map(({ kind }) => kind)).toEqual(['documents', 'documents']);
});

test.each([
  [
    '/licitacao/11222333000181-1-000001%2F2027?empresa=company-1',
    buildClosing('20 09:00'),
  ],
  [`/cofre/documento/${ROW_ID}?empresa=company-1`, EXPIRY],
  [`/agenda/lembrete?reminderId=${ROW_ID}&empresa=company-1`, OWN_REMINDER],
])('a reminder links to %s', (expected, sources) => {
  expect(listReminders(sources)[0]?.link).toBe(expected);
});

test('a user with several companies is told which one', () => {
  expect(
    listReminders(OWN_REMINDER, { companyName: 'Filial Ltda' })[0]?.body,
  ).toBe('Enviar amostras\nFilial Ltda');
});

test('the longest id fits an APNs collapse id', () => {
  const lengths = listReminders(OWN_REMINDER).map(({ id }) => id.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_NOTICE_ID_LENGTH);
});

test('every open closing gets at least one reminder, and all before it closes', () => {
  const minutes = fc.integer({ min: 1, max: 4000 });
  fc.assert(
    fc.property(
      minutes,
      minutes,
      fc.array(fc.nat(4)),
      (startMinutes, remainingMinutes, reminderLeadDays) => {
        const now = new Date(
          parseJanuaryTime('08 00:00').getTime() + startMinutes * MINUTE_MS,
        );
        const proposalCloseAt = new Date(
          now.getTime() + remainingMinutes * MINUTE_MS,
        ).toISOString();
        const reminders = listReminders(
          buildClosing('20 09:00', { proposalCloseAt }),
          { now, reminderLeadDays },
        );
        expect(reminders).not.toEqual([]);
        expect(
          reminders.filter(({ fireAt }) => fireAt >= proposalCloseAt),
        ).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
