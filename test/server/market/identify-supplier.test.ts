import { expect, test } from 'vitest';
import { identifySupplier } from '../../../server/features/market/history/identify-supplier';

test.each(['04.927.782/0001-60', '04927782000160', '4927782000160'])(
  'reads %s as one CNPJ',
  (taxId) => {
    expect(identifySupplier(taxId, 'EXEMPLO LTDA')).toMatchObject({
      id: '04927782000160',
      taxId: '04.927.782/0001-60',
    });
  },
);

test('keeps a CNPJ with letters', () => {
  expect(identifySupplier('12.abc.345/01de-35', 'EXEMPLO').id).toBe(
    '12ABC34501DE35',
  );
});

test.each(['01234567890', '012.345.678-90', '1234567890', '00001234567890'])(
  'masks the CPF %s',
  (taxId) => {
    expect(identifySupplier(taxId, 'PESSOA EXEMPLO').taxId).toBe(
      '***.345.678-**',
    );
  },
);

test.each(['PESSOA EXEMPLO 12345678909', 'PESSOA EXEMPLO 123.456.789-09'])(
  'masks the CPF in the name %s',
  (name) => {
    expect(identifySupplier('11222333000181', name).name).toBe(
      'PESSOA EXEMPLO ***.456.789-**',
    );
  },
);

test("derives a person's id from none of the hidden digits", () => {
  expect(identifySupplier('12345678909', 'PESSOA').id).toBe(
    identifySupplier('99945678900', 'PESSOA').id,
  );
});

test('identifies a supplier without a tax id by its name', () => {
  expect(identifySupplier('', 'Comércio Exemplo Ltda.').id).toBe(
    identifySupplier('', 'COMERCIO EXEMPLO LTDA').id,
  );
});
