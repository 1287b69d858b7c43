import { type Clock, SECOND_MS } from '@tender-finder/domain/time';
import type pg from 'pg';
import type { Config } from './config';
import { type AccessTokens, createAccessTokens } from './features/accounts';
import { createStores, type Stores } from './features/billing';
import { createPncpClient, type PncpClient } from './features/ingest';
import { createPushSenders, type PushSenders } from './features/notifications';
import type { Context } from './platform/context';
import { createDatabase, createPool, type Database } from './platform/database';
import {
  createDiskFileStore,
  createS3FileStore,
  type FileStore,
} from './platform/files';
import { createLogger } from './platform/log';
import { createSmtpMailer, type Mailer } from './platform/mail';
import { createMetrics, type Metrics } from './platform/metrics';

const REQUEST_STATEMENT_TIMEOUT_MS = 8 * SECOND_MS;
// For the queue's listener, the heartbeat and the source's pace.
const SPARE_CONNECTION_COUNT = 4;

export interface ServerDependencies extends Context {
  config: Config;
  /** The pool behind `db`, for jobs and migrations. */
  pool: pg.Pool;
  /** A separate pool with a statement timeout, so that jobs never delay requests. */
  requestDb: Database;
  metrics: Metrics;
  accessTokens: AccessTokens;
  fileStore: FileStore;
  mailer: Mailer;
  pncp: PncpClient;
  pushSenders: PushSenders;
  stores: Stores;
  /** The exported web app. Omit to serve the API alone. */
  webAppDirectory?: string;
  /** Lets an entry point add an import of its own to the first load. */
  isImportRunning?: () => Promise<boolean>;
  /** Releases the connections that the adapters hold. */
  close(): Promise<void>;
}

/** Builds the real adapters that `config` describes. */
export function createDependencies(
  config: Config,
  clock: Clock,
): ServerDependencies {
  const log = createLogger(config.logLevel);
  const pool = createPool(
    {
      ...config.database,
      poolSize: config.workerConcurrency + SPARE_CONNECTION_COUNT,
    },
    log,
  );
  const requestPool = createPool(
    { ...config.database, statementTimeoutMs: REQUEST_STATEMENT_TIMEOUT_MS },
    log,
  );
  const db = createDatabase(pool);
  const pushSenders = createPushSenders(config, clock);
  return {
    config,
    clock,
    log,
    pool,
    db,
    requestDb: createDatabase(requestPool),
    metrics: createMetrics(),
    accessTokens: createAccessTokens(config.jwtSecret, clock),
    fileStore: config.s3
      ? createS3FileStore(config.s3)
      : createDiskFileStore(config.filesDirectory),
    mailer: createSmtpMailer(config.smtp),
    pncp: createPncpClient({ db, log }, config.pncp),
    pushSenders,
    stores: createStores(config, clock),
    async close() {
      for (const sender of pushSenders.values()) sender.close();
      await Promise.all([pool.end(), requestPool.end()]);
    },
  };
}
