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
import { PurchaseStore } from './purchase-store';

interface BillingDependencies extends Platform {
  api: ApiClient;
  sync: SyncStore;
  userId: string;
}

export interface BillingStores {
  entitlementStore: EntitlementStore;
  /** Undefined where the platform has no store. */
  purchaseStore: PurchaseStore | undefined;
  predictRefusal(replica: Replica, mutation: Mutation): Refusal | undefined;
  start(): void;
  /** Never rejects. */
  refresh(): Promise<void>;
  stop(): void;
}

export function createBillingStores(
  dependencies: BillingDependencies,
): BillingStores {
  const { billing, sync } = dependencies;
  const entitlementStore = new EntitlementStore(dependencies);
  const purchaseStore =
    billing &&
    new PurchaseStore({ ...dependencies, billing, entitlementStore });
  let disposers: (() => void)[] = [];

  function refreshOnIncrease(count: number, previousCount: number): void {
    if (count > previousCount) void entitlementStore.refresh();
  }

  return {
    entitlementStore,
    purchaseStore,
    predictRefusal: (replica, mutation) =>
      predictPlanRefusal(entitlementStore, replica, mutation),
    start() {
      entitlementStore.start();
      purchaseStore?.start();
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
    async refresh() {
      await Promise.all([
        entitlementStore.refresh(),
        purchaseStore?.submitUnfinishedPurchases(),
      ]);
    },
    stop() {
      for (const dispose of disposers) dispose();
      purchaseStore?.stop();
      entitlementStore.stop();
    },
  };
}
