import type { UsageEventName } from '@tender-finder/domain/privacy';
import type { CalendarDate } from '@tender-finder/domain/time';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    pendingErasure: { companyId: string | null; userId: string | null };
    usageCount: {
      userId: string;
      date: CalendarDate;
      eventName: UsageEventName;
      eventCount: number;
    };
    accessRecord: { userId: string; ipAddress: string; accessedAt: Timestamp };
  }
}
