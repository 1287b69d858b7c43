import type { Database } from '../../platform/database';
import {
  listTenders,
  replaceTenderAttachments,
  replaceTenderItems,
  type StoredTender,
} from '../tenders';
import type { IngestContext } from './context';
import {
  listLoadedRevisions,
  recordDetailsFailure,
  recordDetailsLoaded,
} from './detail-queue';
import type { DetailDownload } from './download-details';
import type { TenderChange, TenderWrite } from './listeners';
import { publishWrites, runIngestTransaction } from './transaction';

/** Returns undefined when the stored items stay as they are. */
async function storeItems(
  tx: Database,
  tender: StoredTender,
  { items, outcome }: DetailDownload,
): Promise<TenderChange['items'] | undefined> {
  if (items === null && outcome === 'failed') return undefined;
  // Until a retry proves otherwise, a 404 means that the tender has no items.
  if (tender.itemCount === null)
    return replaceTenderItems(tx, tender.id, items ?? []);
  // Buyers cancel items but cannot delete them all, so this reply is a fault.
  if (!items?.length) return undefined;

  const difference = await replaceTenderItems(tx, tender.id, items);
  const { added, updated, removed } = difference;
  return added.length + updated.length + removed.length > 0
    ? difference
    : undefined;
}

async function mapTendersById(
  tx: Database,
  tenderIds: number[],
): Promise<Map<number, StoredTender>> {
  const tenders = await listTenders(tx, tenderIds);
  return new Map(tenders.map((tender) => [tender.id, tender]));
}

export function storeDetails(
  context: IngestContext,
  downloads: DetailDownload[],
): Promise<void> {
  const tenderIds = downloads.map((download) => download.tenderId);
  return runIngestTransaction(context.db, async (tx) => {
    const loadedRevisions = await listLoadedRevisions(tx, tenderIds);
    const tendersBefore = await mapTendersById(tx, tenderIds);
    const writesById = new Map<number, Omit<TenderWrite, 'after'>>();

    for (const download of downloads) {
      const { tenderId } = download;
      const before = tendersBefore.get(tenderId);
      const loadedRevision = loadedRevisions.get(tenderId) ?? 0;
      // The queue and a user's request may both have downloaded this revision.
      if (!before || loadedRevision >= download.revision) continue;

      const items = await storeItems(tx, before, download);
      const attachments =
        download.attachments &&
        (await replaceTenderAttachments(tx, tenderId, download.attachments));
      const newAttachments =
        attachments && loadedRevision > 0 ? attachments.added : [];
      if (items || newAttachments.length > 0) {
        writesById.set(tenderId, { before, items, newAttachments });
      }
      if (download.outcome === 'complete') {
        await recordDetailsLoaded(tx, download);
      } else {
        await recordDetailsFailure(tx, tenderId, context.clock.now());
      }
    }

    const tendersAfter = await listTenders(tx, [...writesById.keys()]);
    const writes = tendersAfter.flatMap((after) => {
      const write = writesById.get(after.id);
      return write ? { ...write, after } : [];
    });
    await publishWrites(context, tx, writes);
  });
}
