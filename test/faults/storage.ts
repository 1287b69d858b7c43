import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/postgres';

/** An empty database and file store, removed when the test ends. */
export async function createStorage() {
  const databaseName = `tender_finder_faults_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabaseIfAbsent(databaseName);
  const directory = await mkdtemp(join(tmpdir(), databaseName));
  onTestFinished(async () => {
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true });
  });
  const volumeDirectory = join(directory, 'volume');
  const filesDirectory = join(directory, 'files');

  /** Repoints a symbolic link, since permissions would not stop the root user. */
  async function setFileStoreAvailable(isAvailable: boolean) {
    const linkPath = join(directory, 'link');
    await symlink(isAvailable ? volumeDirectory : devNull, linkPath);
    await rename(linkPath, filesDirectory);
  }

  await mkdir(volumeDirectory);
  await setFileStoreAvailable(true);
  return { databaseUrl, directory, filesDirectory, setFileStoreAvailable };
}
