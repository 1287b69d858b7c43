import {
  findPlanRefusal,
  isPaywallRefusal,
} from '@tender-finder/domain/billing';
import type { Mutation, Refusal } from '@tender-finder/domain/sync';
import type { OutboxEntry, Replica, SyncStore } from '../sync';
import type { EntitlementStore } from './entitlement-store';

/** Without a known plan nothing is predicted, and the server decides. */
export function predictPlanRefusal(
  entitlementStore: EntitlementStore,
  replica: Replica,
  { entity, op }: Pick<Mutation, 'entity' | 'op'>,
): Refusal | undefined {
  const status = entitlementStore.findStatus(replica.scope.id);
  return (
    status &&
    findPlanRefusal(status, { entity, op, rowCount: replica.countRows(entity) })
  );
}

/** The parked writes that a subscription would let through. */
export function listPaywalledEntries(replica: Replica): OutboxEntry[] {
  return replica.outbox.parked.filter(({ refusal }) =>
    isPaywallRefusal(refusal),
  );
}

/** Queues again, in order, the parked writes that each company's plan now allows. */
export function retryAllowedWrites(
  entitlementStore: EntitlementStore,
  sync: SyncStore,
): void {
  for (const replica of sync.replicas) {
    const refusedRowIds = new Set<string>();
    for (const entry of listPaywalledEntries(replica)) {
      const { mutation } = entry;
      if (predictPlanRefusal(entitlementStore, replica, mutation))
        refusedRowIds.add(mutation.rowId);
      if (!refusedRowIds.has(mutation.rowId)) replica.retryEntries([entry]);
    }
  }
}
