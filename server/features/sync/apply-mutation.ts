import {
  createFieldStamp,
  isWinningEdit,
  type MutationResult,
  type Refusal,
} from '@tender-finder/domain/sync';
import type { Insertable, Selectable } from 'kysely';
import type { Tables } from '../../platform/database';
import type { SyncRules, WriteContext } from './entity-handler';
import type { ValidMutation } from './parse-mutation';

type SyncRow = Selectable<Tables['syncRow']>;
type Outcome = Omit<MutationResult, 'id'>;

export interface Operation extends ValidMutation {
  context: WriteContext;
  writeGuards: SyncRules['writeGuards'];
  /** The version reserved for the row that this mutation changes. */
  version: number;
}

function findSyncRow(
  { context, mutation }: Operation,
  rowId: string,
): Promise<SyncRow | undefined> {
  return context.db
    .selectFrom('syncRow')
    .selectAll()
    .where('scopeId', '=', context.scope.id)
    .where('entity', '=', mutation.entity)
    .where('rowId', '=', rowId)
    .executeTakeFirst();
}

async function saveSyncRow(
  { context, mutation, version }: Operation,
  rowId: string,
  changes: Partial<Insertable<Tables['syncRow']>> = {},
): Promise<void> {
  const columns = {
    ...changes,
    version,
    updatedAt: context.clock.now(),
    updatedBy: context.userId,
  };
  await context.db
    .insertInto('syncRow')
    .values({
      ...columns,
      scopeId: context.scope.id,
      entity: mutation.entity,
      rowId,
    })
    .onConflict((conflict) =>
      conflict.columns(['scopeId', 'entity', 'rowId']).doUpdateSet(columns),
    )
    .execute();
}

async function findRefusal(
  { context, mutation, handler, writeGuards }: Operation,
  rowId: string,
): Promise<Refusal | undefined> {
  const write = {
    entity: handler.entity,
    op: mutation.op,
    rowId,
    fields: mutation.fields,
  };
  for (const guard of writeGuards) {
    const refusal = await guard(context, write);
    if (refusal) return refusal;
  }
  return handler.findRefusal?.(context, write);
}

async function applyCreate(operation: Operation): Promise<Outcome> {
  const { context, handler } = operation;
  const { rowId, fields } = operation.mutation;
  if (!handler.create) return { status: 'forbidden' };
  if (await findSyncRow(operation, rowId)) return { status: 'applied' };

  // A duplicate adds no row, so it is detected before any plan limit.
  const survivorId = await handler.findDuplicate?.(context, fields);
  if (survivorId) {
    await saveSyncRow(operation, rowId, { isDeleted: true, survivorId });
    return { status: 'merged', survivorId };
  }

  const refusal = await findRefusal(operation, rowId);
  if (refusal) return { status: refusal };

  await handler.create(context, rowId, fields);
  await saveSyncRow(operation, rowId);
  return { status: 'applied' };
}

async function writeFields(
  operation: Operation,
  row: SyncRow,
  fieldNames: string[],
): Promise<void> {
  const { context, handler, mutation, version } = operation;
  const fieldStamps = { ...row.fieldStamps };
  for (const name of fieldNames) {
    fieldStamps[name] = createFieldStamp(
      mutation,
      fieldStamps[name],
      version,
      context.clock.now(),
    );
  }
  const fields = Object.fromEntries(
    fieldNames.map((name) => [name, mutation.fields[name]]),
  );
  await handler.update?.(context, row.rowId, fields);
  await saveSyncRow(operation, row.rowId, {
    fieldStamps: JSON.stringify(fieldStamps),
  });
}

async function applyUpdate(operation: Operation): Promise<Outcome> {
  const { context, handler, mutation } = operation;
  if (!handler.update) return { status: 'forbidden' };

  const addressedRow = await findSyncRow(operation, mutation.rowId);
  const survivorId = addressedRow?.survivorId;
  const row = survivorId
    ? await findSyncRow(operation, survivorId)
    : addressedRow;
  if (!row || row.isDeleted) return { status: 'gone' };

  const refusal = await findRefusal(operation, row.rowId);
  if (refusal) return { status: refusal };

  const canOverwrite = (fieldName: string): boolean => {
    const stamp = row.fieldStamps[fieldName];
    // The author of a merged row never saw the survivor, so the edit cannot
    // replace what someone else wrote there.
    if (survivorId)
      return stamp === undefined || stamp.deviceId === mutation.deviceId;
    return isWinningEdit(mutation, stamp, context.clock.now());
  };
  const fieldNames = Object.keys(mutation.fields);
  const wonFields = fieldNames.filter(canOverwrite);
  const lostFields = fieldNames.filter((name) => !wonFields.includes(name));
  if (wonFields.length > 0) await writeFields(operation, row, wonFields);

  if (lostFields.length === 0) return { status: 'applied' };
  return survivorId
    ? { status: 'conflict', lostFields, survivorId }
    : { status: 'applied', lostFields };
}

async function applyDelete(operation: Operation): Promise<Outcome> {
  const { context, handler, mutation } = operation;
  if (!handler.delete) return { status: 'forbidden' };

  // A merged row is a tombstone, so its delete does not reach the survivor.
  const row = await findSyncRow(operation, mutation.rowId);
  if (!row || row.isDeleted) return { status: 'applied' };

  const refusal = await findRefusal(operation, row.rowId);
  if (refusal) return { status: refusal };

  await handler.delete(context, row.rowId);
  await saveSyncRow(operation, row.rowId, {
    isDeleted: true,
    fieldStamps: '{}',
  });
  return { status: 'applied' };
}

export function applyMutation(operation: Operation): Promise<Outcome> {
  switch (operation.mutation.op) {
    case 'create':
      return applyCreate(operation);
    case 'update':
      return applyUpdate(operation);
    case 'delete':
      return applyDelete(operation);
  }
}
