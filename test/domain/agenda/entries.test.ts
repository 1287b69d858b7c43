import {
  type AgendaSources,
  buildAgendaEntries,
  describeEntry,
  isOverdue,
} from '@tender-finder/domain/agenda';
import { describe, expect, test } from 'vitest';
import { buildReminderFields } from '../../support/builders/agenda';
import { buildCard } from '../../support/builders/funnel';
import { TEST_NOW } from '../../support/test-clock';

const NOW = new Date(TEST_NOW);

function buildEntries(
  sources: Partial<AgendaSources>,
  leadDays: number[] = [],
) {
  return buildAgendaEntries(
    { cards: [], documents: [], reminders: [], ...sources },
    leadDays,
    NOW,
  );
}

function describeEntries(sources: Partial<AgendaSources>, leadDays?: number[]) {
  return buildEntries(sources, leadDays).map(
    (entry) => `${entry.date} ${describeEntry(entry, NOW)}`,
  );
}

function buildCertificate(expiresAt: string | null) {
  return {
    id: `document-${expiresAt}`,
    type: 'cndt',
    title: 'CNDT',
    issuer: 'TST',
    expiresAt,
  } as const;
}

function buildReminder(overrides = {}) {
  return { id: 'reminder-id', ...buildReminderFields(overrides) };
}

describe('tracked tenders', () => {
  test('an open tender has its closing, lead days and challenge date', () => {
    expect(describeEntries({ cards: [buildCard()] }, [7, 1])).toEqual([
      '2027-01-15 Propostas encerram em 7 dias (22 jan às 09:00)',
      '2027-01-18 Último dia para impugnar',
      '2027-01-21 Propostas encerram em 1 dia (22 jan às 09:00)',
      '2027-01-22 Propostas encerram às 09:00',
    ]);
  });

  test('a late closing stays on its Brasília day', () => {
    const card = buildCard({ proposalCloseAt: '2027-01-09T02:59:00.000Z' });

    expect(describeEntries({ cards: [card] })).toEqual([
      '2027-01-08 Propostas encerram às 23:59',
    ]);
  });

  test.each([
    ['suspended', buildCard({ status: 'suspended' })],
    ['closed', buildCard({ proposalCloseAt: TEST_NOW })],
    ['dropped', buildCard({}, { column: 'dropped' })],
  ])('a %s tender has no entry', (_case, card) => {
    expect(buildEntries({ cards: [card] }, [7, 1])).toEqual([]);
  });
});

describe('documents', () => {
  test('an expiry has an entry on each lead day', () => {
    expect(
      describeEntries({ documents: [buildCertificate('2027-01-18')] }, [7, 1]),
    ).toEqual([
      '2027-01-11 Documento vence em 7 dias (18 jan)',
      '2027-01-17 Documento vence em 1 dia (18 jan)',
      '2027-01-18 Documento vence',
    ]);
  });

  test('lead days that have passed or repeat add nothing', () => {
    const entries = buildEntries(
      { documents: [buildCertificate('2027-01-09')] },
      [7, 1, 1, 0],
    );

    expect(entries.map(({ daysBefore }) => daysBefore)).toEqual([1, 0]);
  });

  test('a document is not overdue on its last day', () => {
    const [entry] = buildEntries({
      documents: [buildCertificate('2027-01-08')],
    });

    expect(isOverdue(entry!.deadline, NOW)).toBe(false);
  });

  test('an expired document stays for 30 days', () => {
    const documents = [
      buildCertificate('2026-12-09'),
      buildCertificate('2026-12-08'),
    ];

    expect(describeEntries({ documents })).toEqual([
      '2026-12-09 Venceu em 9 dez 2026',
    ]);
  });

  test('an expired document leaves once a valid copy is in the vault', () => {
    const documents = [
      buildCertificate('2027-01-05'),
      buildCertificate('2027-07-01'),
    ];

    expect(describeEntries({ documents })).toEqual([
      '2027-07-01 Documento vence',
    ]);
  });

  test('a document that never expires has no entry', () => {
    expect(buildEntries({ documents: [buildCertificate(null)] })).toEqual([]);
  });
});

describe('reminders', () => {
  test('a missed reminder stays as overdue', () => {
    const reminders = [buildReminder({ dueAt: '2027-01-08T12:00:00.000Z' })];

    expect(describeEntries({ reminders })).toEqual([
      '2027-01-08 Era para 8 jan às 09:00',
    ]);
  });

  test('a done reminder has no entry', () => {
    expect(
      buildEntries({ reminders: [buildReminder({ done: true })] }),
    ).toEqual([]);
  });
});

describe('entry keys', () => {
  const listKeys = (overrides = {}) =>
    buildEntries({ reminders: [buildReminder(overrides)] }, [1]).map(
      ({ key }) => key,
    );

  test('survive a new title and another spelling of the same instant', () => {
    expect(listKeys({ title: 'Outro', dueAt: '2027-01-20T12:00:00Z' })).toEqual(
      listKeys(),
    );
  });

  test('differ by lead day and due time', () => {
    const keys = [
      ...listKeys(),
      ...listKeys({ dueAt: '2027-01-20T13:00:00.000Z' }),
    ];

    expect(new Set(keys).size).toBe(4);
  });
});
