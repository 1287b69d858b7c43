import { getTenderEndpoint, type Tender } from '@tender-finder/domain/tenders';
import { useQuery } from '@tanstack/react-query';
import { isApiUnavailable } from '../../platform/api/errors';
import { useApi } from '../../platform/api/use-api';
import { useTenderCache } from './tender-cache';

interface PinnedTender {
  controlNumber: string;
  /** The synced fields, against which the device's copy is checked. */
  tender?: Pick<Tender, 'status' | 'proposalCloseAt'> | null;
}

function isCopyCurrent(copy: Tender, { tender }: PinnedTender): boolean {
  const { status, proposalCloseAt } = tender ?? copy;
  return (
    copy.itemCount !== null &&
    copy.status === status &&
    copy.proposalCloseAt === proposalCloseAt
  );
}

/**
 * Keeps a company's tracked tenders on the device: downloads those that are
 * missing or outdated, and exempts all from eviction. A failed download resumes
 * on reconnect.
 */
export function usePinnedTenders(
  companyId: string,
  pinnedTenders: readonly PinnedTender[],
): void {
  const api = useApi();
  const tenderCache = useTenderCache();

  async function prefetchTender(
    pinnedTender: PinnedTender,
    signal: AbortSignal,
  ): Promise<void> {
    const { controlNumber } = pinnedTender;
    const copy = await tenderCache.findTender(controlNumber);
    if (copy && isCopyCurrent(copy, pinnedTender)) return;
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

  const versions = pinnedTenders.map(({ controlNumber, tender }) =>
    [controlNumber, tender?.status, tender?.proposalCloseAt].join(),
  );
  useQuery({
    queryKey: ['pinnedTenders', companyId, versions.sort()],
    async queryFn({ signal }) {
      tenderCache.pinTenders(
        companyId,
        pinnedTenders.map(({ controlNumber }) => controlNumber),
      );
      for (const pinnedTender of pinnedTenders) {
        if (!signal.aborted) await prefetchTender(pinnedTender, signal);
      }
      return null;
    },
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
