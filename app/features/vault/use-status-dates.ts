import { cardEntity, isCardActive } from '@tender-finder/domain/funnel';
import { isTenderOpen } from '@tender-finder/domain/tenders';
import { type CalendarDate, toBrasiliaDate } from '@tender-finder/domain/time';
import { useNow } from '../../platform/use-now';
import { useCompany } from '../companies';

/** The dates that `getDocumentStatus` compares with. Call it in an `observer`. */
export function useStatusDates(): {
  today: CalendarDate;
  lastClosingDate: CalendarDate;
} {
  const now = useNow();
  const lastCloseAt = useCompany()
    .replica.listRows(cardEntity)
    .filter((card) => isCardActive(card) && isTenderOpen(card.tender, now))
    .map((card) => card.tender.proposalCloseAt)
    .sort()
    .at(-1);
  return {
    today: toBrasiliaDate(now),
    lastClosingDate: toBrasiliaDate(lastCloseAt ?? now),
  };
}
