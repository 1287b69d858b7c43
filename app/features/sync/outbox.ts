import type {
  FieldValues,
  Mutation,
  Refusal,
} from '@tender-finder/domain/sync';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { UserFacingError } from '../../platform/api/errors';
import type { Storage } from '../../platform/storage/storage';

/** A change to another row that the server makes when it applies a mutation. */
export type SideEffect = Pick<Mutation, 'op' | 'entity' | 'rowId' | 'fields'>;

export interface OutboxEntry {
  /** The entry's position in the queue. */
  sequence: number;
  mutation: Mutation;
  /** The epoch in which `mutation.baseVersion` was read. */
  epoch?: string;
  /** The prediction of the fields that the server derives. */
  derivedFields?: FieldValues;
  /** Shown until the server answers, and never sent. */
  sideEffects?: SideEffect[];
  /** When the file that the mutation refers to reached the server. */
  uploadedAtMs?: number;
  failureCount: number;
  /** Set when the entry is parked: kept for the user, but not sent or replayed. */
  refusal?: Refusal;
}

export function createStorageFullError(
  subject: string,
  cause: unknown,
): UserFacingError {
  return new UserFacingError(
    `Storage refused ${subject}`,
    'Não foi possível salvar: o armazenamento deste aparelho está cheio.',
    { cause },
  );
}

function compareEntries(left: OutboxEntry, right: OutboxEntry): number {
  return (
    left.sequence - right.sequence ||
    (left.mutation.id < right.mutation.id ? -1 : 1)
  );
}

/** One scope's unsent mutations. Each has its own key, so tabs never overwrite each other. */
export class Outbox {
  entries: readonly OutboxEntry[] = [];
  private isErased = false;

  constructor(
    private readonly storage: Storage,
    private readonly keyPrefix: string,
  ) {
    makeObservable(this, {
      entries: observableRef,
      queued: computed,
      parked: computed,
      reload: action,
      reloadEntry: action,
      save: action,
      remove: action,
    });
    this.reload();
  }

  get queued(): OutboxEntry[] {
    return this.entries.filter((entry) => !entry.refusal);
  }

  get parked(): OutboxEntry[] {
    return this.entries.filter((entry) => entry.refusal);
  }

  findParkedCreate({ entity, rowId }: Mutation): OutboxEntry | undefined {
    return this.parked.find(
      ({ mutation }) =>
        mutation.op === 'create' &&
        mutation.entity === entity &&
        mutation.rowId === rowId,
    );
  }

  reload(): void {
    this.entries = this.storage
      .listKeys(this.keyPrefix)
      .flatMap((key) => this.storage.get<OutboxEntry>(key) ?? [])
      .sort(compareEntries);
  }

  /** Reads one key that another tab wrote or removed. */
  reloadEntry(key: string): void {
    if (!key.startsWith(this.keyPrefix)) return;
    this.replaceEntry(key.slice(this.keyPrefix.length), this.storage.get(key));
  }

  /** Ignores later saves, such as the draft of a form that unmounts with the scope. */
  markErased(): void {
    this.isErased = true;
  }

  append(
    entry: Pick<
      OutboxEntry,
      'mutation' | 'epoch' | 'derivedFields' | 'sideEffects' | 'refusal'
    >,
  ): void {
    const sequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
    this.save({ ...entry, sequence, failureCount: 0 });
  }

  /** Writes to the device first: an edit that cannot be saved is never shown. */
  save(entry: OutboxEntry): void {
    if (this.isErased) return;
    const { id } = entry.mutation;
    try {
      this.storage.set(this.keyPrefix + id, entry);
    } catch (error) {
      throw createStorageFullError(`mutation ${id}`, error);
    }
    this.replaceEntry(id, entry);
  }

  remove({ mutation: { id } }: OutboxEntry): void {
    this.storage.remove(this.keyPrefix + id);
    this.replaceEntry(id, undefined);
  }

  private replaceEntry(id: string, entry: OutboxEntry | undefined): void {
    this.entries = this.entries
      .filter(({ mutation }) => mutation.id !== id)
      .concat(entry ?? [])
      .sort(compareEntries);
  }
}
