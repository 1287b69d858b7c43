import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createResumableHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { pushDueReminders } from './push-reminders';

const pushRemindersJob = defineJob({
  name: 'push_reminders',
  payloadSchema: z.object({}),
  schedule: '*/5 * * * *',
  queueName: 'reminders',
});

export function createReminderJobHandlers(context: Context): JobHandler[] {
  return [
    createResumableHandler(context.db, pushRemindersJob, (signal) =>
      pushDueReminders(context, signal),
    ),
  ];
}
