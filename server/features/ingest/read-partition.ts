import type { Instant } from '@tender-finder/domain/time';
import type { IngestContext } from './context';
import { parseTenderUpdateTime } from './parse-header';
import { FIRST_CHECKPOINT, type Partition, saveCheckpoint } from './partitions';
import { LIST_PAGE_SIZE, type TenderListQuery, type TenderPage } from './pncp';
import { PncpError } from './pncp-service';
import { storeTenderRecords } from './store-headers';

function buildQuery({ route, day, modalityCode }: Partition): TenderListQuery {
  return route === 'open' || modalityCode === null
    ? { route: 'open' }
    : { route, modalityCode, startDate: day, endDate: day };
}

/**
 * An empty page after the first is either a fault under load or the end of a
 * list that has shrunk. The counts on page 1 tell which.
 */
async function fetchPage(
  { pncp }: IngestContext,
  query: TenderListQuery,
  page: number,
  signal: AbortSignal,
): Promise<TenderPage> {
  const call = { priority: 'ingest', signal } as const;
  const reply = await pncp.fetchTenderPage({ ...query, page }, call);
  if (reply.records.length > 0) return reply;

  const firstPage =
    page === 1
      ? reply
      : await pncp.fetchTenderPage({ ...query, page: 1 }, call);
  if (firstPage.pageCount >= page) {
    throw new PncpError(`Page ${page} of ${firstPage.pageCount} is empty`);
  }
  return { ...firstPage, records: [] };
}

function startsAfter(
  { records }: TenderPage,
  instant: Instant | null,
): boolean {
  const firstUpdatedAt = parseTenderUpdateTime(records[0]);
  return (
    instant !== null && firstUpdatedAt !== null && firstUpdatedAt > instant
  );
}

/**
 * Reads a list from one page before its checkpoint to its end, or throws.
 *
 * A record that leaves the list, or moves to its end on a new update, pulls an
 * unread one onto a page already read. The read therefore goes back when the
 * list has shrunk, and when it resumes past the last update that it had seen.
 */
export async function readPartition(
  context: IngestContext,
  partition: Partition,
  signal: AbortSignal,
): Promise<void> {
  const query = buildQuery(partition);
  let { recordCount, lastUpdatedAt } = partition;
  let page = Math.max(1, partition.nextPage - 1);
  let isResumingTooLate = partition.route === 'updated';

  for (;;) {
    const reply = await fetchPage(context, query, page, signal);
    if (reply.recordCount === 0) {
      if (page === 1) return;
      // Under load every page may come back empty: the next run starts over.
      await saveCheckpoint(context.db, partition.id, FIRST_CHECKPOINT);
      throw new PncpError(
        `A list of ${recordCount} records was empty at page ${page}`,
      );
    }
    await storeTenderRecords(context, reply.records);

    isResumingTooLate &&= startsAfter(reply, lastUpdatedAt);
    const lostPageCount = Math.ceil(
      (recordCount - reply.recordCount) / LIST_PAGE_SIZE,
    );
    const mustGoBack = page > 1 && (lostPageCount > 0 || isResumingTooLate);
    const isLastPage = !mustGoBack && page >= reply.pageCount;
    if (mustGoBack) {
      page -= Math.max(1, lostPageCount);
    } else {
      page++;
      lastUpdatedAt = parseTenderUpdateTime(reply.records.at(-1));
    }
    // The last page may still grow, so the checkpoint never passes it.
    page = Math.max(1, Math.min(page, reply.pageCount));
    recordCount = reply.recordCount;
    await saveCheckpoint(context.db, partition.id, {
      nextPage: page,
      recordCount,
      lastUpdatedAt,
    });
    if (isLastPage) return;
  }
}
