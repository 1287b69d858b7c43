import {
  findChallengeDates,
  findChallengeDeadline,
} from '@tender-finder/domain/agenda';
import {
  addDays,
  fromBrasiliaTime,
  getDateParts,
} from '@tender-finder/domain/time';
import { describe, expect, test } from 'vitest';
import {
  isBusinessDay,
  isCertainBusinessDay,
} from '../../../domain/agenda/business-days';
import { buildTender } from '../../support/builders/tenders';

const WEEKDAYS_OF_2027 = Array.from({ length: 365 }, (_, index) =>
  addDays('2027-01-01', index),
).filter((date) => ![0, 6].includes(getDateParts(date).weekday));

function buildTenderClosingOn(date: string, time = '09:00') {
  return buildTender({
    proposalCloseAt: fromBrasiliaTime(date, time).toISOString(),
  });
}

function formatDays(dates: string[]) {
  return dates.map((date) => date.slice(5)).join(' ');
}

describe('business days', () => {
  test('the holidays on weekdays of 2027', () => {
    expect(
      formatDays(WEEKDAYS_OF_2027.filter((date) => !isBusinessDay(date))),
    ).toBe('01-01 02-08 02-09 03-26 04-21 05-27 09-07 10-12 11-02 11-15');
  });

  test('the doubtful days of 2027', () => {
    const dates = WEEKDAYS_OF_2027.filter(
      (date) => isBusinessDay(date) && !isCertainBusinessDay(date),
    );

    expect(formatDays(dates)).toBe(
      '02-10 03-25 05-28 09-06 10-11 10-28 11-01 12-24 12-31',
    );
  });

  test.each([
    '2025-04-18',
    '2026-04-03',
    '2028-04-14',
    '2029-03-30',
    '2035-03-23',
    '2038-04-23',
    '2049-04-16',
    '2076-04-17',
  ])('Good Friday %s is a holiday', (date) => {
    expect(isBusinessDay(date)).toBe(false);
  });
});

describe('findChallengeDates', () => {
  test.each([
    ['a plain Monday', '2027-01-18', '2027-01-13', '2027-01-12'],
    ['Carnival', '2027-02-11', '2027-02-04', '2027-02-02'],
    ['Ash Wednesday', '2027-02-15', '2027-02-10', '2027-02-04'],
    ['Good Friday', '2027-03-29', '2027-03-23', '2027-03-19'],
    ['Tiradentes', '2027-04-23', '2027-04-19', '2027-04-16'],
    ['Corpus Christi', '2027-05-31', '2027-05-25', '2027-05-21'],
  ])('counts back around %s', (_case, closingDate, usualDate, safeDate) => {
    expect(findChallengeDates(buildTenderClosingOn(closingDate))).toEqual({
      usualDate,
      safeDate,
    });
  });

  test('counts from the closing day in Brasília', () => {
    expect(
      findChallengeDates(buildTenderClosingOn('2027-01-18', '23:59'))?.safeDate,
    ).toBe('2027-01-12');
  });

  test.each([
    ['a dispensa', { modalityCode: 8 }],
    ['a state-owned buyer', { legalBasis: 'Lei 13.303/2016, Art. 32, IV' }],
    ['a suspended tender', { status: 'suspended' }],
    ['a tender without a closing time', { proposalCloseAt: null }],
  ] as const)('gives no date for %s', (_case, overrides) => {
    expect(findChallengeDates(buildTender(overrides))).toBeUndefined();
  });
});

test.each([
  ['2027-01-12', '2027-01-12'],
  ['2027-01-13', '2027-01-13'],
  ['2027-01-14', undefined],
])('on %s the announced challenge deadline is %s', (today, expected) => {
  expect(
    findChallengeDeadline(buildTenderClosingOn('2027-01-18'), today)?.date,
  ).toBe(expected);
});
