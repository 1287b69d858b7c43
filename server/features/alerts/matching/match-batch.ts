import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { notifyCompanies } from '../../notifications';
import { readActiveProfilePages } from './active-profiles';
import { createNoticeBuilder } from './alert-notices';
import { type BatchTender, dequeueBatchTenders } from './batch-tenders';
import { matchProfile } from './match-profile';
import { createProductMatchCache } from './product-matches';
import { insertHitGroups, recordHitProfiles } from './store-hits';

async function matchTenders(
  context: Context,
  batchId: number,
  tenders: BatchTender[],
): Promise<void> {
  const cache = createProductMatchCache(context.db, tenders);
  const buildNotice = createNoticeBuilder(batchId, tenders);
  const profileNumbersByTender = new Map<number, number[]>(
    tenders.map(({ id }) => [id, []]),
  );

  for await (const profiles of readActiveProfilePages(context)) {
    await cache.addProfiles(profiles);
    const groups = profiles
      .map((profile) => matchProfile(profile, cache.listProducts(profile)))
      .filter(({ hits }) => hits.length > 0);
    // This order locks a company before its profiles, as deleting the company does.
    await notifyCompanies(context, groups.map(buildNotice));
    await insertHitGroups(context, batchId, groups);
    for (const { profile, hits } of groups) {
      for (const { tender } of hits)
        profileNumbersByTender.get(tender.id)?.push(profile.number);
    }
  }
  await recordHitProfiles(context, profileNumbersByTender);
}

/**
 * Dequeues a batch, stores its hits and queues its pushes in one transaction:
 * a run that is killed changes nothing, and a repeated run finds no tenders.
 */
export function matchBatch(context: Context, batchId: number): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    // Two batches can hold the same tender, and the later must see the earlier's hits.
    await sql`SELECT pg_advisory_xact_lock(hashtext('alerts'))`.execute(db);
    const tenders = await dequeueBatchTenders({ ...context, db }, batchId);
    if (tenders.length > 0)
      await matchTenders({ ...context, db }, batchId, tenders);
  });
}
