import { createMmkvStorage } from '../../app/platform/storage/storage';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return createMmkvStorage({
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, String(value)),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  });
}
