import {
  buildDocumentPackFile,
  buildSpreadsheetFile,
  downloadDocumentPackEndpoint,
  exportBidEndpoint,
  listItemAwardsEndpoint,
  priceBid,
} from '@tender-finder/domain/bids';
import { HOUR_MS } from '@tender-finder/domain/time';
import { defineRoute, type Route } from '../../platform/http';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { createZipStream } from '../../platform/zip-stream';
import { listTenderAwards } from '../market';
import { listTenderItems, requireTender } from '../tenders';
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

  return [
    defineRoute(exportBidEndpoint, async ({ scope, params, body }) => {
      await consumeRateLimit(context, BID_FILES_BY_USER, scope.userId);
      const tender = await requireTender(db, params.controlNumber);
      const lines = priceBid(body, await listTenderItems(db, tender.id));
      return {
        ...buildSpreadsheetFile(tender, body.includesCosts),
        content: await writeBidSpreadsheet(lines, body),
      };
    }),
    defineRoute(downloadDocumentPackEndpoint, async ({ scope, params }) => {
      const { companyId } = scope;
      await consumeRateLimit(context, BID_FILES_BY_USER, scope.userId);
      const tender = await requireTender(db, params.controlNumber);
      const pack = await loadDocumentPack(context, companyId, tender);
      return {
        ...buildDocumentPackFile(tender),
        content: createZipStream(
          generatePackEntries(context, companyId, tender, pack),
        ),
      };
    }),
    defineRoute(listItemAwardsEndpoint, async ({ params }) => {
      const { controlNumber } = await requireTender(db, params.controlNumber);
      return { items: await listTenderAwards(db, controlNumber) };
    }),
  ];
}
