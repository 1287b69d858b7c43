import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@tender-finder/domain/time';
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

// The next job of a named queue sends no notification: it waits for a poll.
const POLL_INTERVAL_MS = 500;
const OUTCOME_WRITE_TIMEOUT_MS = 3 * SECOND_MS;
const FAILURE_EVENTS = [
  'worker:getJob:error',
  'pool:fatalError',
  'stop',
] as const;

export interface WorkerDependencies {
  pool: pg.Pool;
  db: Database;
  log: Logger;
  metrics: Metrics;
}

/** One graphile-worker pool, with its heartbeat. */
export interface Runner {
  /** The value of `locked_by` in its jobs and queues. */
  workerId: string;
  /** Resolves when a queue statement fails or the pool ends. */
  failure: Promise<void>;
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
    // Only with batching does graphile-worker await the write of an outcome.
    // Without it, a failed write is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level: string, message: string) => {
      log[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
  };
}

export async function startRunner(
  dependencies: WorkerDependencies,
  handlers: JobHandler[],
  concurrency: number,
): Promise<Runner> {
  const { db, log, metrics } = dependencies;
  let workerId = '';
  const jobLoops: Promise<void>[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    workerId = workerPool.id;
  });
  events.on('worker:create', ({ worker }) => {
    jobLoops.push(worker.promise);
  });
  events.on('job:error', ({ job }) => {
    metrics.jobFailures.inc({ task: job.task_identifier });
  });
  const failure = new Promise<void>((resolve) => {
    for (const name of FAILURE_EVENTS) {
      events.once(name, () => {
        resolve();
      });
    }
  });

  const runner = await run({
    ...createRunnerOptions(dependencies, handlers),
    parsedCronItems: parseCronItems(createCronItems(handlers)),
    concurrency,
    events,
    pollInterval: POLL_INTERVAL_MS,
    gracefulShutdownAbortTimeout: 0,
  });
  const stopHeartbeat = startHeartbeat(db, log, workerId);

  return {
    workerId,
    failure,
    async stop() {
      const stopping = Promise.allSettled([runner.stop(), runner.promise]);
      await Promise.allSettled(jobLoops);
      // After a failed outcome write, graphile-worker 0.17 may never finish stopping.
      await Promise.race([
        stopping,
        sleep(OUTCOME_WRITE_TIMEOUT_MS, undefined, { ref: false }),
      ]);
      stopHeartbeat();
    },
  };
}
