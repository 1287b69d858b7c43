import type { ReminderNotice } from '@tender-finder/domain/notifications';
import type { Json, Timestamp } from '../../platform/database';

export type PushedReminder = Pick<ReminderNotice, 'id' | 'endsAt'>;

declare module '../../platform/database' {
  interface Tables {
    reminderReport: { sessionId: string; localIds: string[]; version: number };
    reminderPlan: {
      sessionId: string;
      companyId: string;
      /** The versions of the company's data, the user's settings and the device's report. */
      inputVersion: string;
      nextFireAt: Timestamp | null;
      pushedReminders: Json<PushedReminder[]>;
    };
  }
}
