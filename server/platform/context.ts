import type { Clock } from '@tender-finder/domain/time';
import type { Database } from './database';
import type { Logger } from './log';

/** The dependencies that every feature needs. A feature adds its own adapters. */
export interface Context {
  db: Database;
  clock: Clock;
  log: Logger;
}
