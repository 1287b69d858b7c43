import { SECOND_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { Gauge, type Registry } from 'prom-client';
import type { Context } from '../../platform/context';
import { getFirstStartInstant, getIngestState } from '../ingest';

/** Gauges read at each scrape. Every process reports the same values. */
export function registerDatabaseMetrics(
  { db, clock }: Context,
  registry: Registry,
): void {
  new Gauge({
    name: 'source_lag_seconds',
    help: 'Time since the last complete ingest run, or since the first start',
    registers: [registry],
    async collect() {
      const updatedAt =
        (await getIngestState(db)).updatedAt ??
        (await getFirstStartInstant(db));
      this.set(
        (clock.now().getTime() - new Date(updatedAt).getTime()) / SECOND_MS,
      );
    },
  });

  new Gauge({
    name: 'job_queue_depth',
    help: 'Jobs that are due and waiting for a worker',
    labelNames: ['task'],
    registers: [registry],
    async collect() {
      const { rows } = await sql<{ task: string; jobCount: number }>`
        SELECT task_identifier AS task, count(*) AS job_count
        FROM graphile_worker.jobs
        WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts
        GROUP BY task_identifier`.execute(db);
      this.reset();
      for (const { task, jobCount } of rows) this.set({ task }, jobCount);
    },
  });
}
