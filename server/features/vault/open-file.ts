import type { Readable } from 'node:stream';
import { commonProblems } from '@tender-finder/domain/api';
import type { ContentType } from '@tender-finder/domain/vault';
import { ProblemError } from '../../platform/http';
import type { VaultContext } from './context';
import { toFileStoreProblem } from './file-store-failure';
import { findStoredFile } from './queries';
import type { FileAddress } from './store-file';

/** The caller has checked membership, and must consume or destroy `content`. */
export async function openFile(
  { db, log, fileStore }: VaultContext,
  { companyId, fileRef }: FileAddress,
): Promise<{ content: Readable; contentType: ContentType }> {
  const file = await findStoredFile(db, companyId, fileRef);
  const content =
    file &&
    (await fileStore.read(file.storageKey).catch((error: unknown) => {
      throw toFileStoreProblem(log, error);
    }));
  if (!content)
    throw new ProblemError(
      commonProblems.notFound,
      `The company has no file ${fileRef}`,
    );
  return { content, contentType: file.contentType };
}
