import { cnpjSchema, isValidCnpj } from '@tender-finder/domain/companies';
import { expect, test } from 'vitest';

test.each([
  '12.ABC.345/01DE-35',
  '1345C3A5000106',
  'ABCDEFGHIJKL80',
  '90.021.382/0001-22',
  '00000000000191',
  '00.000.000/E08G-12',
])('accepts %s', (text) => {
  expect(isValidCnpj(text)).toBe(true);
});

test.each([
  'R55231B3000700',
  '90.025.255/0001',
  '90.024.420/0001A2',
  '00000000000000',
  '90#021382000122',
  '',
])('refuses "%s"', (text) => {
  expect(isValidCnpj(text)).toBe(false);
});

test('normalises a pasted CNPJ', () => {
  expect(cnpjSchema.parse(' 12 abc 345/01de-35\n')).toBe('12ABC34501DE35');
});
