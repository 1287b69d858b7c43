import type { AlertProfileFields } from '@tender-finder/domain/alerts';
import type { GeneratedAlways } from 'kysely';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    alertProfile: AlertProfileFields & {
      companyId: string;
      id: string;
      /** A compact key, unique across companies and ascending with creation. */
      number: GeneratedAlways<number>;
    };
    alertQueue: { tenderId: number; batchId: number | null };
    alertHitGroup: {
      profileNumber: number;
      batchId: number;
      createdAt: Timestamp;
      tenderIds: number[];
    };
    alertTender: {
      tenderId: number;
      profileNumbers: number[];
      createdAt: Timestamp;
    };
    alertReadMark: { companyId: string; userId: string; tenderId: number };
  }
}
