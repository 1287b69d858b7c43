import { companyEntity } from '@tender-finder/domain/companies';
import { toBrasiliaDate } from '@tender-finder/domain/time';
import { checklistSwitchEntity, documentEntity } from '@tender-finder/domain/vault';
import { reaction } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';
import { useOfflineFallback } from '../../platform/cache/use-offline-fallback';
import { useNow } from '../../platform/use-now';
import { useCompany } from '../companies';
import type { Replica } from '../sync';

const MAX_STORED_REPLY_COUNT = 200;
const SCORED_ENTITIES = [companyEntity, documentEntity, checklistSwitchEntity];

/** Changes when the server confirms a write to, or a deletion of, a row that scores depend on. */
function getInputsVersion({ confirmed }: Replica): string {
  const versions = SCORED_ENTITIES.flatMap(({ name }) =>
    [...(confirmed.rowsByEntity.get(name)?.values() ?? [])].map(({ version }) => version),
  );
  return `${versions.length}:${Math.max(...versions)}`;
}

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

/** Builds queries that follow the profile, the vault and the date, and are kept for offline reading. */
export function useFitQueryOptions(): BuildQueryOptions {
  const { company, replica } = useCompany();
  const today = toBrasiliaDate(useNow());
  const inputsVersion = useSyncExternalStore(
    useCallback((onChange) => reaction(() => getInputsVersion(replica), onChange), [replica]),
    () => getInputsVersion(replica),
  );
  const fetchWithFallback = useOfflineFallback(`${replica.keyPrefix}fit/`, MAX_STORED_REPLY_COUNT);
  return ({ key, storageKey, fetchValue }) => ({
    queryKey: [...key, company.id, inputsVersion, today],
    queryFn: () => fetchWithFallback(storageKey, () => fetchValue(company.id)),
  });
}
