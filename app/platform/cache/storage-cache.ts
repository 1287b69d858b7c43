import type { Storage } from '../storage/storage';
import type { Cache } from './cache';

/** The phones' cache, where MMKV has no size limit. */
export function createStorageCache(storage: Storage): Cache {
  return {
    get: (key) => Promise.resolve(storage.get(key)),
    set: (key, value) => Promise.resolve(storage.set(key, value)),
    remove: (key) => Promise.resolve(storage.remove(key)),
    listKeys: (prefix) => Promise.resolve(storage.listKeys(prefix)),
  };
}
