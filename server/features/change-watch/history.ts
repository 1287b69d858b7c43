import {
  type ChangeEvent,
  changeHistoryEntity,
} from '@tender-finder/domain/change-watch';
import type { Scope } from '@tender-finder/domain/sync';
import { DAY_MS, type Instant } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import {
  createTableHandler,
  type EntityHandler,
  lockScope,
  publishChange,
} from '../sync';

const HISTORY_RETENTION_MS = 180 * DAY_MS;

export const changeHistoryHandler: EntityHandler<typeof changeHistoryEntity> = {
  entity: changeHistoryEntity,
  read: createTableHandler(changeHistoryEntity, 'changeHistory').read,
};

export function listChangeHistories(
  db: Database,
  companyId: string,
  changedAfter: Instant,
): Promise<{ cardId: string; events: ChangeEvent[] }[]> {
  return db
    .selectFrom('changeHistory')
    .select(['id as cardId', 'events'])
    .where('companyId', '=', companyId)
    .where('changedAt', '>', changedAfter)
    .orderBy('changedAt', 'desc')
    .execute();
}

/** Deletes the histories of deleted cards, and those with no recent event. */
export async function pruneChangeHistories(context: Context): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - HISTORY_RETENTION_MS);
  const isObsolete = sql<boolean>`(changed_at < ${cutoff} OR NOT EXISTS (
    SELECT FROM card WHERE (card.company_id, card.id) = (change_history.company_id, change_history.id)
  ))`;
  const companies = await context.db
    .selectFrom('changeHistory')
    .select('companyId')
    .distinct()
    .where(isObsolete)
    .execute();

  for (const { companyId } of companies) {
    const scope: Scope = { kind: 'company', id: companyId };
    await context.db.transaction().execute(async (db) => {
      await lockScope(db, scope);
      const histories = await db
        .deleteFrom('changeHistory')
        .where('companyId', '=', companyId)
        .where(isObsolete)
        .returning('id')
        .execute();
      const rowIds = histories.map(({ id }) => id);
      await publishChange(
        { ...context, db },
        { scope, entity: changeHistoryEntity, rowIds, isDeleted: true },
      );
    });
  }
}
