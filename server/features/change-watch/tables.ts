import type { ChangeEvent } from '@tender-finder/domain/change-watch';
import type { Json, Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    changeHistory: {
      companyId: string;
      id: string;
      events: Json<ChangeEvent[]>;
      changedAt: Timestamp;
    };
  }
}
