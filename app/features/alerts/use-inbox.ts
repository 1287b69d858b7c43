import {
  type AlertHit,
  type AlertSummary,
  getAlertSummaryEndpoint,
  listAlertHitsEndpoint,
} from '@tender-finder/domain/alerts';
import { MINUTE_MS } from '@tender-finder/domain/time';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../platform/api/use-api';
import {
  type FetchWithFallback,
  useOfflineFallback,
} from '../../platform/cache/use-offline-fallback';
import { useCompany } from '../companies';

const MAX_STORED_REPLY_COUNT = 30;

/** A browser gets no push that would refresh it. */
const POLL_INTERVAL_MS = MINUTE_MS;

function useInboxFallback(): FetchWithFallback {
  return useOfflineFallback(
    `${useCompany().replica.keyPrefix}alerts/`,
    MAX_STORED_REPLY_COUNT,
  );
}

/** The current company's unread hits. */
export function useAlertSummary(): AlertSummary | undefined {
  const api = useApi();
  const companyId = useCompany().company.id;
  const fetchWithFallback = useInboxFallback();
  const { data } = useQuery({
    queryKey: [getAlertSummaryEndpoint.path, companyId],
    queryFn: () =>
      fetchWithFallback('summary', async () => {
        const { items } = await api.call(getAlertSummaryEndpoint, {});
        return items.find((item) => item.companyId === companyId) ?? null;
      }),
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: 'always',
  });
  return data ?? undefined;
}

/** Its data holds the hits of all the pages loaded so far. */
export function useInbox(
  alertProfileId: string | undefined,
): UseInfiniteQueryResult<AlertHit[]> {
  const api = useApi();
  const params = { companyId: useCompany().company.id };
  const fetchWithFallback = useInboxFallback();
  return useInfiniteQuery({
    queryKey: [listAlertHitsEndpoint.path, params, alertProfileId],
    queryFn: ({ pageParam: cursor }) =>
      fetchWithFallback(`${alertProfileId ?? 'all'}/${cursor ?? 'first'}`, () =>
        api.call(listAlertHitsEndpoint, {
          params,
          query: { alertProfileId, cursor },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: 'always',
  });
}

/** Returns the function that reloads the inbox and the unread counts. */
export function useInboxRefresh(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [listAlertHitsEndpoint, getAlertSummaryEndpoint].map(({ path }) =>
        queryClient.invalidateQueries({ queryKey: [path] }),
      ),
    );
}
