import { buildFileName } from '@tender-finder/domain/text';
import {
  compareByExpiry,
  detectContentType,
  getDocumentStatus,
  listIssuerLinks,
  suggestExpiryDate,
} from '@tender-finder/domain/vault';
import { describe, expect, it } from 'vitest';
import { buildFileContent } from '../../support/builders/vault';

const TODAY = '2027-01-08';

describe('getDocumentStatus', () => {
  it.each([
    ['2027-01-07', 'expired'],
    ['2027-01-08', 'expiring'],
    ['2027-02-07', 'expiring'],
    ['2027-02-08', 'valid'],
    [null, 'valid'],
  ])('reads an expiry of %s as %s', (expiresAt, status) => {
    expect(getDocumentStatus({ expiresAt }, TODAY)).toBe(status);
  });

  it.each([
    ['2027-03-14', 'expiring'],
    ['2027-03-15', 'valid'],
  ])(
    'reads %s as %s when a tracked tender closes on 15 March',
    (expiresAt, status) => {
      expect(getDocumentStatus({ expiresAt }, TODAY, '2027-03-15')).toBe(
        status,
      );
    },
  );
});

it('sorts by expiry, with permanent documents last', () => {
  const documents = [null, '2027-05-01', '2026-12-31'].map((expiresAt) => ({
    expiresAt,
  }));

  expect(
    documents.sort(compareByExpiry).map(({ expiresAt }) => expiresAt),
  ).toEqual(['2026-12-31', '2027-05-01', null]);
});

it.each([
  ['a JPEG', 'image/jpeg', buildFileContent('jpeg')],
  ['a PNG', 'image/png', buildFileContent('png')],
  [
    'a PDF after blank lines',
    'application/pdf',
    Buffer.from('\ufeff\r\n%PDF-1.4'),
  ],
  ['HEIC', null, buildFileContent('heic')],
  ['a page that quotes the PDF signature', null, Buffer.from('<html>%PDF-1.4')],
  ['an empty file', null, new Uint8Array()],
])('detects %s as %s', (_name, contentType, content) => {
  expect(detectContentType(content)).toBe(contentType);
});

it.each([
  ['federal_cnd', '2027-07-07'],
  ['fgts_crf', '2027-02-06'],
  ['bankruptcy', '2027-02-07'],
  ['balance_sheet', '2028-04-30'],
  ['municipal_cnd', undefined],
] as const)(
  'suggests for a %s issued today the expiry %s',
  (type, expected) => {
    expect(suggestExpiryDate(type, TODAY)).toBe(expected);
  },
);

describe('listIssuerLinks', () => {
  const campinas = {
    uf: 'SP',
    city: 'Campinas',
    ibgeCityCode: '3509502',
  } as const;

  it("lists both of São Paulo's state certificates", () => {
    expect(listIssuerLinks('state_cnd', campinas)).toHaveLength(2);
  });

  it('offers a search for a town without a known page', () => {
    expect(listIssuerLinks('municipal_cnd', campinas)[0]?.url).toContain(
      'Prefeitura%20de%20Campinas',
    );
  });

  it('has no link for a document that no portal issues', () => {
    expect(listIssuerLinks('balance_sheet', campinas)).toEqual([]);
  });
});

it.each([
  ['SEFAZ/MG: 50%', 'SEFAZ-MG- 50.pdf'],
  ['../../segredo', 'segredo.pdf'],
  ['???', 'arquivo.pdf'],
])('names the file of "%s" as %s', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});
