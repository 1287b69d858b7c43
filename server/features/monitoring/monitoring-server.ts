import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Context } from '../../platform/context';
import { type AccessChecks, createHttpServer } from '../../platform/http';
import type { Metrics } from '../../platform/metrics';
import { registerDatabaseMetrics } from './database-metrics';
import { createHealthRoutes, createMetricsRoute } from './routes';

/** A second listener, for the operator's private network. It is a worker's only one. */
export async function startMonitoringServer(
  context: Context & { metrics: Metrics; accessChecks: AccessChecks },
  address: { host: string; port: number },
): Promise<FastifyInstance> {
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  registerDatabaseMetrics(context, registry);

  const routes = [...createHealthRoutes(context), createMetricsRoute(registry)];
  const server = await createHttpServer(
    { ...context, routes },
    { corsOrigins: [], trustedProxies: [] },
  );
  await server.listen(address);
  return server;
}
