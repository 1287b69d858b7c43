import type { FieldValues } from '@tender-finder/domain/sync';
import type { Database } from '../../platform/database';
import type { EntityHandler } from './entity-handler';

/** The live rows of one entity in a scope. */
export async function listEntityRows(
  db: Database,
  handler: EntityHandler,
  scopeId: string,
): Promise<FieldValues[]> {
  const syncRows = await db
    .selectFrom('syncRow')
    .select('rowId')
    .where('scopeId', '=', scopeId)
    .where('entity', '=', handler.entity.name)
    .where('isDeleted', '=', false)
    .execute();
  if (syncRows.length === 0) return [];
  return handler.read(
    db,
    scopeId,
    syncRows.map(({ rowId }) => rowId),
  );
}
