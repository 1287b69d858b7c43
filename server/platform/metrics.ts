import { Counter, Histogram, Registry } from 'prom-client';

/** What a process counts as it works. Figures read from the database are in `features/monitoring`. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  jobFailures: Counter<'task'>;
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
    jobFailures: new Counter({
      name: 'job_failures_total',
      help: 'Job attempts that threw',
      labelNames: ['task'],
      registers,
    }),
  };
}
