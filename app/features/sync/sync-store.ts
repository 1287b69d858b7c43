import { commonProblems } from '@tender-finder/domain/api';
import type { Entity, Scope } from '@tender-finder/domain/sync';
import { action, computed, makeObservable, observable, reaction } from 'mobx';
import { isProblem } from '../../platform/api/errors';
import { removeCachedKeys } from '../../platform/cache/cache';
import type { Platform } from '../../platform/platform';
import { removeKeys } from '../../platform/storage/storage';
import { type ExchangeDependencies, synchronizeReplica } from './exchange';
import { Replica, type ReplicaDependencies } from './replica';
import { ScopeFiles } from './scope-files';
import { SyncLoop } from './sync-loop';
import { uploadQueuedFiles } from './uploads';

// Lets the screen paint an edit first, and gathers quick edits into one request.
const EDIT_DEBOUNCE_MS = 150;

export interface SyncDependencies
  extends ReplicaDependencies, ExchangeDependencies, Pick<Platform, 'cache'> {
  onAccessLost: (companyId: string, unsentCount: number) => void;
}

interface OpenScope {
  replica: Replica;
  loop: SyncLoop;
  uploadLoop: SyncLoop;
  close: () => void;
}

/** Keeps the signed-in user's replicas in step with the server. */
export class SyncStore {
  readonly userReplica: Replica;
  private readonly scopes = observable.map<string, OpenScope>(
    {},
    { deep: false },
  );

  constructor(private readonly dependencies: SyncDependencies) {
    this.userReplica = new Replica(
      { kind: 'user', id: dependencies.userId },
      dependencies,
    );
    makeObservable<this, 'eraseScope'>(this, {
      queuedCount: computed,
      parkedCount: computed,
      start: action,
      openCompany: action,
      stop: action,
      eraseScope: action,
    });
  }

  get entities(): readonly Entity[] {
    return this.dependencies.entities;
  }

  get replicas(): Replica[] {
    return [...this.scopes.values()].map(({ replica }) => replica);
  }

  get queuedCount(): number {
    return this.replicas.reduce(
      (count, { outbox }) => count + outbox.queued.length,
      0,
    );
  }

  get parkedCount(): number {
    return this.replicas.reduce(
      (count, { outbox }) => count + outbox.parked.length,
      0,
    );
  }

  findReplica(scopeId: string): Replica | undefined {
    return this.scopes.get(scopeId)?.replica;
  }

  /** The failure of the scope's last exchange, or null. */
  getError(scopeId: string): unknown {
    return this.scopes.get(scopeId)?.loop.error ?? null;
  }

  /** The failure of the scope's last upload, or null. */
  getUploadError(scopeId: string): unknown {
    return this.scopes.get(scopeId)?.uploadLoop.error ?? null;
  }

  getFiles(replica: Replica): ScopeFiles {
    return new ScopeFiles(this.dependencies, replica);
  }

  start(): void {
    this.openScope(this.userReplica);
  }

  openCompany(companyId: string): void {
    const scope: Scope = { kind: 'company', id: companyId };
    if (!this.scopes.has(companyId))
      this.openScope(new Replica(scope, this.dependencies));
  }

  /** Exchanges one scope, or all of them, at once. Never rejects. */
  async syncNow(scopeId?: string): Promise<void> {
    const scopes = [...this.scopes.values()].filter(
      ({ replica }) => scopeId === undefined || replica.scope.id === scopeId,
    );
    await Promise.all(
      scopes.flatMap(({ loop, uploadLoop }) => [
        loop.runNow(),
        uploadLoop.runNow(),
      ]),
    );
  }

  stop(): void {
    for (const scope of this.scopes.values()) scope.close();
    this.scopes.clear();
  }

  private openScope(replica: Replica): void {
    const loop = new SyncLoop((signal) => this.synchronize(replica, signal));
    const uploadLoop = new SyncLoop((signal) =>
      uploadQueuedFiles(
        this.dependencies,
        replica,
        () => loop.runNow(),
        signal,
      ),
    );
    const stopWatchingEdits = reaction(
      () => replica.outbox.queued.length,
      (count, previousCount) => {
        if (count <= previousCount) return;
        loop.schedule(EDIT_DEBOUNCE_MS);
        uploadLoop.schedule(EDIT_DEBOUNCE_MS);
      },
    );
    const stopWatchingTabs = this.dependencies.storage.subscribeToOtherTabs?.(
      replica.keyPrefix,
      (key) => {
        if (key === replica.confirmed.storageKey) replica.confirmed.reload();
        else replica.outbox.reloadEntry(key);
      },
    );
    const close = (): void => {
      loop.stop();
      uploadLoop.stop();
      stopWatchingEdits();
      stopWatchingTabs?.();
    };
    this.scopes.set(replica.scope.id, { replica, loop, uploadLoop, close });
    loop.schedule(0);
    uploadLoop.schedule(0);
  }

  private async synchronize(
    replica: Replica,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await synchronizeReplica(this.dependencies, replica, signal);
    } catch (error) {
      // Only this answer, from sync itself, may erase data from the device.
      if (signal.aborted || !isProblem(error, commonProblems.notAMember))
        throw error;
      this.eraseScope(replica);
      await removeCachedKeys(this.dependencies.cache, replica.keyPrefix);
      await removeCachedKeys(this.dependencies.localFiles, replica.keyPrefix);
    }
  }

  private eraseScope({ scope, keyPrefix, outbox }: Replica): void {
    this.scopes.get(scope.id)?.close();
    this.scopes.delete(scope.id);
    outbox.markErased();
    removeKeys(this.dependencies.storage, keyPrefix);
    this.dependencies.onAccessLost(scope.id, outbox.entries.length);
  }
}
