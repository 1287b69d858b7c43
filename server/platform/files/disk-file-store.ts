import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { FileStore } from './file-store';

export function createDiskFileStore(directory: string): FileStore {
  const getPath = (key: string): string =>
    resolve(directory, key.slice(0, 2), key);
  const remove = (key: string): Promise<void> =>
    rm(getPath(key), { force: true });

  return {
    async write(key, content) {
      await mkdir(dirname(getPath(key)), { recursive: true, mode: 0o700 });
      try {
        await writeFile(getPath(key), content, { flush: true, mode: 0o600 });
      } catch (error) {
        await remove(key);
        throw error;
      }
    },
    async read(key) {
      try {
        return (await open(getPath(key))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT')
          return undefined;
        throw error;
      }
    },
    remove,
  };
}
