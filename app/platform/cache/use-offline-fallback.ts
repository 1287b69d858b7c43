import { isApiUnavailable } from '../api/errors';
import { usePlatform } from '../platform';

/** Stores the result under `key`, and returns the stored one while the API is unavailable. */
export type FetchWithFallback = <Value>(
  key: string,
  fetchValue: () => Promise<Value>,
) => Promise<Value>;

/** Keeps the `maxEntryCount` values that were fetched last, under `keyPrefix`. */
export function useOfflineFallback(
  keyPrefix: string,
  maxEntryCount: number,
): FetchWithFallback {
  const { cache, locks } = usePlatform();
  const indexKey = `${keyPrefix}index`;

  function saveEntry(entryKey: string, value: unknown): Promise<void> {
    return locks.runExclusively(indexKey, async () => {
      const storedKeys = (await cache.get<string[]>(indexKey)) ?? [];
      const entryKeys = [...new Set([entryKey, ...storedKeys])];
      for (const evictedKey of entryKeys.slice(maxEntryCount))
        await cache.remove(evictedKey);
      await cache.set(indexKey, entryKeys.slice(0, maxEntryCount));
      await cache.set(entryKey, value);
    });
  }

  return async function fetchWithFallback<Value>(
    key: string,
    fetchValue: () => Promise<Value>,
  ): Promise<Value> {
    const entryKey = `${keyPrefix}entries/${key}`;
    try {
      const value = await fetchValue();
      // A full device must not keep the value from showing.
      await saveEntry(entryKey, value).catch(() => undefined);
      return value;
    } catch (error) {
      if (!isApiUnavailable(error)) throw error;
      const storedValue = await cache.get<Value>(entryKey);
      if (storedValue === undefined) throw error;
      return storedValue;
    }
  };
}
