import {
  getTenderEndpoint,
  type Tender,
  type TenderDetail,
} from '@tender-finder/domain/tenders';
import { SECOND_MS } from '@tender-finder/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../platform/api/use-api';
import { useTenderCache } from './tender-cache';

const ITEMS_POLL_INTERVAL_MS = 3 * SECOND_MS;

export interface TenderQuery {
  data: TenderDetail | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/**
 * Reads a tender, showing the device's copy until the API answers, and polls
 * while its items are being loaded from the source.
 */
export function useTender(controlNumber: string | undefined): TenderQuery {
  const api = useApi();
  const tenderCache = useTenderCache();
  const input = { params: { controlNumber: controlNumber ?? '' } };
  const enabled = controlNumber !== undefined;

  const cached = useQuery({
    queryKey: ['cachedTender', controlNumber],
    queryFn: async () =>
      (await tenderCache.findTender(input.params.controlNumber)) ?? null,
    enabled,
    gcTime: 0,
  });
  const fetched = useQuery({
    queryKey: [getTenderEndpoint.path, input],
    async queryFn({ signal }) {
      const tender = await api.call(getTenderEndpoint, input, { signal });
      // A full device must not keep the tender from showing.
      await tenderCache.saveOpenedTender(tender).catch(() => undefined);
      return tender;
    },
    enabled,
    refetchInterval: ({ state }) =>
      state.data?.itemCount === null && ITEMS_POLL_INTERVAL_MS,
  });

  return {
    data: fetched.data ?? cached.data ?? undefined,
    error: cached.isLoading ? null : fetched.error,
    refetch: fetched.refetch,
  };
}

/** The opened tenders that are available offline, the last opened first. */
export function useRecentTenders(): Tender[] {
  const tenderCache = useTenderCache();
  const { data } = useQuery({
    queryKey: ['recentTenders'],
    queryFn: () => tenderCache.listRecentTenders(),
    gcTime: 0,
  });
  return data ?? [];
}
