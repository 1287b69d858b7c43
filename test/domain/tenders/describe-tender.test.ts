import {
  describeDeadline,
  filterItems,
  formatTenderValue,
  formatUnit,
  formatUpdateTime,
  moveItemFirst,
} from '@tender-finder/domain/tenders';
import { describe, expect, it } from 'vitest';
import { buildTender, buildTenderItem } from '../../support/builders/tenders';
import { TEST_NOW } from '../../support/test-clock';

const now = new Date(TEST_NOW);

describe('describeDeadline', () => {
  it.each([
    ['2027-01-09T02:30:00Z', 'hoje, 23:30', 'danger'],
    ['2027-01-09T12:00:00Z', 'amanhã, 09:00', 'danger'],
    ['2027-01-14T12:00:00Z', 'em 6 dias', 'warning'],
    ['2027-01-28T12:00:00Z', '28 jan', 'neutral'],
    ['3202-10-01T08:16:00Z', '1 out 3202', 'neutral'],
    [TEST_NOW, 'Encerrada', 'neutral'],
    [null, 'Sem prazo', 'neutral'],
  ])('shows %s as "%s"', (proposalCloseAt, label, tone) => {
    const tender = buildTender({ proposalCloseAt });
    expect(describeDeadline(tender, now)).toEqual({ label, tone });
  });

  it.each([
    ['suspended', 'Suspensa'],
    ['revoked', 'Revogada'],
    ['annulled', 'Anulada'],
    ['withdrawn', 'Retirada do PNCP'],
  ] as const)('shows no countdown for a %s tender', (status, label) => {
    expect(describeDeadline(buildTender({ status }), now).label).toBe(label);
  });
});

it.each([
  ['48500', false, 'R$\u00a048.500,00'],
  [null, true, 'Valor sigiloso'],
  [null, false, 'Valor não informado'],
])(
  'formats the estimate %s (secret: %s)',
  (estimatedValue, isValueSecret, expected) => {
    expect(formatTenderValue({ estimatedValue, isValueSecret })).toBe(expected);
  },
);

it.each([
  ['2027-01-08T12:30:00Z', 'atualizado às 09:30'],
  ['2027-01-08T02:30:00Z', 'atualizado em 7 jan às 23:30'],
])('formats the update time %s', (updatedAt, expected) => {
  expect(formatUpdateTime(updatedAt, now)).toBe(expected);
});

it('filters items by every word, ignoring accents and order', () => {
  const bleach = buildTenderItem({ description: 'ÁGUA SANITÁRIA' });
  const water = buildTenderItem({ description: 'Água mineral' });
  expect(filterItems([bleach, water], 'sanit agua')).toEqual([bleach]);
});

it('moves the item that matched a search to the front', () => {
  const items = [1, 2, 3].map((number) => buildTenderItem({ number }));
  const numbers = moveItemFirst(items, '3').map(({ number }) => number);
  expect(numbers).toEqual([3, 1, 2]);
});

it.each([
  ['Caixa 100,00 UN', 'caixa 100 un'],
  ['Ampola 0,05 ML', 'ampola 0,05 ml'],
])('formats the unit %s as %s', (unit, expected) => {
  expect(formatUnit(unit)).toBe(expected);
});
