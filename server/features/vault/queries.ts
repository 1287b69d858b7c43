import type {
  ChecklistDocument,
  ChecklistSwitch,
  ContentType,
  FileDetails,
  VaultDocument,
} from '@tender-finder/domain/vault';
import type { Database } from '../../platform/database';

export function findStoredFile(
  db: Database,
  companyId: string,
  fileRef: string,
): Promise<(FileDetails & { storageKey: string }) | undefined> {
  return db
    .selectFrom('vaultFile')
    .select(['storageKey', 'contentType', 'sizeBytes'])
    .where('companyId', '=', companyId)
    .where('fileRef', '=', fileRef)
    .$narrowType<{ contentType: ContentType; sizeBytes: number }>()
    .executeTakeFirst();
}

export function listDocuments(
  db: Database,
  companyId: string,
): Promise<VaultDocument[]> {
  return db
    .selectFrom('document')
    .select([
      'id',
      'type',
      'title',
      'issuer',
      'issuedAt',
      'expiresAt',
      'restriction',
      'fileRef',
      'contentType',
      'sizeBytes',
    ])
    .where('companyId', '=', companyId)
    .orderBy('title')
    .orderBy('id')
    .execute();
}

/** The stored part of the input of `evaluateChecklist`. */
export async function loadChecklistData(
  db: Database,
  companyId: string,
): Promise<{ documents: ChecklistDocument[]; switches: ChecklistSwitch[] }> {
  const [documents, switches] = await Promise.all([
    // Only the latest expiry of each kind can decide a row's colour.
    db
      .selectFrom('document')
      .distinctOn(['type', 'restriction'])
      .select(['type', 'expiresAt', 'restriction'])
      .where('companyId', '=', companyId)
      .orderBy('type')
      .orderBy('restriction')
      .orderBy('expiresAt', (order) => order.desc().nullsFirst())
      .execute(),
    db
      .selectFrom('checklistSwitch')
      .select(['controlNumber', 'itemId', 'isRequired'])
      .where('companyId', '=', companyId)
      .execute(),
  ]);
  return { documents, switches };
}
