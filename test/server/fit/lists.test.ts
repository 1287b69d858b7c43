import { expect, it } from 'vitest';
import { buildTender } from '../../support/builders/tenders';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { createFitClient } from './fit-client';

const server = await startSharedTestServer();
const client = await createFitClient(server, {
  keywords: ['detergente', 'saco de lixo'],
  regionUfs: ['MG'],
});
const object = 'Aquisição de itens diversos';
const [unmatchedTender] = [
  await createTender(server, { object, uf: 'SP', items: ['Arroz'] }),
  await createTender(server, { object, items: ['Detergente', 'Arroz'] }),
  await createTender(server, { object, items: ['Arroz'] }),
  await createTender(server, { object, uf: 'SP', items: ['Saco de lixo'] }),
  await createTender(server, { object, items: ['Saco de lixo'] }),
  await createTender(server, { object, items: ['Saco de lixo', 'Arroz'] }),
];

it('scores open and closed tenders together, and leaves out unknown ones', async () => {
  const closedTender = await createTender(server, {
    items: ['Detergente'],
    proposalCloseAt: '2026-12-01T12:00:00.000Z',
  });

  const scores = await client.listScores([
    closedTender,
    buildTender(),
    unmatchedTender,
  ]);

  expect(scores).toEqual([90, undefined, 25]);
});

it('sorts by the score that the badges show', async () => {
  const { items } = await client.search({});

  expect(await client.listScores(items)).toEqual([90, 70, 70, 65, 50, 25]);
});

it('continues on the next page between equal scores', async () => {
  const firstPage = await client.search({ limit: 2 });

  const nextPage = await client.search({
    cursor: firstPage.nextCursor ?? undefined,
  });

  expect([...firstPage.items, ...nextPage.items]).toEqual(
    (await client.search({})).items,
  );
});

it('keeps the text and the filters when it sorts', async () => {
  const { items } = await client.search({ q: 'arroz', uf: ['MG'] });

  expect(await client.listScores(items)).toEqual([70, 70, 50]);
});

it('sorts for a company that lists no products', async () => {
  const otherClient = await createFitClient(server, {
    keywords: [],
    regionUfs: ['SP'],
  });

  const { items } = await otherClient.search({ limit: 3 });

  expect(items.map(({ uf }) => uf)).toEqual(['SP', 'SP', 'MG']);
});
