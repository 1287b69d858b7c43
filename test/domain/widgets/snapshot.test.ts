import {
  buildWidgetSnapshot,
  getCurrentContent,
  type WidgetData,
  type WidgetName,
  type WidgetNotice,
} from '@tender-finder/domain/widgets';
import { expect, test } from 'vitest';
import { buildWidgetData } from '../../support/builders/widgets';
import { TEST_NOW } from '../../support/test-clock';

function getContent(
  name: WidgetName,
  source: WidgetData | WidgetNotice,
  instant = TEST_NOW,
) {
  return getCurrentContent(
    buildWidgetSnapshot(source, new Date(TEST_NOW)),
    name,
    new Date(instant),
  );
}

test('Prazos shows the next three closings and expiries', () => {
  expect(getContent('Deadlines', buildWidgetData()).rows).toMatchObject([
    { title: 'Detergente', detail: 'hoje, 14:00', isUrgent: true },
    { title: 'Certidão federal', detail: 'vence amanhã', isUrgent: true },
    { title: 'Baldes', detail: '12 jan, 09:00', isUrgent: false },
  ]);
});

test('a past deadline drops off without a new snapshot', () => {
  const { rows } = getContent(
    'Deadlines',
    buildWidgetData(),
    '2027-01-08T17:00:01Z',
  );

  expect(rows.map(({ title }) => title)).toEqual([
    'Certidão federal',
    'Baldes',
    'Vassouras',
  ]);
});

test('"amanhã" becomes "hoje" at midnight in Brasília', () => {
  const { rows } = getContent(
    'Deadlines',
    buildWidgetData(),
    '2027-01-09T03:00:00Z',
  );

  expect(rows[0].detail).toBe('vence hoje');
});

test('a snapshot that was never refreshed ends by saying so', () => {
  expect(
    getContent('Deadlines', buildWidgetData(), '2027-03-01T00:00:00Z').message,
  ).toBe('Abra o app para atualizar.');
});

test('Oportunidades shows the count and the newest hits', () => {
  expect(getContent('Opportunities', buildWidgetData())).toMatchObject({
    summary: '5 novas',
    rows: [{ title: 'Cadeiras giratórias' }],
    path: '/alertas?empresa=company',
  });
});

test('with the lock on, the snapshot holds dates and counts but no title', () => {
  const json = JSON.stringify(
    buildWidgetSnapshot(
      buildWidgetData({ isLocked: true }),
      new Date(TEST_NOW),
    ),
  );

  expect(json).toMatch(/hoje, 14:00.*5 novas/);
  expect(json).not.toMatch(/detergente|certidão|cadeiras/i);
});

test('an empty Prazos says how to add a deadline', () => {
  expect(
    getContent('Deadlines', buildWidgetData({ deadlines: [] })),
  ).toMatchObject({
    rows: [],
    message: expect.stringContaining('Acompanhe uma licitação'),
  });
});
