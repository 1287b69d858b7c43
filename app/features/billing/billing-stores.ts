import { reaction } from 'mobx';
import type { ApiClient } from '../../platform/api/api-client';
import type { Platform } from '../../platform/platform';
import type { SyncStore } from '../sync';
import { EntitlementStore } from './entitlement-store';

interface BillingDependencies extends Platform {
  api: ApiClient;
  sync: SyncStore;
  userId: string;
}

export interface BillingStores {
  entitlementStore: EntitlementStore;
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

  return {
    entitlementStore,
    start() {
      entitlementStore.start();
      disposers = [
        // A company that the user creates or joins has a plan of its own.
        reaction(
          () => sync.replicas.length,
          () => void entitlementStore.refresh(),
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
