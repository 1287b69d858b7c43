import { isValidCnpj } from '@tender-finder/domain/companies';
import { isTenderOpen } from '@tender-finder/domain/tenders';
import { expect, test } from 'vitest';
import { generateDayTenders, generateOpenTenders } from '../../dev/sample-data';
import { parseTenderHeader } from '../../server/features/ingest';
import { TEST_NOW } from '../support/test-clock';

const now = new Date(TEST_NOW);
const headers = [...generateOpenTenders({ now, count: 2000 })].map(
  ({ header }) => parseTenderHeader(header),
);

test('generates the requested number of distinct open tenders', () => {
  const openHeaders = headers.filter((header) => isTenderOpen(header, now));

  expect(new Set(openHeaders.map((header) => header.controlNumber)).size).toBe(
    2000,
  );
});

test('covers all 27 states', () => {
  expect(new Set(headers.map((header) => header.uf)).size).toBe(27);
});

test('gives every buyer a valid CNPJ', () => {
  expect(headers.filter((header) => !isValidCnpj(header.buyerCnpj))).toEqual(
    [],
  );
});

test("a day's tenders stay the same when more are requested", () => {
  const tenders = generateDayTenders('2027-01-05', { count: 20 });

  expect(generateDayTenders('2027-01-05', { count: 10 })).toEqual(
    tenders.slice(0, 10),
  );
});
