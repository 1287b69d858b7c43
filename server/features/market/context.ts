import type { Award } from '@tender-finder/domain/market';
import type { Database } from '../../platform/database';
import type { IngestContext } from '../ingest';
import type { StoredTender } from '../tenders';

export interface ResultChange {
  tender: StoredTender;
  /** All the tender's awards, as `listTenderAwards` returns them. */
  before: Award[];
  after: Award[];
}

/** Runs in the transaction that stores the results, once for each change. */
export type ResultListener = (
  tx: Database,
  change: ResultChange,
) => Promise<void>;

export interface MarketContext extends IngestContext {
  config: IngestContext['config'] & { comprasgovUrl: string };
  listTrackedTenderIds: (db: Database) => Promise<number[]>;
  resultListeners: ResultListener[];
}
