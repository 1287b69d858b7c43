import { cardEntity } from '@tender-finder/domain/funnel';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { publishChange } from '../../../server/features/sync';
import { createCards } from '../../support/server/funnel';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createSyncFixture,
  startNewEpoch,
} from './sync-fixture';

const server = await startSharedTestServer();

function listCardIds({ changes }) {
  return changes
    .filter(({ entity }) => entity === 'card')
    .map(({ rowId }) => rowId);
}

async function countBlockedSessions() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(
    server.db,
  );
  return rows.length;
}

test('a current cursor gets no changes', async () => {
  const { exchange } = await createSyncFixture(server);
  const { cursor } = await exchange([]);

  expect(await exchange([], cursor)).toMatchObject({
    changes: [],
    cursor,
    more: false,
    isReset: false,
  });
});

test('a row edited twice comes once, with its last author', async () => {
  const { user, card, exchange, push } = await createSyncFixture(server);
  const { cursor } = await exchange([]);
  await push(
    buildUpdate(card.id, { notes: 'first' }),
    buildUpdate(card.id, { notes: 'second' }),
  );

  const { changes } = await exchange([], cursor);

  expect(changes).toMatchObject([
    { rowId: card.id, updatedBy: user.id, fields: { notes: 'second' } },
  ]);
});

test('a deleted row comes without fields', async () => {
  const { card, exchange } = await createSyncFixture(server);
  const { cursor } = await exchange([]);

  const { changes } = await exchange([buildDelete(card.id)], cursor);

  expect(changes).toMatchObject([{ rowId: card.id, fields: null }]);
});

test('pages hold every row in version order, and again one edited between them', async () => {
  const { company, card, exchange, push } = await createSyncFixture(server);
  const cardIds = await createCards(server, company, 1000);

  const firstPage = await exchange([]);
  await push(buildUpdate(card.id, { notes: 'between pages' }));
  const secondPage = await exchange([], firstPage.cursor);

  expect([firstPage.more, secondPage.more]).toEqual([true, false]);
  expect([firstPage, secondPage].flatMap(listCardIds)).toEqual([
    card.id,
    ...cardIds,
    card.id,
  ]);
});

test('a cursor never passes a row that commits slowly', async () => {
  const { company, card, exchange, push } = await createSyncFixture(server);
  const create = buildCreate(await createTender(server));
  const slowTransaction = await server.db.startTransaction().execute();
  await publishChange(
    { ...server.dependencies, db: slowTransaction },
    {
      scope: { kind: 'company', id: company.id },
      entity: cardEntity,
      rowIds: [card.id],
    },
  );
  const laterWrite = push(create);
  await expect.poll(countBlockedSessions, { timeout: 30_000 }).toBe(1);

  const { cursor } = await exchange([]);
  await slowTransaction.commit().execute();
  await laterWrite;

  expect(listCardIds(await exchange([], cursor))).toEqual([
    card.id,
    create.rowId,
  ]);
});

test('a cursor of another epoch pulls from zero', async () => {
  const { card, exchange } = await createSyncFixture(server);
  const { cursor } = await exchange([]);
  await startNewEpoch(server);

  const page = await exchange([], cursor);

  expect(page.isReset).toBe(true);
  expect(listCardIds(page)).toEqual([card.id]);
});

test('a cursor ahead of the server pulls from zero', async () => {
  const { card, exchange } = await createSyncFixture(server);
  const { cursor } = await exchange([]);

  const page = await exchange([], { ...cursor, version: cursor.version + 1 });

  expect(page.isReset).toBe(true);
  expect(listCardIds(page)).toEqual([card.id]);
});
