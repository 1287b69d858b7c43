import {
  buildChosenItems,
  createUnitPriceInputSchema,
  NO_OVERRIDES,
  priceBid,
  sumLineTotals,
  sumNetProfit,
} from '@tender-finder/domain/bids';
import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildBidLine, buildBidSheet } from '../../support/builders/bids';
import { buildTenderItem } from '../../support/builders/tenders';

describe('a line', () => {
  test("is priced with the calculator's formula", () => {
    expect(buildBidLine({ unitCost: '2', freight: '40' })).toMatchObject({
      unitPrice: '3.60',
      breakEvenUnitPrice: '3.00',
      total: '360.00',
      netProfit: '48.00',
    });
  });

  test.each([
    [2, '0.18', '18000.00'],
    [4, '0.1835', '18350.00'],
  ] as const)(
    'with %i decimal places totals its rounded unit price',
    (unitPricePlaces, unitPrice, total) => {
      const line = buildBidLine({
        unitCost: '0.12233',
        unitPricePlaces,
        item: { quantity: '100000' },
      });
      expect(line).toMatchObject({ unitPrice, total });
    },
  );

  test('always totals its unit price times its quantity', () => {
    const amountArbitrary = fc
      .integer({ min: 100, max: 1e9 })
      .map((value) => new Big(value).div(1e4).toFixed());
    const property = fc.property(
      fc.record({
        unitCost: amountArbitrary,
        freight: amountArbitrary,
        typedUnitPrice: fc.option(amountArbitrary),
        unitPricePlaces: fc.constantFrom(2, 4),
      }),
      amountArbitrary,
      (input, quantity) => {
        const { unitPrice, total } = buildBidLine({
          ...input,
          item: { quantity },
        });
        expect(total).toBe(new Big(unitPrice!).times(quantity).toFixed(2));
      },
    );
    fc.assert(property, { seed: 14_133 });
  });

  test('takes a typed price without a cost', () => {
    expect(buildBidLine({ unitCost: null, typedUnitPrice: '2' })).toMatchObject(
      { total: '200.00', breakEvenUnitPrice: null, netProfit: null },
    );
  });

  test('with quantity 0 has a unit price and totals zero', () => {
    expect(buildBidLine({ item: { quantity: '0' } })).toMatchObject({
      unitPrice: '1.50',
      total: '0.00',
    });
  });

  test.each([
    ['no cost or price', { unitCost: null }],
    ['a price of zero', { typedUnitPrice: '0' }],
    ['a cancelled item', { item: { status: 'cancelled' } }],
  ] as const)('with %s is left out of the total', (_, overrides) => {
    expect(sumLineTotals([buildBidLine(overrides)])).toBeNull();
  });

  test.each([
    ['2.45', []],
    ['1.25', []],
    ['2.94', ['20% acima do estimado.']],
    ['1.24', ['Abaixo do preço mínimo: dá prejuízo.']],
    [
      '0.99',
      ['Abaixo do custo.', 'Menos da metade do estimado: confira a unidade.'],
    ],
  ])('priced at %s warns %j', (typedUnitPrice, messages) => {
    const { warnings } = buildBidLine({ typedUnitPrice });
    expect(warnings.map(({ message }) => message)).toEqual(messages);
  });
});

describe('a sheet', () => {
  const items = [1, 2].map((number) => buildTenderItem({ number }));
  const sheet = buildBidSheet('', {
    chosenItems: [2, 1].map((number) => ({ number, unitCost: '1' })),
  });

  test("applies a line's own percentage to that line only", () => {
    const editedItems = [{ ...NO_OVERRIDES, itemNumber: 2, marginPct: '0' }];
    expect(
      priceBid({ sheet, editedItems }, items).map(({ unitPrice }) => unitPrice),
    ).toEqual(['1.50', '1.25']);
  });

  test('has no line for an item that the buyer removed', () => {
    expect(priceBid({ sheet, editedItems: [] }, items.slice(1))).toMatchObject([
      { item: { number: 2 } },
    ]);
  });

  test('has no net profit while an offered line lacks a cost', () => {
    expect(
      sumNetProfit([
        buildBidLine(),
        buildBidLine({ unitCost: null, typedUnitPrice: '2' }),
      ]),
    ).toBeNull();
  });

  test('prefills a newly chosen item and keeps the cost of an earlier one', () => {
    const suggestedItems = [1, 2].map((number) => ({ number, unitCost: '9' }));
    expect(
      buildChosenItems(
        [1, 2, 3],
        [{ number: 1, unitCost: '5' }],
        suggestedItems,
      ),
    ).toEqual([
      { number: 1, unitCost: '5' },
      { number: 2, unitCost: '9' },
      { number: 3 },
    ]);
  });

  test('refuses a typed price with more decimal places than it uses', () => {
    expect(
      createUnitPriceInputSchema(2).safeParse('0,185').error?.issues[0].message,
    ).toBe('Use até 2 casas decimais');
  });

  test.each(['abc', '', '99999999999'])(
    'refuses the typed price "%s"',
    (text) => {
      expect(createUnitPriceInputSchema(2).safeParse(text).success).toBe(false);
    },
  );
});
