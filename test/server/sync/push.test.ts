import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../support/server/accounts';
import { sendMutations } from '../../support/server/sync';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createSyncFixture,
  FAILING_NOTES,
  installFaultTrigger,
  OUTAGE_NOTES,
} from './sync-fixture';

const server = await startSharedTestServer();
await installFaultTrigger(server);

describe('idempotency', () => {
  test('a late repeat gets the stored result and changes nothing', async () => {
    const { card, push, listCards } = await createSyncFixture(server);
    const mutation = buildUpdate(card.id, { notes: 'first' });
    const results = await push(mutation);
    await push(buildUpdate(card.id, { notes: 'second' }));

    expect(await push(mutation)).toEqual(results);
    expect(await listCards()).toMatchObject([{ notes: 'second' }]);
  });

  test('concurrent repeats of a create are all answered as applied', async () => {
    const { push, listCards } = await createSyncFixture(server);
    const mutation = buildCreate(await createTender(server));

    const results = await Promise.all([1, 2, 3].map(() => push(mutation)));

    expect(results.flat()).toMatchObject(Array(3).fill({ status: 'applied' }));
    expect(await listCards()).toHaveLength(2);
  });

  test('a create with an existing row id changes nothing', async () => {
    const { card, push, listCards } = await createSyncFixture(server);

    await push(buildCreate(await createTender(server), { rowId: card.id }));

    expect(await listCards()).toMatchObject([card]);
  });

  test('receipts are pruned after 90 days', async () => {
    const user = await createUser(server);
    const receipts = [89, 91].map((ageInDays) => ({
      userId: user.id,
      mutationId: randomUUID(),
      result: '{}',
      createdAt: new Date(server.clock.now().getTime() - ageInDays * DAY_MS),
    }));
    await server.db.insertInto('syncReceipt').values(receipts).execute();

    await sql`SELECT graphile_worker.add_job('prune_sync_receipts')`.execute(
      server.db,
    );
    await server.runJobs();

    const remaining = await server.db
      .selectFrom('syncReceipt')
      .select('mutationId')
      .where('userId', '=', user.id)
      .execute();
    expect(remaining).toEqual([{ mutationId: receipts[0].mutationId }]);
  });
});

describe('bad mutations', () => {
  test.each([
    ['an unknown entity', { entity: 'invoice' }],
    ['an entity of the user scope', { entity: 'userSettings' }],
    ['an unknown operation', { op: 'upsert' }],
    ['a malformed row id', { rowId: '42' }],
    ['a malformed time', { editedAt: 'yesterday' }],
    ['an unknown field', { fields: { companyId: randomUUID() } }],
    ['a derived field', { fields: { tender: {} } }],
    ['a wrong type', { fields: { bidValue: 10 } }],
    ['text that PostgreSQL cannot store', { fields: { notes: 'a\0b' } }],
    ['text over the limit', { fields: { notes: 'a'.repeat(10_001) } }],
  ])('%s is invalid and does not block the next', async (_, overrides) => {
    const { card, push } = await createSyncFixture(server);

    const results = await push(
      buildUpdate(card.id, { notes: 'bad' }, overrides),
      buildUpdate(card.id, { notes: 'good' }),
    );

    expect(results).toMatchObject([
      { status: 'invalid' },
      { status: 'applied' },
    ]);
  });

  test('an unexpected error rolls back and ends the batch', async () => {
    const { card, push, listCards } = await createSyncFixture(server);

    const results = await push(
      buildUpdate(card.id, { notes: 'before' }),
      buildUpdate(card.id, { notes: FAILING_NOTES }),
      buildUpdate(card.id, { notes: 'after' }),
    );

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'failed' },
    ]);
    expect(await listCards()).toMatchObject([{ notes: 'before' }]);
  });

  test('a failed mutation leaves no receipt', async () => {
    const { card, push } = await createSyncFixture(server);
    const [{ id }] = await push(buildUpdate(card.id, { notes: FAILING_NOTES }));

    const results = await push(buildUpdate(card.id, { notes: 'ok' }, { id }));

    expect(results).toEqual([{ id, status: 'applied' }]);
  });

  test('a database outage is a 503, not a failure of the mutation', async () => {
    const fixture = await createSyncFixture(server);
    const mutation = buildUpdate(fixture.card.id, { notes: OUTAGE_NOTES });

    const { status } = await sendMutations(server, fixture, [mutation]);

    expect(status).toBe(503);
  });

  test('more than 50 mutations are refused', async () => {
    const fixture = await createSyncFixture(server);
    const mutations = Array(51).fill(buildDelete(fixture.card.id));

    const { status } = await sendMutations(server, fixture, mutations);

    expect(status).toBe(400);
  });
});

describe('scope', () => {
  test('an outsider gets not_a_member', async () => {
    const { company } = await createSyncFixture(server);
    const user = await createUser(server);

    const { body } = await sendMutations(server, { user, company }, []);

    expect(body).toMatchObject({ status: 403, code: 'not_a_member' });
  });

  test("a row id of another company does not reach that company's row", async () => {
    const { card, listCards } = await createSyncFixture(server);
    const other = await createSyncFixture(server);

    await other.push(
      buildCreate(await createTender(server), { rowId: card.id }),
      buildUpdate(card.id, { notes: 'other' }),
      buildDelete(card.id),
    );

    expect(await listCards()).toMatchObject([card]);
  });
});
