import { addDays, type CalendarDate } from '@tender-finder/domain/time';
import type { Database, Tables } from '../../../platform/database';
import {
  type IngestContext,
  PncpError,
  storeTenderRecords,
} from '../../ingest';
import {
  getFirstCompleteDay,
  getRankingStart,
  getRankingState,
} from './ranking-state';

/** About an hour and a half of calls at PNCP's pace. */
const WINDOW_DAY_COUNT = 14;
/** PNCP's lists have refused the newer, almost unused, modality codes. */
const LAST_MODALITY_CODE = 14;

async function saveCheckpoint(
  db: Database,
  checkpoint: Partial<Tables['buyerRankingState']>,
): Promise<void> {
  await db.updateTable('buyerRankingState').set(checkpoint).execute();
}

/** Stores the page at the checkpoint. Returns false when the window has no more. */
async function backfillPage(
  context: IngestContext,
  window: { startDate: CalendarDate; endDate: CalendarDate },
  signal: AbortSignal,
): Promise<boolean> {
  const { db, pncp } = context;
  const { backfillModalityCode: modalityCode, backfillPage: page } =
    await getRankingState(db);
  if (modalityCode > LAST_MODALITY_CODE) return false;

  const { records, pageCount } = await pncp.fetchTenderPage(
    { route: 'published', ...window, modalityCode, page },
    { priority: 'backfill', signal },
  );
  if (records.length === 0 && page > 1) {
    // On the retry, the previous page tells a fault from a list that has shrunk.
    await saveCheckpoint(db, { backfillPage: page - 1 });
    throw new PncpError(`Page ${page} of modality ${modalityCode} is empty`);
  }
  await storeTenderRecords(context, records);
  await saveCheckpoint(
    db,
    page < pageCount
      ? { backfillPage: page + 1 }
      : { backfillModalityCode: modalityCode + 1, backfillPage: 1 },
  );
  return true;
}

/** Stores the newest window of missing headers. Returns false when there is none. */
export async function backfillHeaderWindow(
  context: IngestContext,
  signal: AbortSignal,
): Promise<boolean> {
  const { db, clock } = context;
  const firstCompleteDay = await getFirstCompleteDay(db);
  if (firstCompleteDay <= getRankingStart(clock)) return false;

  const startDate = addDays(firstCompleteDay, -WINDOW_DAY_COUNT);
  const endDate = addDays(firstCompleteDay, -1);
  while (await backfillPage(context, { startDate, endDate }, signal)) {
    signal.throwIfAborted();
  }
  await saveCheckpoint(db, {
    completeFrom: startDate,
    backfillModalityCode: 1,
  });
  return true;
}
