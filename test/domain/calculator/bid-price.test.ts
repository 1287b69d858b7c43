import {
  calculateBidPrice,
  calculatorInputSchema,
  splitRevenue,
} from '@tender-finder/domain/calculator';
import { decimalSchema } from '@tender-finder/domain/numbers';
import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const EXAMPLE = {
  unitCost: '10',
  quantity: '100',
  freight: '0',
  overheadPct: '10',
  marginPct: '20',
  taxPct: '12',
};
const AT_COST = { ...EXAMPLE, overheadPct: '0', marginPct: '0', taxPct: '0' };

function createDecimalArbitrary(min: number, max: number) {
  return fc
    .integer({ min: min * 100, max: max * 100 })
    .map((cents) => new Big(cents).div(100).toFixed());
}

const inputArbitrary = fc.record({
  unitCost: createDecimalArbitrary(0, 100_000),
  quantity: createDecimalArbitrary(1, 100_000),
  freight: createDecimalArbitrary(0, 10_000),
  overheadPct: createDecimalArbitrary(0, 99),
  marginPct: createDecimalArbitrary(0, 99),
  taxPct: createDecimalArbitrary(0, 99),
});

describe('calculateBidPrice', () => {
  test('marks up the cost and grosses up the tax', () => {
    expect(calculateBidPrice(EXAMPLE)).toEqual({
      total: '1500.00',
      unitPrice: '15.00',
      bidValue: '1500.00',
      breakEvenUnitPrice: '12.50',
    });
  });

  test('adds freight once, before the percentages', () => {
    expect(calculateBidPrice({ ...EXAMPLE, freight: '200' }).total).toBe(
      '1800.00',
    );
  });

  test('rounds half up where binary floats round down', () => {
    expect(
      calculateBidPrice({ ...AT_COST, unitCost: '1.005', quantity: '1' }).total,
    ).toBe('1.01');
  });

  test('derives the unit price from the unrounded total', () => {
    expect(
      calculateBidPrice({ ...AT_COST, unitCost: '1.003', quantity: '2' }),
    ).toMatchObject({ total: '2.01', unitPrice: '1.00' });
  });

  test('the bid value is the rounded unit price times the quantity', () => {
    expect(
      calculateBidPrice({ ...EXAMPLE, unitCost: '0.1234', quantity: '10000' }),
    ).toMatchObject({
      total: '1851.00',
      unitPrice: '0.19',
      bidValue: '1900.00',
    });
  });

  test('keeps four decimal places on request', () => {
    expect(
      calculateBidPrice(
        { ...EXAMPLE, unitCost: '0.1234', quantity: '10000' },
        4,
      ),
    ).toMatchObject({ unitPrice: '0.1851', bidValue: '1851.00' });
  });

  test('rounds the break-even price up, so that it makes no loss', () => {
    expect(
      calculateBidPrice({ ...AT_COST, unitCost: '1.001' }).breakEvenUnitPrice,
    ).toBe('1.01');
  });

  test('the largest accepted input gives a storable bid value', () => {
    const amount = '10.000.000.000';
    const input = calculatorInputSchema.parse({
      unitCost: amount,
      quantity: amount,
      freight: amount,
      overheadPct: '99',
      marginPct: '99',
      taxPct: '99',
    });

    expect(
      decimalSchema.safeParse(calculateBidPrice(input).bidValue).success,
    ).toBe(true);
  });
});

describe('splitRevenue', () => {
  test('a 20% margin nets 14.7% of the price', () => {
    expect(splitRevenue(EXAMPLE, '1500.00')).toEqual({
      productCost: '1000.00',
      freight: '0.00',
      overhead: '100.00',
      taxes: '180.00',
      netProfit: '220.00',
      netProfitPct: '14.7',
    });
  });

  test('a revenue below break-even is a loss', () => {
    expect(splitRevenue(EXAMPLE, '1000').netProfit).toBe('-220.00');
  });

  test('a revenue of zero has no profit percentage', () => {
    expect(splitRevenue(EXAMPLE, '0').netProfitPct).toBeNull();
  });

  test('the parts add up to the revenue', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const { bidValue } = calculateBidPrice(input);
      const { netProfitPct, ...parts } = splitRevenue(input, bidValue);
      const sum = Object.values(parts).reduce(
        (total, part) => total.plus(part),
        new Big(0),
      );
      expect(sum.toFixed(2)).toBe(bidValue);
    });
    fc.assert(property, { seed: 14_133 });
  });
});

describe('calculatorInputSchema', () => {
  test.each([
    ['unitCost', 'R$ 1.234,56', '1234.56'],
    ['quantity', '2.400', '2400'],
    ['freight', ' ', '0'],
    ['taxPct', '9,972%', '9.972'],
    ['taxPct', '9.972', '9.972'],
    ['taxPct', '99', '99'],
    ['marginPct', '', '0'],
  ])('reads %s "%s" as %s', (name, text, expected) => {
    expect(
      calculatorInputSchema.parse({ ...EXAMPLE, [name]: text }),
    ).toHaveProperty(name, expected);
  });

  test.each([
    ['taxPct', '100', 'Use de 0 a 99%'],
    ['marginPct', '99,01', 'Use de 0 a 99%'],
    ['overheadPct', '-1', 'Use de 0 a 99%'],
    ['quantity', '0', 'Use um número maior que zero'],
    ['quantity', '', 'Digite um número, como 1.234,56'],
    ['unitCost', 'dez', 'Digite um número, como 1.234,56'],
    ['freight', '10000000001', 'Use no máximo 10 bilhões'],
  ])('rejects %s "%s"', (name, text, message) => {
    const { error } = calculatorInputSchema.safeParse({
      ...EXAMPLE,
      [name]: text,
    });

    expect(error?.issues).toMatchObject([{ path: [name], message }]);
  });
});
