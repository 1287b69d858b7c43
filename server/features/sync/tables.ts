import type { FieldStamps, MutationResult } from '@tender-finder/domain/sync';
import type { ColumnType, Generated } from 'kysely';
import type { Json, Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    syncEpoch: { epoch: string };
    syncScope: {
      id: string;
      companyId: string | null;
      userId: string | null;
      version: number;
    };
    /** Versions and tombstones. The fields are in the owning feature's table. */
    syncRow: {
      scopeId: string;
      entity: string;
      rowId: string;
      version: number;
      fieldStamps: ColumnType<FieldStamps, string | undefined, string>;
      isDeleted: Generated<boolean>;
      /** The row that this one duplicated and was merged into. */
      survivorId: string | null;
      updatedAt: Timestamp;
      updatedBy: string | null;
    };
    syncReceipt: {
      userId: string;
      mutationId: string;
      result: Json<MutationResult>;
      createdAt: Timestamp;
    };
  }
}
