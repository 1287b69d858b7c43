import { sql } from 'kysely';
import type { IngestContext } from './context';
import { OUTAGE_FAILURE_COUNT, PncpError } from './pncp-service';
import { storeTenderRecords } from './store-headers';
import { withdrawTender } from './withdraw-tender';

/** An hour of calls. A wrongly empty list would otherwise cost two days of them. */
const MAX_CHECKS_PER_DAY = 1000;

/** In random order, so that tenders that always fail cannot hide the others. */
function listUnlistedTenders({
  db,
  clock,
}: IngestContext): Promise<{ controlNumber: string }[]> {
  return db
    .selectFrom('tender')
    .innerJoin('ingestTender', 'ingestTender.tenderId', 'tender.id')
    .innerJoin('ingestState', (join) =>
      join.onRef('seenOn', '<', 'reconciledOn'),
    )
    .select('controlNumber')
    .where('status', '=', 'published')
    .where('proposalCloseAt', '>', clock.now().toISOString())
    .orderBy(sql`random()`)
    .limit(MAX_CHECKS_PER_DAY)
    .execute();
}

/**
 * Asks for each tender that is open here but was missing from PNCP's list of
 * open tenders. Absence alone proves nothing: only a 410 withdraws a tender.
 */
export async function checkUnlistedTenders(
  context: IngestContext,
  signal: AbortSignal,
): Promise<void> {
  let consecutiveFailureCount = 0;
  for (const { controlNumber } of await listUnlistedTenders(context)) {
    try {
      const record = await context.pncp.fetchTender(controlNumber, {
        priority: 'backfill',
        signal,
      });
      await (record
        ? storeTenderRecords(context, [record])
        : withdrawTender(context, controlNumber));
      consecutiveFailureCount = 0;
    } catch (error) {
      consecutiveFailureCount++;
      if (
        !(error instanceof PncpError) ||
        consecutiveFailureCount >= OUTAGE_FAILURE_COUNT
      )
        throw error;
      context.log.warn(
        { controlNumber, reason: error.message },
        'An unlisted tender could not be checked',
      );
    }
  }
}
