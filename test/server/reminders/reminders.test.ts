import { reminderEntity } from '@tender-finder/domain/agenda';
import {
  planReminders,
  reportLocalRemindersEndpoint,
} from '@tender-finder/domain/notifications';
import { DEFAULT_USER_SETTINGS } from '@tender-finder/domain/settings';
import type { Tender } from '@tender-finder/domain/tenders';
import { fromBrasiliaTime } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { republishCardsJob } from '../../../server/features/funnel/jobs';
import { listStalePlans } from '../../../server/features/reminders/queries';
import type { Caller } from '../../../server/platform/http';
import { enqueueJob } from '../../../server/platform/jobs';
import { buildReminderFields } from '../../support/builders/agenda';
import { createSubscription } from '../../support/server/billing';
import { createCard } from '../../support/server/funnel';
import { registerDevice } from '../../support/server/push';
import { sendMutations } from '../../support/server/sync';
import { createTender } from '../../support/server/tenders';
import { createDocument } from '../../support/server/vault';
import { TEST_NOW } from '../../support/test-clock';
import { startPushFixture } from '../notifications/push-fixture';

const { server, providers, createRecipient, changeSettings } =
  await startPushFixture();

beforeEach(() => server.clock.set(TEST_NOW));

/** Runs the job on `day` of January 2027, at `time` in Brasília. */
async function runReminderJob(day: number, time = '08:00') {
  server.clock.set(
    fromBrasiliaTime(
      `2027-01-${String(day).padStart(2, '0')}`,
      time,
    ).toISOString(),
  );
  await sql`SELECT graphile_worker.add_job('push_reminders')`.execute(
    server.db,
  );
  await server.runJobs();
}

function listTitles(token: string) {
  return providers.listPushes(token).map(({ title }) => title);
}

/** The tender closes on 20 January at 09:00. */
async function trackTender(company: { id: string }) {
  const tender = await createTender(server, {
    proposalCloseAt: '2027-01-20T12:00:00.000Z',
  });
  await createCard(server, company, tender);
  return tender;
}

async function changeTender(
  { controlNumber }: { controlNumber: string },
  changes: Partial<Pick<Tender, 'status' | 'proposalCloseAt'>>,
) {
  await server.db
    .updateTable('tender')
    .set(changes)
    .where('controlNumber', '=', controlNumber)
    .execute();
  await enqueueJob(server.db, republishCardsJob, {
    controlNumbers: [controlNumber],
  });
  await server.runJobs();
}

async function reportLocalReminders(
  { userId, sessionId }: Caller,
  localIds: string[],
) {
  const accessToken = server.dependencies.accessTokens.sign({
    userId,
    sessionId,
  });
  return server.call(reportLocalRemindersEndpoint, {
    user: { accessToken },
    body: { localIds },
  });
}

/** Stores a document that expires on 20 January. Returns the ids that a device gives its reminders. */
async function createExpiry(company: { id: string }) {
  const document = await createDocument(server, company, {
    expiresAt: '2027-01-20',
  });
  return planReminders(
    {
      companyId: company.id,
      companyName: undefined,
      handledIds: [],
      settings: DEFAULT_USER_SETTINGS,
      sources: { cards: [], documents: [document], reminders: [] },
    },
    server.clock.now(),
  ).map(({ id }) => id);
}

test('a closing is pushed once on each lead day', async () => {
  const { company, token } = await createRecipient();
  await trackTender(company);
  for (const day of [12, 13, 14, 19, 20]) {
    await runReminderJob(day);
    await runReminderJob(day, '08:05');
  }
  expect(listTitles(token)).toEqual([
    'Propostas encerram em 7 dias (20 jan)',
    'Propostas encerram amanhã às 09:00',
  ]);
});

test('nothing is pushed before the morning', async () => {
  const { company, token } = await createRecipient();
  await trackTender(company);
  await runReminderJob(13, '07:55');
  expect(listTitles(token)).toEqual([]);
});

test("the user's own reminder is pushed at its time", async () => {
  const recipient = await createRecipient('android');
  await runReminderJob(8, '12:00');
  await sendMutations(server, recipient, [
    {
      entity: reminderEntity.name,
      op: 'create',
      fields: buildReminderFields({ dueAt: '2027-01-08T17:32:00.000Z' }),
    },
  ]);
  await runReminderJob(8, '14:30');
  expect(listTitles(recipient.token)).toEqual([]);
  await runReminderJob(8, '14:35');
  expect(providers.listPushes(recipient.token)).toMatchObject([
    { title: 'Lembrete hoje às 14:32', body: 'Enviar amostras' },
  ]);
});

test('a device that schedules a reminder locally gets no push, and the other device does', async () => {
  const { company, user, device } = await createRecipient();
  const tablet = await registerDevice(server, user, 'android');
  await reportLocalReminders(device, await createExpiry(company));
  for (const day of [13, 19, 20]) await runReminderJob(day);
  expect(listTitles(device.token)).toEqual([]);
  expect(listTitles(tablet.token)).toHaveLength(2);
});

test('a reminder that the device no longer schedules is pushed', async () => {
  const { company, device } = await createRecipient();
  await reportLocalReminders(device, await createExpiry(company));
  await runReminderJob(12);
  await reportLocalReminders(device, []);
  await runReminderJob(13);
  expect(listTitles(device.token)).toEqual([
    'Documento vence em 7 dias (20 jan)',
  ]);
});

test('the device is told which reminders were pushed to it', async () => {
  const { company, device } = await createRecipient();
  const [firstId] = await createExpiry(company);
  await runReminderJob(13);
  expect((await reportLocalReminders(device, [])).body.pushedIds).toEqual([
    firstId,
  ]);
});

test('a postponed tender is reminded again, for its new date', async () => {
  const { company, token } = await createRecipient();
  const tender = await trackTender(company);
  await runReminderJob(13);
  await changeTender(tender, { proposalCloseAt: '2027-01-25T12:00:00.000Z' });
  for (const day of [18, 19]) await runReminderJob(day);
  expect(listTitles(token)).toEqual([
    'Propostas encerram em 7 dias (20 jan)',
    'Propostas encerram em 7 dias (25 jan)',
  ]);
});

test('a suspended tender is not reminded', async () => {
  const { company, token } = await createRecipient();
  const tender = await trackTender(company);
  await runReminderJob(12);
  await changeTender(tender, { status: 'suspended' });
  await runReminderJob(13);
  expect(listTitles(token)).toEqual([]);
});

test('a closing whose lead days fell in an outage is reminded on the day', async () => {
  const { company, token } = await createRecipient();
  await trackTender(company);
  await runReminderJob(12);
  await runReminderJob(19, '15:00');
  await runReminderJob(20);
  expect(listTitles(token)).toEqual(['Propostas encerram hoje às 09:00']);
});

test('a change of lead days applies to deadlines already planned', async () => {
  const { company, user, token } = await createRecipient();
  await createExpiry(company);
  await runReminderJob(8, '12:00');
  await changeSettings(user, { reminderLeadDays: [10] });
  for (const day of [10, 13]) await runReminderJob(day);
  expect(listTitles(token)).toEqual(['Documento vence em 10 dias (20 jan)']);
});

test('an expired plan still gets reminders', async () => {
  const { company, user, token } = await createRecipient();
  await createSubscription(server, user, -1);
  await trackTender(company);
  await runReminderJob(13);
  expect(listTitles(token)).toHaveLength(1);
});

test('a company with no change and nothing due is not planned again', async () => {
  const { company } = await createRecipient();
  await trackTender(company);
  await runReminderJob(13);
  const stalePlans = await listStalePlans(
    server.db,
    fromBrasiliaTime('2027-01-18'),
  );
  expect(stalePlans.map(({ companyId }) => companyId)).not.toContain(
    company.id,
  );
});
