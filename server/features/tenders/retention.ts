import { sql } from 'kysely';
import type { Database } from '../../platform/database';

export interface EndedTenderQuery {
  /** Both the publication and the closing precede this instant. */
  endedBefore: Date;
  requiresReloadableItems: boolean;
  afterId: number;
  limit: number;
}

export function listEndedTenders(
  db: Database,
  { endedBefore, requiresReloadableItems, afterId, limit }: EndedTenderQuery,
): Promise<{ id: number; controlNumber: string }[]> {
  return db
    .selectFrom('tender')
    .select(['id', 'controlNumber'])
    .where(sql`greatest(published_at, proposal_close_at)`, '<', endedBefore)
    .$if(requiresReloadableItems, (query) =>
      query.where('itemCount', '>', 0).where('status', '<>', 'withdrawn'),
    )
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Returns the tenders to the state in which their items are not loaded. */
export async function unloadTenderItems(
  db: Database,
  tenderIds: number[],
): Promise<void> {
  await db
    .deleteFrom('tenderItem')
    .where((eb) => eb('tenderId', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
  await db
    .updateTable('tender')
    .set({ itemCount: null })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
}

export async function deleteTenders(
  db: Database,
  tenderIds: number[],
): Promise<void> {
  await db
    .deleteFrom('tender')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
}
