import type { EndpointInput } from '@tender-finder/domain/api';
import {
  getBuyerEndpoint,
  rankBuyersEndpoint,
} from '@tender-finder/domain/market';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { TenderDraft } from '../../../dev/stand-ins/pncp';
import { marketJobs } from '../../../server/features/market';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { startIngestTestServer } from '../../support/server/ingest';
import { resetMarket, runJob } from './market-fixture';

const CITY_HALL = '18414607000183';
const HOSPITAL = '15126437000305';
const IN_BAHIA = { unidadeOrgao: { ufSigla: 'BA', municipioNome: 'Salvador' } };

const server = await startIngestTestServer();
afterAll(() => server.stop());
const user = await createUser(server);
const publishedNumbers: string[] = [];

beforeEach(async () => {
  server.pncp.clearFaults();
  for (const controlNumber of publishedNumbers.splice(0))
    server.pncp.changeTender(controlNumber, { type: 'delete' });
  await server.db.deleteFrom('tender').execute();
  await resetMarket(server);
});

function publishTender(
  cnpj: string,
  header: TenderDraft['header'] = {},
  items?: TenderDraft['items'],
) {
  const orgaoEntidade = { cnpj, razaoSocial: 'Órgão Exemplo' };
  const controlNumber = server.pncp.publishTender({
    header: { orgaoEntidade, ...header },
    items,
  });
  publishedNumbers.push(controlNumber);
  return controlNumber;
}

async function refreshRanking() {
  await server.runIngest();
  await runJob(server, marketJobs.ranking);
}

async function rankBuyers(
  query: EndpointInput<typeof rankBuyersEndpoint>['query'] = {},
) {
  return (await server.call(rankBuyersEndpoint, { user, query })).body;
}

async function getBuyer(buyerCnpj: string) {
  return (await server.call(getBuyerEndpoint, { user, params: { buyerCnpj } }))
    .body;
}

describe('the ranking', () => {
  test.each([
    [{ sort: 'count' }, [CITY_HALL, HOSPITAL]],
    [{ sort: 'value' }, [HOSPITAL, CITY_HALL]],
    [{ uf: 'BA' }, [HOSPITAL]],
  ] as const)('follows %o', async (query, expectedCnpjs) => {
    publishTender(CITY_HALL);
    publishTender(CITY_HALL);
    publishTender(HOSPITAL, { ...IN_BAHIA, valorTotalEstimado: 900_000 });
    await refreshRanking();

    expect((await rankBuyers(query)).items.map(({ cnpj }) => cnpj)).toEqual(
      expectedCnpjs,
    );
  });

  test('counts tenders with absurd or secret estimates but does not add them up', async () => {
    publishTender(CITY_HALL, { valorTotalEstimado: 1000.5 });
    publishTender(CITY_HALL, { valorTotalEstimado: 0 });
    publishTender(CITY_HALL, {
      valorTotalEstimado: 8_299_210_000_000,
      valorTotalHomologado: 91_100,
    });
    await refreshRanking();

    expect((await rankBuyers()).items).toMatchObject([
      { tenderCount: 3, totalValue: '1000.5' },
    ]);
  });

  test('follows a corrected estimate', async () => {
    const controlNumber = publishTender(CITY_HALL);
    await refreshRanking();

    server.pncp.changeTender(controlNumber, {
      type: 'edit_header',
      fields: { valorTotalEstimado: 70 },
    });
    await refreshRanking();

    expect((await rankBuyers()).items).toMatchObject([
      { tenderCount: 1, totalValue: '70' },
    ]);
  });

  test("counts once each tender that buys a company's products", async () => {
    const company = await createCompany(server, user, {
      keywords: ['luva nitrílica', 'seringa'],
    });
    publishTender(HOSPITAL, {}, [
      { descricao: 'Luvas nitrílicas M' },
      { descricao: 'Seringa 5 ml' },
    ]);
    publishTender(HOSPITAL, { objetoCompra: 'Aquisição de seringas' });
    publishTender(CITY_HALL, {}, [
      { descricao: 'Luva de raspa' },
      { descricao: 'Borracha nitrílica' },
    ]);
    await refreshRanking();

    expect((await rankBuyers({ companyId: company.id })).items).toMatchObject([
      { cnpj: HOSPITAL, tenderCount: 2 },
    ]);
  });

  test('finds a tender again after its stored terms have gone stale', async () => {
    const company = await createCompany(server, user, {
      keywords: ['seringa'],
    });
    publishTender(HOSPITAL, { objetoCompra: 'Aquisição de seringas' });
    await refreshRanking();
    await server.db
      .updateTable('rankedTender')
      .set({ terms: 'sering' })
      .execute();

    await runJob(server, marketJobs.reanalysis);
    await runJob(server, marketJobs.ranking);

    expect((await rankBuyers({ companyId: company.id })).items).toHaveLength(1);
  });

  test("refuses another company's products", async () => {
    const company = await createCompany(server, await createUser(server));

    expect((await rankBuyers({ companyId: company.id })).code).toBe(
      'not_a_member',
    );
  });

  test('claims no period before the backfill has loaded it', async () => {
    publishTender(CITY_HALL, { dataPublicacaoPncp: '2026-06-01T10:00:00' });
    await refreshRanking();

    expect(await rankBuyers()).toMatchObject({
      items: [],
      coverage: { from: '2027-01-08' },
    });
  });
});

describe("a buyer's page", () => {
  test('has its totals and the place where it buys most', async () => {
    publishTender(HOSPITAL, IN_BAHIA);
    publishTender(HOSPITAL, IN_BAHIA);
    publishTender(HOSPITAL);
    await refreshRanking();

    expect(await getBuyer(HOSPITAL)).toMatchObject({
      name: 'Órgão Exemplo',
      uf: 'BA',
      tenderCount: 3,
    });
  });

  test('opens before the ranking has counted the buyer', async () => {
    await refreshRanking();
    publishTender(CITY_HALL);
    await server.runIngest();

    expect(await getBuyer(CITY_HALL)).toMatchObject({ name: 'Órgão Exemplo' });
  });

  test('is not found for an unknown CNPJ', async () => {
    expect((await getBuyer('00000000000191')).code).toBe('buyer_not_found');
  });
});

describe('the backfill', () => {
  function publishClosedTenders(count: number, publicationDate: string) {
    for (let index = 0; index < count; index++) {
      publishTender(CITY_HALL, {
        dataPublicacaoPncp: `${publicationDate}T10:00:00`,
        dataEncerramentoProposta: `${publicationDate}T18:00:00`,
      });
    }
  }

  beforeEach(async () => {
    await server.runIngest();
    await server.db
      .updateTable('buyerRankingState')
      .set({ completeFrom: '2026-02-01' })
      .execute();
  });

  test('extends the ranking to twelve months and no further', async () => {
    publishClosedTenders(51, '2026-01-31');
    publishClosedTenders(1, '2026-01-08');
    publishClosedTenders(1, '2026-01-07');

    await runJob(server, marketJobs.backfill);

    expect(await rankBuyers()).toMatchObject({
      items: [{ tenderCount: 52 }],
      coverage: { from: '2026-01-08', to: '2027-01-08', sources: ['pncp'] },
    });
  });

  test.each(['empty', 'unavailable'] as const)(
    'resumes after a page that was %s',
    async (type) => {
      publishClosedTenders(51, '2026-01-31');
      server.pncp.injectFault({ type, urlPattern: 'publicacao.*pagina=2' });
      await runJob(server, marketJobs.backfill);

      server.pncp.clearFaults();
      await runJob(server, marketJobs.backfill);

      expect((await rankBuyers()).items).toMatchObject([{ tenderCount: 51 }]);
    },
  );
});
