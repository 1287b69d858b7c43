import { fileURLToPath } from 'node:url';
import { systemClock } from '@tender-finder/domain/time';
import { ConfigError, readConfig } from './config';
import { createServer } from './create-server';
import { createDependencies } from './dependencies';
import { migrateDatabase } from './migrations';

// Relative to the built file, server/dist/main.js.
const WEB_APP_DIRECTORY = fileURLToPath(
  new URL('../../app/dist', import.meta.url),
);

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
  await server.stop();
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
