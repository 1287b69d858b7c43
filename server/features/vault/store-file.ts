import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { type FileDetails, vaultProblems } from '@tender-finder/domain/vault';
import { ProblemError } from '../../platform/http';
import { lockScope } from '../sync';
import type { VaultContext } from './context';
import { discardUpload, isUnreferenced } from './erase-files';
import { toFileStoreProblem } from './file-store-failure';
import { inspectUpload } from './inspect-upload';
import { findStoredFile } from './queries';

// A device sends each document right after its file, so few ever wait.
const MAX_UNREFERENCED_FILES = 50;

export interface FileAddress {
  companyId: string;
  fileRef: string;
}

/** Restarts the retention period. Returns false when the file is not stored. */
async function touchStoredFile(
  { db, clock }: VaultContext,
  { companyId, fileRef }: FileAddress,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('vaultFile')
    .set({ uploadedAt: clock.now() })
    .where('companyId', '=', companyId)
    .where('fileRef', '=', fileRef)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

function reserveStorageKey(
  { db, clock }: VaultContext,
  companyId: string,
): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    await lockScope(transaction, { kind: 'company', id: companyId });
    const { fileCount } = await transaction
      .selectFrom('vaultFile')
      .select((eb) => eb.fn.countAll<number>().as('fileCount'))
      .where('companyId', '=', companyId)
      .where(isUnreferenced)
      .executeTakeFirstOrThrow();
    if (fileCount >= MAX_UNREFERENCED_FILES) {
      throw new ProblemError(
        vaultProblems.tooManyUploads,
        `The company has ${fileCount} uploads that no document refers to`,
      );
    }
    const storageKey = randomUUID();
    await transaction
      .insertInto('vaultFile')
      .values({ storageKey, companyId, uploadedAt: clock.now() })
      .execute();
    return storageKey;
  });
}

/** Returns false when a concurrent upload of the same `fileRef` ended first. */
function commitUpload(
  { db }: VaultContext,
  { companyId, fileRef }: FileAddress,
  storageKey: string,
  details: FileDetails,
): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    await lockScope(transaction, { kind: 'company', id: companyId });
    if (await findStoredFile(transaction, companyId, fileRef)) return false;
    await transaction
      .updateTable('vaultFile')
      .set({ fileRef, ...details })
      .where('storageKey', '=', storageKey)
      .where('companyId', '=', companyId)
      .returning('storageKey')
      .executeTakeFirstOrThrow();
    return true;
  });
}

/** Streams `upload` to the file store, holding no database connection meanwhile. */
export async function storeFile(
  context: VaultContext,
  address: FileAddress,
  upload: Readable,
): Promise<void> {
  if (await touchStoredFile(context, address)) return finished(upload.resume());

  const storageKey = await reserveStorageKey(context, address.companyId);
  const { content, getDetails } = inspectUpload(upload);
  let isCommitted = false;
  try {
    await context.fileStore
      .write(storageKey, content)
      .catch((error: unknown) => {
        throw toFileStoreProblem(context.log, error);
      });
    isCommitted = await commitUpload(
      context,
      address,
      storageKey,
      getDetails(),
    );
  } finally {
    if (!isCommitted) await discardUpload(context, storageKey);
  }
}
