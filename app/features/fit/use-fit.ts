import {
  type Fit,
  type FitScore,
  getFitEndpoint,
  listFitScoresEndpoint,
} from '@tender-finder/domain/fit';
import type { Tender } from '@tender-finder/domain/tenders';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../platform/api/use-api';
import { useEntitlement } from '../billing';
import { useFitQueryOptions } from './use-fit-query-options';
import { useFitVersion } from './use-fit-version';

export interface FitQuery {
  /** Always undefined without a subscription. */
  data: Fit | undefined;
  error: Error | null;
  refetch: () => void;
}

export function useFit({
  controlNumber,
  itemCount,
}: Pick<Tender, 'controlNumber' | 'itemCount'>): FitQuery {
  const api = useApi();
  const { isPaid } = useEntitlement();
  const buildQueryOptions = useFitQueryOptions();
  const queryClient = useQueryClient();
  const fitVersion = useFitVersion();

  async function fetchFit(companyId: string): Promise<Fit> {
    const fit = await api.call(getFitEndpoint, {
      params: { companyId, controlNumber },
    });
    // A list may have scored the tender before its items were loaded.
    queryClient.setQueriesData<{ items: FitScore[] }>(
      { queryKey: [fitVersion, listFitScoresEndpoint.path] },
      (batch) =>
        batch && {
          items: batch.items.map((item) =>
            item.controlNumber === controlNumber ? fit : item,
          ),
        },
    );
    return fit;
  }

  const { data, error, refetch } = useQuery({
    ...buildQueryOptions({
      // The score changes when the items arrive from the source.
      key: [getFitEndpoint.path, controlNumber, itemCount],
      storageKey: controlNumber,
      fetchValue: fetchFit,
    }),
    enabled: isPaid,
  });
  return {
    data: isPaid ? data : undefined,
    error,
    refetch: () => void refetch(),
  };
}
