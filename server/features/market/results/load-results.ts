import type { TenderItem } from '@tender-finder/domain/tenders';
import { MINUTE_MS, toBrasiliaDate } from '@tender-finder/domain/time';
import { OUTAGE_FAILURE_COUNT, type PncpCall, PncpError } from '../../ingest';
import { listTenders, type StoredTender } from '../../tenders';
import type { MarketContext } from '../context';
import { buildTenderPurchase } from '../history/award-record';
import { parseItemResults } from './parse-results';
import {
  type DueCheck,
  recordCheckDone,
  recordCheckFailure,
} from './result-checks';
import { type ItemAwards, storeTenderResults } from './store-results';

/** After this, the checks are listed again, so that newer results go first. */
const MAX_BATCH_DURATION_MS = 20 * MINUTE_MS;

/** Returns the items whose results are needed, or undefined to skip the tender. */
type ItemSelector = (tender: StoredTender) => Promise<TenderItem[] | undefined>;

async function downloadResults(
  { pncp, clock }: MarketContext,
  tender: StoredTender,
  items: TenderItem[],
  call: PncpCall,
): Promise<ItemAwards> {
  const purchase = buildTenderPurchase(tender);
  const defaultDate = toBrasiliaDate(clock.now());
  const awardsByItem: ItemAwards = new Map();
  for (const item of items) {
    const records = await pncp.fetchItemResults(
      tender.controlNumber,
      item.number,
      call,
    );
    // The item says that it has a result, so an empty reply is a fault.
    if (records.length === 0) continue;
    const origin = { purchase, item, defaultDate };
    awardsByItem.set(item.number, parseItemResults(records, origin));
  }
  return awardsByItem;
}

async function runCheck(
  context: MarketContext,
  check: DueCheck,
  selectItems: ItemSelector,
  call: PncpCall,
): Promise<void> {
  const { db } = context;
  const [tender] = await listTenders(db, [check.tenderId]);
  const selectedItems = tender && (await selectItems(tender));
  if (!selectedItems) return recordCheckDone(db, check, { isSkipped: true });

  const items = selectedItems.filter(({ hasResult }) => hasResult);
  const awardsByItem = await downloadResults(context, tender, items, call);
  const isComplete = awardsByItem.size === items.length;
  // An item that is cancelled, or has lost its result, keeps no earlier award.
  for (const { number, hasResult, status } of selectedItems) {
    if (status === 'cancelled' || (!hasResult && status !== 'in_progress'))
      awardsByItem.set(number, []);
  }
  if (awardsByItem.size > 0)
    await storeTenderResults(context, tender, awardsByItem);
  if (isComplete) await recordCheckDone(db, check, { isSkipped: false });
  else await recordCheckFailure(context, check);
}

/** Returns false when it stopped because the source seems to be down. */
export async function loadResults(
  context: MarketContext,
  checks: DueCheck[],
  selectItems: ItemSelector,
  call: PncpCall,
): Promise<boolean> {
  const deadlineMs = performance.now() + MAX_BATCH_DURATION_MS;
  let consecutiveFailureCount = 0;
  for (const check of checks) {
    if (performance.now() > deadlineMs) break;
    call.signal?.throwIfAborted();
    try {
      await runCheck(context, check, selectItems, call);
      consecutiveFailureCount = 0;
    } catch (error) {
      call.signal?.throwIfAborted();
      context.log[error instanceof PncpError ? 'warn' : 'error'](
        { tenderId: check.tenderId, err: error },
        "A tender's results were not loaded",
      );
      await recordCheckFailure(context, check);
      if (++consecutiveFailureCount === OUTAGE_FAILURE_COUNT) return false;
    }
  }
  return true;
}
