import { planImport } from '@tender-finder/domain/products';
import { expect, it } from 'vitest';
import { buildProduct } from '../../support/builders/products';

const SAVED_FIELDS = buildProduct({ brand: 'Alfa', code: '1' });
const SAVED_PRODUCTS = [{ ...SAVED_FIELDS, id: 'saved' }];

it.each([
  ['nothing new', { unitCost: '1.850' }, 'keep'],
  ['no unit, brand or code', { unit: '', brand: null, code: null }, 'keep'],
  ['a new cost', { unitCost: '2' }, 'update'],
  [
    'another letter case',
    { name: 'DETERGENTE NEUTRO 500 ML', code: null },
    'update',
  ],
  [
    'a reworded name under its code',
    { name: 'Detergente líquido 500 ml' },
    'update',
  ],
  ['another product under its code', { name: 'Arroz 5 kg' }, 'create'],
  ['another brand', { brand: 'Beta', code: null }, 'create'],
  ['another unit', { unit: 'CX' }, 'create'],
])(
  'compares a row with %s to the saved product',
  (_name, changes, expectedAction) => {
    const steps = planImport([{ ...SAVED_FIELDS, ...changes }], SAVED_PRODUCTS);

    expect(steps).toMatchObject([{ action: expectedAction }]);
  },
);

it('keeps the brand and the code that a file lacks', () => {
  const [step] = planImport([buildProduct({ unitCost: '2' })], SAVED_PRODUCTS);

  expect(step.fields).toEqual({ ...SAVED_FIELDS, unitCost: '2' });
});
