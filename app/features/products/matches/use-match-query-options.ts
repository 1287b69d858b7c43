import { companyEntity } from '@tender-finder/domain/companies';
import {
  itemChoiceEntity,
  listItemMatchesEndpoint,
  productEntity,
  type TenderItemMatches,
} from '@tender-finder/domain/products';
import { useApi } from '../../../platform/api/use-api';
import { useOfflineFallback } from '../../../platform/cache/use-offline-fallback';
import { useCompany } from '../../companies';

const MAX_STORED_REPLY_COUNT = 200;
const MATCHED_ENTITIES = [companyEntity, productEntity, itemChoiceEntity];

/** `storageKey` names the device's copy of the reply. */
type BuildQueryOptions = (
  controlNumbers: string[],
  storageKey: string,
) => { queryKey: unknown[]; queryFn: () => Promise<TenderItemMatches[]> };

/** Builds queries that follow the rows which matches depend on, and are kept for offline reading. */
export function useMatchQueryOptions(): BuildQueryOptions {
  const api = useApi();
  const { company, replica } = useCompany();
  const version = replica.confirmed.getVersion(MATCHED_ENTITIES);
  const fetchWithFallback = useOfflineFallback(
    `${replica.keyPrefix}itemMatches/`,
    MAX_STORED_REPLY_COUNT,
  );
  return (controlNumbers, storageKey) => ({
    queryKey: [
      listItemMatchesEndpoint.path,
      company.id,
      version,
      controlNumbers,
    ],
    queryFn: () =>
      fetchWithFallback(storageKey, async () => {
        const { items } = await api.call(listItemMatchesEndpoint, {
          params: { companyId: company.id },
          body: { controlNumbers },
        });
        return items;
      }),
  });
}
