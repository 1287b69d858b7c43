import type { LocalFiles } from '../../app/platform/files/local-files';

export function createMemoryFiles(): LocalFiles {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    read: async (key) => files.get(key),
    write: async (key, content) => void files.set(key, content),
    remove: async (key) => void files.delete(key),
    listKeys: async (prefix) =>
      [...files.keys()].filter((key) => key.startsWith(prefix)),
  };
}
