import { DAY_MS } from '@tender-finder/domain/time';
import { checklistSwitchEntity } from '@tender-finder/domain/vault';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import {
  createTableHandler,
  type EntityHandler,
  lockScope,
  publishChange,
} from '../sync';

const TENDER_SWITCH_RETENTION_MS = 2 * 365 * DAY_MS;

export const checklistSwitchHandler: EntityHandler<
  typeof checklistSwitchEntity
> = {
  ...createTableHandler(checklistSwitchEntity, 'checklistSwitch'),
  async findDuplicate({ db, scope }, { controlNumber, itemId }) {
    const row = await db
      .selectFrom('checklistSwitch')
      .select('id')
      .where('companyId', '=', scope.id)
      .where('itemId', '=', itemId)
      .where('controlNumber', 'is not distinct from', controlNumber)
      .executeTakeFirst();
    return row?.id;
  },
};

/** Deletes per-tender switches that nobody has changed for two years. */
export async function pruneTenderSwitches(context: Context): Promise<void> {
  const cutoff = new Date(
    context.clock.now().getTime() - TENDER_SWITCH_RETENTION_MS,
  );
  const { rows } = await sql<{ companyId: string; rowIds: string[] }>`
    SELECT company_id, array_agg(id::text) AS row_ids
    FROM checklist_switch
    JOIN sync_row ON (scope_id, entity, row_id) = (company_id, ${checklistSwitchEntity.name}, id)
    WHERE control_number IS NOT NULL AND updated_at < ${cutoff}
    GROUP BY company_id`.execute(context.db);

  for (const { companyId, rowIds } of rows) {
    const scope = { kind: 'company', id: companyId } as const;
    await context.db.transaction().execute(async (db) => {
      await lockScope(db, scope);
      await db
        .deleteFrom('checklistSwitch')
        .where('companyId', '=', companyId)
        .where('id', '=', sql<string>`ANY(${rowIds})`)
        .execute();
      await publishChange(
        { ...context, db },
        { scope, entity: checklistSwitchEntity, rowIds, isDeleted: true },
      );
    });
  }
}
