import {
  buildSearchAlertCriteria,
  hasSameCriteria,
  MAX_PROFILE_NAME_LENGTH,
  suggestProfileName,
} from '@tender-finder/domain/alerts';
import { expect, test } from 'vitest';
import { buildAlertProfileFields } from '../../support/builders/alerts';
import { buildCompanyProfile } from '../../support/builders/companies';

const company = buildCompanyProfile({
  keywords: ['detergente'],
  regionUfs: ['MG'],
  valueMax: '1000',
});

test('a suggested name has the first product, the count of the others and the states', () => {
  expect(
    suggestProfileName(buildAlertProfileFields({ catalogCodes: ['1', '2'] })),
  ).toBe('Cadeira e mais 2 – SP');
});

test('a suggested name fits the limit of a name', () => {
  const name = suggestProfileName(
    buildAlertProfileFields({ keywords: ['a'.repeat(80), 'b'] }),
  );
  expect(name.length).toBeLessThanOrEqual(MAX_PROFILE_NAME_LENGTH);
});

test("a search's city replaces its state, which would widen the alert", () => {
  const criteria = buildSearchAlertCriteria(
    { q: 'pneu', uf: ['SP'], city: ['3550308'] },
    company,
  );
  expect(criteria).toMatchObject({
    keywords: ['pneu'],
    ufs: [],
    cities: ['3550308'],
  });
});

test("the company's default search gives its products and regions, without its preferences", () => {
  const criteria = buildSearchAlertCriteria({ companyId: 'any' }, company);
  expect(criteria).toMatchObject({
    keywords: ['detergente'],
    ufs: ['MG'],
    valueMax: null,
  });
});

test('criteria that differ in order, case and accents are the same', () => {
  const left = buildAlertProfileFields({ keywords: ['Café', 'açúcar'] });
  expect(hasSameCriteria(left, { ...left, keywords: ['acucar', 'cafe'] })).toBe(
    true,
  );
});
