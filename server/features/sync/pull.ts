import type {
  FieldValues,
  RowChange,
  SyncCursor,
} from '@tender-finder/domain/sync';
import type { Database } from '../../platform/database';
import type { EntityHandler } from './entity-handler';

export const PULL_PAGE_SIZE = 1000;

/** The cursor of a device that is up to date. */
export async function getLatestCursor(
  db: Database,
  scopeId: string,
): Promise<SyncCursor> {
  const { epoch, version } = await db
    .selectFrom('syncEpoch')
    .leftJoin('syncScope', (join) => join.on('syncScope.id', '=', scopeId))
    .select(['epoch', 'version'])
    .executeTakeFirstOrThrow();
  return { epoch, version: version ?? 0 };
}

async function readChanges(
  db: Database,
  handlers: EntityHandler[],
  scopeId: string,
  afterVersion: number,
): Promise<RowChange[]> {
  const syncRows = await db
    .selectFrom('syncRow')
    .select(['entity', 'rowId', 'version', 'updatedAt', 'updatedBy'])
    .where('scopeId', '=', scopeId)
    .where('version', '>', afterVersion)
    .orderBy('version')
    .limit(PULL_PAGE_SIZE)
    .execute();

  const fieldsByKey = new Map<string, FieldValues>();
  for (const handler of handlers) {
    const entityName = handler.entity.name;
    const rowIds = syncRows
      .filter(({ entity }) => entity === entityName)
      .map(({ rowId }) => rowId);
    if (rowIds.length === 0) continue;
    for (const { id, ...fields } of await handler.read(db, scopeId, rowIds)) {
      fieldsByKey.set(`${entityName}/${id}`, fields);
    }
  }
  return syncRows.map((row) => ({
    ...row,
    fields: fieldsByKey.get(`${row.entity}/${row.rowId}`) ?? null,
  }));
}

/** Reads one page of changes, in version order, from a single snapshot. */
export function pullChanges(
  db: Database,
  handlers: EntityHandler[],
  scopeId: string,
  afterVersion: number,
): Promise<RowChange[]> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) =>
      readChanges(snapshot, handlers, scopeId, afterVersion),
    );
}
