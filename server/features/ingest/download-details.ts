import type {
  TenderAttachment,
  TenderItem,
} from '@tender-finder/domain/tenders';
import type { IngestContext } from './context';
import type { StaleTender } from './detail-queue';
import { parseTenderAttachment, parseTenderItem } from './parse-details';
import { type PncpCall, PncpError } from './pncp-service';
import { parseRecords } from './rejected-records';
import { withdrawTender } from './store-headers';

export interface DetailDownload extends StaleTender {
  /** `not_found` is a 404, which concerns this tender alone; `failed` may be an outage. */
  outcome: 'complete' | 'not_found' | 'failed';
  /** Null for a list that did not arrive. */
  items: TenderItem[] | null;
  attachments: TenderAttachment[] | null;
}

async function downloadItems(
  context: IngestContext,
  controlNumber: string,
  call: PncpCall,
): Promise<TenderItem[] | null> {
  const records = await context.pncp.fetchItems(controlNumber, call);
  if (records)
    return parseRecords(
      context,
      { kind: 'item', controlNumber },
      records,
      parseTenderItem,
    );
  // Only the header route tells a deleted tender from other causes of a 404.
  if ((await context.pncp.fetchTender(controlNumber, call)) === null) {
    await withdrawTender(context, controlNumber);
  }
  return null;
}

async function downloadAttachments(
  context: IngestContext,
  controlNumber: string,
  call: PncpCall,
): Promise<TenderAttachment[] | null> {
  const records = await context.pncp.fetchFiles(controlNumber, call);
  if (!records) return null;
  const attachments = await parseRecords(
    context,
    { kind: 'attachment', controlNumber },
    records,
    parseTenderAttachment,
  );
  return attachments.filter((attachment) => attachment !== null);
}

/** A failure of the source is an outcome, not an error, and keeps what had arrived. */
export async function downloadDetails(
  context: IngestContext,
  tender: StaleTender,
  call: PncpCall,
): Promise<DetailDownload> {
  const { controlNumber } = tender;
  let items: TenderItem[] | null = null;
  try {
    items = await downloadItems(context, controlNumber, call);
    const attachments = await downloadAttachments(context, controlNumber, call);
    return {
      ...tender,
      items,
      attachments,
      outcome: items && attachments ? 'complete' : 'not_found',
    };
  } catch (error) {
    if (!(error instanceof PncpError)) throw error;
    context.log.warn(
      { controlNumber, reason: error.message },
      'Tender details failed to load',
    );
    return { ...tender, items, attachments: null, outcome: 'failed' };
  }
}
