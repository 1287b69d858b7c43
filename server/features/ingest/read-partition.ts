import type { IngestContext } from './context';
import { type Partition, saveCheckpoint } from './partitions';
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

/** Reads a list from its checkpoint to its end. Throws if the end was not reached. */
export async function readPartition(
  context: IngestContext,
  partition: Partition,
  signal: AbortSignal,
): Promise<void> {
  const query = buildQuery(partition);
  let { recordCount } = partition;
  // One page of overlap covers records that moved while the list's length held.
  let page = Math.max(1, partition.nextPage - 1);

  for (;;) {
    const reply = await fetchPage(context, query, page, signal);
    if (reply.recordCount === 0) {
      if (page === 1) return;
      // Under load every page may come back empty: the next run starts over.
      await saveCheckpoint(context.db, partition.id, {
        nextPage: 1,
        recordCount: 0,
      });
      throw new PncpError(
        `A list of ${recordCount} records was empty at page ${page}`,
      );
    }
    await storeTenderRecords(context, reply.records);

    // Records that leave a list pull unread ones onto pages already read.
    const rewindPageCount = Math.ceil(
      (recordCount - reply.recordCount) / LIST_PAGE_SIZE,
    );
    const mustRewind = rewindPageCount > 0 && page > 1;
    const isLastPage = !mustRewind && page >= reply.pageCount;
    // The last page may still grow, so the checkpoint never passes it.
    page = Math.min(
      mustRewind ? Math.max(1, page - rewindPageCount) : page + 1,
      reply.pageCount,
    );
    recordCount = reply.recordCount;
    await saveCheckpoint(context.db, partition.id, {
      nextPage: page,
      recordCount,
    });
    if (isLastPage) return;
  }
}
