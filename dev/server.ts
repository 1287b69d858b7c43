import { type Clock, systemClock } from '@tender-finder/domain/time';
import getPort from 'get-port';
import { readConfig, type Settings } from '../server/config';
import { createServer, type Server } from '../server/create-server';
import { createDependencies } from '../server/dependencies';
import { migrateDatabase } from '../server/migrations';
import { isScreenRequest } from '../server/platform/http/web-app';
import { startControlServer } from './control-server';
import { startCorpusAwardImport } from './corpus-awards';
import {
  prepareDatabase,
  relinkSampleAttachments,
  requireMatchingSource,
} from './database';
import { importPastAwards } from './past-awards';
import { seedDatabase } from './seed';
import { type DevSource, loadSourceData, type SourceData } from './source';
import {
  buildPriceArchive,
  formatPriceCsv,
  startComprasgovStandIn,
} from './stand-ins/comprasgov';
import { type ReceivedMail, startMailStandIn } from './stand-ins/mail';
import { startPncpStandIn } from './stand-ins/pncp';
import { type ReceivedPush, startPushStandIns } from './stand-ins/push';
import { LOOPBACK_ADDRESS, type StandIn } from './stand-ins/stand-in';
import { startStoresStandIn } from './stand-ins/stores';
import { registerStorefront, restoreLedger } from './storefront';

export interface DevServerOptions {
  /** Created, if absent, on the PostgreSQL server at `DATABASE_URL`. */
  databaseName: string;
  source: DevSource;
  /** The API's port. Defaults to a free one. */
  port?: number;
  /** This machine's address on the LAN. Omit to listen on loopback only. */
  lanAddress?: string;
  /** The port on which Expo serves the app. Omit when the API serves it. */
  appPort?: number;
  webAppDirectory?: string;
  /** The server's clock starts here and keeps running. */
  startInstant?: Date;
  /** Take precedence over the development defaults. */
  settings?: Settings;
  onMail?: (message: ReceivedMail) => void;
  onPush?: (push: ReceivedPush) => void;
}

function createClock(startInstant?: Date): Clock {
  if (!startInstant) return systemClock;
  const offsetMs = startInstant.getTime() - Date.now();
  return { now: () => new Date(Date.now() + offsetMs) };
}

/** Stand-ins for the public data that `--live` reads from the real services. */
async function startSourceStandIns(
  { lanAddress }: DevServerOptions,
  { tenders, listPrices }: SourceData,
  clock: Clock,
) {
  return {
    pncp: await startPncpStandIn({ clock, tenders, host: lanAddress }),
    comprasgov: await startComprasgovStandIn((key) => {
      const records = listPrices(key);
      return records[0] && buildPriceArchive(formatPriceCsv(records));
    }),
  };
}

async function startServiceStandIns(
  { onMail, onPush }: DevServerOptions,
  clock: Clock,
) {
  return {
    mail: await startMailStandIn(onMail),
    push: await startPushStandIns(clock, onPush),
    stores: await startStoresStandIn(clock),
  };
}

function mergeSettings(standIns: Record<string, StandIn>): Settings {
  return Object.assign(
    {},
    ...Object.values(standIns).map(({ settings }) => settings),
  );
}

/** Links in mail and in the server's pages expect the app at the API's origin. */
function redirectScreens(http: Server['http'], appUrl: string): void {
  http.addHook('onRequest', async (request, reply) => {
    if (request.is404 && isScreenRequest(request))
      await reply.redirect(appUrl + request.url);
  });
}

/** Starts the real API and worker against stand-ins, with the sample account. */
export async function startDevServer(options: DevServerOptions) {
  const { source, lanAddress, webAppDirectory } = options;
  const databaseUrl = await prepareDatabase(options.databaseName);
  const port = options.port || (await getPort({ host: LOOPBACK_ADDRESS }));
  // One host name for both, or the browser would withhold the SameSite cookie.
  const hostName = lanAddress ?? 'localhost';
  const apiUrl = `http://${hostName}:${port}`;
  const appUrl = `http://${hostName}:${options.appPort ?? port}`;

  const clock = createClock(options.startInstant);
  const sourceData = await loadSourceData(source, clock.now());
  const sourceStandIns = await startSourceStandIns(options, sourceData, clock);
  const serviceStandIns = await startServiceStandIns(options, clock);
  const standIns = { ...sourceStandIns, ...serviceStandIns };
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    HOST: lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS,
    PORT: String(port),
    PUBLIC_URL: apiUrl,
    CORS_ORIGINS: appUrl,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    JWT_SECRET: 'a-development-secret-that-protects-nothing',
    ...mergeSettings(source.kind === 'live' ? serviceStandIns : standIns),
    ...options.settings,
  });

  const dependencies = createDependencies(config, clock);
  await migrateDatabase(dependencies);
  await requireMatchingSource(dependencies.db, source);
  await relinkSampleAttachments(dependencies.db, standIns.pncp.url);
  await seedDatabase(dependencies);
  const awardImport =
    source.kind === 'corpus'
      ? startCorpusAwardImport(source.directory, databaseUrl, clock.now())
      : undefined;
  if (!awardImport)
    await importPastAwards(dependencies, sourceData.awardedTenders);
  const server = await createServer({
    ...dependencies,
    webAppDirectory,
    isImportRunning: awardImport?.isLoading,
  });
  await restoreLedger(dependencies.db, standIns.stores.ledger);
  registerStorefront(server.http, {
    db: dependencies.db,
    stores: standIns.stores,
    apiUrl,
  });
  if (options.appPort) redirectScreens(server.http, appUrl);
  await server.start();
  const control =
    source.kind === 'live'
      ? undefined
      : await startControlServer(dependencies.db, standIns.pncp);

  return {
    apiUrl,
    appUrl,
    controlUrl: control?.url,
    standIns,
    dependencies,
    async stop(): Promise<void> {
      await awardImport?.stop();
      await control?.stop();
      await server.stop();
      await Promise.all(
        Object.values(standIns).map((standIn) => standIn.stop()),
      );
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
