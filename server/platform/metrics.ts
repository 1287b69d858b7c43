import { Counter, Histogram, Registry } from 'prom-client';

/** What a process counts as it works. Figures read from the database are in `features/monitoring`. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  jobFailures: Counter<'task'>;
  pushFailures: Counter<'provider' | 'reason'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Time to answer a request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    pushFailures: new Counter({
      name: 'push_failures_total',
      help: 'Push attempts that the provider did not accept',
      labelNames: ['provider', 'reason'],
      registers,
    }),
    jobFailures: new Counter({
      name: 'job_failures_total',
      help: 'Job attempts that threw',
      labelNames: ['task'],
      registers,
    }),
  };
}
