import type {
  Entity,
  RowChange,
  SyncCursor,
  UntypedRow,
} from '@tender-finder/domain/sync';
import { action, makeObservable, observableRef } from 'mobx';
import type { Storage } from '../../platform/storage/storage';

type RowsById = ReadonlyMap<string, UntypedRow>;

/** The stored form: rows and their cursor are one value, so they never disagree. */
interface Snapshot {
  cursor: SyncCursor;
  rowsByEntity: Record<string, UntypedRow[]>;
}

export interface Pull {
  changes: RowChange[];
  cursor: SyncCursor;
  isReset: boolean;
}

/** One scope's rows as the server last sent them. */
export class ConfirmedRows {
  /** Null until the first pull has ended. */
  cursor: SyncCursor | null = null;
  rowsByEntity: ReadonlyMap<string, RowsById> = new Map();

  constructor(
    private readonly storage: Storage,
    readonly storageKey: string,
  ) {
    makeObservable(this, {
      cursor: observableRef,
      rowsByEntity: observableRef,
      reload: action,
      applyPull: action,
    });
    this.reload();
  }

  /** Changes when the server confirms a write to, or a deletion of, a row of `entities`. */
  getVersion(entities: readonly Entity[]): string {
    let rowCount = 0;
    let maxVersion = 0;
    for (const { name } of entities) {
      for (const { version } of this.rowsByEntity.get(name)?.values() ?? []) {
        rowCount += 1;
        maxVersion = Math.max(maxVersion, version);
      }
    }
    return `${rowCount}:${maxVersion}`;
  }

  reload(): void {
    const snapshot = this.storage.get<Snapshot>(this.storageKey);
    if (!snapshot) return;
    this.cursor = snapshot.cursor;
    this.rowsByEntity = new Map(
      Object.entries(snapshot.rowsByEntity).map(([entity, rows]) => [
        entity,
        new Map(rows.map((row) => [row.id, row])),
      ]),
    );
  }

  applyPull({ changes, cursor, isReset }: Pull): void {
    if (!isReset && cursor.version === this.cursor?.version) return;

    const rowsByEntity = new Map(isReset ? [] : this.rowsByEntity);
    for (const entityName of new Set(changes.map((change) => change.entity))) {
      const rows = new Map(rowsByEntity.get(entityName));
      for (const { entity, rowId, fields, ...metadata } of changes) {
        if (entity !== entityName) continue;
        if (fields) rows.set(rowId, { ...fields, ...metadata, id: rowId });
        else rows.delete(rowId);
      }
      rowsByEntity.set(entityName, rows);
    }
    this.rowsByEntity = rowsByEntity;
    this.cursor = cursor;
    this.persist(cursor);
  }

  private persist(cursor: SyncCursor): void {
    const snapshot: Snapshot = { cursor, rowsByEntity: {} };
    for (const [entity, rows] of this.rowsByEntity)
      snapshot.rowsByEntity[entity] = [...rows.values()];
    try {
      this.storage.set(this.storageKey, snapshot);
    } catch {
      // Storage is full. The server has these rows, and the next start pulls
      // them again from the older stored cursor.
    }
  }
}
