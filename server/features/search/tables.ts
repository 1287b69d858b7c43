import type { Timestamp } from '../../platform/database';

interface FilterColumns {
  tenderId: number;
  proposalCloseAt: Timestamp;
  publishedAt: Timestamp;
  modalityCode: number;
  hasExclusiveItems: boolean;
  hasGoods: boolean;
  hasServices: boolean;
  uf: string;
  ibgeCityCode: string | null;
  estimatedValue: string | null;
}

/** Bit strings with one bit per unit: where the term has each role flag. */
export interface Posting {
  term: string;
  /** The relevance of the tender for this term alone. */
  tier: number;
  occurs: string;
  describes: string;
  names: string;
  heads: string;
}

declare module '../../platform/database' {
  interface Tables {
    searchTender: FilterColumns & {
      buyerCnpj: string;
      /** A hash of everything that is indexed for the tender. */
      digest: string;
      itemNumbers: number[];
      productNames: string[];
    };
    searchPosting: FilterColumns & Posting;
    searchSuggestion: { foldedName: string; name: string; tenderCount: number };
  }
}
