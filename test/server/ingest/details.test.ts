import { splitControlNumber } from '@tender-finder/domain/tenders';
import { DAY_MS, MINUTE_MS } from '@tender-finder/domain/time';
import { describe, expect, test } from 'vitest';
import { pruneIngestData } from '../../../server/features/ingest/prune';
import { runIngest } from '../../../server/features/ingest/run-ingest';
import { startSharedTestServer } from '../../support/server/test-server';
import {
  createIngestFixture,
  PUBLISHED_LAST_MONTH,
  WITHOUT_DEADLINE,
} from './ingest-fixture';

const server = await startSharedTestServer();
const { signal } = new AbortController();
const trackAllListener = {
  listTrackedTenders: async (_tx: unknown, controlNumbers: string[]) =>
    controlNumbers,
};

function getCnpj(controlNumber: string) {
  return splitControlNumber(controlNumber).cnpj;
}

describe('loading', () => {
  test.each([223, 400])(
    'stores all %i items of a tender',
    async (itemCount) => {
      const ingest = await createIngestFixture(server);
      const controlNumber = ingest.pncp.publishTender({
        items: Array(itemCount).fill({}),
      });

      await ingest.runIngest();

      expect((await ingest.getTender(controlNumber)).items).toHaveLength(
        itemCount,
      );
    },
  );

  test('makes a tender searchable by its items', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      items: [{ descricao: 'Detergente neutro' }],
    });

    await ingest.runIngest();

    expect(await ingest.searchTenders('detergente')).toEqual([controlNumber]);
  });

  test('derives the secret and exclusive flags from the items', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      items: [{ tipoBeneficio: 1 }, { orcamentoSigiloso: true }],
    });

    await ingest.runIngest();

    expect(await ingest.getTender(controlNumber)).toMatchObject({
      hasExclusiveItems: true,
      isValueSecret: true,
    });
  });

  test('skips unreadable and repeated items', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      items: [{ numeroItem: 7 }, { numeroItem: undefined }, { numeroItem: 7 }],
    });

    await ingest.runIngest();

    expect(await ingest.getTender(controlNumber)).toMatchObject({
      itemCount: 1,
      items: [{ number: 7 }],
    });
  });

  test('stores an attachment link that opens', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender();
    await ingest.runIngest();

    const response = await fetch(
      (await ingest.getTender(controlNumber)).attachments[0].url,
    );

    expect(await response.text()).toMatch(/^%PDF/);
  });
});

describe('queue order', () => {
  test('a tender that a user opens loads first', async () => {
    const ingest = await createIngestFixture(server);
    const [, , lastNumber] = ingest.publishTenders(3);
    await runIngest(ingest.context, signal);

    await ingest.getTender(lastNumber);
    await ingest.runJobs();

    expect(ingest.listRequests(/itens/)[0]).toContain(getCnpj(lastNumber));
  });

  test('a new tender loads before the rest of the first load', async () => {
    const ingest = await createIngestFixture(server);
    ingest.publishTenders(2, { header: PUBLISHED_LAST_MONTH });
    await runIngest(ingest.context, signal);
    const newNumber = ingest.pncp.publishTender();
    await runIngest(ingest.context, signal);

    await ingest.runJobs();

    expect(ingest.listRequests(/itens/)[0]).toContain(getCnpj(newNumber));
  });

  test('a tender that is not open loads only when a user opens it', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      header: WITHOUT_DEADLINE,
    });
    await ingest.runIngest();

    const firstView = await ingest.getTender(controlNumber);
    await ingest.runJobs();

    expect(firstView.itemCount).toBeNull();
    expect((await ingest.getTender(controlNumber)).itemCount).toBe(1);
  });

  test('a tracked tender loads even when it is not open', async () => {
    const ingest = await createIngestFixture(server, {
      listener: trackAllListener,
    });
    const controlNumber = ingest.pncp.publishTender({
      header: WITHOUT_DEADLINE,
    });

    await ingest.runIngest();

    expect((await ingest.getTender(controlNumber)).itemCount).toBe(1);
  });
});

describe('source faults', () => {
  test('deleted tenders are withdrawn and do not stop the others', async () => {
    const ingest = await createIngestFixture(server);
    const deletedNumbers = ingest.publishTenders(4);
    const liveNumber = ingest.pncp.publishTender();
    await runIngest(ingest.context, signal);
    for (const controlNumber of deletedNumbers)
      ingest.pncp.changeTender(controlNumber, { type: 'delete' });

    await ingest.runJobs();

    expect((await ingest.getTender(deletedNumbers[0])).status).toBe(
      'withdrawn',
    );
    expect((await ingest.getTender(liveNumber)).itemCount).toBe(1);
  });

  test('a withdrawn tender is never requested again', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender();
    await runIngest(ingest.context, signal);
    ingest.pncp.changeTender(controlNumber, { type: 'delete' });
    await ingest.runJobs();
    server.clock.advance(DAY_MS);

    await ingest.getTender(controlNumber);
    await ingest.runIngest();

    expect(ingest.listRequests(/orgaos/)).toEqual([]);
  });

  test.each(['not_found', 'unavailable', 'empty'] as const)(
    'items load on a later retry after the fault %s',
    async (type) => {
      const ingest = await createIngestFixture(server);
      const controlNumber = ingest.pncp.publishTender();
      ingest.pncp.injectFault({ type, urlPattern: 'itens' });
      await ingest.runIngest();
      ingest.pncp.clearFaults();
      server.clock.advance(2 * MINUTE_MS);

      await ingest.runIngest();

      expect(await ingest.getTender(controlNumber)).toMatchObject({
        status: 'published',
        itemCount: 1,
      });
    },
  );

  test('an empty reply erases neither items nor attachments', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender();
    await ingest.runIngest();
    ingest.pncp.changeTender(controlNumber, {
      type: 'edit_header',
      fields: { processo: '2' },
    });
    ingest.pncp.injectFault({ type: 'empty', urlPattern: 'itens|arquivos' });

    await ingest.runIngest();

    expect(await ingest.getTender(controlNumber)).toMatchObject({
      items: [{ number: 1 }],
      attachments: [{ number: 1 }],
    });
  });

  test('items are stored although the file list fails', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumbers = ingest.publishTenders(4);
    ingest.pncp.injectFault({ type: 'database_error', urlPattern: 'arquivos' });

    await ingest.runIngest();

    expect((await ingest.getTender(controlNumbers[3])).itemCount).toBe(1);
  });

  test('the first load has not ended while the item service is down', async () => {
    const ingest = await createIngestFixture(server);
    ingest.publishTenders(10);
    ingest.pncp.injectFault({ type: 'unavailable', urlPattern: '/api/pncp/' });

    await ingest.runIngest();

    expect((await ingest.getSourceStatus()).loading).toBe(true);
  });
});

describe('retention', () => {
  test('pruned items load again when a user opens the tender', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender();
    await ingest.runIngest();
    server.clock.advance(200 * DAY_MS);
    await pruneIngestData(ingest.context);

    const firstView = await ingest.getTender(controlNumber);
    await ingest.runJobs();

    expect(firstView).toMatchObject({ itemCount: null, items: [] });
    expect((await ingest.getTender(controlNumber)).items).toHaveLength(1);
  });

  test.each([
    { name: 'deletes an untracked', listener: {}, expectedCount: 0 },
    { name: 'keeps a tracked', listener: trackAllListener, expectedCount: 1 },
  ])(
    '$name tender that closed over 25 months ago',
    async ({ listener, expectedCount }) => {
      const ingest = await createIngestFixture(server, { listener });
      ingest.pncp.publishTender();
      await ingest.runIngest();
      server.clock.advance(800 * DAY_MS);

      await pruneIngestData(ingest.context);

      expect(await ingest.listStoredNumbers()).toHaveLength(expectedCount);
    },
  );
});
