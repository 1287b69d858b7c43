import { EventEmitter } from 'node:events';
import { runOnce } from 'graphile-worker';
import {
  createRunnerOptions,
  type JobHandler,
  type WorkerDependencies,
} from '../../../server/platform/jobs';

/** Runs the jobs that are due, and those that they enqueue. */
export async function runDueJobs(
  dependencies: WorkerDependencies,
  handlers: JobHandler[],
) {
  let wasQueueLocked: boolean;
  const events = new EventEmitter().on('job:success', ({ job }) => {
    // A pass may end before it sees the next job of a named queue.
    wasQueueLocked ||= job.job_queue_id !== null;
  });
  do {
    wasQueueLocked = false;
    await runOnce({
      ...createRunnerOptions(dependencies, handlers),
      events,
    });
  } while (wasQueueLocked);
}
