import type { Clock } from '@tender-finder/domain/time';
import type pg from 'pg';
import type { Config } from './config';
import { type AccessTokens, createAccessTokens } from './features/accounts';
import type { Context } from './platform/context';
import { createDatabase, createPool } from './platform/database';
import { createLogger } from './platform/log';
import { createSmtpMailer, type Mailer } from './platform/mail';

export interface ServerDependencies extends Context {
  config: Config;
  pool: pg.Pool;
  accessTokens: AccessTokens;
  mailer: Mailer;
  /** The exported web app. Omit to serve the API alone. */
  webAppDirectory?: string;
  /** Releases the connections that the adapters hold. */
  close(): Promise<void>;
}

/** Builds the real adapters that `config` describes. */
export function createDependencies(
  config: Config,
  clock: Clock,
): ServerDependencies {
  const log = createLogger(config.logLevel);
  const pool = createPool(config.database, log);
  return {
    config,
    clock,
    log,
    pool,
    db: createDatabase(pool),
    accessTokens: createAccessTokens(config.jwtSecret, clock),
    mailer: createSmtpMailer(config.smtp),
    async close() {
      await pool.end();
    },
  };
}
