import type { MMKV } from 'react-native-mmkv';

/** Small, synchronous, durable JSON values. */
export interface Storage {
  get<Value>(key: string): Value | undefined;
  /** Throws when the device has no space left. */
  set(key: string, value: unknown): void;
  remove(key: string): void;
  listKeys(prefix: string): string[];
  /** Reports keys that another browser tab wrote. Returns the unsubscriber. */
  subscribeToOtherTabs?(
    prefix: string,
    listener: (key: string) => void,
  ): () => void;
}

export function createMmkvStorage(
  mmkv: Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys'>,
): Storage {
  return {
    get<Value>(key: string) {
      const json = mmkv.getString(key);
      return json === undefined ? undefined : (JSON.parse(json) as Value);
    },
    set: (key, value) => mmkv.set(key, JSON.stringify(value)),
    remove: (key) => mmkv.remove(key),
    listKeys: (prefix) =>
      mmkv.getAllKeys().filter((key) => key.startsWith(prefix)),
  };
}

export function removeKeys(storage: Storage, prefix: string): void {
  for (const key of storage.listKeys(prefix)) storage.remove(key);
}

/** Sign-out erases every key that starts with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}

/** Losing access to a company erases every key that starts with this prefix. */
export function getScopeKeyPrefix(userId: string, scopeId: string): string {
  return `${getUserKeyPrefix(userId)}scopes/${scopeId}/`;
}
