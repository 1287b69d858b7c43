import { createMmkvStorage } from '../../app/platform/storage/storage';

/** Like localStorage, it refuses a write that takes its values past `maxLength` characters. */
export function createMemoryStorage(maxLength?: number) {
  const values = new Map<string, string>();

  function setValue(key: string, value: string) {
    const isFull =
      maxLength &&
      [...new Map(values).set(key, value).values()].join('').length > maxLength;
    if (isFull) throw new Error('QuotaExceededError');
    values.set(key, value);
  }

  return createMmkvStorage({
    getString: (key) => values.get(key),
    set: (key, value) => setValue(key, String(value)),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  });
}
