import type {
  ChecklistSwitch,
  ContentType,
  VaultDocument,
} from '@tender-finder/domain/vault';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    vaultFile: {
      storageKey: string;
      companyId: string | null;
      fileRef: string | null;
      contentType: ContentType | null;
      sizeBytes: number | null;
      uploadedAt: Timestamp;
    };
    document: VaultDocument & { companyId: string };
    checklistSwitch: ChecklistSwitch & { companyId: string; id: string };
  }
}
