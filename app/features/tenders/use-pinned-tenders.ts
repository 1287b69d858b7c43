import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { useQuery } from '@tanstack/react-query';
import { isApiUnavailable } from '../../platform/api/errors';
import { useApi } from '../../platform/api/use-api';
import { useTenderCache } from './tender-cache';

/**
 * Keeps a company's tracked tenders on the device: downloads those that are
 * missing and exempts all from eviction. A failed download resumes on reconnect.
 */
export function usePinnedTenders(
  companyId: string,
  controlNumbers: readonly string[],
): void {
  const api = useApi();
  const tenderCache = useTenderCache();

  async function prefetchTender(
    controlNumber: string,
    signal: AbortSignal,
  ): Promise<void> {
    const cachedTender = await tenderCache.findTender(controlNumber);
    if (cachedTender && cachedTender.itemCount !== null) return;
    try {
      const input = { params: { controlNumber } };
      await tenderCache.savePinnedTender(
        await api.call(getTenderEndpoint, input, { signal }),
      );
    } catch (error) {
      // A tender that the server no longer has must not block the others.
      if (signal.aborted || isApiUnavailable(error)) throw error;
    }
  }

  useQuery({
    queryKey: ['pinnedTenders', companyId, [...controlNumbers].sort()],
    async queryFn({ signal }) {
      tenderCache.pinTenders(companyId, controlNumbers);
      for (const controlNumber of controlNumbers)
        await prefetchTender(controlNumber, signal);
      return null;
    },
    gcTime: 0,
  });
}
