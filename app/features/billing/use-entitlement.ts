import { isPaidStatus, type PlanStatus } from '@tender-finder/domain/billing';
import { reaction } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';
import { useCompanies } from '../companies';
import { useBilling } from './billing-context';

export interface Entitlement {
  /** Undefined until the server has reported on the company. */
  status: PlanStatus | undefined;
  isPaid: boolean;
  isReadOnly: boolean;
}

/** The plan of the company on screen. The caller need not be an `observer`. */
export function useEntitlement(): Entitlement {
  const { entitlementStore } = useBilling();
  const companies = useCompanies();
  const getStatus = useCallback(
    () => entitlementStore.findStatus(companies.current?.id),
    [entitlementStore, companies],
  );
  const subscribe = useCallback(
    (onChange: () => void) => reaction(getStatus, onChange),
    [getStatus],
  );
  const status = useSyncExternalStore(subscribe, getStatus);
  return {
    status,
    isPaid: status !== undefined && isPaidStatus(status),
    isReadOnly: status === 'expired',
  };
}
