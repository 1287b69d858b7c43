import { HIT_RETENTION_DAYS } from '@tender-finder/domain/alerts';
import { DAY_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';

/** A tender raises alerts only this long after its publication. */
export const MAX_TENDER_AGE_MS = 30 * DAY_MS;

const HIT_RETENTION_MS = HIT_RETENTION_DAYS * DAY_MS;

export async function pruneAlertHits({ db, clock }: Context): Promise<void> {
  const getCutoff = (ageMs: number): string =>
    new Date(clock.now().getTime() - ageMs).toISOString();
  await db
    .deleteFrom('alertHitGroup')
    .where('createdAt', '<', getCutoff(HIT_RETENTION_MS))
    .execute();
  // By this age a tender can hit no profile, and its last hit has been deleted.
  await db
    .deleteFrom('alertTender')
    .where('createdAt', '<', getCutoff(MAX_TENDER_AGE_MS + HIT_RETENTION_MS))
    .execute();
}
