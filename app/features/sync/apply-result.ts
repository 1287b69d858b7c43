import type {
  Entity,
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

/** The queued entries of the same row that follow `entry`. */
export function listLaterEntries(
  outbox: Outbox,
  entry: OutboxEntry,
): OutboxEntry[] {
  const { entity, rowId } = entry.mutation;
  return outbox.queued.filter(
    ({ sequence, mutation }) =>
      sequence > entry.sequence &&
      mutation.entity === entity &&
      mutation.rowId === rowId,
  );
}

/** Parks the entry and the row's later ones, which build on it. */
function parkEntry(outbox: Outbox, entry: OutboxEntry, refusal: Refusal): void {
  outbox.save({ ...entry, refusal });
  for (const later of listLaterEntries(outbox, entry)) {
    // Deleting an existing row works whatever became of its edits.
    const isIndependent =
      entry.mutation.op === 'update' && later.mutation.op === 'delete';
    if (!isIndependent) outbox.save({ ...later, refusal });
  }
}

/** Parks the fields that lost, addressed to the surviving row after a merge. */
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

/** The lost fields whose typed text would otherwise exist nowhere. */
function listLostTypedFields(
  outbox: Outbox,
  entry: OutboxEntry,
  { lostFields = [] }: MutationResult,
  entities: readonly Entity[],
): string[] {
  const entity = entities.find(({ name }) => name === entry.mutation.entity);
  return lostFields.filter(
    (name) =>
      entity?.typedFields?.includes(name) &&
      Boolean(entry.mutation.fields[name]) &&
      !listLaterEntries(outbox, entry).some(
        ({ mutation }) => mutation.op === 'delete' || name in mutation.fields,
      ),
  );
}

/** Updates the outbox with the server's answer to one mutation. */
export function applyResult(
  outbox: Outbox,
  result: MutationResult,
  entities: readonly Entity[],
): SyncNotice | undefined {
  const entry = outbox.entries.find(
    ({ mutation }) => mutation.id === result.id,
  );
  if (!entry) return undefined;
  const { mutation } = entry;
  const { status, lostFields } = result;

  // After a refused create, the delete found no row. It stays parked, or a
  // retry of the create would bring back what the user deleted.
  if (
    entry.refusal &&
    mutation.op === 'delete' &&
    outbox.findParkedCreate(mutation)
  )
    return undefined;

  if (status === 'applied' || status === 'merged') {
    const typedFields = listLostTypedFields(outbox, entry, result, entities);
    if (typedFields.length === 0) outbox.remove(entry);
    else parkConflict(outbox, entry, { ...result, lostFields: typedFields });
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
