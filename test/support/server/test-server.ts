import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, inject } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../../dev/postgres';
import { readConfig, type Settings } from '../../../server/config';
import { createServer } from '../../../server/create-server';
import {
  createDependencies,
  type ServerDependencies,
} from '../../../server/dependencies';
import type { MailMessage } from '../../../server/platform/mail';
import { createTestClock } from '../test-clock';
import { runDueJobs } from './run-due-jobs';
import { createServerFixture } from './server-fixture';
import { buildTestSettings } from './test-settings';

export interface TestServerOptions {
  settings?: Settings;
  dependencies?: Partial<ServerDependencies>;
}

/** Starts the real API on a free port, with its own database and clock. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseName = `tender_finder_test_${randomBytes(6).toString('hex')}`;
  const settings = buildTestSettings({
    DATABASE_URL: await createDatabaseIfAbsent(
      databaseName,
      inject('templateDatabaseName'),
    ),
    FILES_DIRECTORY: join(tmpdir(), databaseName),
    ...options.settings,
  });
  const clock = createTestClock();
  const sentMail: MailMessage[] = [];
  const dependencies: ServerDependencies = {
    ...createDependencies(readConfig(settings), clock),
    mailer: {
      async send(message) {
        sentMail.push(message);
      },
    },
    ...options.dependencies,
  };
  const server = await createServer(dependencies);
  await server.start();

  return {
    ...createServerFixture(server.http.listeningOrigin, dependencies),
    clock,
    routes: server.routes,
    http: server.http,
    sentMail,

    /** Runs the jobs that are due, and those that they enqueue. */
    async runJobs() {
      await runDueJobs(dependencies, server.jobHandlers);
    },

    /** Makes delayed jobs and retries due now. The queue uses PostgreSQL's clock. */
    async skipJobDelays() {
      await sql`
        SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
        FROM graphile_worker.jobs`.execute(dependencies.db);
    },

    async stop() {
      await server.stop();
      await dropDatabase(databaseName);
      await rm(join(tmpdir(), databaseName), { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a server that the tests of one file share. Await it at the top level. */
export async function startSharedTestServer(options: TestServerOptions = {}) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
