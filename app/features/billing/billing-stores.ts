import type { Mutation, Refusal } from '@tender-finder/domain/sync';
import { reaction } from 'mobx';
import type { ApiClient } from '../../platform/api/api-client';
import type { Platform } from '../../platform/platform';
import type { Replica, SyncStore } from '../sync';
import { EntitlementStore } from './entitlement-store';
import {
  listPaywalledEntries,
  predictPlanRefusal,
  retryAllowedWrites,
} from './parked-writes';

interface BillingDependencies extends Platform {
  api: ApiClient;
  sync: SyncStore;
  userId: string;
}

export interface BillingStores {
  entitlementStore: EntitlementStore;
  predictRefusal(replica: Replica, mutation: Mutation): Refusal | undefined;
  start(): void;
  /** Never rejects. */
  refresh(): Promise<void>;
  stop(): void;
}

export function createBillingStores(
  dependencies: BillingDependencies,
): BillingStores {
  const { sync } = dependencies;
  const entitlementStore = new EntitlementStore(dependencies);
  let disposers: (() => void)[] = [];

  function refreshOnIncrease(count: number, previousCount: number): void {
    if (count > previousCount) void entitlementStore.refresh();
  }

  return {
    entitlementStore,
    predictRefusal: (replica, mutation) =>
      predictPlanRefusal(entitlementStore, replica, mutation),
    start() {
      entitlementStore.start();
      disposers = [
        // A company that the user creates or joins has a plan of its own.
        reaction(() => sync.replicas.length, refreshOnIncrease),
        // A refusal may mean that the cached plan is out of date.
        reaction(
          () => sync.replicas.flatMap(listPaywalledEntries).length,
          refreshOnIncrease,
        ),
        reaction(
          () =>
            sync.replicas
              .map(({ scope }) => entitlementStore.findStatus(scope.id))
              .join(),
          () => retryAllowedWrites(entitlementStore, sync),
        ),
      ];
    },
    refresh: () => entitlementStore.refresh(),
    stop() {
      for (const dispose of disposers) dispose();
      entitlementStore.stop();
    },
  };
}
