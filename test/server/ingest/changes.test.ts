import { expect, test } from 'vitest';
import { completeDraft } from '../../../dev/stand-ins/pncp/tender-draft';
import {
  storeTenderRecords,
  type TenderChange,
} from '../../../server/features/ingest';
import { withdrawTender } from '../../../server/features/ingest/withdraw-tender';
import { startSharedTestServer } from '../../support/server/test-server';
import { createIngestFixture } from './ingest-fixture';

const server = await startSharedTestServer();

/** Loads one tender, then records the changes that listeners are told of. */
async function loadWatchedTender() {
  const changes: TenderChange[] = [];
  const ingest = await createIngestFixture(server, {
    listener: {
      async onTendersChanged(_tx, newChanges) {
        changes.push(...newChanges);
      },
    },
  });
  const controlNumber = ingest.pncp.publishTender({
    header: { objetoCompra: 'Aquisição de cadeiras' },
  });
  await ingest.runIngest();
  const firstLoadChanges = changes.splice(0);
  return { ingest, controlNumber, changes, firstLoadChanges };
}

test('a suspended tender leaves search and still opens, with its status', async () => {
  const { ingest, controlNumber } = await loadWatchedTender();
  ingest.pncp.changeTender(controlNumber, { type: 'suspend' });

  await ingest.runIngest();

  expect(await ingest.searchTenders('cadeira')).toEqual([]);
  expect((await ingest.getTender(controlNumber)).status).toBe('suspended');
});

test('listeners get a postponement once, with both closing times', async () => {
  const { ingest, controlNumber, changes } = await loadWatchedTender();
  ingest.pncp.changeTender(controlNumber, {
    type: 'postpone',
    closeAt: '2027-02-01T14:00:00-03:00',
  });

  await ingest.runIngest();

  expect(changes).toMatchObject([
    {
      before: { proposalCloseAt: '2027-01-22T12:00:00.000Z' },
      after: { proposalCloseAt: '2027-02-01T17:00:00.000Z' },
    },
  ]);
});

test('listeners get an attachment that was added under an unchanged header', async () => {
  const { ingest, controlNumber, changes } = await loadWatchedTender();
  ingest.pncp.changeTender(controlNumber, {
    type: 'add_attachment',
    title: 'Errata',
  });

  await ingest.runIngest();

  expect(changes).toMatchObject([{ newAttachments: [{ title: 'Errata' }] }]);
});

test('the attachments of a first load are not reported as new', async () => {
  const { firstLoadChanges } = await loadWatchedTender();

  expect(firstLoadChanges).toMatchObject([
    { before: { itemCount: null }, newAttachments: [] },
  ]);
});

test('listeners get an item that has gained a result', async () => {
  const { ingest, controlNumber, changes } = await loadWatchedTender();
  ingest.pncp.changeTender(controlNumber, {
    type: 'publish_results',
    results: [{ numeroItem: 1 }],
  });

  await ingest.runIngest();

  expect(changes).toMatchObject([
    { items: { added: [], updated: [{ number: 1, hasResult: true }] } },
  ]);
});

test('an unchanged tender causes no download and no event', async () => {
  const { ingest, changes } = await loadWatchedTender();

  await ingest.runIngest();

  expect(ingest.listRequests(/orgaos/)).toEqual([]);
  expect(changes).toEqual([]);
});

test('items that arrive after a run has ended belong to the next batch', async () => {
  const events: string[] = [];
  const ingest = await createIngestFixture(server, {
    listener: {
      async onTendersStored(_tx, [tender]) {
        events.push(tender.itemCount === null ? 'header' : 'items');
      },
      async onRunEnded() {
        events.push('run ended');
      },
    },
  });
  ingest.pncp.publishTender();

  await ingest.runIngest();
  await ingest.runIngest();

  expect(events).toEqual(['header', 'run ended', 'items', 'run ended']);
});

test('a header that fails a listener is rolled back alone', async () => {
  const ingest = await createIngestFixture(server, {
    listener: {
      async onTendersStored(_tx, tenders) {
        if (tenders.some(({ object }) => object === 'Falha'))
          throw new Error('Listener failed');
      },
    },
  });
  ingest.pncp.publishTender({ header: { objetoCompra: 'Falha' } });
  const controlNumber = ingest.pncp.publishTender();

  await ingest.runIngest();

  expect(await ingest.listStoredNumbers()).toEqual([controlNumber]);
});

test('items that fail a listener do not block the queue', async () => {
  const ingest = await createIngestFixture(server, {
    listener: {
      async onTendersStored(_tx, tenders) {
        if (tenders.some(({ itemCount }) => itemCount === 2))
          throw new Error('Listener failed');
      },
    },
  });
  ingest.pncp.publishTender({ items: [{}, {}] });
  const controlNumber = ingest.pncp.publishTender();

  await ingest.runIngest();

  expect((await ingest.getTender(controlNumber)).itemCount).toBe(1);
});

test('a withdrawn tender stays withdrawn when a list still shows it', async () => {
  const { ingest, controlNumber } = await loadWatchedTender();
  await withdrawTender(ingest.context, controlNumber);

  await ingest.runIngest();

  expect((await ingest.getTender(controlNumber)).status).toBe('withdrawn');
});

test('an older version of a header does not replace a newer one', async () => {
  const ingest = await createIngestFixture(server);
  const { header } = completeDraft({}, server.clock.now());
  await storeTenderRecords(ingest.context, [
    {
      ...header,
      situacaoCompraId: 2,
      dataAtualizacaoGlobal: '2027-01-08T12:05:00',
    },
  ]);

  await storeTenderRecords(ingest.context, [header]);

  expect((await ingest.getTender(header.numeroControlePNCP)).status).toBe(
    'revoked',
  );
});

test('an estimate of trillions is stored exactly and flagged', async () => {
  const ingest = await createIngestFixture(server);
  const controlNumber = ingest.pncp.publishTender({
    header: { valorTotalEstimado: 9_999_999_999_999.99 },
  });

  await ingest.runIngest();

  expect(await ingest.getTender(controlNumber)).toMatchObject({
    estimatedValue: '9999999999999.99',
    isValueAbsurd: true,
  });
});
