import {
  formatCompactMoney,
  formatDecimalInput,
  formatMoney,
  formatUnitPrice,
  parseDecimal,
  valueRangeInputSchema,
} from '@tender-finder/domain/numbers';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['1.234,56', '1234.56'],
  ['1234.56', '1234.56'],
  ['1234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1 234,56', '1234.56'],
  ['R$ 50.000', '50000'],
  ['r$\u00a01.000.000', '1000000'],
  ['0.125', '0.125'],
  ['1,234', '1.234'],
  [',5', '0.5'],
  ['12,5 %', '12.5'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'R$', 'dez', '-5', '1.23.4', '1,2,3', '1e5', '9'.repeat(30)])(
  'refuses "%s" as a number',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('a stored number reads back unchanged from its form field', () => {
  fc.assert(
    fc.property(
      fc.maxSafeNat(),
      fc.integer({ min: 0, max: 4 }),
      (digits, placeCount) => {
        const value = new Big(digits).div(10 ** placeCount).toFixed();
        expect(parseDecimal(formatDecimalInput(value))).toBe(value);
      },
    ),
    { seed: 14133 },
  );
});

test.each([
  ['48500', 'R$\u00a048.500,00'],
  ['1.005', 'R$\u00a01,01'],
  ['-1234.5', '-R$\u00a01.234,50'],
  ['2809000641300.01', 'R$\u00a02.809.000.641.300,01'],
])('formats %s as %s', (value, expected) => {
  expect(formatMoney(value)).toBe(expected);
});

test('a unit price keeps four decimal places', () => {
  expect(formatUnitPrice('0.1835')).toBe('R$\u00a00,1835');
});

test('a compact amount rounds up into the next scale', () => {
  expect(formatCompactMoney('999999')).toBe('R$\u00a01 mi');
});

test('a range refuses a maximum below its minimum', () => {
  const result = valueRangeInputSchema.safeParse({
    valueMin: '10.000',
    valueMax: '900',
  });

  expect(result.error?.issues).toMatchObject([{ path: ['valueMax'] }]);
});

test('a range reports an unreadable bound beside its field', () => {
  const result = valueRangeInputSchema.safeParse({
    valueMin: 'dez',
    valueMax: '900',
  });

  expect(result.error?.issues).toMatchObject([{ path: ['valueMin'] }]);
});
