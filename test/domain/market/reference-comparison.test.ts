import { compareWithReference } from '@tender-finder/domain/market';
import { expect, it } from 'vitest';
import { buildPriceEvidence } from '../../support/builders/market';

const price = buildPriceEvidence({ q1: '1.8', median: '2', q3: '2.2' });

it.each([
  ['1.79', 'below'],
  ['1.8', 'within'],
  ['2.2', 'within'],
  ['2.21', 'above'],
])('puts %s %s the quartiles 1.8 and 2.2', (unitPrice, expectedPosition) => {
  expect(compareWithReference(unitPrice, price)?.position).toBe(
    expectedPosition,
  );
});

it('measures the difference from the median', () => {
  expect(compareWithReference('2.25', price)?.message).toMatch(
    /^12,5% acima do preço de referência/,
  );
});

it('does not compare with prices that are too varied', () => {
  expect(
    compareWithReference('2', { ...price, status: 'too_varied' }),
  ).toBeUndefined();
});

it('does not divide by a median that was rounded to zero', () => {
  expect(compareWithReference('2', { ...price, median: '0' })).toBeUndefined();
});
