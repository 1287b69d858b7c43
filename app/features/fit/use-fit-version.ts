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
import type { Replica } from '../sync';

const SCORED_ENTITIES = [companyEntity, documentEntity, checklistSwitchEntity];

/** Changes when the server confirms a write to, or a deletion of, a row that scores depend on. */
function getInputsVersion({ confirmed }: Replica): string {
  const versions = SCORED_ENTITIES.flatMap(({ name }) =>
    [...(confirmed.rowsByEntity.get(name)?.values() ?? [])].map(
      ({ version }) => version,
    ),
  );
  return `${versions.length}:${Math.max(...versions)}`;
}

/** A query key that follows the company, its profile, its vault and the date. */
export function useFitVersion(): string {
  const { company, replica } = useCompany();
  const today = toBrasiliaDate(useNow());
  const inputsVersion = useSyncExternalStore(
    useCallback(
      (onChange) => reaction(() => getInputsVersion(replica), onChange),
      [replica],
    ),
    () => getInputsVersion(replica),
  );
  return [company.id, inputsVersion, today].join();
}
