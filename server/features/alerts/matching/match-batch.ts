import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { enqueueJob } from '../../../platform/jobs';
import { notifyProfilesJob } from '../notify-profiles';
import { type ActiveProfile, readActiveProfilePages } from './active-profiles';
import { type BatchTender, dequeueBatchTenders } from './batch-tenders';
import { type HitGroup, matchProfile } from './match-profile';
import {
  createProductMatchCache,
  type ProductMatchCache,
} from './product-matches';
import { insertHitGroups, recordHitProfiles } from './store-hits';

const PROFILES_PER_EVENT_LOOP_TURN = 200;

/** Yields to the event loop, so that other work goes on while it computes. */
async function matchProfiles(
  profiles: ActiveProfile[],
  cache: ProductMatchCache,
): Promise<HitGroup[]> {
  await cache.addProfiles(profiles);
  const groups: HitGroup[] = [];
  for (const [index, profile] of profiles.entries()) {
    if (index % PROFILES_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    const group = matchProfile(profile, cache.listProducts(profile));
    if (group.tenders.length > 0) groups.push(group);
  }
  return groups;
}

async function matchTenders(
  context: Context,
  batchId: number,
  tenders: BatchTender[],
): Promise<void> {
  const cache = createProductMatchCache(context.db, tenders);
  const profileNumbersByTender = new Map<number, number[]>(
    tenders.map(({ id }) => [id, []]),
  );

  async function storeGroups(groups: HitGroup[]): Promise<void> {
    if (groups.length === 0) return;
    await insertHitGroups(context, batchId, groups);
    await enqueueJob(context.db, notifyProfilesJob, {
      batchId,
      profileNumbers: groups.map(({ profile }) => profile.number),
    });
    for (const group of groups) {
      for (const { id } of group.tenders)
        profileNumbersByTender.get(id)?.push(group.profile.number);
    }
  }

  // PostgreSQL stores each page while the next is matched.
  let unstoredGroups: HitGroup[] = [];
  for await (const profiles of readActiveProfilePages(context)) {
    const storing = storeGroups(unstoredGroups);
    const matching = matchProfiles(profiles, cache);
    // Both must settle before an error ends the transaction that they use.
    await Promise.allSettled([storing, matching]);
    await storing;
    unstoredGroups = await matching;
  }
  await storeGroups(unstoredGroups);
  await recordHitProfiles(context, profileNumbersByTender);
}

/**
 * Dequeues a batch, stores its hits and queues their notification jobs in one
 * transaction: a killed run changes nothing, and a repeat finds no tenders.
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
