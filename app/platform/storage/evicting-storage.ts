import type { Storage } from './storage';

/** Ends the key of a value that can be downloaded again. */
export const EVICTABLE_KEY_SUFFIX = '.evictable';

/** When `storage` is full, evictable values give way to any other, the largest first. */
export function createEvictingStorage(storage: Storage): Storage {
  function findLargestEvictableKey(): string | undefined {
    return storage
      .listKeys('')
      .filter((key) => key.endsWith(EVICTABLE_KEY_SUFFIX))
      .map((key) => ({
        key,
        length: JSON.stringify(storage.get(key) ?? null).length,
      }))
      .sort((left, right) => right.length - left.length)[0]?.key;
  }

  function setValue(key: string, value: unknown): void {
    try {
      storage.set(key, value);
    } catch (error) {
      if (key.endsWith(EVICTABLE_KEY_SUFFIX)) throw error;
      const evictedKey = findLargestEvictableKey();
      if (!evictedKey) throw error;
      storage.remove(evictedKey);
      setValue(key, value);
    }
  }

  return { ...storage, set: setValue };
}
