import {
  buildDocumentPackFile,
  buildSpreadsheetFile,
  downloadDocumentPackEndpoint,
  exportBidEndpoint,
  listItemAwardsEndpoint,
  priceBid,
} from '@tender-finder/domain/bids';
import { tenderNotFoundProblem } from '@tender-finder/domain/tenders';
import { HOUR_MS } from '@tender-finder/domain/time';
import { defineRoute, ProblemError, type Route } from '../../platform/http';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { createZipStream } from '../../platform/zip-stream';
import { listTenderAwards } from '../market';
import { findTender, listTenderItems, type StoredTender } from '../tenders';
import { writeBidSpreadsheet } from './bid-spreadsheet';
import {
  generatePackEntries,
  loadDocumentPack,
  type PackContext,
} from './document-pack';

const BID_FILES_BY_USER: RateLimit = {
  name: 'bid_files_by_user',
  maxCount: 300,
  windowMs: HOUR_MS,
};

export function createBidRoutes(context: PackContext): Route[] {
  const { db } = context;

  async function requireTender(controlNumber: string): Promise<StoredTender> {
    const tender = await findTender(db, controlNumber);
    if (tender) return tender;
    throw new ProblemError(
      tenderNotFoundProblem,
      `No tender has controlNumber ${controlNumber}`,
    );
  }

  return [
    defineRoute(exportBidEndpoint, async ({ caller, params, body }) => {
      await consumeRateLimit(context, BID_FILES_BY_USER, caller.userId);
      const tender = await requireTender(params.controlNumber);
      const lines = priceBid(body, await listTenderItems(db, tender.id));
      return {
        ...buildSpreadsheetFile(tender, body.includesCosts),
        content: await writeBidSpreadsheet(lines, body),
      };
    }),
    defineRoute(
      downloadDocumentPackEndpoint,
      async ({ caller, params, scope: { companyId } }) => {
        await consumeRateLimit(context, BID_FILES_BY_USER, caller.userId);
        const tender = await requireTender(params.controlNumber);
        const pack = await loadDocumentPack(context, companyId, tender);
        return {
          ...buildDocumentPackFile(tender),
          content: createZipStream(
            generatePackEntries(context, companyId, tender, pack),
          ),
        };
      },
    ),
    defineRoute(listItemAwardsEndpoint, async ({ params }) => {
      const { controlNumber } = await requireTender(params.controlNumber);
      return { items: await listTenderAwards(db, controlNumber) };
    }),
  ];
}
