import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { buildReminderFields } from '../../support/builders/agenda';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { sendMutations } from '../../support/server/sync';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();

async function createReminders(...fieldsList: Record<string, unknown>[]) {
  const user = await createUser(server);
  const caller = { user, company: await createCompany(server, user) };
  const { body } = await sendMutations(
    server,
    caller,
    fieldsList.map((fields) => ({ entity: 'reminder', op: 'create', fields })),
  );
  return { caller, ...body };
}

test('a reminder syncs back as it was written', async () => {
  const fields = buildReminderFields({
    linkedControlNumber: '00000000000100-1-000012/2027',
  });

  const { changes } = await createReminders(fields);

  expect(changes.find(({ entity }) => entity === 'reminder')?.fields).toEqual(
    fields,
  );
});

test('a reminder without a title is refused', async () => {
  const { results } = await createReminders(
    buildReminderFields({ title: ' ' }),
  );

  expect(results).toMatchObject([{ status: 'invalid' }]);
});

test('pruning deletes only old done reminders, on devices too', async () => {
  const dueAt = '2026-06-01T12:00:00.000Z';
  const { caller, changes, cursor } = await createReminders(
    buildReminderFields({ dueAt, done: true }),
    buildReminderFields({ dueAt, done: false }),
    buildReminderFields({ dueAt: '2026-12-01T12:00:00.000Z', done: true }),
  );
  const oldDoneReminder = changes.find(({ entity }) => entity === 'reminder');

  await sql`SELECT graphile_worker.add_job('prune_done_reminders')`.execute(
    server.db,
  );
  await server.runJobs();

  const { body } = await sendMutations(server, caller, [], cursor);
  expect(body.changes).toMatchObject([
    { rowId: oldDoneReminder?.rowId, fields: null },
  ]);
});
