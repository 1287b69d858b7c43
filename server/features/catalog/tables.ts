import type { CatalogEntry } from '@tender-finder/domain/catalog';

export type CountedCatalogEntry = CatalogEntry & {
  /** The most awards seen in one month. Orders the search results. */
  monthlyAwardCount: number;
};

declare module '../../platform/database' {
  interface Tables {
    catalogEntry: CountedCatalogEntry & { words: string };
  }
}
