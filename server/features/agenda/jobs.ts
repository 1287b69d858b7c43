import {
  DONE_REMINDER_RETENTION_DAYS,
  reminderEntity,
} from '@tender-finder/domain/agenda';
import type { Scope } from '@tender-finder/domain/sync';
import { DAY_MS } from '@tender-finder/domain/time';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { lockScope, publishChange } from '../sync';

const pruneRemindersJob = defineJob({
  name: 'prune_done_reminders',
  payloadSchema: z.object({}),
  schedule: '35 6 * * *',
});

async function pruneDoneReminders(context: Context): Promise<void> {
  const { db, clock } = context;
  const cutoff = new Date(
    clock.now().getTime() - DONE_REMINDER_RETENTION_DAYS * DAY_MS,
  ).toISOString();
  const companies = await db
    .selectFrom('reminder')
    .select('companyId')
    .distinct()
    .where('done', '=', true)
    .where('dueAt', '<', cutoff)
    .execute();

  for (const { companyId } of companies) {
    const scope: Scope = { kind: 'company', id: companyId };
    await db.transaction().execute(async (transaction) => {
      await lockScope(transaction, scope);
      const deletedRows = await transaction
        .deleteFrom('reminder')
        .where('companyId', '=', companyId)
        .where('done', '=', true)
        .where('dueAt', '<', cutoff)
        .returning('id')
        .execute();
      await publishChange(
        { ...context, db: transaction },
        {
          scope,
          entity: reminderEntity,
          rowIds: deletedRows.map(({ id }) => id),
          isDeleted: true,
        },
      );
    });
  }
}

export function createAgendaJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(pruneRemindersJob, () => pruneDoneReminders(context)),
  ];
}
