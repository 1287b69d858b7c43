import { DAY_MS, HOUR_MS } from '@tender-finder/domain/time';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { ResultRecord } from '../../../dev/source-records';
import {
  listTenderAwards,
  marketJobs,
  type ResultListener,
} from '../../../server/features/market';
import { loadTrackedResults } from '../../../server/features/market/results/result-batches';
import { createMarketContext } from '../../../server/market-context';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { createCard } from '../../support/server/funnel';
import { startIngestTestServer } from '../../support/server/ingest';
import { createAwards } from '../../support/server/market';
import { listCompetitors, resetMarket, runJob } from './market-fixture';

const OTHER_CNPJ = '04927782000160';
const HALF_RESULTS = [
  { quantidadeHomologada: 50 },
  { quantidadeHomologada: 50, valorUnitarioHomologado: 420 },
];

const server = await startIngestTestServer();
afterAll(() => server.stop());
const company = await createCompany(server, await createUser(server), {
  keywords: ['seringa'],
});

beforeEach(async () => {
  server.pncp.clearFaults();
  await resetMarket(server);
});

function buildResult(fields: Partial<ResultRecord> = {}): ResultRecord {
  return {
    numeroItem: 1,
    niFornecedor: '20321273000145',
    nomeRazaoSocialFornecedor: 'VENCEDORA EXEMPLO LTDA',
    valorUnitarioHomologado: 400,
    ...fields,
  };
}

/** The source serves `results` itself, so a test may edit it later. */
async function ingestTender(
  descriptions: string[],
  results: ResultRecord[] = [],
) {
  const controlNumber = server.pncp.publishTender({
    header: { dataEncerramentoProposta: '2027-01-08T13:00:00' },
    items: descriptions.map((descricao) => ({
      descricao,
      temResultado: results.length > 0,
    })),
    results,
  });
  await server.runIngest();
  return controlNumber;
}

async function trackTender(results?: ResultRecord[]) {
  const controlNumber = await ingestTender(
    ['Cadeira', 'Mesa'].slice(0, results ? 1 : 2),
    results,
  );
  await createCard(server, company, { controlNumber });
  return controlNumber;
}

async function publishResults(
  controlNumber: string,
  results: Partial<ResultRecord>[],
) {
  server.clock.advance(2 * HOUR_MS);
  server.pncp.changeTender(controlNumber, {
    type: 'publish_results',
    results: results.map(buildResult),
  });
  await server.runIngest();
}

describe('a tracked tender', () => {
  test('gets its results with the next ingest', async () => {
    const controlNumber = await trackTender();

    await publishResults(controlNumber, [
      { numeroItem: 2, valorUnitarioHomologado: 399.9 },
    ]);

    expect(await listTenderAwards(server.db, controlNumber)).toMatchObject([
      {
        itemNumber: 2,
        description: 'Mesa',
        unitValue: '399.9',
        quantity: '100',
        awardedOn: '2027-01-08',
        supplier: { id: '20321273000145' },
      },
    ]);
  });

  test('has one request for each item with a result, since that route ignores paging', async () => {
    const controlNumber = await trackTender();
    const fetchItemResults = vi.spyOn(
      server.dependencies.pncp,
      'fetchItemResults',
    );

    await publishResults(controlNumber, [{}, { niFornecedor: OTHER_CNPJ }]);

    expect(
      fetchItemResults.mock.calls.filter(
        ([number]) => number === controlNumber,
      ),
    ).toHaveLength(1);
  });

  test('keeps every winner of one item', async () => {
    const controlNumber = await trackTender();

    await publishResults(controlNumber, [{}, { niFornecedor: OTHER_CNPJ }]);

    expect(await listTenderAwards(server.db, controlNumber)).toHaveLength(2);
  });

  test("keeps each part of an item's quantity that one supplier won", async () => {
    const controlNumber = await trackTender();

    await publishResults(controlNumber, HALF_RESULTS);

    expect(await listTenderAwards(server.db, controlNumber)).toMatchObject([
      { quantity: '50', unitValue: '400' },
      { quantity: '50', unitValue: '420' },
    ]);
  });

  test('counts the parts of one item as one win with their whole value', async () => {
    await publishResults(await trackTender(), HALF_RESULTS);

    const { items } = await listCompetitors(server, { q: 'cadeira' });

    expect(items).toMatchObject([{ winCount: 1, totalValue: '41000.00' }]);
  });

  test.each([100, 90])(
    'replaces a result for the whole quantity with a later one for %d',
    async (quantidadeHomologada) => {
      const controlNumber = await trackTender();

      await publishResults(controlNumber, [
        { quantidadeHomologada: 100 },
        { quantidadeHomologada, valorUnitarioHomologado: 380 },
      ]);

      expect(await listTenderAwards(server.db, controlNumber)).toMatchObject([
        { unitValue: '380' },
      ]);
    },
  );

  test.each([
    { situacaoCompraItemResultadoId: 2 },
    { dataCancelamento: '2027-01-08T13:30:00' },
    { valorUnitarioHomologado: 0 },
    { quantidadeHomologada: 0 },
  ])('leaves out a result with %o', async (fields) => {
    const controlNumber = await trackTender();

    await publishResults(controlNumber, [fields, { niFornecedor: OTHER_CNPJ }]);

    expect(await listTenderAwards(server.db, controlNumber)).toMatchObject([
      { supplier: { id: OTHER_CNPJ } },
    ]);
  });

  test('loses a winner whose result is cancelled later', async () => {
    const firstResult = buildResult();
    const controlNumber = await trackTender([firstResult]);
    await runJob(server, marketJobs.trackedResults);

    firstResult.situacaoCompraItemResultadoId = 2;
    await publishResults(controlNumber, [{ niFornecedor: OTHER_CNPJ }]);
    await runJob(server, marketJobs.trackedResults);

    expect(await listTenderAwards(server.db, controlNumber)).toMatchObject([
      { supplier: { id: OTHER_CNPJ } },
    ]);
  });

  test.each(['unavailable', 'not_found'] as const)(
    'gets its results after the source was %s',
    async (type) => {
      const controlNumber = await trackTender();
      server.pncp.injectFault({ type, urlPattern: 'resultados' });
      await publishResults(controlNumber, [{}]);

      server.pncp.clearFaults();
      server.clock.advance(HOUR_MS);
      await runJob(server, marketJobs.trackedResults);

      expect(await listTenderAwards(server.db, controlNumber)).toHaveLength(1);
    },
  );

  test('tells a listener of new results once, however often they are read', async () => {
    const controlNumber = await trackTender([buildResult()]);
    const listener = vi.fn<ResultListener>();
    const context = {
      ...createMarketContext(server.dependencies),
      resultListeners: [listener],
    };
    const { signal } = new AbortController();

    await loadTrackedResults(context, signal);
    server.pncp.changeTender(controlNumber, {
      type: 'add_attachment',
      title: 'Ata',
    });
    await server.runIngest();
    await loadTrackedResults(context, signal);

    expect(listener.mock.calls.map(([, change]) => change)).toMatchObject([
      { tender: { controlNumber }, before: [], after: [{ unitValue: '400' }] },
    ]);
  });
});

describe('an untracked tender', () => {
  async function awardTender(descriptions: string[]) {
    const controlNumber = await ingestTender(descriptions);
    await publishResults(
      controlNumber,
      descriptions.map((_, index) => ({ numeroItem: index + 1 })),
    );
    await runJob(server, marketJobs.productResults);
    return controlNumber;
  }

  test('gets the results of the items that a company sells', async () => {
    const controlNumber = await awardTender(['Trator', 'Seringa 10 ml']);

    expect(await listTenderAwards(server.db, controlNumber)).toMatchObject([
      { itemNumber: 2 },
    ]);
  });

  test('gets its results once a company starts to sell its items', async () => {
    const controlNumber = await awardTender(['Bebedouro']);

    await createCompany(server, await createUser(server), {
      keywords: ['bebedouro'],
    });
    await runJob(server, marketJobs.prune);
    await runJob(server, marketJobs.productResults);

    expect(await listTenderAwards(server.db, controlNumber)).toHaveLength(1);
  });
});

test('pruning keeps, of awards older than 24 months, only those on a card', async () => {
  const controlNumber = await trackTender();
  await publishResults(controlNumber, [{}]);
  await createAwards(server, [{ description: 'Detergente' }]);

  server.clock.advance(740 * DAY_MS);
  await runJob(server, marketJobs.prune);

  expect(
    await server.db
      .selectFrom('awardedProduct')
      .select('description')
      .execute(),
  ).toEqual([{ description: 'Cadeira' }]);
});
