import {
  type ChangeEvent,
  describeChange,
  findMainChange,
  type WatchedChange,
} from '@tender-finder/domain/change-watch';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../../support/test-clock';

const POSTPONEMENT: WatchedChange = {
  kind: 'closing',
  before: '2027-01-14T12:00:00Z',
  after: '2027-01-21T12:00:00Z',
};
const ATTACHMENT: WatchedChange = {
  kind: 'attachments',
  firstTitle: 'Aviso.pdf',
  count: 1,
};

function buildEvent(detectedAt: string, change: WatchedChange): ChangeEvent {
  return { id: detectedAt, detectedAt, changes: [change] };
}

test.each([
  ['2027-01-14T12:00:00Z', '2027-01-21T12:00:00Z', 'Adiada de 14 para 21 jan'],
  [
    '2027-01-28T12:00:00Z',
    '2027-02-04T12:00:00Z',
    'Adiada de 28 jan para 4 fev',
  ],
  [
    '2027-01-14T12:00:00Z',
    '2028-01-14T12:00:00Z',
    'Adiada de 14 jan para 14 jan 2028',
  ],
  [
    '2027-01-14T12:00:00Z',
    '2027-01-15T02:00:00Z',
    'Adiada de 09:00 para 23:00',
  ],
  [
    '2027-01-21T12:00:00Z',
    '2027-01-14T12:00:00Z',
    'Antecipada de 21 para 14 jan',
  ],
  ['2027-01-21T12:00:00Z', null, 'Prazo retirado'],
  [null, '2027-01-21T12:00:00Z', 'Prazo definido'],
])('a closing moved from %s to %s reads "%s"', (before, after, headline) => {
  expect(
    describeChange({ kind: 'closing', before, after }, new Date(TEST_NOW))
      .headline,
  ).toBe(headline);
});

test.each([
  ['minutes', '2027-01-08T15:10:00Z', POSTPONEMENT],
  ['days', '2027-01-11T15:00:00Z', ATTACHMENT],
])(
  'picks the main change when an attachment follows a postponement by %s',
  (_gap, attachedAt, expectedChange) => {
    expect(
      findMainChange([
        buildEvent(attachedAt, ATTACHMENT),
        buildEvent(TEST_NOW, POSTPONEMENT),
      ]),
    ).toBe(expectedChange);
  },
);
