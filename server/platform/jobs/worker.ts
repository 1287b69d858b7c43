import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@tender-finder/domain/time';
import { releaseJobsOfWorker } from './heartbeat';
import type { JobHandler } from './job';
import { type Runner, startRunner, type WorkerDependencies } from './runner';

const RESTART_DELAY_MS = SECOND_MS;

export interface Worker {
  /** Aborts each running job's signal and waits for the job to end. */
  stop(): Promise<void>;
}

/**
 * A queue statement that fails may have locked a job that nothing runs, or left
 * a finished job locked, and either blocks its queue. So the worker then stops
 * its runner, releases all that runner's locks and starts another.
 */
export async function startWorker(
  dependencies: WorkerDependencies,
  handlers: JobHandler[],
  concurrency: number,
): Promise<Worker> {
  const { db, log } = dependencies;
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');

  /** Retries until the database answers. Returns undefined on shutdown. */
  async function replaceRunner({
    workerId,
  }: Runner): Promise<Runner | undefined> {
    while (!shutdown.signal.aborted) {
      await sleep(RESTART_DELAY_MS);
      try {
        await releaseJobsOfWorker(db, workerId);
        log.warn(
          { workerId },
          'Replacing the job runner after a queue failure',
        );
        return await startRunner(dependencies, handlers, concurrency);
      } catch (error) {
        log.warn({ err: error }, 'The job runner failed to restart');
      }
    }
    return undefined;
  }

  async function superviseRunners(firstRunner: Runner): Promise<void> {
    let runner: Runner | undefined = firstRunner;
    while (runner) {
      await Promise.race([runner.failure, shutdownRequest]);
      await runner.stop();
      runner = await replaceRunner(runner);
    }
  }

  const supervision = superviseRunners(
    await startRunner(dependencies, handlers, concurrency),
  );
  return {
    async stop() {
      shutdown.abort();
      await supervision;
    },
  };
}
