import type {
  BidItem,
  BidResult,
  BidSheet,
  ChosenItem,
} from '@tender-finder/domain/bids';
import type { Decimal } from '@tender-finder/domain/numbers';
import type { Json } from '../../platform/database';

interface CompanyRow {
  companyId: string;
  id: string;
}

declare module '../../platform/database' {
  interface Tables {
    bidSheet: CompanyRow &
      Omit<BidSheet, 'chosenItems'> & {
        chosenItems: Json<ChosenItem[]>;
        total: Decimal | null;
      };
    bidItem: CompanyRow & BidItem;
    bidResult: CompanyRow & BidResult & { notifiedTitle: string | null };
  }
}
