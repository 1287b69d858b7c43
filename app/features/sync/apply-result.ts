import type {
  Mutation,
  MutationResult,
  Refusal,
} from '@tender-finder/domain/sync';
import type { Outbox, OutboxEntry } from './outbox';

const MAX_FAILURE_COUNT = 5;

/** An answered mutation that did not end as the user saw it. */
export type SyncNotice =
  | { kind: 'merged'; mutation: Mutation }
  | { kind: 'overwritten'; mutation: Mutation; lostFields: string[] };

/** Parks the entry and the row's later ones, which build on it. */
function parkEntry(outbox: Outbox, entry: OutboxEntry, refusal: Refusal): void {
  const { entity, rowId, op } = entry.mutation;
  for (const queued of outbox.queued) {
    const isSameRow =
      queued.mutation.entity === entity && queued.mutation.rowId === rowId;
    // Deleting an existing row works whatever became of its edits.
    const isIndependent = op === 'update' && queued.mutation.op === 'delete';
    if (isSameRow && queued.sequence >= entry.sequence && !isIndependent)
      outbox.save({ ...queued, refusal });
  }
}

/** Parks the fields that did not reach the surviving row, addressed to that row. */
function parkConflict(
  outbox: Outbox,
  entry: OutboxEntry,
  { survivorId, lostFields = [] }: MutationResult,
): void {
  const { mutation } = entry;
  const fields = Object.fromEntries(
    lostFields.map((name) => [name, mutation.fields[name]]),
  );
  outbox.save({
    ...entry,
    mutation: { ...mutation, rowId: survivorId ?? mutation.rowId, fields },
    refusal: 'conflict',
  });
}

/** Updates the outbox with the server's answer to one mutation. */
export function applyResult(
  outbox: Outbox,
  result: MutationResult,
): SyncNotice | undefined {
  const entry = outbox.entries.find(
    ({ mutation }) => mutation.id === result.id,
  );
  if (!entry) return undefined;
  const { mutation } = entry;
  const { status, lostFields } = result;

  if (status === 'applied' || status === 'merged') {
    outbox.remove(entry);
    if (status === 'merged') return { kind: 'merged', mutation };
    return lostFields && { kind: 'overwritten', mutation, lostFields };
  }

  // An earlier result of this batch parked it, and that refusal is the cause.
  if (entry.refusal) return undefined;

  const failureCount = entry.failureCount + 1;
  if (status === 'conflict') parkConflict(outbox, entry, result);
  else if (status === 'failed' && failureCount < MAX_FAILURE_COUNT)
    outbox.save({ ...entry, failureCount });
  else parkEntry(outbox, entry, status);
  return undefined;
}
