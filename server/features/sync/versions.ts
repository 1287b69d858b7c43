import type { Entity, Scope } from '@tender-finder/domain/sync';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';

/**
 * Takes `versionCount` versions from the scope's counter and returns the last.
 * The counter stays locked until commit, so versions become visible in order
 * and a pull never skips one.
 */
export async function reserveVersions(
  transaction: Database,
  scope: Scope,
  versionCount: number,
): Promise<number> {
  const { version } = await transaction
    .insertInto('syncScope')
    .values({
      id: scope.id,
      companyId: scope.kind === 'company' ? scope.id : null,
      userId: scope.kind === 'user' ? scope.id : null,
      version: versionCount,
    })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        version: eb('syncScope.version', '+', versionCount),
      })),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

/** Every writer of a scope's rows, jobs included, takes this lock first. */
export async function lockScope(
  transaction: Database,
  scope: Scope,
): Promise<void> {
  await reserveVersions(transaction, scope, 0);
}

export interface ServerChange {
  scope: Scope;
  entity: Entity;
  rowIds: string[];
  isDeleted?: boolean;
}

/** Has devices pull rows that the server wrote in this transaction. */
export async function publishChange(
  { db, clock }: Context,
  { scope, entity, rowIds, isDeleted = false }: ServerChange,
): Promise<void> {
  const previousVersion =
    (await reserveVersions(db, scope, rowIds.length)) - rowIds.length;
  await sql`
    INSERT INTO sync_row (scope_id, entity, row_id, version, is_deleted, updated_at)
    SELECT ${scope.id}, ${entity.name}, row_id, ${previousVersion} + ordinal, ${isDeleted}, ${clock.now()}
    FROM unnest(${rowIds}::uuid[]) WITH ORDINALITY AS changed (row_id, ordinal)
    ON CONFLICT (scope_id, entity, row_id)
    DO UPDATE SET version = excluded.version, is_deleted = excluded.is_deleted`.execute(
    db,
  );
}
