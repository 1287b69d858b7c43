import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Cache } from './cache';

export function createIndexedDbCache(databaseName = 'cache'): Cache {
  const store = createStore(databaseName, 'values');
  return {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    listKeys: async (prefix) =>
      (await keys<string>(store)).filter((key) => key.startsWith(prefix)),
  };
}
