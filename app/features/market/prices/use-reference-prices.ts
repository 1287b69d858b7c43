import {
  getReferencePricesEndpoint,
  MAX_PRICED_ITEM_COUNT,
  type PricedItem,
  type ReferencePrice,
} from '@tender-finder/domain/market';
import type { Uf } from '@tender-finder/domain/places';
import type { TenderDetail, TenderItem } from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import { MINUTE_MS } from '@tender-finder/domain/time';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../../platform/api/use-api';
import { useOfflineFallback } from '../../../platform/cache/use-offline-fallback';
import { useEntitlement } from '../../billing';
import { useCompany } from '../../companies';

const MAX_STORED_BATCH_COUNT = 200;
const STALE_TIME_MS = 10 * MINUTE_MS;
// Keeps a full batch within the API's request size limit.
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_UNIT_LENGTH = 200;

export type PricedTender = Pick<TenderDetail, 'controlNumber' | 'items'>;

/** Keyed by the item's content, so that an amended item never gets its former price. */
type PricesByItemKey = Record<string, ReferencePrice | undefined>;

export interface ReferencePrices {
  /** Undefined while loading, after a failure and without a subscription. */
  findPrice: (item: TenderItem) => ReferencePrice | undefined;
  isLoading: boolean;
  error: Error | null;
  refetch: () => void;
}

export function toPricedItem(item: TenderItem): PricedItem {
  return {
    description: truncateText(item.description, MAX_DESCRIPTION_LENGTH),
    unit: truncateText(item.unit, MAX_UNIT_LENGTH),
    quantity: item.quantity,
    catalogCode: item.catalogCode,
    estUnitValue: item.estUnitValue,
  };
}

function getItemKey(item: TenderItem): string {
  return JSON.stringify(toPricedItem(item));
}

/** Batches have fixed bounds, so that every screen shares requests and stored copies. */
function listNeededBatches(
  allItems: TenderItem[],
  neededItems: readonly TenderItem[],
): { startIndex: number; items: TenderItem[]; itemKeys: string[] }[] {
  const neededNumbers = new Set(neededItems.map(({ number }) => number));
  const batches = [];
  for (let index = 0; index < allItems.length; index += MAX_PRICED_ITEM_COUNT) {
    const items = allItems.slice(index, index + MAX_PRICED_ITEM_COUNT);
    if (items.some(({ number }) => neededNumbers.has(number)))
      batches.push({
        startIndex: index,
        items,
        itemKeys: items.map(getItemKey),
      });
  }
  return batches;
}

function combineBatches(
  queries: UseQueryResult<PricesByItemKey>[],
): ReferencePrices {
  return {
    findPrice(item) {
      const itemKey = getItemKey(item);
      return queries.map(({ data }) => data?.[itemKey]).find(Boolean);
    },
    isLoading: queries.some(({ isLoading }) => isLoading),
    error: queries.find(({ isLoadingError }) => isLoadingError)?.error ?? null,
    refetch() {
      for (const query of queries) void query.refetch();
    },
  };
}

/**
 * The reference prices of `neededItems`, which are items of `tender`. Requests
 * only the batches that hold them, and keeps those for offline reading.
 */
export function useReferencePrices(
  tender: PricedTender,
  neededItems: readonly TenderItem[],
  uf?: Uf,
): ReferencePrices {
  const api = useApi();
  const { company, replica } = useCompany();
  const { isPaid } = useEntitlement();
  const fetchWithFallback = useOfflineFallback(
    `${replica.keyPrefix}referencePrices/`,
    MAX_STORED_BATCH_COUNT,
  );
  const batches = useMemo(
    () => (isPaid ? listNeededBatches(tender.items, neededItems) : []),
    [isPaid, tender.items, neededItems],
  );

  async function fetchPrices(items: TenderItem[]): Promise<PricesByItemKey> {
    const { items: prices } = await api.call(getReferencePricesEndpoint, {
      params: { companyId: company.id },
      body: { items: items.map(toPricedItem), uf },
    });
    return Object.fromEntries(
      items.map((item, index) => [getItemKey(item), prices[index]]),
    );
  }

  return useQueries({
    queries: batches.map(({ startIndex, items, itemKeys }) => ({
      queryKey: [getReferencePricesEndpoint.path, company.id, uf, itemKeys],
      queryFn: () =>
        fetchWithFallback([tender.controlNumber, startIndex, uf].join(), () =>
          fetchPrices(items),
        ),
      staleTime: STALE_TIME_MS,
    })),
    combine: combineBatches,
  });
}
