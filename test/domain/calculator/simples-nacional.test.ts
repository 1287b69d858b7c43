import {
  calculateSimplesRate,
  listSimplesCaveats,
  SIMPLES_ANNEXES,
  simplesInputSchema,
} from '@tender-finder/domain/calculator';
import { expect, test } from 'vitest';

test.each([
  ['I', '300000', '5.32'],
  ['III', '500000', '9.972'],
  ['IV', '1000000', '10.022'],
  ['V', '0', '15.5'],
  ['I', '3600000', '11.875'],
  ['I', '4800000', '11.025'],
] as const)(
  'annex %s at a revenue of %s pays %s percent',
  (annex, revenue, expected) => {
    expect(calculateSimplesRate({ annex, revenue })).toBe(expected);
  },
);

// The deductions are designed for this, so a mistyped figure shows as a jump.
test.each(SIMPLES_ANNEXES)(
  'the rate of annex %s is continuous across its first five brackets',
  (annex) => {
    for (const ceiling of ['180000', '360000', '720000', '1800000']) {
      expect(calculateSimplesRate({ annex, revenue: `${ceiling}.01` })).toBe(
        calculateSimplesRate({ annex, revenue: ceiling }),
      );
    }
  },
);

test('a revenue above the last bracket is rejected', () => {
  expect(
    simplesInputSchema.safeParse({ annex: 'I', revenue: '4.800.000,01' })
      .success,
  ).toBe(false);
});

test('the last bracket warns of the taxes that it leaves out', () => {
  expect(listSimplesCaveats({ annex: 'I', revenue: '4000000' })).toEqual([
    expect.stringContaining('ICMS, ISS e IBS'),
  ]);
});
