import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from './dependencies';
import { authenticate } from './features/accounts';
import { requireSubscription } from './features/billing';
import { requireMembership } from './features/companies';
import { enqueueIngestRun, recordFirstStart } from './features/ingest';
import { startMarketJobs } from './features/market';
import { startMonitoringServer } from './features/monitoring';
import { requestReindex } from './features/search';
import { createJobHandlers } from './job-handlers';
import {
  type AccessChecks,
  createHttpServer,
  type Route,
} from './platform/http';
import { type JobHandler, startWorker, type Worker } from './platform/jobs';
import { createRoutes } from './routes';

export interface Server {
  http: FastifyInstance;
  routes: Route[];
  jobHandlers: JobHandler[];
  /** Starts the API, the worker or both, as `config.role` says. */
  start(): Promise<void>;
  /** Finishes the requests and jobs in progress, then closes the adapters. */
  stop(): Promise<void>;
}

export function createAccessChecks(
  dependencies: ServerDependencies,
): AccessChecks {
  return {
    authenticate: (accessToken) => authenticate(dependencies, accessToken),
    requireMembership: (userId, companyId) =>
      requireMembership(dependencies.db, userId, companyId),
    requireSubscription: (scope, endpoint) =>
      requireSubscription(dependencies, scope, endpoint),
  };
}

export async function createServer(
  dependencies: ServerDependencies,
): Promise<Server> {
  const { config, webAppDirectory } = dependencies;
  const requestDependencies = { ...dependencies, db: dependencies.requestDb };
  const httpDependencies = {
    ...requestDependencies,
    accessChecks: createAccessChecks(requestDependencies),
  };
  const routes = createRoutes(requestDependencies);
  const jobHandlers = createJobHandlers(dependencies);
  const http = await createHttpServer(
    { ...httpDependencies, routes },
    { ...config, webAppDirectory },
  );
  let worker: Worker | undefined;
  let monitoringServer: FastifyInstance | undefined;

  return {
    http,
    routes,
    jobHandlers,
    async start() {
      await recordFirstStart(dependencies);
      if (config.role !== 'worker') {
        await http.listen({ host: config.host, port: config.port });
      }
      if (config.role !== 'api') {
        await enqueueIngestRun(dependencies.db);
        await requestReindex(dependencies.db);
        await startMarketJobs(dependencies);
        worker = await startWorker(
          dependencies,
          jobHandlers,
          config.workerConcurrency,
        );
      }
      // Last, so that the process reports ready only once all of it runs.
      if (config.metricsAddress) {
        monitoringServer = await startMonitoringServer(
          httpDependencies,
          config.metricsAddress,
        );
      }
    },
    async stop() {
      await Promise.all([
        http.close(),
        monitoringServer?.close(),
        worker?.stop(),
      ]);
      await dependencies.close();
    },
  };
}
