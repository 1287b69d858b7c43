import type { ReminderFields } from '@tender-finder/domain/agenda';

declare module '../../platform/database' {
  interface Tables {
    reminder: ReminderFields & { companyId: string; id: string };
  }
}
