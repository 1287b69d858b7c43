import {
  getPriceEvidenceEndpoint,
  getReferencePricesEndpoint,
  getSupplierEndpoint,
  listBuyerSuppliersEndpoint,
  listCompetitorsEndpoint,
} from '@tender-finder/domain/market';
import type { Endpoint } from '@tender-finder/domain/api';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  analyzeTender,
  compileKeyword,
  matchKeyword,
} from '../../../server/features/search';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { createAwards, createSubscriber } from '../../support/server/market';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { listCompetitors, resetMarket } from './market-fixture';

const FIRST_CNPJ = '11222333000181';
const SECOND_CNPJ = '04927782000160';
const BUYER_CNPJ = '18414607000183';
const q = 'detergente';

const server = await startSharedTestServer();
const { user, params } = await createSubscriber(server);
beforeEach(() => resetMarket(server));

async function getSupplier(supplierId: string) {
  return (
    await server.call(getSupplierEndpoint, {
      user,
      params: { ...params, supplierId },
    })
  ).body;
}

describe('a competitor', () => {
  test('has its wins, total value and states', async () => {
    await createAwards(server, [
      { uf: 'SP', quantity: 3, unitValue: 0.1 },
      { uf: 'SP', quantity: 10, unitValue: 2 },
      { uf: 'MG', quantity: 1, unitValue: 5 },
    ]);

    expect((await listCompetitors(server, { q })).items).toMatchObject([
      { winCount: 3, totalValue: '25.30', ufs: ['SP', 'MG'] },
    ]);
  });

  test('is one CNPJ under its latest name', async () => {
    await createAwards(server, [
      { supplierName: 'EXEMPLO LTDA', awardedOn: '2026-09-01' },
    ]);
    await createAwards(server, [
      { supplierName: 'Exemplo Ltda - ME', awardedOn: '2026-02-01' },
    ]);

    expect((await listCompetitors(server, { q })).items).toMatchObject([
      { supplier: { name: 'EXEMPLO LTDA' }, winCount: 2 },
    ]);
  });

  test('has the median of its discounts', async () => {
    await createAwards(
      server,
      [9, 8, 1].map((unitValue) => ({ unitValue, estUnitValue: 10 })),
    );

    expect(
      (await listCompetitors(server, { q })).items[0].typicalDiscountPercent,
    ).toBe(20);
  });

  test('has no typical discount from two estimates', async () => {
    await createAwards(server, [
      { estUnitValue: 12 },
      { estUnitValue: 12 },
      {},
    ]);

    expect(
      (await listCompetitors(server, { q })).items[0].typicalDiscountPercent,
    ).toBeNull();
  });

  test('has its three newest awards', async () => {
    const dates = ['2026-02-01', '2026-04-01', '2026-01-01', '2026-03-01'];
    await createAwards(
      server,
      dates.map((awardedOn) => ({ awardedOn })),
    );

    const { recentAwards } = (await listCompetitors(server, { q })).items[0];

    expect(recentAwards.map(({ awardedOn }) => awardedOn)).toEqual([
      '2026-04-01',
      '2026-03-01',
      '2026-02-01',
    ]);
  });

  test('has absurd awards left out of its total', async () => {
    await createAwards(server, [
      { quantity: 1, unitValue: 50 },
      { quantity: 1, unitValue: 8_299_210_000_000 },
      { quantity: 5000, unitValue: 12_000, estUnitValue: 2.5 },
    ]);

    expect((await listCompetitors(server, { q })).items[0].totalValue).toBe(
      '50.00',
    );
  });

  test('never shows a CPF', async () => {
    await createAwards(server, [
      {
        supplierTaxId: '12345678909',
        supplierName: 'PESSOA EXEMPLO 12345678909',
      },
    ]);

    expect(
      (await listCompetitors(server, { q })).items[0].supplier,
    ).toMatchObject({
      name: 'PESSOA EXEMPLO ***.456.789-**',
      taxId: '***.456.789-**',
    });
  });
});

describe('the list', () => {
  beforeEach(() =>
    createAwards(server, [
      { supplierTaxId: FIRST_CNPJ, unitValue: 1, awardedOn: '2025-06-01' },
      { supplierTaxId: FIRST_CNPJ, unitValue: 1, awardedOn: '2026-06-01' },
      {
        supplierTaxId: SECOND_CNPJ,
        unitValue: 9,
        awardedOn: '2026-08-01',
        uf: 'BA',
        buyerCnpj: BUYER_CNPJ,
      },
    ]),
  );

  test.each([
    [{ sort: 'count' }, [FIRST_CNPJ, SECOND_CNPJ]],
    [{ sort: 'value' }, [SECOND_CNPJ, FIRST_CNPJ]],
    [{ uf: 'BA' }, [SECOND_CNPJ]],
  ] as const)('follows %o', async (query, expectedIds) => {
    const { items } = await listCompetitors(server, { q, ...query });

    expect(items.map(({ supplier }) => supplier.id)).toEqual(expectedIds);
  });

  test('totals the suppliers past its limit too', async () => {
    expect(await listCompetitors(server, { q, limit: 1 })).toMatchObject({
      supplierCount: 2,
      winCount: 3,
      totalValue: '1100.00',
      coverage: { from: '2025-06-01', to: '2026-08-01', sources: ['pncp'] },
    });
  });

  test.each(['trator', 'de', "' & ! \\ :*"])(
    'is empty for %s',
    async (text) => {
      expect(await listCompetitors(server, { q: text })).toMatchObject({
        items: [],
        coverage: null,
      });
    },
  );

  test.each([
    [
      'its items',
      { items: ['Detergente neutro, galão de 5 litros', 'Trator'] },
    ],
    [
      'its object when the items are only lots',
      { object: 'Aquisição de detergente', items: ['Lote 01'] },
    ],
  ])('finds the competitors of a tender by %s', async (_name, fields) => {
    const { controlNumber } = await createTender(server, fields);

    expect((await listCompetitors(server, { controlNumber })).winCount).toBe(3);
  });

  test('keeps to one item of a tender', async () => {
    const { controlNumber } = await createTender(server, {
      items: ['Detergente', 'Trator'],
    });

    expect(
      (await listCompetitors(server, { controlNumber, itemNumber: 2 }))
        .winCount,
    ).toBe(0);
  });

  test('finds the awards that carry a catalogue code', async () => {
    await createAwards(server, [
      { description: 'Gaze', catalogCode: '407483' },
    ]);

    expect(
      (await listCompetitors(server, { catalogCode: '407483' })).winCount,
    ).toBe(1);
  });

  test('needs a term, a code or a tender', async () => {
    expect((await listCompetitors(server, {})).code).toBe('invalid_request');
  });

  test('shows who wins at a buyer', async () => {
    const { body } = await server.call(listBuyerSuppliersEndpoint, {
      user,
      params: { ...params, buyerCnpj: BUYER_CNPJ },
      query: {},
    });

    expect(body.items).toMatchObject([{ supplier: { id: SECOND_CNPJ } }]);
  });
});

test('a term finds the same items as the search matcher', async () => {
  const items = [
    'Luva nitrílica azul, sem pó',
    'Luva de látex, cor azul',
    'Par de luvas de raspa',
    'Dispenser para luvas',
    'Notebook 16 GB',
    'Mochila para notebook',
    'Água sanitária',
    'Água mineral 500 ml',
    'Seringa descartável de 10ml',
  ].map((description) => ({ description }));
  await createAwards(server, items);
  const tender = analyzeTender({ object: '', items });

  for (const text of [
    'luvas',
    'luva azul',
    'nitrílica luva',
    'azul luva',
    'luva -látex',
    'computador portátil',
    'água',
    'seringa 10 ml',
    'epi',
  ]) {
    const expectedCount =
      matchKeyword(compileKeyword(text), tender)?.itemIndexes.length ?? 0;
    expect((await listCompetitors(server, { q: text })).winCount, text).toBe(
      expectedCount,
    );
  }
});

describe("a supplier's page", () => {
  test('breaks its wins down by state, buyer and product', async () => {
    await createAwards(server, [
      { description: 'PAPEL A4 BRANCO', uf: 'SP', buyerCnpj: BUYER_CNPJ },
      { description: 'Papel A4, 75 g', uf: 'SP', buyerCnpj: BUYER_CNPJ },
      { description: 'Grampeador', uf: 'MG' },
    ]);

    expect(await getSupplier(FIRST_CNPJ)).toMatchObject({
      states: [{ uf: 'SP', winCount: 2, totalValue: '2000.00' }, { uf: 'MG' }],
      topBuyers: [{ cnpj: BUYER_CNPJ, winCount: 2 }, { winCount: 1 }],
      topProducts: [{ name: 'Papel A4', winCount: 2 }, { name: 'Grampeador' }],
    });
  });

  test('is not found without an award', async () => {
    expect((await getSupplier(SECOND_CNPJ)).code).toBe('supplier_not_found');
  });
});

test.each<Endpoint>([
  getReferencePricesEndpoint,
  getPriceEvidenceEndpoint,
  listCompetitorsEndpoint,
  getSupplierEndpoint,
  listBuyerSuppliersEndpoint,
])('a free account is refused $path', async (endpoint) => {
  const freeUser = await createUser(server);
  const company = await createCompany(server, freeUser);
  const options = {
    user: freeUser,
    query: {},
    body: undefined,
    params: {
      companyId: company.id,
      supplierId: FIRST_CNPJ,
      buyerCnpj: BUYER_CNPJ,
    },
  };

  expect((await server.call(endpoint, options)).status).toBe(402);
});
