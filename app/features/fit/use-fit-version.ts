import { companyEntity } from '@tender-finder/domain/companies';
import { toBrasiliaDate } from '@tender-finder/domain/time';
import {
  checklistSwitchEntity,
  documentEntity,
} from '@tender-finder/domain/vault';
import { reaction } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';
import { useNow } from '../../platform/use-now';
import { useCompany } from '../companies';

const SCORED_ENTITIES = [companyEntity, documentEntity, checklistSwitchEntity];

/** A query key that follows the company, its profile, its vault and the date. */
export function useFitVersion(): string {
  const { company, replica } = useCompany();
  const today = toBrasiliaDate(useNow());
  const inputsVersion = useSyncExternalStore(
    useCallback(
      (onChange) =>
        reaction(() => replica.confirmed.getVersion(SCORED_ENTITIES), onChange),
      [replica],
    ),
    () => replica.confirmed.getVersion(SCORED_ENTITIES),
  );
  return [company.id, inputsVersion, today].join();
}
