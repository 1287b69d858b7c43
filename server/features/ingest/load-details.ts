import { MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import { enqueueSingleRun } from '../../platform/jobs';
import type { IngestContext } from './context';
import {
  findStaleTender,
  listDueTenders,
  type StaleTender,
} from './detail-queue';
import { type DetailDownload, downloadDetails } from './download-details';
import { queuedDetailsJob } from './job-definitions';
import { OUTAGE_FAILURE_COUNT } from './pncp-service';
import { getIngestState } from './state';
import { storeDetails } from './store-details';

// At PNCP's pace a batch is one tender; without pauses, many share a commit.
const MAX_BATCH_SIZE = 100;
const MAX_BATCH_DURATION_MS = SECOND_MS;
// The first load takes a day, and the job queue frees a lock after four hours.
const MAX_JOB_DURATION_MS = 30 * MINUTE_MS;

/** Ends at the first failure, so that only the last download can have failed. */
async function downloadBatch(
  context: IngestContext,
  tenders: StaleTender[],
  signal: AbortSignal,
): Promise<DetailDownload[]> {
  const deadlineMs = performance.now() + MAX_BATCH_DURATION_MS;
  const downloads: DetailDownload[] = [];
  for (const tender of tenders) {
    const download = await downloadDetails(context, tender, {
      priority: 'ingest',
      signal,
    });
    downloads.push(download);
    if (download.items === null || performance.now() > deadlineMs) break;
  }
  return downloads;
}

/** Loads items and attachments until none are due or the source is down. */
export async function loadQueuedDetails(
  context: IngestContext,
  signal: AbortSignal,
): Promise<void> {
  const { db, log } = context;
  const deadlineMs = performance.now() + MAX_JOB_DURATION_MS;
  let consecutiveFailureCount = 0;

  while (performance.now() < deadlineMs) {
    // Read before the queue: once the scan has ended, all its tenders are queued.
    const { reconciledOn } = await getIngestState(db);
    const tenders = await listDueTenders(context, MAX_BATCH_SIZE);
    if (tenders.length === 0) {
      if (reconciledOn !== null)
        await db
          .updateTable('ingestState')
          .set({ isFirstLoadDone: true })
          .execute();
      return;
    }

    const downloads = await downloadBatch(context, tenders, signal);
    await storeDetails(context, downloads);
    for (const { items } of downloads) {
      consecutiveFailureCount =
        items === null ? consecutiveFailureCount + 1 : 0;
    }
    if (consecutiveFailureCount >= OUTAGE_FAILURE_COUNT) {
      log.warn(
        { consecutiveFailureCount },
        'Tender details wait for the next scheduled run',
      );
      return;
    }
  }
  await enqueueSingleRun(db, queuedDetailsJob);
}

export async function loadOpenedDetails(
  context: IngestContext,
  tenderId: number,
  signal: AbortSignal,
): Promise<void> {
  const tender = await findStaleTender(context, tenderId);
  if (!tender) return;
  const download = await downloadDetails(context, tender, {
    priority: 'user',
    signal,
  });
  await storeDetails(context, [download]);
}
