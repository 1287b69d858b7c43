import type { Context } from '../../platform/context';
import type { IngestListener } from './listeners';
import type { PncpClient } from './pncp';

export interface IngestContext extends Context {
  config: { ingestPartitionTimeoutMs: number };
  pncp: PncpClient;
  ingestListeners: IngestListener[];
}
