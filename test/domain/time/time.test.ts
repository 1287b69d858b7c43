import {
  addMonths,
  formatDateTime,
  fromBrasiliaTime,
  parseDate,
  parseTime,
} from '@tender-finder/domain/time';
import { expect, test } from 'vitest';

test.each([
  '7/1/27',
  '07/01/2027',
  '7-1-2027',
  '07.01.27',
  '07012027',
  '2027-01-07',
  ' 7 de Janeiro de 2027 ',
  '7/jan/27',
])('reads "%s" as 7 January 2027', (text) => {
  expect(parseDate(text)).toBe('2027-01-07');
});

test('reads an ordinal first day', () => {
  expect(parseDate('1º de março de 2027')).toBe('2027-03-01');
});

test.each(['', '31/02/2027', '1/13/2027', '7/1', '7/1/0000', 'amanhã'])(
  'refuses "%s" as a date',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);

test.each([
  ['9', '09:00'],
  ['9h', '09:00'],
  ['9H30', '09:30'],
  ['0930', '09:30'],
  ['24:00', null],
])('reads the time "%s" as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test('a Brasília time is three hours behind UTC', () => {
  expect(fromBrasiliaTime('2026-08-12', '14:00').toISOString()).toBe(
    '2026-08-12T17:00:00.000Z',
  );
});

test('an instant after midnight UTC falls on the previous day in Brasília', () => {
  expect(formatDateTime('2027-01-08T02:30:00Z')).toBe('07/01/2027 às 23:30');
});

test('adding months clamps to the end of a shorter month', () => {
  expect(addMonths('2026-08-31', 6)).toBe('2027-02-28');
});
