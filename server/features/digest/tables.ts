import type { CalendarDate } from '@tender-finder/domain/time';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    digestState: {
      userId: string;
      unsubscribeToken: Generated<string>;
      /** The last day, in Brasília, whose digest a job has taken. */
      claimedOn: CalendarDate | null;
      /** The next digest lists the hits and changes after this instant. */
      coveredUntil: Timestamp;
    };
  }
}
