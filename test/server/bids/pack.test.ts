import {
  downloadDocumentPackEndpoint,
  exportBidEndpoint,
} from '@tender-finder/domain/bids';
import type { DocumentFields } from '@tender-finder/domain/vault';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { buildBidSheet } from '../../support/builders/bids';
import {
  buildFileContent,
  buildRequiredDocuments,
} from '../../support/builders/vault';
import { readZip } from '../../support/read-zip';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { createDocument } from '../../support/server/vault';

const server = await startSharedTestServer();
const user = await createUser(server);
await createSubscription(server, user);
const { controlNumber } = await createTender(server, {
  items: ['Detergente', 'Vassoura'],
  proposalCloseAt: '2027-01-22T12:00:00.000Z',
});

async function exportRows({ includesCosts }: { includesCosts: boolean }) {
  const company = await createCompany(server, user);
  const sheet = buildBidSheet(controlNumber, {
    unitPricePlaces: 4,
    chosenItems: [
      { number: 1, unitCost: '1.111', brand: 'Brilho' },
      { number: 2 },
    ],
  });
  const { bytes } = await server.call(exportBidEndpoint, {
    user,
    params: { companyId: company.id, controlNumber },
    body: { sheet, editedItems: [], includesCosts },
  });
  return readSheet(bytes);
}

async function downloadPack(documents: Partial<DocumentFields>[]) {
  const company = await createCompany(server, user);
  for (const fields of documents) await createDocument(server, company, fields);
  const { bytes } = await server.call(downloadDocumentPackEndpoint, {
    user,
    params: { companyId: company.id, controlNumber },
  });
  return readZip(bytes);
}

describe('the spreadsheet', () => {
  test('has the priced lines that the device sent, their total and no cost', async () => {
    expect(await exportRows({ includesCosts: false })).toEqual([
      [
        'Item',
        'Descrição',
        'Marca',
        'Unidade',
        'Quantidade',
        'Preço unitário',
        'Total',
      ],
      [1, 'Detergente', 'Brilho', 'Frasco', 100, 1.6665, 166.65],
      [null, 'Total', null, null, null, null, 166.65],
    ]);
  });

  test('for internal use adds the costs and percentages', async () => {
    const [, firstRow] = await exportRows({ includesCosts: true });
    expect(firstRow.slice(7)).toEqual([
      1.111, 0, 0, 20, 20, 1.3888, 2.45, 22.22,
    ]);
  });
});

describe('the ZIP of documents', () => {
  test('holds only the files when the checklist is complete', async () => {
    const documents = buildRequiredDocuments();

    const files = await downloadPack(documents);

    expect([...files.values()]).toEqual(
      documents.map(() => Buffer.from(buildFileContent('pdf'))),
    );
  });

  test('starts with a report of what is missing', async () => {
    const [[path, report]] = await downloadPack(
      buildRequiredDocuments().slice(1),
    );

    expect(path).toBe('00 - PENDÊNCIAS.txt');
    expect(report.toString()).toContain(
      'Contrato social, estatuto ou CCMEI: Falta no cofre',
    );
  });

  test('names and includes a document that expires before the closing date', async () => {
    const files = await downloadPack([{ expiresAt: '2027-01-21' }]);

    expect(files.get('00 - PENDÊNCIAS.txt')?.toString()).toContain(
      'Vence em 21/01/2027, antes do encerramento',
    );
    expect(files.has('01 - Certidão federal.pdf')).toBe(true);
  });

  test.each([
    ['an expired', { expiresAt: '2027-01-07' }],
    ['a positive', { restriction: 'positive' }],
  ] as const)('leaves out %s certificate', async (_, fields) => {
    expect([...(await downloadPack([fields])).keys()]).toEqual([
      '00 - PENDÊNCIAS.txt',
    ]);
  });

  test('gives documents with one unsafe title distinct, flat paths', async () => {
    const files = await downloadPack([
      { title: '../CND' },
      { title: '../CND' },
    ]);

    expect([...files.keys()].slice(1)).toEqual([
      '01 - CND.pdf',
      '02 - CND.pdf',
    ]);
  });
});
