import { fileURLToPath } from 'node:url';
import { SECOND_MS, systemClock } from '@tender-finder/domain/time';
import { ConfigError, readConfig } from './config';
import { createServer } from './create-server';
import { createDependencies } from './dependencies';
import { migrateDatabase } from './migrations';

// Relative to the built file, server/dist/main.js.
const WEB_APP_DIRECTORY = fileURLToPath(
  new URL('../../app/dist', import.meta.url),
);

// Under the 30 seconds after which orchestrators usually send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

async function runServer(): Promise<void> {
  const dependencies = createDependencies(readConfig(), systemClock);
  await migrateDatabase(dependencies);
  const server = await createServer({
    ...dependencies,
    webAppDirectory: WEB_APP_DIRECTORY,
  });
  await server.start();

  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  dependencies.log.info({ signal }, 'Shutting down');
  setTimeout(() => {
    dependencies.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
