import {
  getTenderEndpoint,
  type ItemWinner,
} from '@tender-finder/domain/tenders';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import {
  listTenderAttachments,
  listTenderItems,
  type StoredTender,
} from './queries';
import { requireTender } from './require-tender';

const NO_WINNER: ItemWinner = {
  winnerCnpj: null,
  winnerName: null,
  awardedUnitValue: null,
};

/** Supplied by features that import this one. */
interface TenderHooks {
  onTenderOpened: (tender: StoredTender, userId: string) => Promise<void>;
  /** Keyed by item number. */
  mapItemWinners: (
    controlNumber: string,
    userId: string,
  ) => Promise<Map<number, ItemWinner>>;
}

export function createTenderRoutes(
  { db }: Context,
  { onTenderOpened, mapItemWinners }: TenderHooks,
): Route[] {
  return [
    defineRoute(getTenderEndpoint, async ({ caller, params }) => {
      const tender = await requireTender(db, params.controlNumber);
      const [items, attachments] = await Promise.all([
        listTenderItems(db, tender.id),
        listTenderAttachments(db, tender.id),
        onTenderOpened(tender, caller.userId),
      ]);
      const winners = await mapItemWinners(tender.controlNumber, caller.userId);
      return {
        ...tender,
        items: items.map((item) => ({
          ...item,
          ...(winners.get(item.number) ?? NO_WINNER),
        })),
        attachments,
      };
    }),
  ];
}
