import pLimit, { type LimitFunction } from 'p-limit';

export interface Locks {
  /** Runs `task` after every earlier task with the same `name` has ended. */
  runExclusively<Result>(
    name: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
}

export function createProcessLocks(): Locks {
  const queues = new Map<string, LimitFunction>();
  return {
    runExclusively(name, task) {
      const enqueue = queues.get(name) ?? pLimit(1);
      queues.set(name, enqueue);
      return enqueue(task);
    },
  };
}

/** Locks shared by all tabs. Browsers offer them only on HTTPS and localhost. */
export function createBrowserLocks(): Locks {
  if (!window.isSecureContext) return createProcessLocks();
  return {
    runExclusively: async (name, task) =>
      await navigator.locks.request(name, task),
  };
}
