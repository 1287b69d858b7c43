import { hasLockTimedOut } from '@tender-finder/domain/settings';
import { expect, test } from 'vitest';

const START = { wallMs: 0, monotonicMs: 0 };

test.each([
  {
    absence: 'just under five minutes',
    wallMs: 299_999,
    monotonicMs: 299_999,
    expected: false,
  },
  {
    absence: 'five minutes',
    wallMs: 300_000,
    monotonicMs: 300_000,
    expected: true,
  },
  {
    absence: 'a minute of device sleep',
    wallMs: 60_000,
    monotonicMs: 1000,
    expected: false,
  },
  {
    absence: 'an hour of device sleep',
    wallMs: 3_600_000,
    monotonicMs: 1000,
    expected: true,
  },
  {
    absence: 'an hour, with the clock set back to one minute',
    wallMs: 60_000,
    monotonicMs: 3_600_000,
    expected: true,
  },
  {
    absence: 'device sleep, with the clock set back before the start',
    wallMs: -60_000,
    monotonicMs: 1000,
    expected: true,
  },
  {
    absence: 'a minute, with a small clock correction',
    wallMs: 58_000,
    monotonicMs: 60_000,
    expected: false,
  },
])('$absence locks: $expected', ({ wallMs, monotonicMs, expected }) => {
  expect(hasLockTimedOut(START, { wallMs, monotonicMs })).toBe(expected);
});
