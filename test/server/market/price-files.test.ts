import { searchCatalogEndpoint } from '@tender-finder/domain/catalog';
import { getStatusEndpoint } from '@tender-finder/domain/tenders';
import { DAY_MS } from '@tender-finder/domain/time';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { ResultRecord } from '../../../dev/source-records';
import {
  buildPriceArchive,
  formatPriceCsv,
  startComprasgovStandIn,
} from '../../../dev/stand-ins/comprasgov';
import { marketJobs } from '../../../server/features/market';
import {
  checkNextPriceFile,
  planPriceFiles,
} from '../../../server/features/market/comprasgov/check-files';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { createCard } from '../../support/server/funnel';
import { startIngestTestServer } from '../../support/server/ingest';
import { listCompetitors, resetMarket, runJob } from './market-fixture';

const MONTH = '2026-12-01';
const PURCHASE_ID = '25442305900042026';
const ROW = {
  id_compra: PURCHASE_ID,
  numero_item_compra: 1,
  ni_fornecedor: '45820113000171',
  codigo_item_catalogo: 439626,
  quantidade: '300.0',
  preco_unitario: '0.2150',
  descricao_item: 'SERINGA, MATERIAL: POLIPROPILENO, CAPACIDADE: 10 ML',
  nome_unidade_fornecimento: 'UNIDADE',
  nome_fornecedor: 'FORNECEDORA EXEMPLO LTDA',
  data_resultado: '2026-12-10',
  nome_uasg: 'INSTITUTO EXEMPLO',
  estado: 'MG',
};

const archivesByMonth = new Map<string, Buffer>();
const source = await startComprasgovStandIn(({ month, kind }) =>
  kind === 'goods' ? archivesByMonth.get(month) : undefined,
);
const server = await startIngestTestServer({ settings: source.settings });
afterAll(() => Promise.all([server.stop(), source.stop()]));

beforeEach(async () => {
  archivesByMonth.clear();
  await resetMarket(server);
});

function formatRows(rows: object[]) {
  return formatPriceCsv(
    rows.map((row, index) => ({
      ...ROW,
      numero_item_compra: index + 1,
      ...row,
    })),
  );
}

function buildArchive(rows: object[]) {
  return buildPriceArchive(formatRows(rows));
}

/** Publishes December's file, and has the server check it a day later. */
async function importArchive(archive: Buffer) {
  archivesByMonth.set(MONTH, archive);
  server.clock.advance(DAY_MS);
  await server.db
    .insertInto('priceFile')
    .values({ month: MONTH, kind: 'goods', isFirstLoad: false })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await checkNextPriceFile(server.dependencies, new AbortController().signal);
  return server.db
    .selectFrom('priceFile')
    .selectAll()
    .executeTakeFirstOrThrow();
}

async function listAwards() {
  const { items } = await listCompetitors(server, { q: 'seringa' });
  return items.flatMap(({ recentAwards }) => recentAwards);
}

describe('a price file', () => {
  test('gives awards with their unit, code and link', async () => {
    await importArchive(
      buildArchive([
        {
          nome_unidade_fornecimento: 'CAIXA',
          capacidade_unidade_fornecimento: '100.0',
          sigla_unidade_medida: 'UN',
        },
      ]),
    );

    expect(await listAwards()).toMatchObject([
      {
        unit: 'CAIXA 100 UN',
        unitValue: '0.215',
        catalogCode: '439626',
        buyerName: 'INSTITUTO EXEMPLO',
        sources: ['comprasgov'],
        sourceUrl: expect.stringContaining(`compra=${PURCHASE_ID}`),
      },
    ]);
  });

  test('may have a BOM, mixed-case headers, blank lines and quoted line breaks', async () => {
    const csv = formatRows([
      { descricao_item: 'SERINGA; BICO "LUER"\r\n10 ML' },
    ]);

    await importArchive(
      buildPriceArchive(`\uFEFF${csv.replace('id_compra', 'ID_Compra')}\r\n`),
    );

    expect(await listAwards()).toMatchObject([
      { description: 'SERINGA; BICO "LUER" 10 ML' },
    ]);
  });

  test('has its zero prices and a rare broken row skipped', async () => {
    const rows = [
      ...Array(60).fill({}),
      { preco_unitario: 0 },
      { data_resultado: 'ontem' },
    ];

    expect(await importArchive(buildArchive(rows))).toMatchObject({
      awardCount: 60,
      skippedRowCount: 2,
      error: null,
    });
  });

  test('teaches the catalogue its codes and names', async () => {
    await importArchive(buildArchive([{}]));

    const { body } = await server.call(searchCatalogEndpoint, {
      user: await createUser(server),
      query: { q: 'seringa' },
    });

    expect(body.items).toMatchObject([
      { code: '439626', name: 'Seringa', kind: 'goods' },
    ]);
  });

  test('is not imported again while it is unchanged', async () => {
    await importArchive(buildArchive([{}]));
    const awards = await listAwards();

    await importArchive(buildArchive([{}]));

    expect(await listAwards()).toEqual(awards);
  });

  test('replaces its earlier copy', async () => {
    await importArchive(buildArchive([{}, {}]));

    await importArchive(buildArchive([{ preco_unitario: '0.3' }]));

    expect(await listAwards()).toMatchObject([{ unitValue: '0.3' }]);
  });
});

describe.each([
  [
    'a cut-off archive',
    buildArchive([{}, {}]).subarray(0, 200),
    /central directory/i,
  ],
  [
    'an error page',
    Buffer.from('<html>Serviço em manutenção</html>'),
    /central directory/i,
  ],
  [
    'a cut-off row',
    buildPriceArchive(formatRows([{}, {}]).slice(0, -30)),
    /ends inside a quoted field/,
  ],
  [
    'a short row',
    buildPriceArchive(`${formatRows(Array(99).fill({}))}1;2`),
    /2 fields/,
  ],
  [
    'a renamed column',
    buildPriceArchive(formatRows([{}]).replace('preco_unitario', 'valor')),
    /preco_unitario/,
  ],
  [
    'another number format',
    buildArchive([{ preco_unitario: '1.234,50' }]),
    /1 of 1 rows/,
  ],
  ['no rows', buildPriceArchive(Object.keys(ROW).join(';')), /no rows/],
])('%s', (_fault, archive, expectedError) => {
  test('is reported', async () => {
    expect((await importArchive(archive)).error).toMatch(expectedError);
  });

  test('changes nothing already stored', async () => {
    await importArchive(buildArchive([{ preco_unitario: '7' }]));

    await importArchive(archive);

    expect(await listAwards()).toMatchObject([{ unitValue: '7' }]);
  });
});

describe('a purchase in both sources', () => {
  async function loadPncpResult(fields: Partial<ResultRecord> = {}) {
    const controlNumber = server.pncp.publishTender({
      header: {
        linkSistemaOrigem: `https://cnetmobile.estaleiro.serpro.gov.br/comprasnet-web/public/compras/acompanhamento-compra?compra=${PURCHASE_ID}`,
      },
      items: [{ descricao: 'Seringa', temResultado: true }],
      results: [
        {
          numeroItem: 1,
          niFornecedor: ROW.ni_fornecedor,
          valorUnitarioHomologado: 0.215,
          ...fields,
        },
      ],
    });
    await server.runIngest();
    const company = await createCompany(server, await createUser(server));
    await createCard(server, company, { controlNumber });
    await runJob(server, marketJobs.trackedResults);
  }
  const importFile = () => importArchive(buildArchive([{}]));

  test.each([
    ['the file', [importFile, loadPncpResult]],
    ['PNCP', [loadPncpResult, importFile]],
  ])('counts once when %s comes first', async (_name, steps) => {
    for (const runStep of steps) await runStep();

    expect(await listAwards()).toMatchObject([
      { description: ROW.descricao_item, sources: ['pncp', 'comprasgov'] },
    ]);
  });

  test('stays cancelled when a refreshed file still lists its award', async () => {
    await importFile();
    await loadPncpResult({ situacaoCompraItemResultadoId: 2 });
    await runJob(server, marketJobs.prune);

    await importArchive(buildArchive([{}, {}]));

    expect(await listAwards()).toMatchObject([{ itemNumber: 2 }]);
  });

  test("keeps PNCP's winner when the file names another", async () => {
    await loadPncpResult({ niFornecedor: '04927782000160' });

    await importFile();

    expect(await listAwards()).toMatchObject([
      { supplier: { id: '04927782000160' } },
    ]);
  });
});

test('the source is loading until the files of 24 months have been tried', async () => {
  const isLoading = async () =>
    (await server.call(getStatusEndpoint, {})).body.source.loading;
  archivesByMonth.set(
    '2025-01-01',
    buildArchive([{ data_resultado: '2025-01-20' }]),
  );
  await server.runIngest();
  await planPriceFiles(server.dependencies);
  expect(await isLoading()).toBe(true);

  await runJob(server, marketJobs.priceFiles);

  expect(await isLoading()).toBe(false);
  expect(await listAwards()).toHaveLength(1);
});
