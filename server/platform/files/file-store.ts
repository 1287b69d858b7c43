import type { Readable } from 'node:stream';

/** Immutable files. A `key` is a server-generated UUID, written at most once. */
export interface FileStore {
  /** Resolves once the file is durable. An error thrown by `content` is rethrown. */
  write(key: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** Resolves to undefined when no file has this key. */
  read(key: string): Promise<Readable | undefined>;
  /** Removing an absent file succeeds. */
  remove(key: string): Promise<void>;
}
