import { compareWithEstimate } from '@tender-finder/domain/calculator';
import { expect, test } from 'vitest';

test.each([
  ['100.01', 'goods', 'above', 'Menos de 0,1% acima'],
  ['100', 'goods', 'within', 'Igual'],
  ['50', 'goods', 'within', '50% abaixo'],
  ['49.99', 'goods', 'below_half', 'indício de preço inexequível'],
  ['85', 'services', 'within', '15% abaixo'],
  ['75', 'services', 'low_for_engineering', 'garantia adicional'],
  ['74.99', null, 'low_for_engineering', 'considerado inexequível'],
] as const)(
  '%s of an estimate of 100 for %s is %s',
  (price, kind, status, text) => {
    expect(compareWithEstimate(price, '100', kind)).toEqual({
      status,
      message: expect.stringContaining(text),
    });
  },
);
