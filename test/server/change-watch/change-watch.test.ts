import { randomUUID } from 'node:crypto';
import { buildAgendaEntries } from '@tender-finder/domain/agenda';
import {
  type ChangeEvent,
  changeHistoryEntity,
} from '@tender-finder/domain/change-watch';
import { cardEntity, type FunnelColumn } from '@tender-finder/domain/funnel';
import type { Entity, Row, SyncCursor } from '@tender-finder/domain/sync';
import { SECOND_MS } from '@tender-finder/domain/time';
import { expect, test } from 'vitest';
import type { SourceChange } from '../../../dev/stand-ins/pncp/tender-changes';
import { pruneChangeHistories } from '../../../server/features/change-watch/history';
import { recordChangeEvent } from '../../../server/features/change-watch/record-event';
import { pushDueReminders } from '../../../server/features/reminders';
import { createUser } from '../../support/server/accounts';
import { addMember } from '../../support/server/companies';
import { createCard } from '../../support/server/funnel';
import { registerDevice } from '../../support/server/push';
import { sendMutations, type SyncCaller } from '../../support/server/sync';
import { TEST_NOW } from '../../support/test-clock';
import { CHAIRS, startAlertFixture } from '../alerts/alert-fixture';

const { server, providers, createAccount } = await startAlertFixture();

const POSTPONEMENT: SourceChange = {
  type: 'postpone',
  closeAt: '2027-01-29T09:00:00-03:00',
};

/** The tender closes on 22 January at 09:00. */
async function trackNewTender(column: FunnelColumn = 'analysis') {
  const account = await createAccount();
  const controlNumber = server.pncp.publishTender({ header: CHAIRS });
  await server.runIngest();
  const card = await createCard(
    server,
    account.company,
    { controlNumber },
    { column },
  );
  async function changeTender(change: SourceChange) {
    server.clock.advance(SECOND_MS);
    server.pncp.changeTender(controlNumber, change);
    await server.runIngest();
  }
  return { ...account, card, changeTender };
}

async function pullRows<E extends Entity>(
  caller: SyncCaller,
  entity: E,
  cursor: SyncCursor | null = null,
) {
  const { body } = await sendMutations(server, caller, [], cursor);
  return body.changes
    .filter((change) => change.entity === entity.name)
    .map(({ rowId, fields }) => (fields && { id: rowId, ...fields }) as Row<E>);
}

test('a postponement is pushed to the whole team, with both dates and a link to the card', async () => {
  const { company, card, changeTender, listPushes } = await trackNewTender();
  const teammate = await createUser(server);
  await addMember(server, company.id, teammate);
  const { token } = await registerDevice(server, teammate, 'android');

  await changeTender(POSTPONEMENT);

  const expectedPush = {
    kind: 'deadlines',
    title: 'Adiada de 22 para 29 jan',
    body: 'Cadeiras\nAntes: 22/01/2027 às 09:00\nAgora: 29/01/2027 às 09:00',
    link: `/funil?cardId=${card.id}&empresa=${company.id}`,
  };
  expect([...listPushes(), ...providers.listPushes(token)]).toMatchObject([
    expectedPush,
    expectedPush,
  ]);
});

test('each change of status and each new attachment is pushed once', async () => {
  const { changeTender, listPushes } = await trackNewTender();

  await changeTender({ type: 'add_attachment', title: 'Errata.pdf' });
  for (const type of ['suspend', 'resume', 'revoke', 'annul'] as const)
    await changeTender({ type });

  expect(listPushes().map(({ title }) => title)).toEqual([
    'Novo anexo',
    'Suspensa',
    'Retomada',
    'Revogada',
    'Anulada',
  ]);
});

test('a change that is not watched sends nothing', async () => {
  const { changeTender, listPushes } = await trackNewTender();

  await changeTender({
    type: 'put_item',
    item: { numeroItem: 1, quantidade: 7 },
  });

  expect(listPushes()).toEqual([]);
});

test('a dropped card gets the history and no push', async () => {
  const account = await trackNewTender('dropped');

  await account.changeTender({ type: 'suspend' });

  expect(account.listPushes()).toEqual([]);
  expect(await pullRows(account, changeHistoryEntity)).toMatchObject([
    {
      id: account.card.id,
      events: [
        {
          changes: [
            { kind: 'status', before: 'published', after: 'suspended' },
          ],
        },
      ],
    },
  ]);
});

test('a repeated job records its event once', async () => {
  const account = await trackNewTender();
  const cardKey = { companyId: account.company.id, id: account.card.id };
  const event: ChangeEvent = {
    id: randomUUID(),
    detectedAt: TEST_NOW,
    changes: [{ kind: 'attachments', firstTitle: 'Errata.pdf', count: 1 }],
  };

  await Promise.all([
    recordChangeEvent(server.dependencies, cardKey, event),
    recordChangeEvent(server.dependencies, cardKey, event),
  ]);

  expect(await pullRows(account, changeHistoryEntity)).toMatchObject([
    { events: [event] },
  ]);
});

test("a deleted card's history is pruned from devices", async () => {
  const account = await trackNewTender();
  await account.changeTender(POSTPONEMENT);
  const { body } = await sendMutations(server, account, [
    { entity: cardEntity.name, op: 'delete', rowId: account.card.id },
  ]);

  await pruneChangeHistories(server.dependencies);

  expect(await pullRows(account, changeHistoryEntity, body.cursor)).toEqual([
    null,
  ]);
});

test("a postponement moves the closing and its lead days in a synced device's agenda", async () => {
  const account = await trackNewTender();
  const { cursor } = (await sendMutations(server, account, [])).body;

  await account.changeTender(POSTPONEMENT);

  const sources = {
    cards: await pullRows(account, cardEntity, cursor),
    documents: [],
    reminders: [],
  };
  const entries = buildAgendaEntries(
    sources,
    [7, 1],
    server.clock.now(),
  ).filter(({ deadline }) => deadline.kind === 'closing');
  expect(entries.map(({ date }) => date)).toEqual([
    '2027-01-22',
    '2027-01-28',
    '2027-01-29',
  ]);
});

test('a postponement moves the pushed reminder', async ({ onTestFinished }) => {
  const { changeTender, listPushes } = await trackNewTender();
  await changeTender(POSTPONEMENT);
  const startInstant = server.clock.now().toISOString();
  onTestFinished(() => server.clock.set(startInstant));
  async function countRemindersPushedAt(instant: string) {
    const previousCount = listPushes().length;
    server.clock.set(instant);
    await pushDueReminders(server.dependencies);
    await server.runJobs();
    return listPushes().length - previousCount;
  }

  expect(await countRemindersPushedAt('2027-01-15T08:00:00-03:00')).toBe(0);
  expect(await countRemindersPushedAt('2027-01-22T08:00:00-03:00')).toBe(1);
});

test("a withdrawal is pushed after the next day's reconciliation", async () => {
  const { changeTender, listPushes } = await trackNewTender();
  server.clock.set('2027-01-09T15:00:00Z');

  await changeTender({ type: 'delete' });

  expect(listPushes()).toMatchObject([{ title: 'Retirada do PNCP' }]);
});
