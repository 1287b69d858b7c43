import type { Entity, FieldValues } from '@tender-finder/domain/sync';
import type { Platform } from '../../platform/platform';
import { createStorageFullError } from './outbox';
import type { Replica } from './replica';

export interface FileDependencies extends Pick<
  Platform,
  'localFiles' | 'locks'
> {
  entities: readonly Entity[];
}

/** The id of the file that a row, or a mutation's fields, refer to. */
export function findFileRef(
  entities: readonly Entity[],
  { entity, fields }: { entity: string; fields: FieldValues },
): string | undefined {
  const file = entities.find(({ name }) => name === entity)?.file;
  return file && (fields[file.field] as string | undefined);
}

/** The device's copies of one scope's files: those that wait for upload, and those already seen. */
export class ScopeFiles {
  private readonly keyPrefix: string;

  constructor(
    private readonly dependencies: FileDependencies,
    private readonly replica: Replica,
  ) {
    this.keyPrefix = `${replica.keyPrefix}files/`;
  }

  readFile(fileRef: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    return this.dependencies.localFiles.read(this.keyPrefix + fileRef);
  }

  /** Stores the file, then runs the edit that refers to it, with no pruning in between. */
  saveFile<Result>(
    fileRef: string,
    content: Uint8Array<ArrayBuffer>,
    queueEdit: () => Result,
  ): Promise<Result> {
    const { localFiles, locks } = this.dependencies;
    return locks.runExclusively(this.keyPrefix, async () => {
      await localFiles
        .write(this.keyPrefix + fileRef, content)
        .catch((error: unknown) => {
          throw createStorageFullError(`file ${fileRef}`, error);
        });
      return queueEdit();
    });
  }

  /** Keeps a downloaded file for offline use, unless the device is full. */
  async cacheFile(
    fileRef: string,
    content: Uint8Array<ArrayBuffer>,
  ): Promise<void> {
    await this.dependencies.localFiles
      .write(this.keyPrefix + fileRef, content)
      .catch(() => undefined);
  }

  /** Removes the files that no row and no outbox entry, parked ones included, refers to. */
  pruneFiles(): Promise<void> {
    const { localFiles, locks } = this.dependencies;
    return locks.runExclusively(this.keyPrefix, async () => {
      const keys = await localFiles.listKeys(this.keyPrefix);
      if (this.selectUnusedKeys(keys).length === 0) return;
      // Another tab may have just queued an edit.
      this.replica.outbox.reload();
      for (const key of this.selectUnusedKeys(keys))
        await localFiles.remove(key);
    });
  }

  private selectUnusedKeys(keys: string[]): string[] {
    const { entities } = this.dependencies;
    const rows = entities
      .filter((entity) => entity.file)
      .flatMap((entity) =>
        this.replica
          .listRows(entity)
          .map((fields) => ({ entity: entity.name, fields })),
      );
    const mutations = this.replica.outbox.entries.map(
      (entry) => entry.mutation,
    );
    const usedRefs = new Set(
      [...rows, ...mutations].map((source) => findFileRef(entities, source)),
    );
    return keys.filter(
      (key) => !usedRefs.has(key.slice(this.keyPrefix.length)),
    );
  }
}
