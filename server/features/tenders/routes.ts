import {
  getTenderEndpoint,
  tenderNotFoundProblem,
} from '@tender-finder/domain/tenders';
import type { Context } from '../../platform/context';
import { defineRoute, ProblemError, type Route } from '../../platform/http';
import {
  findTender,
  listTenderAttachments,
  listTenderItems,
  type StoredTender,
} from './queries';

export function createTenderRoutes(
  { db }: Context,
  onTenderOpened: (tender: StoredTender, userId: string) => Promise<void>,
): Route[] {
  return [
    defineRoute(getTenderEndpoint, async ({ caller, params }) => {
      const tender = await findTender(db, params.controlNumber);
      if (!tender) {
        throw new ProblemError(
          tenderNotFoundProblem,
          `No tender has controlNumber ${params.controlNumber}`,
        );
      }
      const [items, attachments] = await Promise.all([
        listTenderItems(db, tender.id),
        listTenderAttachments(db, tender.id),
        onTenderOpened(tender, caller.userId),
      ]);
      return { ...tender, items, attachments };
    }),
  ];
}
