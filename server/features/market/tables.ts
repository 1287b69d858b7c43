import type { CatalogEntry } from '@tender-finder/domain/catalog';
import type { Supplier } from '@tender-finder/domain/market';
import type { Decimal } from '@tender-finder/domain/numbers';
import type { CalendarDate } from '@tender-finder/domain/time';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../../platform/database';
import type { Product, Purchase } from './history/award-record';
import type { ProductProfile } from './prices/product-profile';

/** Why a tender's results are loaded: a user tracks it, or a company sells its items. */
export type ResultScope = 'tracked' | 'products';

declare module '../../platform/database' {
  interface Tables {
    awardedProduct: Product & {
      id: Generated<number>;
      contentHash: string;
      firstPurchaseId: number;
      /** Null once the product has been bought in several states. */
      onlyUf: string | null;
      name: string;
      terms: string;
      /** Changes when the analyser reads the product differently. */
      analysisHash: string;
    };
    productLookup: {
      key: string;
      productId: number;
      firstPurchaseId: number;
      onlyUf: string | null;
      profile: Json<ProductProfile>;
    };
    purchase: Omit<Purchase, 'uf'> & { id: Generated<number> };
    supplier: Supplier & { namedOn: CalendarDate };
    priceFile: {
      id: Generated<number>;
      /** The first day of the month. */
      month: CalendarDate;
      kind: CatalogEntry['kind'];
      isFirstLoad: boolean;
      checkedAt: Timestamp | null;
      /** The ETag or Last-Modified header of the imported copy. */
      version: string | null;
      awardCount: number | null;
      skippedRowCount: number | null;
      /** Why the last check failed. */
      error: string | null;
    };
    award: {
      id: Generated<number>;
      purchaseId: number;
      itemNumber: number;
      supplierId: string;
      /** Only the part with index 0 counts as a win. */
      partIndex: number;
      productId: number;
      /** Null unless a Compras.gov.br file lists the award. */
      priceFileId: number | null;
      isInPncp: boolean;
      awardedOn: CalendarDate;
      uf: string;
      quantity: Decimal;
      unitValue: Decimal;
      /** Null when absurd, which leaves the award out of sums and prices. */
      totalValue: Decimal | null;
      /** The unit value over the buyer's estimate. */
      estimateRatio: number | null;
    };
    cancelledItem: {
      purchaseId: number;
      itemNumber: number;
      seenOn: CalendarDate;
    };
    resultCheck: {
      tenderId: number;
      scope: ResultScope;
      /** The tender's ingest revision when its results were last loaded. */
      checkedRevision: Generated<number>;
      /** No company sold any of the tender's items. */
      isSkipped: Generated<boolean>;
      failureCount: Generated<number>;
      failedAt: Timestamp | null;
    };
    rankedTender: {
      tenderId: number;
      publishedOn: CalendarDate;
      buyerCnpj: string;
      uf: string;
      /** Null when unknown or absurd. */
      value: Decimal | null;
      terms: string;
    };
    rankingQueue: { tenderId: number };
    buyerTotal: {
      cnpj: string;
      rankingUf: string | null;
      tenderCount: number;
      totalValue: Decimal;
      /** The tender that gives the buyer its name and city. */
      sampleTenderId: number;
    };
    buyerRankingState: {
      /** Every header published on or after this day is stored. */
      completeFrom: CalendarDate | null;
      backfillModalityCode: number;
      backfillPage: number;
      /** The period that `buyerTotal` counts. */
      rankedFrom: CalendarDate | null;
      rankedTo: CalendarDate | null;
    };
  }
}
