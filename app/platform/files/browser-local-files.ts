import { createIndexedDbCache } from '../cache/indexed-db-cache';
import type { LocalFiles } from './local-files';

export function createBrowserLocalFiles(): LocalFiles {
  const database = createIndexedDbCache('files');
  return {
    read: (key) => database.get(key),
    write: (key, content) => database.set(key, content),
    remove: (key) => database.remove(key),
    listKeys: (prefix) => database.listKeys(prefix),
  };
}
