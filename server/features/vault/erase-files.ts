import { UPLOAD_RETENTION_MS } from '@tender-finder/domain/sync';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { defineJob, enqueueJob } from '../../platform/jobs';
import type { VaultContext } from './context';

const ERASE_BATCH_SIZE = 20;

export const eraseFilesJob = defineJob({
  name: 'erase_vault_files',
  payloadSchema: z.object({}),
});

/** A condition on `vault_file`. */
export const isUnreferenced = sql<boolean>`NOT EXISTS (
  SELECT FROM document
  WHERE (document.company_id, document.file_ref) = (vault_file.company_id, vault_file.file_ref)
)`;

/** Call it when deleting a company. Otherwise its files wait for the daily prune. */
export function enqueueFileErasure(db: Database): Promise<void> {
  return enqueueJob(db, eraseFilesJob, {}, { key: 'all' });
}

/** Marks a failed upload for erasure, even if its row was erased while it ran. */
export async function discardUpload(
  { db, clock }: Context,
  storageKey: string,
): Promise<void> {
  await db
    .insertInto('vaultFile')
    .values({ storageKey, uploadedAt: clock.now() })
    .onConflict((conflict) =>
      conflict
        .column('storageKey')
        .doUpdateSet({ companyId: null })
        // A commit whose reply was lost stands: a retry may have been told so.
        .where('vaultFile.fileRef', 'is', null),
    )
    .execute();
  await enqueueFileErasure(db);
}

/** Marks the file for erasure, unless another document refers to it. */
export async function releaseFile(
  db: Database,
  companyId: string,
  fileRef: string,
): Promise<void> {
  await db
    .updateTable('vaultFile')
    .set({ companyId: null })
    .where('companyId', '=', companyId)
    .where('fileRef', '=', fileRef)
    .where(isUnreferenced)
    .execute();
  await enqueueFileErasure(db);
}

export async function releaseOrphanUploads({
  db,
  clock,
}: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - UPLOAD_RETENTION_MS);
  await db
    .updateTable('vaultFile')
    .set({ companyId: null })
    .where('uploadedAt', '<', cutoff.toISOString())
    .where(isUnreferenced)
    .execute();
  await enqueueFileErasure(db);
}

/** A row is deleted only after its file, so an interrupted run loses track of nothing. */
export async function eraseReleasedFiles(
  { db, fileStore }: VaultContext,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    signal.throwIfAborted();
    const files = await db
      .selectFrom('vaultFile')
      .select('storageKey')
      .where('companyId', 'is', null)
      .limit(ERASE_BATCH_SIZE)
      .execute();
    if (files.length === 0) return;
    const storageKeys = files.map((file) => file.storageKey);
    await Promise.all(storageKeys.map((key) => fileStore.remove(key)));
    await db
      .deleteFrom('vaultFile')
      .where('storageKey', 'in', storageKeys)
      .execute();
  }
}
