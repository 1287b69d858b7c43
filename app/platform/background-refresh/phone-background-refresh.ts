import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundRefresh } from './background-refresh';

const TASK_NAME = 'refresh';
const MIN_INTERVAL_MINUTES = 30;

/** Call it while the entry module loads: a background launch mounts no screen. */
export function createPhoneBackgroundRefresh(): BackgroundRefresh {
  let currentTask: (() => Promise<void>) | undefined;
  defineTask(TASK_NAME, async () => {
    await currentTask?.();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });

  return {
    setTask(task) {
      const previousTask = currentTask;
      currentTask = task;
      return () => {
        currentTask = previousTask;
      };
    },
  };
}
