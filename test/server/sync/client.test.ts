import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SyncStore } from '../../../app/features/sync/sync-store';
import { createSubscription } from '../../support/server/billing';
import { createCards } from '../../support/server/funnel';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { createSyncDevice, type SyncDevice } from '../../support/sync-device';
import {
  buildDelete,
  buildUpdate,
  createSyncFixture,
  FAILING_NOTES,
  installFaultTrigger,
  OUTAGE_NOTES,
  startNewEpoch,
} from './sync-fixture';

const server = await startSharedTestServer();
await installFaultTrigger(server);

async function createDeviceFixture(options?) {
  const fixture = await createSyncFixture(server, options);
  const device = createSyncDevice(server, fixture);
  await device.synchronize();
  return { ...fixture, device };
}

function listRefusals({ replica }: SyncDevice) {
  return replica.outbox.entries.map(({ refusal }) => refusal);
}

describe('outbox', () => {
  test('an unsent edit survives a restart', async () => {
    const { device, card } = await createDeviceFixture();
    device.funnel.updateCard(card.id, { notes: 'offline' });
    device.restart();
    expect(device.funnel.cards).toMatchObject([{ notes: 'offline' }]);
  });

  test('an edit that cannot be stored is refused and not shown', async () => {
    const { device, card } = await createDeviceFixture();
    vi.spyOn(device.storage, 'set').mockImplementation(() => {
      throw new Error('QuotaExceededError');
    });

    expect(() => device.funnel.updateCard(card.id, { notes: 'a' })).toThrow(
      'Storage refused',
    );
    expect(device.funnel.cards).toMatchObject([{ notes: '' }]);
  });

  test('more edits than one batch holds drain in order', async () => {
    const { device, card, listCards } = await createDeviceFixture();
    for (let count = 1; count <= 60; count++)
      device.funnel.updateCard(card.id, { bidValue: String(count) });

    await device.synchronize();

    expect(await listCards()).toMatchObject([{ bidValue: '60' }]);
  });

  test("an edit's time is corrected by the server's clock", async () => {
    const { device, card } = await createDeviceFixture();
    device.setClockSkew(-3_600_000);
    await device.synchronize();
    device.restart();

    device.funnel.updateCard(card.id, { notes: 'a' });

    const [{ mutation }] = device.replica.outbox.entries;
    expect(mutation.editedAt).toBe(server.clock.now().toISOString());
  });
});

describe('pull', () => {
  test('no page is saved until the last has arrived', async () => {
    const { device, company } = await createDeviceFixture();
    await createCards(server, company, 1001);

    await device.synchronizeWithLostReply(1);
    expect(device.funnel.cards).toHaveLength(1);

    await device.synchronize();
    expect(device.funnel.cards).toHaveLength(1002);
  });

  test('a restore replaces the rows and keeps the outbox', async () => {
    const { device, card } = await createDeviceFixture();
    const unsentId = device.funnel.trackTender(await createTender(server));
    await server.db.deleteFrom('card').where('id', '=', card.id).execute();
    await server.db
      .deleteFrom('syncRow')
      .where('rowId', '=', card.id)
      .execute();
    await startNewEpoch(server);

    await device.synchronize();

    expect(device.funnel.cards).toMatchObject([{ id: unsentId }]);
  });

  test('lost access erases the scope and reports the unsent edits', async () => {
    const { device, company, card } = await createDeviceFixture();
    device.funnel.updateCard(card.id, { notes: 'unsent' });
    const onAccessLost = vi.fn();
    const store = new SyncStore({ ...device.dependencies, onAccessLost });
    onTestFinished(() => store.stop());
    await server.db
      .deleteFrom('membership')
      .where('companyId', '=', company.id)
      .execute();
    store.openCompany(company.id);
    const replica = store.findReplica(company.id);

    await store.syncNow();
    // An open form saves its draft as it unmounts.
    replica.updateRow({ name: 'card' }, card.id, { notes: 'draft' });

    expect(onAccessLost).toHaveBeenCalledExactlyOnceWith(company.id, 1);
    expect(device.storage.listKeys('users/')).toEqual([]);
  });
});

describe('an edit that loses to a later one', () => {
  async function pushLaterEdit({ device, card, push }, fields) {
    server.clock.advance(1000);
    const editedAt = server.clock.now().toISOString();
    await push(buildUpdate(card.id, fields, { editedAt }));
    await device.synchronize();
  }

  test('a move is reported and dropped', async () => {
    const fixture = await createDeviceFixture();
    const { device, card } = fixture;
    device.funnel.moveCard(card.id, { column: 'won', index: 0 });

    await pushLaterEdit(fixture, { placement: { column: 'lost', rank: 'a0' } });

    expect(device.notices).toMatchObject([{ lostFields: ['placement'] }]);
    expect(listRefusals(device)).toEqual([]);
  });

  test('the last version of typed text is parked', async () => {
    const fixture = await createDeviceFixture();
    const { device, card } = fixture;
    device.funnel.updateCard(card.id, { notes: 'partial' });
    device.funnel.updateCard(card.id, { notes: 'complete' });

    await pushLaterEdit(fixture, { notes: 'other' });

    expect(device.replica.outbox.parked).toMatchObject([
      { refusal: 'conflict', mutation: { fields: { notes: 'complete' } } },
    ]);
  });

  test('retrying parked text replaces the other edit', async () => {
    const fixture = await createDeviceFixture();
    const { device, card, listCards } = fixture;
    device.funnel.updateCard(card.id, { notes: 'mine' });
    await pushLaterEdit(fixture, { notes: 'other' });

    device.replica.retryEntries(device.replica.outbox.parked);
    await device.synchronize();

    expect(await listCards()).toMatchObject([{ notes: 'mine' }]);
  });
});

describe('refusals', () => {
  async function createFullPlanFixture() {
    const fixture = await createDeviceFixture({ isSubscribed: false });
    await createCards(server, fixture.company, 4);
    const refusedId = fixture.device.funnel.trackTender(
      await createTender(server),
    );
    return { ...fixture, refusedId };
  }

  async function retryAfterPurchase({ device, user }) {
    await createSubscription(server, user);
    device.replica.retryEntries(device.replica.outbox.parked);
    await device.synchronize();
  }

  test('an edit of a deleted row is parked', async () => {
    const { device, card, push } = await createDeviceFixture();
    device.funnel.updateCard(card.id, { notes: 'late' });
    await push(buildDelete(card.id));
    await device.synchronize();
    expect(listRefusals(device)).toEqual(['gone']);
  });

  test("a plan limit parks the row's edits while other rows carry on", async () => {
    const { device, card, refusedId } = await createFullPlanFixture();
    device.funnel.updateCard(refusedId, { notes: 'queued before' });
    device.funnel.updateCard(card.id, { notes: 'other row' });

    await device.synchronize();
    device.funnel.updateCard(refusedId, { notes: 'queued after' });

    expect(listRefusals(device)).toEqual(Array(3).fill('limit_reached'));
  });

  test('parked edits go through in order after a purchase', async () => {
    const fixture = await createFullPlanFixture();
    const { device, refusedId, listCards } = fixture;
    device.funnel.updateCard(refusedId, { notes: 'kept' });
    await device.synchronize();

    await retryAfterPurchase(fixture);

    expect(await listCards()).toContainEqual(
      expect.objectContaining({ id: refusedId, notes: 'kept' }),
    );
  });

  test('a refused card that was deleted does not return after a purchase', async () => {
    const fixture = await createFullPlanFixture();
    fixture.device.funnel.deleteCard(fixture.refusedId);
    await fixture.device.synchronize();

    await retryAfterPurchase(fixture);

    expect(await fixture.listCards()).toHaveLength(5);
  });

  test.each([
    ['four server errors keep an edit queued', FAILING_NOTES, 4, undefined],
    ['five server errors park it', FAILING_NOTES, 5, 'failed'],
    ['a database outage never parks it', OUTAGE_NOTES, 6, undefined],
  ])('%s', async (_, notes, attemptCount, expectedRefusal) => {
    const { device, card } = await createDeviceFixture();
    device.funnel.updateCard(card.id, { notes });

    for (let attempt = 0; attempt < attemptCount; attempt++)
      await expect(device.synchronize()).rejects.toThrow();

    expect(listRefusals(device)).toEqual([expectedRefusal]);
  });
});
