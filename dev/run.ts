import { once } from 'node:events';
import { MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import getPort from 'get-port';
import { startExpo } from './expo';
import { countOpenTenders, waitForFirstLoad } from './first-load';
import { readRunOptions } from './run-options';
import { SAMPLE_ACCOUNT } from './sample-data/account';
import { createSampleHits } from './sample-data/alert-hits';
import { createSampleBids } from './sample-data/bids';
import { createSampleCards } from './sample-data/cards';
import { type DevServer, startDevServer } from './server';
import type { DevSource } from './source';
import type { ReceivedMail } from './stand-ins/mail';
import type { ReceivedPush } from './stand-ins/push';
import { LOOPBACK_ADDRESS } from './stand-ins/stand-in';
import { StartupError } from './startup-error';
import { STOREFRONT_PATH } from './storefront/protocol';

const PREFERRED_EXPO_PORT = 8081;
const PROGRESS_INTERVAL_MS = 5 * SECOND_MS;
// The first load from the real PNCP takes about a day.
const LIVE_PROGRESS_INTERVAL_MS = 5 * MINUTE_MS;

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---\n`);
}

function printPush({ provider, title, body, link }: ReceivedPush): void {
  console.log(
    `\n--- Push via ${provider}: ${title}\n${body}\nOpens ${link}\n---\n`,
  );
}

function printAddresses(server: DevServer, hasApp: boolean): void {
  const lines = [
    ...(hasApp ? [`App      ${server.appUrl}`] : []),
    `API      ${server.apiUrl}`,
    `Mail     ${server.standIns.mail.url}`,
    `Pushes   ${server.standIns.push.url}`,
    `Store    ${server.apiUrl}${STOREFRONT_PATH}`,
    ...(server.controlUrl ? [`Control  ${server.controlUrl}`] : []),
    `Sign in  ${SAMPLE_ACCOUNT.email} / ${SAMPLE_ACCOUNT.password}`,
  ];
  console.log(`\n  ${lines.join('\n  ')}\n`);
}

async function printProgress(server: DevServer, label: string): Promise<void> {
  const { tenderCount, loadedTenderCount, itemCount } =
    await countOpenTenders(server);
  console.log(
    `${label}: ${tenderCount} open tenders, ${loadedTenderCount} with their ${itemCount} items.`,
  );
}

async function reportFirstLoad(
  server: DevServer,
  { kind }: DevSource,
  signal: AbortSignal,
): Promise<void> {
  const reportError = (error: unknown): void => {
    if (!signal.aborted) console.error(error);
  };
  const timer = setInterval(
    () => printProgress(server, 'Loading').catch(reportError),
    kind === 'live' ? LIVE_PROGRESS_INTERVAL_MS : PROGRESS_INTERVAL_MS,
  );
  await waitForFirstLoad(server, signal)
    .then(() => createSampleCards(server.apiUrl))
    .then(() => createSampleHits(server.dependencies))
    // A sample bid comes with an invented award, which must not enter real prices.
    .then(() => (kind === 'sample' ? createSampleBids(server) : undefined))
    .then(() => printProgress(server, 'Loaded'))
    .catch(reportError);
  clearInterval(timer);
}

async function requireFreePort(port: number): Promise<void> {
  if (
    port !== 0 &&
    (await getPort({ port, host: LOOPBACK_ADDRESS })) !== port
  ) {
    throw new StartupError(
      `Port ${port} is in use. Stop what is using it, or set PORT to another one.`,
    );
  }
}

/** Returns the exit code. */
async function runDevelopment(): Promise<number> {
  const { isApiOnly, ...options } = readRunOptions(
    process.argv.slice(2),
    process.env,
  );
  await requireFreePort(options.port);
  const appPort = isApiOnly
    ? undefined
    : await getPort({ port: PREFERRED_EXPO_PORT });

  console.log(
    `Starting with ${options.source.kind} data in the database ${options.databaseName}...`,
  );
  const server = await startDevServer({
    ...options,
    appPort,
    onMail: printMail,
    onPush: printPush,
  });
  const expo =
    appPort === undefined
      ? undefined
      : startExpo({
          port: appPort,
          apiUrl: server.apiUrl,
          lanAddress: options.lanAddress,
        });
  printAddresses(server, expo !== undefined);

  const shutdown = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutdown.abort());
  }
  void reportFirstLoad(server, options.source, shutdown.signal);

  // In a terminal Expo reads Ctrl-C as a key and exits: no signal comes here.
  const interruption = once(shutdown.signal, 'abort').then(() => 0);
  const exitCode = await Promise.race([
    interruption,
    expo?.exitCode ?? interruption,
  ]);
  shutdown.abort();
  console.log('Stopping...');
  await Promise.all([expo?.stop(), server.stop()]);
  return exitCode;
}

try {
  process.exit(await runDevelopment());
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
