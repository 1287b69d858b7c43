import { type Fit, getFitEndpoint } from '@tender-finder/domain/fit';
import type { Tender } from '@tender-finder/domain/tenders';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../platform/api/use-api';
import { useEntitlement } from '../billing';
import { useFitQueryOptions } from './use-fit-query-options';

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
  const { data, error, refetch } = useQuery({
    ...buildQueryOptions({
      // The score changes when the items arrive from the source.
      key: [getFitEndpoint.path, controlNumber, itemCount],
      storageKey: controlNumber,
      fetchValue: (companyId) =>
        api.call(getFitEndpoint, { params: { companyId, controlNumber } }),
    }),
    enabled: isPaid,
  });
  return {
    data: isPaid ? data : undefined,
    error,
    refetch: () => void refetch(),
  };
}
