import { EventEmitter } from 'node:events';
import {
  type CronItem,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { Database } from '../database';
import type { Logger } from '../log';
import type { Metrics } from '../metrics';
import { startHeartbeat } from './heartbeat';
import type { JobHandler } from './job';

export interface WorkerDependencies {
  pool: pg.Pool;
  db: Database;
  log: Logger;
  metrics: Metrics;
}

export interface Worker {
  /** Aborts each running job's signal and waits for the job to end. */
  stop(): Promise<void>;
}

function createTaskList(handlers: JobHandler[]): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.job.name] = (payload, helpers) =>
      handler.run(payload, {
        attempt: helpers.job.attempts,
        signal: helpers.abortSignal,
      });
  }
  return taskList;
}

function createCronItems(handlers: JobHandler[]): CronItem[] {
  return handlers.flatMap(({ job }) =>
    job.schedule === undefined
      ? []
      : {
          task: job.name,
          match: job.schedule,
          options: {
            backfillPeriod: 0,
            // One key per job keeps runs from piling up behind a slow one.
            jobKey: `${job.name}:scheduled`,
            queueName: job.queueName,
            maxAttempts: job.maxAttempts,
          },
        },
  );
}

export function createRunnerOptions(
  { pool, log }: WorkerDependencies,
  handlers: JobHandler[],
): RunnerOptions {
  return {
    pgPool: pool,
    taskList: createTaskList(handlers),
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level: string, message: string) => {
      log[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
  };
}

export async function startWorker(
  dependencies: WorkerDependencies,
  handlers: JobHandler[],
  concurrency: number,
): Promise<Worker> {
  let stopHeartbeat: (() => void) | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    stopHeartbeat = startHeartbeat(
      dependencies.db,
      dependencies.log,
      workerPool.id,
    );
  });
  events.on('job:error', ({ job }) => {
    dependencies.metrics.jobFailures.inc({ task: job.task_identifier });
  });

  const runner = await run({
    ...createRunnerOptions(dependencies, handlers),
    parsedCronItems: parseCronItems(createCronItems(handlers)),
    concurrency,
    events,
    gracefulShutdownAbortTimeout: 0,
  });

  return {
    async stop() {
      await runner.stop();
      // The runner does not await the writes of its last jobs' outcomes. Queue
      // behind them, so that they hold a connection before the pool is closed.
      await Promise.allSettled([dependencies.pool.query('SELECT 1')]);
      stopHeartbeat?.();
    },
  };
}
