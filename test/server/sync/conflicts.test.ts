import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tender-finder/domain/time';
import { describe, expect, test } from 'vitest';
import { createCard } from '../../support/server/funnel';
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
const PHONE = randomUUID();
const LAPTOP = randomUUID();

/** The device of an edit, and its time in minutes from the server's now. */
function buildOrigin(deviceId: string, offsetMinutes: number, baseVersion = 0) {
  const timeMs = server.clock.now().getTime() + offsetMinutes * MINUTE_MS;
  return { deviceId, baseVersion, editedAt: new Date(timeMs).toISOString() };
}

/** The card's notes were written on the phone. */
async function createEditedFixture(offsetMinutes = -5) {
  const fixture = await createSyncFixture(server);
  const origin = buildOrigin(PHONE, offsetMinutes);
  const { cursor } = await fixture.exchange([
    buildUpdate(fixture.card.id, { notes: 'first' }, origin),
  ]);
  return { ...fixture, cursor };
}

describe('last write wins', () => {
  test('a later edit wins', async () => {
    const { card, push, listCards } = await createEditedFixture();
    await push(
      buildUpdate(card.id, { notes: 'second' }, buildOrigin(LAPTOP, -4)),
    );
    expect(await listCards()).toMatchObject([{ notes: 'second' }]);
  });

  test('an earlier edit loses only the fields that both changed', async () => {
    const { card, push, listCards } = await createEditedFixture();
    const fields = { notes: 'second', bidValue: '10' };

    const results = await push(
      buildUpdate(card.id, fields, buildOrigin(LAPTOP, -6)),
    );

    expect(results).toMatchObject([
      { status: 'applied', lostFields: ['notes'] },
    ]);
    expect(await listCards()).toMatchObject([
      { notes: 'first', bidValue: '10' },
    ]);
  });

  test('an edit of the version that the user saw wins despite a slow clock', async () => {
    const { card, cursor, push, listCards } = await createEditedFixture();
    const origin = buildOrigin(LAPTOP, -600, cursor.version);
    await push(buildUpdate(card.id, { notes: 'second' }, origin));
    expect(await listCards()).toMatchObject([{ notes: 'second' }]);
  });

  test('a device overwrites its own edit after its clock went back', async () => {
    const { card, push, listCards } = await createEditedFixture();
    await push(
      buildUpdate(card.id, { notes: 'second' }, buildOrigin(PHONE, -600)),
    );
    expect(await listCards()).toMatchObject([{ notes: 'second' }]);
  });

  test("a winning edit never moves the field's time back", async () => {
    const { card, push, listCards } = await createEditedFixture();
    await push(
      buildUpdate(card.id, { notes: 'second' }, buildOrigin(PHONE, -600)),
      buildUpdate(card.id, { notes: 'third' }, buildOrigin(LAPTOP, -6)),
    );
    expect(await listCards()).toMatchObject([{ notes: 'second' }]);
  });

  test('a clock that runs ahead does not block later edits', async () => {
    const { card, push, listCards } = await createEditedFixture(600);
    await push(
      buildUpdate(card.id, { notes: 'second' }, buildOrigin(LAPTOP, 0)),
    );
    expect(await listCards()).toMatchObject([{ notes: 'second' }]);
  });

  test("a create's values never beat an edit", async () => {
    const { push } = await createSyncFixture(server);
    const create = buildCreate(
      await createTender(server),
      buildOrigin(PHONE, 0),
    );
    const update = buildUpdate(
      create.rowId,
      { notes: 'edit' },
      buildOrigin(LAPTOP, -600),
    );

    const [, result] = await push(create, update);

    expect(result).toEqual({ id: update.id, status: 'applied' });
  });

  test('a base version from before a restore counts as zero', async () => {
    const { card, cursor, exchange } = await createEditedFixture();
    await startNewEpoch(server);
    const origin = buildOrigin(LAPTOP, -6, cursor.version);

    const { results } = await exchange(
      [buildUpdate(card.id, { notes: 'second' }, origin)],
      cursor,
    );

    expect(results).toMatchObject([{ lostFields: ['notes'] }]);
  });
});

describe('deletes', () => {
  test('an earlier delete beats a later edit', async () => {
    const { card, push, listCards } = await createEditedFixture();
    await push(buildDelete(card.id, buildOrigin(LAPTOP, -600)));
    expect(await listCards()).toEqual([]);
  });

  test('an edit of a deleted row is gone', async () => {
    const { card, push } = await createSyncFixture(server);
    await push(buildDelete(card.id));
    const results = await push(buildUpdate(card.id, { notes: 'late' }));
    expect(results).toMatchObject([{ status: 'gone' }]);
  });

  test('a create does not revive a deleted id', async () => {
    const { card, tender, push, listCards } = await createSyncFixture(server);
    await push(buildDelete(card.id), buildCreate(tender, { rowId: card.id }));
    expect(await listCards()).toEqual([]);
  });

  test('tracking again makes a new, empty card', async () => {
    const { card, tender, push, listCards } = await createEditedFixture();
    const create = buildCreate(tender);
    await push(buildDelete(card.id), create);
    expect(await listCards()).toMatchObject([{ id: create.rowId, notes: '' }]);
  });
});

describe('the same tender from two devices', () => {
  test('the later create is merged, even at the plan limit', async () => {
    const { company, card, tender, push } = await createSyncFixture(server, {
      isSubscribed: false,
    });
    for (let count = 1; count < 5; count++)
      await createCard(server, company, await createTender(server));

    const results = await push(buildCreate(tender));

    expect(results).toMatchObject([{ status: 'merged', survivorId: card.id }]);
  });

  test('its edits reach only the fields that nobody has edited', async () => {
    const { card, tender, push, listCards } = await createEditedFixture();
    const create = buildCreate(tender);
    const fields = { notes: 'second', bidValue: '10' };

    const [, result] = await push(create, buildUpdate(create.rowId, fields));

    expect(result).toMatchObject({
      status: 'conflict',
      lostFields: ['notes'],
      survivorId: card.id,
    });
    expect(await listCards()).toMatchObject([
      { notes: 'first', bidValue: '10' },
    ]);
  });

  test('its delete leaves the survivor', async () => {
    const { card, tender, push, listCards } = await createSyncFixture(server);
    const create = buildCreate(tender);
    await push(create, buildDelete(create.rowId));
    expect(await listCards()).toMatchObject([card]);
  });
});
