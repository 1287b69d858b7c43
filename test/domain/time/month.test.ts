import { listMonthWeeks } from '@tender-finder/domain/time';
import { expect, test } from 'vitest';

test('the first week is padded up to the weekday of day 1', () => {
  expect(listMonthWeeks('2027-01-20')[0]).toEqual([
    ...Array(5).fill(null),
    '2027-01-01',
    '2027-01-02',
  ]);
});

test.each([
  ['2026-02-10', 4, 28],
  ['2028-02-10', 5, 29],
  ['2027-01-31', 6, 31],
])('the month of %s has %i weeks and %i days', (date, weekCount, dayCount) => {
  const weeks = listMonthWeeks(date);

  expect(weeks).toHaveLength(weekCount);
  expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
});
