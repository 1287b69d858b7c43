import type { ChosenItem } from '@tender-finder/domain/bids';
import type { TenderDetail } from '@tender-finder/domain/tenders';
import { useItemMatches } from '../../products';

/** Call it in an `observer`. The items that the company sells, with a cost where the units agree. */
export function useSuggestedItems(tender: TenderDetail): {
  suggestedItems: ChosenItem[];
  isLoading: boolean;
} {
  const { ownItems, isLoading } = useItemMatches(tender);
  const suggestedItems = tender.items.flatMap(({ number, status }) => {
    const ownItem = ownItems.get(number);
    if (!ownItem || status === 'cancelled') return [];
    return {
      number,
      unitCost: ownItem.unitCost ?? undefined,
      brand: ownItem.product?.brand || undefined,
    };
  });
  return { suggestedItems, isLoading };
}
