import { MODALITIES } from '@tender-finder/domain/tenders';
import { DAY_MS, MINUTE_MS } from '@tender-finder/domain/time';
import { describe, expect, test } from 'vitest';
import { createIngestJobHandlers } from '../../../server/features/ingest';
import { runIngest } from '../../../server/features/ingest/run-ingest';
import { startSharedTestServer } from '../../support/server/test-server';
import { TEST_NOW } from '../../support/test-clock';
import {
  createIngestFixture,
  PUBLISHED_LAST_MONTH,
  WITHOUT_DEADLINE,
} from './ingest-fixture';

const server = await startSharedTestServer();

function getPageNumber(url: string) {
  return Number(/pagina=(\d+)/.exec(url)?.[1]);
}

describe('first load', () => {
  test('makes an old, never edited tender without items searchable', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      header: {
        ...PUBLISHED_LAST_MONTH,
        objetoCompra: 'Aquisição de cadeiras',
      },
      items: [],
    });

    await ingest.runIngest();

    expect(await ingest.searchTenders('cadeira')).toEqual([controlNumber]);
  });

  test('reads the lists of every modality', async () => {
    const ingest = await createIngestFixture(server);
    for (const { code } of MODALITIES) {
      ingest.pncp.publishTender({
        header: { ...WITHOUT_DEADLINE, modalidadeId: code },
      });
    }

    await ingest.runIngest();

    expect(await ingest.listStoredNumbers()).toHaveLength(MODALITIES.length);
  });

  test('sets an unreadable record aside and stores the rest of its page', async () => {
    const ingest = await createIngestFixture(server);
    ingest.pncp.publishTender({
      header: { numeroControlePNCP: 'sem chave\u0000' },
    });
    const controlNumber = ingest.pncp.publishTender();

    await ingest.runIngest();

    const rejected = await server.db
      .selectFrom('ingestRejectedRecord')
      .select('reason')
      .execute();
    expect(rejected).toEqual([
      { reason: expect.stringContaining('numeroControlePNCP') },
    ]);
    expect(await ingest.listStoredNumbers()).toEqual([controlNumber]);
  });
});

describe('checkpoints', () => {
  test('an interrupted run resumes one page before its checkpoint', async () => {
    const shutdown = new AbortController();
    const ingest = await createIngestFixture(server, {
      onRequest: (url) => /proposta.*pagina=4/.test(url) && shutdown.abort(),
    });
    ingest.publishTenders(151, {
      header: { ...PUBLISHED_LAST_MONTH, situacaoCompraId: 4 },
    });
    await expect(runIngest(ingest.context, shutdown.signal)).rejects.toThrow(
      'aborted',
    );

    await ingest.runIngest();

    expect(ingest.listRequests(/proposta/).map(getPageNumber)).toEqual([3, 4]);
    expect(await ingest.listStoredNumbers()).toHaveLength(151);
  });

  test('a run stopped by a shutdown is left for the next worker', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender();
    const [listHandler] = createIngestJobHandlers(ingest.context);
    await listHandler.run({}, { attempt: 1, signal: AbortSignal.abort() });

    await ingest.runJobs();

    expect(await ingest.listStoredNumbers()).toEqual([controlNumber]);
  });

  test('a day is read whole once after it ends, and never again', async () => {
    const ingest = await createIngestFixture(server);
    const firstDayList = /publicacao.*Inicial=20270108.*Contratacao=6&/;
    ingest.publishTenders(101, { header: WITHOUT_DEADLINE });
    await ingest.runIngest();
    server.clock.advance(DAY_MS);

    await ingest.runIngest();
    const secondRunPages = ingest.listRequests(firstDayList).map(getPageNumber);
    await ingest.runIngest();

    expect(secondRunPages).toEqual([1, 2, 3]);
    expect(ingest.listRequests(firstDayList)).toEqual([]);
  });

  test('days on which the server was stopped are caught up', async () => {
    const ingest = await createIngestFixture(server);
    await ingest.runIngest();
    server.clock.advance(DAY_MS);
    const controlNumber = ingest.pncp.publishTender({
      header: WITHOUT_DEADLINE,
    });
    server.clock.advance(DAY_MS);

    await ingest.runIngest();

    expect(await ingest.listStoredNumbers()).toEqual([controlNumber]);
  });

  test('no update is missed when many tenders move to the end of the list', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumbers = ingest.publishTenders(151, {
      header: WITHOUT_DEADLINE,
    });
    await ingest.runIngest();
    for (const controlNumber of controlNumbers)
      ingest.pncp.changeTender(controlNumber, { type: 'revoke' });

    await ingest.runIngest();

    const statuses = await server.db
      .selectFrom('tender')
      .select('status')
      .distinct()
      .execute();
    expect(statuses).toEqual([{ status: 'revoked' }]);
  });

  test.each([1, 60])(
    'no tender is skipped when %i leave the list during a scan',
    async (removedCount) => {
      const ingest = await createIngestFixture(server, {
        onRequest(url) {
          if (!/proposta.*pagina=3/.test(url)) return;
          for (const controlNumber of controlNumbers.slice(0, removedCount)) {
            ingest.pncp.changeTender(controlNumber, { type: 'delete' });
          }
        },
      });
      const controlNumbers: string[] = ingest.publishTenders(120, {
        header: { ...PUBLISHED_LAST_MONTH, situacaoCompraId: 4 },
      });

      await ingest.runIngest();

      expect(await ingest.listStoredNumbers()).toHaveLength(120);
    },
  );
});

describe('source faults', () => {
  test('an empty page in the middle leaves the run partial until a retry reads it', async () => {
    const ingest = await createIngestFixture(server);
    ingest.publishTenders(120, { header: WITHOUT_DEADLINE });
    ingest.pncp.injectFault({ type: 'empty', urlPattern: 'pagina=2' });
    await ingest.runIngest();
    const statusAfterFault = await ingest.getSourceStatus();

    ingest.pncp.clearFaults();
    await server.skipJobDelays();
    await ingest.runJobs();

    expect(statusAfterFault.updatedAt).toBeNull();
    expect(await ingest.listStoredNumbers()).toHaveLength(120);
  });

  test('a window that is always refused with 422 never counts as empty', async () => {
    const ingest = await createIngestFixture(server);
    ingest.pncp.injectFault({ type: 'refused', urlPattern: 'Contratacao=8&' });

    await ingest.runIngest();

    expect((await ingest.getSourceStatus()).updatedAt).toBeNull();
  });

  test('a newer modality that the lists refuse does not fail the run', async () => {
    const ingest = await createIngestFixture(server);
    ingest.pncp.injectFault({
      type: 'refused',
      urlPattern: 'Contratacao=1[5-9]&',
    });

    await ingest.runIngest();

    expect((await ingest.getSourceStatus()).updatedAt).toBe(TEST_NOW);
  });

  test('a partition that never answers times out, and the run goes on as partial', async () => {
    const ingest = await createIngestFixture(server);
    const context = {
      ...ingest.context,
      config: { ingestPartitionTimeoutMs: 2000 },
    };
    const controlNumber = ingest.pncp.publishTender({
      header: { modalidadeId: 8 },
    });
    ingest.pncp.injectFault({
      type: 'hang',
      urlPattern: 'publicacao.*Contratacao=6&',
    });

    const run = await runIngest(context, new AbortController().signal);

    expect(run.isComplete).toBe(false);
    expect(await ingest.listStoredNumbers()).toEqual([controlNumber]);
  });

  test('an outage ends the run after three partitions', async () => {
    const ingest = await createIngestFixture(server);
    ingest.pncp.injectFault({ type: 'database_error' });

    await ingest.runIngest();

    expect(new Set(ingest.listRequests(/contratacoes/)).size).toBe(3);
  });

  test('partitions that keep failing go last in the next run', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      header: PUBLISHED_LAST_MONTH,
    });
    ingest.pncp.injectFault({
      type: 'unavailable',
      urlPattern: 'Contratacao=[68]&',
    });

    await ingest.runIngest();
    await ingest.runIngest();

    expect(await ingest.listStoredNumbers()).toEqual([controlNumber]);
  });

  test('search goes on during an outage, with the time of the last complete run', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      header: { objetoCompra: 'Aquisição de cadeiras' },
    });
    await ingest.runIngest();
    ingest.pncp.injectFault({ type: 'unavailable' });
    server.clock.advance(30 * MINUTE_MS);

    await ingest.runIngest();

    expect(await ingest.searchTenders('cadeira')).toEqual([controlNumber]);
    expect((await ingest.getSourceStatus()).updatedAt).toBe(TEST_NOW);
  });
});

describe('daily reconciliation', () => {
  test('finds an open tender that neither daily list showed', async () => {
    const ingest = await createIngestFixture(server);
    await ingest.runIngest();
    const controlNumber = ingest.pncp.publishTender({
      header: PUBLISHED_LAST_MONTH,
    });
    server.clock.advance(DAY_MS);

    await ingest.runIngest();

    expect(await ingest.listStoredNumbers()).toEqual([controlNumber]);
  });

  test('withdraws a tender that the source deleted without notice', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender();
    await ingest.runIngest();
    ingest.pncp.changeTender(controlNumber, { type: 'delete' });
    server.clock.advance(DAY_MS);

    await ingest.runIngest();

    expect(await ingest.getTender(controlNumber)).toMatchObject({
      status: 'withdrawn',
      itemCount: 1,
    });
  });

  test('withdraws nothing when the list of open tenders is wrongly empty', async () => {
    const ingest = await createIngestFixture(server);
    const controlNumber = ingest.pncp.publishTender({
      header: PUBLISHED_LAST_MONTH,
    });
    await ingest.runIngest();
    ingest.pncp.injectFault({ type: 'empty', urlPattern: 'proposta' });
    server.clock.advance(DAY_MS);

    await ingest.runIngest();

    expect((await ingest.getTender(controlNumber)).status).toBe('published');
  });
});
