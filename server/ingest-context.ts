import type { ServerDependencies } from './dependencies';
import { createAlertIngestListener } from './features/alerts';
import { bidIngestListener } from './features/bids';
import { createChangeWatchIngestListener } from './features/change-watch';
import { funnelIngestListener } from './features/funnel';
import type { IngestContext } from './features/ingest';
import { marketIngestListener } from './features/market';

/** Hands ingest the features that follow it, so that it imports none of them. */
export function createIngestContext(
  dependencies: ServerDependencies,
): IngestContext {
  return {
    ...dependencies,
    ingestListeners: [
      marketIngestListener,
      funnelIngestListener,
      bidIngestListener,
      createAlertIngestListener(dependencies.clock),
      createChangeWatchIngestListener(dependencies.clock),
    ],
  };
}
