import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFiles } from './local-files';

// Keys consist of UUIDs, lower-case words and slashes, so this is reversible.
const toFileName = (key: string): string => key.replaceAll('/', '_');
const toKey = (fileName: string): string => fileName.replaceAll('_', '/');

export function createPhoneLocalFiles(): LocalFiles {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  const getFile = (key: string): File => new File(directory, toFileName(key));

  return {
    async read(key) {
      const file = getFile(key);
      return file.exists ? file.bytes() : undefined;
    },
    async write(key, content) {
      // An interrupted write must not leave a truncated file under its key.
      const partialFile = new File(Paths.cache, toFileName(key));
      partialFile.write(content);
      await partialFile.move(getFile(key), { overwrite: true });
    },
    remove(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
    listKeys(prefix) {
      const keys = directory.list().map(({ name }) => toKey(name));
      return Promise.resolve(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
