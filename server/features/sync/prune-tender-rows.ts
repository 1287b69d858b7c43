import type { Entity, Scope } from '@tender-finder/domain/sync';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database';
import { lockScope, publishChange } from './versions';

interface Retention {
  entity: Entity;
  /** A company's table with a `control_number` column. */
  table: keyof Tables;
  retentionMs: number;
}

/** Deletes the rows that name a tender and that nobody has changed for `retentionMs`. */
export async function pruneTenderRows(
  context: Context,
  { entity, table, retentionMs }: Retention,
): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - retentionMs);
  const { rows } = await sql<{ companyId: string; rowIds: string[] }>`
    SELECT company_id, array_agg(id::text) AS row_ids
    FROM ${sql.table(table)}
    JOIN sync_row ON (scope_id, entity, row_id) = (company_id, ${entity.name}, id)
    WHERE control_number IS NOT NULL AND updated_at < ${cutoff}
    GROUP BY company_id`.execute(context.db);

  for (const { companyId, rowIds } of rows) {
    const scope: Scope = { kind: 'company', id: companyId };
    await context.db.transaction().execute(async (db) => {
      await lockScope(db, scope);
      await sql`DELETE FROM ${sql.table(table)} WHERE company_id = ${companyId} AND id = ANY(${rowIds})`.execute(
        db,
      );
      await publishChange(
        { ...context, db },
        { scope, entity, rowIds, isDeleted: true },
      );
    });
  }
}
