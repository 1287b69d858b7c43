import { billingProblems, type StoreName } from '@tender-finder/domain/billing';
import type { Clock } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import { ProblemError } from '../../platform/http';
import { type AppStore, createAppStore } from './app-store';
import { createGooglePlay, type GooglePlay } from './google-play';
import type { StoreConfig } from './store-settings';

/** A store without settings is absent. */
export interface Stores {
  app_store?: AppStore;
  google_play?: GooglePlay;
}

export interface BillingContext extends Context {
  stores: Stores;
}

export function createStores(
  { appStore, googlePlay }: StoreConfig,
  clock: Clock,
): Stores {
  return {
    app_store: appStore && createAppStore(appStore),
    google_play: googlePlay && createGooglePlay(googlePlay, clock),
  };
}

/** Reports a store that is absent or failing as `store_unavailable`, so that the caller retries. */
export async function callStore<Name extends StoreName, Result>(
  { stores, log }: BillingContext,
  name: Name,
  call: (store: NonNullable<Stores[Name]>) => Promise<Result>,
): Promise<Result> {
  const store = stores[name];
  if (!store)
    throw new ProblemError(
      billingProblems.storeUnavailable,
      `Store ${name} has no settings`,
    );
  try {
    return await call(store);
  } catch (error) {
    log.error({ err: error, store: name }, 'Store call failed');
    throw new ProblemError(
      billingProblems.storeUnavailable,
      `The call to store ${name} failed`,
    );
  }
}
