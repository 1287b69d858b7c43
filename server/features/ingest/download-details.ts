import type {
  TenderAttachment,
  TenderItem,
} from '@tender-finder/domain/tenders';
import type { IngestContext } from './context';
import type { StaleTender } from './detail-queue';
import { parseTenderAttachment, parseTenderItem } from './parse-details';
import { type PncpCall, PncpError } from './pncp-service';
import { parseRecords } from './rejected-records';
import { withdrawTender } from './withdraw-tender';

/** A list is empty when the source said it has none, and null when the call failed. */
export interface DetailDownload extends StaleTender {
  items: TenderItem[] | null;
  attachments: TenderAttachment[] | null;
}

async function downloadItems(
  context: IngestContext,
  controlNumber: string,
  call: PncpCall,
): Promise<TenderItem[]> {
  const records = await context.pncp.fetchItems(controlNumber, call);
  // Only the header route tells a deleted tender from other causes of a 404.
  if (
    records === null &&
    (await context.pncp.fetchTender(controlNumber, call)) === null
  ) {
    await withdrawTender(context, controlNumber);
  }
  return parseRecords(
    context,
    { kind: 'item', controlNumber },
    records ?? [],
    parseTenderItem,
  );
}

async function downloadAttachments(
  context: IngestContext,
  controlNumber: string,
  call: PncpCall,
): Promise<TenderAttachment[] | null> {
  const records = await context.pncp.fetchFiles(controlNumber, call);
  if (records === null) return null;
  const attachments = await parseRecords(
    context,
    { kind: 'attachment', controlNumber },
    records,
    parseTenderAttachment,
  );
  return attachments.filter((attachment) => attachment !== null);
}

/** When the source fails, returns what had arrived instead of throwing. */
export async function downloadDetails(
  context: IngestContext,
  tender: StaleTender,
  call: PncpCall,
): Promise<DetailDownload> {
  const { controlNumber } = tender;
  const download: DetailDownload = {
    ...tender,
    items: null,
    attachments: null,
  };
  try {
    download.items = await downloadItems(context, controlNumber, call);
    download.attachments = await downloadAttachments(
      context,
      controlNumber,
      call,
    );
  } catch (error) {
    if (!(error instanceof PncpError)) throw error;
    context.log.warn(
      { controlNumber, reason: error.message },
      'Tender details failed to load',
    );
  }
  return download;
}
