import { DAY_MS } from '@tender-finder/domain/time';
import type { Database } from '../../platform/database';
import { deleteTenders, listEndedTenders, unloadTenderItems } from '../tenders';
import type { IngestContext } from './context';
import { findTrackedControlNumbers } from './listeners';
import { runIngestTransaction } from './transaction';

const LOG_RETENTION_DAYS = 30;
const ITEM_RETENTION_DAYS = 180;
/** A month more than the 24 months of awards that link to their tenders. */
const HEADER_RETENTION_DAYS = 760;
const BATCH_SIZE = 500;

async function pruneUntrackedTenders(
  { db, ingestListeners }: IngestContext,
  query: { endedBefore: Date; requiresReloadableItems: boolean },
  pruneTenders: (tx: Database, tenderIds: number[]) => Promise<void>,
): Promise<void> {
  let afterId: number | undefined = 0;
  while (afterId !== undefined) {
    const tenders = await listEndedTenders(db, {
      ...query,
      afterId,
      limit: BATCH_SIZE,
    });
    await runIngestTransaction(db, async (tx) => {
      const trackedNumbers = await findTrackedControlNumbers(
        tx,
        ingestListeners,
        tenders,
      );
      const untrackedTenders = tenders.filter(
        (tender) => !trackedNumbers.has(tender.controlNumber),
      );
      await pruneTenders(
        tx,
        untrackedTenders.map((tender) => tender.id),
      );
    });
    afterId = tenders[BATCH_SIZE - 1]?.id;
  }
}

/** Without its ingest row, a tender loads its items again when a user opens it. */
async function unloadDetails(tx: Database, tenderIds: number[]): Promise<void> {
  await unloadTenderItems(tx, tenderIds);
  await tx
    .deleteFrom('ingestTender')
    .where((eb) => eb('tenderId', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
}

export async function pruneIngestData(context: IngestContext): Promise<void> {
  const { db, clock } = context;
  const getCutoff = (dayCount: number): Date =>
    new Date(clock.now().getTime() - dayCount * DAY_MS);

  const logCutoff = getCutoff(LOG_RETENTION_DAYS).toISOString();
  await db.deleteFrom('ingestRun').where('endedAt', '<', logCutoff).execute();
  await db
    .deleteFrom('ingestRejectedRecord')
    .where('rejectedAt', '<', logCutoff)
    .execute();
  await pruneUntrackedTenders(
    context,
    {
      endedBefore: getCutoff(HEADER_RETENTION_DAYS),
      requiresReloadableItems: false,
    },
    deleteTenders,
  );
  await pruneUntrackedTenders(
    context,
    {
      endedBefore: getCutoff(ITEM_RETENTION_DAYS),
      requiresReloadableItems: true,
    },
    unloadDetails,
  );
}
