import type { CalendarDate } from '@tender-finder/domain/time';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

/** A page sequence of one of PNCP's lists, with its checkpoint. */
export interface PartitionTable {
  id: Generated<number>;
  route: 'open' | 'published' | 'updated';
  /** The day listed or, for the `open` route, the day on which the scan began. */
  day: CalendarDate;
  /** Null for the `open` route, which lists all modalities together. */
  modalityCode: number | null;
  nextPage: Generated<number>;
  /** The list's length when the checkpoint was written. */
  recordCount: Generated<number>;
  /** The update time of the last record read. */
  lastUpdatedAt: Timestamp | null;
  /** The partition is deleted once this pass reaches the last page. */
  isFinalPass: boolean;
  failureCount: Generated<number>;
}

declare module '../../platform/database' {
  interface Tables {
    ingestState: {
      firstStartedAt: Timestamp;
      /** The last day for which partitions were created. */
      plannedOn: CalendarDate | null;
      /** The day on which the last finished scan of all open tenders began. */
      reconciledOn: CalendarDate | null;
      isFirstLoadDone: Generated<boolean>;
      updatedAt: Timestamp | null;
    };
    ingestRun: {
      id: Generated<number>;
      startedAt: Timestamp;
      endedAt: Timestamp;
      isComplete: boolean;
    };
    ingestPartition: PartitionTable;
    ingestTender: {
      tenderId: number;
      sourceUpdatedAt: Timestamp | null;
      /** The last day on which the source returned the header. */
      seenOn: CalendarDate | null;
      /** Counts changes at the source. */
      revision: Generated<number>;
      /** The revision whose items and attachments are stored; 0 for none. */
      loadedRevision: Generated<number>;
      /** Null when the tender is not waiting for its details. */
      queuePriority: number | null;
      failureCount: Generated<number>;
      failedAt: Timestamp | null;
    };
    ingestRejectedRecord: {
      digest: string;
      kind: 'tender' | 'item' | 'attachment';
      controlNumber: string | null;
      /** JSON as text, because `jsonb` refuses `\u0000`. */
      record: string;
      reason: string;
      rejectedAt: Timestamp;
    };
  }
}
