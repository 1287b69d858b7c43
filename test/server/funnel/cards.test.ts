import { afterAll, describe, expect, test } from 'vitest';
import {
  funnelIngestListener,
  listTrackedTenderIds,
} from '../../../server/features/funnel';
import { buildTender } from '../../support/builders/tenders';
import { createUser } from '../../support/server/accounts';
import { addMember } from '../../support/server/companies';
import { startIngestTestServer } from '../../support/server/ingest';
import { createTender } from '../../support/server/tenders';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createSyncFixture,
} from '../sync/sync-fixture';

const server = await startIngestTestServer();
afterAll(() => server.stop());

test('a card carries a readable copy of its tender', async () => {
  const { exchange } = await createSyncFixture(server);
  const tender = await createTender(server, {
    object: 'REGISTRO DE PREÇOS PARA AQUISIÇÃO DE SACOS DE LIXO',
    estimatedValue: '72000.50',
  });

  const { changes } = await exchange([buildCreate(tender)]);

  expect(changes.at(-1).fields.tender).toMatchObject({
    summary: 'Sacos de lixo',
    estimatedValue: '72000.50',
    proposalCloseAt: tender.proposalCloseAt,
  });
});

test('two companies track the same tender', async () => {
  const { tender } = await createSyncFixture(server);
  const { push } = await createSyncFixture(server);
  expect(await push(buildCreate(tender))).toMatchObject([
    { status: 'applied' },
  ]);
});

test('a card for an unknown tender is invalid', async () => {
  const { push } = await createSyncFixture(server);
  const results = await push(buildCreate(buildTender()));
  expect(results).toMatchObject([{ status: 'invalid' }]);
});

test("a card's tender cannot be changed", async () => {
  const { card, push } = await createSyncFixture(server);
  const { controlNumber } = await createTender(server);
  const results = await push(buildUpdate(card.id, { controlNumber }));
  expect(results).toMatchObject([{ status: 'invalid' }]);
});

describe('assignee', () => {
  test('a member is assigned', async () => {
    const { company, card, push, listCards } = await createSyncFixture(server);
    const member = await createUser(server);
    await addMember(server, company.id, member);
    await push(buildUpdate(card.id, { assigneeId: member.id }));
    expect(await listCards()).toMatchObject([{ assigneeId: member.id }]);
  });

  test('a user outside the company is invalid', async () => {
    const { card, push } = await createSyncFixture(server);
    const { id: assigneeId } = await createUser(server);
    const results = await push(buildUpdate(card.id, { assigneeId }));
    expect(results).toMatchObject([{ status: 'invalid' }]);
  });
});

describe('tracked tenders', () => {
  test('ingest is told which tenders have a card', async () => {
    const { tender } = await createSyncFixture(server);
    const untracked = await createTender(server);

    const controlNumbers = await funnelIngestListener.listTrackedTenders(
      server.db,
      [tender.controlNumber, untracked.controlNumber],
    );

    expect(controlNumbers).toEqual([tender.controlNumber]);
  });

  test('a tender is tracked until its card is deleted', async () => {
    const { tender, card, push } = await createSyncFixture(server);
    expect(await listTrackedTenderIds(server.db)).toContain(tender.id);
    await push(buildDelete(card.id));
    expect(await listTrackedTenderIds(server.db)).not.toContain(tender.id);
  });
});

describe('a change at the source', () => {
  async function pullAfterChange(change) {
    const controlNumber = server.pncp.publishTender();
    await server.runIngest();
    const { user, exchange } = await createSyncFixture(server);
    const { cursor } = await exchange([buildCreate({ controlNumber })]);
    server.clock.advance(1000);
    server.pncp.changeTender(controlNumber, change);
    await server.runIngest();
    const { changes } = await exchange([], cursor);
    return { user, changes: changes.filter(({ entity }) => entity === 'card') };
  }

  test('a suspension republishes the card and keeps its last author', async () => {
    const { user, changes } = await pullAfterChange({ type: 'suspend' });
    expect(changes).toMatchObject([
      { updatedBy: user.id, fields: { tender: { status: 'suspended' } } },
    ]);
  });

  test('a new attachment, which cards do not show, republishes nothing', async () => {
    const { changes } = await pullAfterChange({
      type: 'add_attachment',
      title: 'Errata',
    });
    expect(changes).toEqual([]);
  });
});
