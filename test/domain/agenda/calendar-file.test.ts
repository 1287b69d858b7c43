import { buildCalendarFile, type Deadline } from '@tender-finder/domain/agenda';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../../support/test-clock';

function buildFileLines(overrides: Partial<Deadline> = {}) {
  const deadline: Deadline = {
    key: 'reminder:1',
    kind: 'reminder',
    sourceId: '1',
    title: 'Enviar amostras',
    description: '',
    date: '2027-01-20',
    dueAt: '2027-01-20T12:00:00.000Z',
    controlNumber: null,
    ...overrides,
  };
  return buildCalendarFile([deadline], new Date(TEST_NOW))?.split('\r\n');
}

test('a timed deadline starts at its instant in UTC', () => {
  expect(buildFileLines()).toContain('DTSTART:20270120T120000Z');
});

test('a deadline without a time is an all-day event', () => {
  expect(buildFileLines({ dueAt: null })).toContain(
    'DTSTART;VALUE=DATE:20270120',
  );
});

test('a moved deadline keeps its UID', () => {
  expect(buildFileLines({ dueAt: '2027-02-01T12:00:00.000Z' })).toContain(
    'UID:reminder:1@editalavista',
  );
});

test('a title cannot add a property', () => {
  expect(buildFileLines({ title: 'a, b; c\r\nURL:x' })).toContain(
    'SUMMARY:Lembrete: a\\, b\\; c URL:x',
  );
});

test('long lines are folded after 75 bytes of content', () => {
  const byteCounts = buildFileLines({ title: 'ação '.repeat(60) })!.map(
    (line) => Buffer.byteLength(line.replace(/^ /, '')),
  );

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
});

test('there is no file when every deadline is overdue', () => {
  expect(buildFileLines({ dueAt: '2027-01-01T12:00:00.000Z' })).toBeUndefined();
});
