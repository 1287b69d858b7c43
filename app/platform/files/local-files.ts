/** Files that survive a restart, under the same keys as `Storage`. */
export interface LocalFiles {
  read(key: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Atomic. Rejects when the device has no space left. */
  write(key: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
