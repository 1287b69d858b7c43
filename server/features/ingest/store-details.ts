import type { TenderAttachment } from '@tender-finder/domain/tenders';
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
import { storeIsolatingFailures } from './isolate-failures';
import type { TenderChange, TenderWrite } from './listeners';
import { publishWrites, runIngestTransaction } from './transaction';

/** PNCP sometimes answers "no items" by mistake, so it is asked again this often. */
const EMPTY_LIST_RETRY_COUNT = 2;

function isDownloadComplete({
  items,
  attachments,
  failureCount,
}: DetailDownload): boolean {
  if (items === null || attachments === null) return false;
  return items.length > 0 || failureCount >= EMPTY_LIST_RETRY_COUNT;
}

/** Returns undefined when the stored items stay as they are. */
async function storeItems(
  tx: Database,
  tender: StoredTender,
  { items }: DetailDownload,
): Promise<TenderChange['items'] | undefined> {
  if (items === null) return undefined;
  if (tender.itemCount === null)
    return replaceTenderItems(tx, tender.id, items);
  // An empty list never erases a stored one: it is far more likely a fault.
  if (items.length === 0) return undefined;

  const difference = await replaceTenderItems(tx, tender.id, items);
  const { added, updated, removed } = difference;
  return added.length + updated.length + removed.length > 0
    ? difference
    : undefined;
}

/** Returns the attachments that were not stored before. */
async function storeAttachments(
  tx: Database,
  { tenderId, attachments }: DetailDownload,
): Promise<TenderAttachment[]> {
  if (!attachments?.length) return [];
  return (await replaceTenderAttachments(tx, tenderId, attachments)).added;
}

async function mapTendersById(
  tx: Database,
  tenderIds: number[],
): Promise<Map<number, StoredTender>> {
  const tenders = await listTenders(tx, tenderIds);
  return new Map(tenders.map((tender) => [tender.id, tender]));
}

function storeDownloads(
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
      const addedAttachments = await storeAttachments(tx, download);
      const newAttachments = loadedRevision > 0 ? addedAttachments : [];
      if (items || newAttachments.length > 0) {
        writesById.set(tenderId, { before, items, newAttachments });
      }
      if (isDownloadComplete(download)) {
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

export function storeDetails(
  context: IngestContext,
  downloads: DetailDownload[],
): Promise<void> {
  const { db, clock, log } = context;
  return storeIsolatingFailures(
    downloads,
    (batch) => storeDownloads(context, batch),
    ({ tenderId, controlNumber }, error) => {
      log.error(
        { controlNumber, err: error },
        'Tender details could not be stored',
      );
      return recordDetailsFailure(db, tenderId, clock.now());
    },
  );
}
