import {
  applyItemChoices,
  describeOwnItems,
} from '@tender-finder/domain/products';
import { expect, it } from 'vitest';
import { buildMatch } from '../../support/builders/products';

const TENDER = {
  controlNumber: 'A',
  matches: [buildMatch({ productId: 'soap', hasSameUnit: true })],
};
const DISMISSAL = {
  controlNumber: 'A',
  itemNumber: 1,
  isOwn: false,
  productId: null,
};

it.each([
  [['38000', '200.40'], 212, '2 de 212 itens são seus · R$\u00a038.200'],
  [['38000', null], 1545, '2 de 1.545 itens são seus'],
  [['10'], 2, '1 de 2 itens é seu · R$\u00a010'],
  [[null], 1, 'O único item é seu'],
  [[], 5, null],
])(
  'describes the estimates %j among %i items',
  (values, itemCount, expectedText) => {
    const matches = values.map((estimatedValue) =>
      buildMatch({ estimatedValue }),
    );

    expect(describeOwnItems(matches, itemCount)).toBe(expectedText);
  },
);

it('removes a dismissed item', () => {
  expect(applyItemChoices(TENDER, [DISMISSAL])).toEqual([]);
});

it("ignores another tender's choice", () => {
  expect(
    applyItemChoices(TENDER, [{ ...DISMISSAL, controlNumber: 'B' }]),
  ).toEqual(TENDER.matches);
});

it('does not assume that a newly chosen product has the same unit', () => {
  const choice = { ...DISMISSAL, isOwn: true, productId: 'bleach' };

  expect(applyItemChoices(TENDER, [choice])).toMatchObject([
    { productId: 'bleach', hasSameUnit: false },
  ]);
});
