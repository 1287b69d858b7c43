import { STORES } from '@tender-finder/domain/billing';
import { usePlatform } from '../../platform/platform';
import { useBilling } from './billing-context';

/** The page of the store that bills the user, or else of this device's. Call it in an `observer`. */
export function useManagementUrl(): string | undefined {
  const { billing } = usePlatform();
  const store = useBilling().entitlementStore.entitlements?.subscription?.store;
  return store && store !== billing?.store
    ? STORES[store].managementUrl
    : billing?.managementUrl;
}
