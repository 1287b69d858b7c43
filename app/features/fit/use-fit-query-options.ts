import { useOfflineFallback } from '../../platform/cache/use-offline-fallback';
import { useCompany } from '../companies';
import { useFitVersion } from './use-fit-version';

const MAX_STORED_REPLY_COUNT = 200;

interface FitRequest<Value> {
  key: unknown[];
  /** Names the device's copy of the reply. */
  storageKey: string;
  fetchValue: (companyId: string) => Promise<Value>;
}

type BuildQueryOptions = <Value>(request: FitRequest<Value>) => {
  queryKey: unknown[];
  queryFn: () => Promise<Value>;
};

/** Builds queries that follow `useFitVersion` and are kept for offline reading. */
export function useFitQueryOptions(): BuildQueryOptions {
  const { company, replica } = useCompany();
  const fitVersion = useFitVersion();
  const fetchWithFallback = useOfflineFallback(
    `${replica.keyPrefix}fit/`,
    MAX_STORED_REPLY_COUNT,
  );
  return ({ key, storageKey, fetchValue }) => ({
    queryKey: [fitVersion, ...key],
    queryFn: () => fetchWithFallback(storageKey, () => fetchValue(company.id)),
  });
}
