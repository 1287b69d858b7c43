import type {
  Tender,
  TenderAttachment,
  TenderItem,
} from '@tender-finder/domain/tenders';
import type { Generated } from 'kysely';

/** The fields of a tender that the source's lists carry. */
export type TenderHeader = Omit<
  Tender,
  'sourceUrl' | 'itemCount' | 'hasExclusiveItems' | 'isValueSecret'
>;

declare module '../../platform/database' {
  interface Tables {
    tender: TenderHeader & {
      id: Generated<number>;
      itemCount: number | null;
      hasExclusiveItems: Generated<boolean>;
      isValueSecret: Generated<boolean>;
    };
    tenderItem: TenderItem & { tenderId: number };
    tenderAttachment: TenderAttachment & { tenderId: number };
  }
}
