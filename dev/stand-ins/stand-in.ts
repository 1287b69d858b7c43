import type { Settings } from '../../server/config';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** A local server that speaks an outside service's protocol. */
export interface StandIn {
  url: string;
  /** What points the server's real adapter at this stand-in. */
  settings: Settings;
  stop(): Promise<void>;
}
