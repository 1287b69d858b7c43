import type { ServerDependencies } from './dependencies';
import { bidResultListener } from './features/bids';
import { listTrackedTenderIds } from './features/funnel';
import type { MarketContext } from './features/market';
import { createIngestContext } from './ingest-context';

/** Hands the market the features that follow it, so that it imports none of them. */
export function createMarketContext(
  dependencies: ServerDependencies,
): MarketContext {
  return {
    ...createIngestContext(dependencies),
    config: dependencies.config,
    listTrackedTenderIds,
    resultListeners: [bidResultListener],
  };
}
