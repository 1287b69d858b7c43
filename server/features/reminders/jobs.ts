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
  // FCM asks senders to keep two minutes clear of each quarter hour.
  schedule: '2,7,12,17,22,27,32,37,42,47,52,57 * * * *',
  queueName: 'reminders',
});

export function createReminderJobHandlers(context: Context): JobHandler[] {
  return [
    createResumableHandler(context.db, pushRemindersJob, (signal) =>
      pushDueReminders(context, signal),
    ),
  ];
}
