import {
  type DerivedFields,
  type Entity,
  type Fields,
  type FieldValues,
  type Mutation,
  pickChangedFields,
  type Refusal,
  type Row,
  type Scope,
  type SingletonEntity,
} from '@tender-finder/domain/sync';
import { action, computed, makeObservable } from 'mobx';
import type { Platform } from '../../platform/platform';
import { EVICTABLE_KEY_SUFFIX } from '../../platform/storage/evicting-storage';
import {
  getScopeKeyPrefix,
  getUserKeyPrefix,
  type Storage,
} from '../../platform/storage/storage';
import { ConfirmedRows } from './confirmed-rows';
import { createEntityView, type EntityView } from './entity-view';
import { Outbox, type OutboxEntry } from './outbox';

const OUTBOX_KEY_SEGMENT = 'outbox/';

/** Reads storage, so it needs no open replica. */
export function hasUnsentEdits(storage: Storage, userId: string): boolean {
  return storage
    .listKeys(getUserKeyPrefix(userId))
    .some((key) => key.includes(OUTBOX_KEY_SEGMENT));
}

export type ReplicaDependencies = Pick<
  Platform,
  'storage' | 'clock' | 'generateId' | 'deviceId'
> & {
  userId: string;
  /** A write that the server is known to refuse is parked without being sent. */
  predictRefusal?: (
    replica: Replica,
    mutation: Mutation,
  ) => Refusal | undefined;
};

export interface WriteOptions<E extends Entity> extends Pick<
  OutboxEntry,
  'sideEffects'
> {
  /** What to show for the server's derived fields until it answers. */
  derivedFields?: DerivedFields<E> & FieldValues;
}

/**
 * The device's copy of one scope: the outbox replayed over the confirmed rows.
 * Reads are observable. Writes show at once, and throw a `UserFacingError` when
 * the device cannot store them.
 */
export class Replica {
  readonly keyPrefix: string;
  readonly confirmed: ConfirmedRows;
  readonly outbox: Outbox;
  private readonly views = new Map<string, EntityView>();

  constructor(
    readonly scope: Scope,
    private readonly dependencies: ReplicaDependencies,
  ) {
    this.keyPrefix = getScopeKeyPrefix(dependencies.userId, scope.id);
    this.confirmed = new ConfirmedRows(
      dependencies.storage,
      `${this.keyPrefix}rows${EVICTABLE_KEY_SUFFIX}`,
    );
    this.outbox = new Outbox(
      dependencies.storage,
      this.keyPrefix + OUTBOX_KEY_SEGMENT,
    );
    makeObservable(this, { isLoaded: computed, retryEntries: action });
  }

  /** False until the first pull has ended. */
  get isLoaded(): boolean {
    return this.confirmed.cursor !== null;
  }

  /** The array and its unchanged rows keep their identity between changes. */
  listRows<E extends Entity>(entity: E): readonly Row<E>[] {
    return this.getView(entity.name).rows.get() as Row<E>[];
  }

  findRow<E extends Entity>(entity: E, rowId: string): Row<E> | undefined {
    return this.getView(entity.name).rowsById.get().get(rowId) as
      Row<E> | undefined;
  }

  countRows(entityName: string): number {
    return this.getView(entityName).rowsById.get().size;
  }

  /** A write to this row was refused, so a screen must not report it as saved. */
  isParked(rowId: string): boolean {
    return this.outbox.parked.some(({ mutation }) => mutation.rowId === rowId);
  }

  getSingleton<E extends SingletonEntity>(entity: E): Fields<E> {
    return (
      this.findRow(entity, this.scope.id) ?? (entity.defaults as Fields<E>)
    );
  }

  /** Returns the new row's id. */
  createRow<E extends Entity>(
    entity: E,
    fields: Fields<E>,
    options: WriteOptions<E> = {},
  ): string {
    const rowId = this.dependencies.generateId();
    this.enqueue({ op: 'create', entity: entity.name, rowId, fields }, options);
    return rowId;
  }

  /** Queues only the fields that differ from the row on screen. */
  updateRow<E extends Entity>(
    entity: E,
    rowId: string,
    fields: Partial<Fields<E>>,
    options: WriteOptions<E> = {},
  ): void {
    const changedFields = pickChangedFields(
      fields,
      this.findRow(entity, rowId) ?? {},
    );
    if (Object.keys(changedFields).length === 0) return;
    this.enqueue(
      {
        op: 'update',
        entity: entity.name,
        rowId,
        fields: changedFields,
      },
      options,
    );
  }

  updateSingleton<E extends SingletonEntity>(
    entity: E,
    fields: Partial<Fields<E>>,
  ): void {
    const rowId = this.scope.id;
    if (!this.findRow(entity, rowId)) {
      this.enqueue({
        op: 'create',
        entity: entity.name,
        rowId,
        fields: { ...entity.defaults },
      });
    }
    this.updateRow(entity, rowId, fields);
  }

  deleteRow(
    entity: Entity,
    rowId: string,
    options: Pick<OutboxEntry, 'sideEffects'> = {},
  ): void {
    this.enqueue(
      { op: 'delete', entity: entity.name, rowId, fields: {} },
      options,
    );
  }

  /** Queues parked entries again, under new ids: the old ones have receipts. */
  retryEntries(entries: OutboxEntry[]): void {
    for (const entry of entries) {
      const mutation = {
        ...entry.mutation,
        id: this.dependencies.generateId(),
      };
      if (entry.refusal === 'conflict') {
        // The user has now seen the other value and chose to replace it.
        this.enqueue(mutation);
      } else {
        this.outbox.save({
          ...entry,
          mutation,
          refusal: undefined,
          uploadedAtMs: undefined,
          failureCount: 0,
        });
      }
      this.outbox.remove(entry);
    }
  }

  private enqueue(
    edit: Pick<Mutation, 'op' | 'entity' | 'rowId' | 'fields'>,
    options: Pick<OutboxEntry, 'derivedFields' | 'sideEffects'> = {},
  ): void {
    const { generateId, deviceId, clock, predictRefusal } = this.dependencies;
    const baseVersion =
      this.confirmed.rowsByEntity.get(edit.entity)?.get(edit.rowId)?.version ??
      0;
    const mutation = {
      ...edit,
      id: generateId(),
      deviceId,
      baseVersion,
      editedAt: clock.now().toISOString(),
    };
    this.outbox.append({
      ...options,
      mutation,
      epoch: this.confirmed.cursor?.epoch,
      refusal:
        this.outbox.findParkedCreate(mutation)?.refusal ??
        predictRefusal?.(this, mutation),
    });
  }

  private getView(entityName: string): EntityView {
    const view =
      this.views.get(entityName) ??
      createEntityView(this, entityName, this.dependencies.userId);
    this.views.set(entityName, view);
    return view;
  }
}
