import { defineEndpoint } from '@tender-finder/domain/api';
import {
  getHealthEndpoint,
  getReadinessEndpoint,
} from '@tender-finder/domain/monitoring';
import { sql } from 'kysely';
import type { Registry } from 'prom-client';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';

const OK = { status: 'ok' } as const;

export function createHealthRoutes({ db }: Context): Route[] {
  return [
    defineRoute(getHealthEndpoint, () => OK),
    defineRoute(getReadinessEndpoint, async () => {
      await sql`SELECT 1`.execute(db);
      return OK;
    }),
  ];
}

const getMetricsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/metrics',
  summary: 'Get the Prometheus metrics',
  access: 'public',
  download: true,
});

export function createMetricsRoute(registry: Registry): Route {
  return defineRoute(getMetricsEndpoint, async () => ({
    content: await registry.metrics(),
    contentType: registry.contentType,
  }));
}
