import {
  type BidResult,
  describeBidResult,
  type ItemResult,
} from '@tender-finder/domain/bids';
import CircleX from 'lucide-react-native/icons/circle-x';
import Gavel from 'lucide-react-native/icons/gavel';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ColorName, IconSource } from '../../../ui';

interface Appearance {
  icon: IconSource;
  color: ColorName;
}

export const OUTCOME_APPEARANCES: Record<ItemResult['outcome'], Appearance> = {
  won: { icon: Trophy, color: 'success' },
  lost: { icon: CircleX, color: 'danger' },
  not_bid: { icon: Gavel, color: 'muted' },
};

function getOutcome({
  wonItemCount,
  lostItemCount,
}: BidResult): ItemResult['outcome'] {
  if (wonItemCount > 0) return 'won';
  return lostItemCount > 0 ? 'lost' : 'not_bid';
}

export function describeResultLine(
  result: BidResult,
): Appearance & { text: string } {
  return {
    ...OUTCOME_APPEARANCES[getOutcome(result)],
    text: describeBidResult(result),
  };
}
