import {
  type ChecklistSwitch,
  type DocumentFields,
  evaluateChecklist,
  listChecklistNotes,
} from '@tender-finder/domain/vault';
import { describe, expect, it } from 'vitest';
import {
  buildDocumentFields,
  buildRequiredDocuments,
} from '../../support/builders/vault';

const today = '2027-01-08';
// 20 January at 23:30 in Brasília.
const tender = {
  controlNumber: '00000000000100-1-000001/2027',
  proposalCloseAt: '2027-01-21T02:30:00.000Z',
};

function evaluateFederalRow(
  documents: Partial<DocumentFields>[],
  switches: Omit<ChecklistSwitch, 'itemId'>[] = [],
) {
  return evaluateChecklist({
    documents: documents.map(buildDocumentFields),
    switches: switches.map((fields) => ({ ...fields, itemId: 'federal_cnd' })),
    today,
    tender,
  }).rows.find(({ item }) => item.id === 'federal_cnd');
}

it('has eight red items for an empty vault', () => {
  expect(
    evaluateChecklist({ documents: [], switches: [], today }),
  ).toMatchObject({ requiredCount: 8, redCount: 8 });
});

it('has no red item once the eight documents are stored', () => {
  expect(
    evaluateChecklist({
      documents: buildRequiredDocuments(),
      switches: [],
      today,
    }),
  ).toMatchObject({ greenCount: 8, redCount: 0 });
});

it('accepts a CCMEI in place of the articles of association', () => {
  const documents = [buildDocumentFields({ type: 'ccmei' })];

  expect(
    evaluateChecklist({ documents, switches: [], today }).rows[0],
  ).toMatchObject({ item: { id: 'articles' }, color: 'green' });
});

describe('a row', () => {
  it.each([
    ['green', { expiresAt: null }],
    ['green', { expiresAt: '2027-01-20' }],
    ['amber', { expiresAt: '2027-01-19' }],
    ['amber', { expiresAt: today }],
    ['red', { expiresAt: '2027-01-07' }],
    ['red', { restriction: 'positive' }],
    ['red', { restriction: 'not_for_tenders' }],
  ] as const)('is %s with %o', (color, document) => {
    expect(evaluateFederalRow([document])?.color).toBe(color);
  });

  it('lists its best document first', () => {
    const row = evaluateFederalRow([
      { title: 'expired', expiresAt: '2026-12-01' },
      { title: 'positive', restriction: 'positive' },
      { title: 'valid', expiresAt: '2027-02-01' },
      { title: 'valid for longer', expiresAt: '2027-06-01' },
    ]);

    expect(row?.documents.map(({ title }) => title)).toEqual([
      'valid for longer',
      'valid',
      'positive',
      'expired',
    ]);
  });
});

describe('a switch', () => {
  const companySwitch = { controlNumber: null, isRequired: false };

  it('of the company applies to every tender', () => {
    expect(evaluateFederalRow([], [companySwitch])?.color).toBe('grey');
  });

  it("of the tender overrides the company's", () => {
    const tenderSwitch = {
      controlNumber: tender.controlNumber,
      isRequired: true,
    };

    expect(evaluateFederalRow([], [companySwitch, tenderSwitch])?.color).toBe(
      'red',
    );
  });

  it('of another tender has no effect', () => {
    const otherSwitch = {
      controlNumber: '00000000000100-1-000002/2027',
      isRequired: false,
    };

    expect(evaluateFederalRow([], [otherSwitch])?.color).toBe('red');
  });
});

it.each([
  ['ME', true],
  ['other', false],
] as const)(
  'mentions the five days to settle debts for size %s: %s',
  (size, expected) => {
    const { rows } = evaluateChecklist({ documents: [], switches: [], today });

    expect(listChecklistNotes(rows, size).join().includes('5 dias úteis')).toBe(
      expected,
    );
  },
);
