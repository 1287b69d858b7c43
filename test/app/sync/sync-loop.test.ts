import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { SyncLoop } from '../../../app/features/sync/sync-loop';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

/** Starts a loop whose first `failureCount` runs fail, and records each run's second. */
function startLoop(failureCount: number) {
  const runSeconds: number[] = [];
  const loop = new SyncLoop(async () => {
    runSeconds.push(Date.now() / 1000);
    if (runSeconds.length <= failureCount) throw new Error('Unreachable');
  });
  void loop.runNow();
  return { loop, runSeconds };
}

test('failures back off from one second, and a success resumes polling', async () => {
  const { runSeconds } = startLoop(3);
  await jest.advanceTimersByTimeAsync(40_000);
  expect(runSeconds).toEqual([0, 1, 3, 7, 37]);
});

test('the backoff stops growing at five minutes and never ends', async () => {
  jest.mocked(Math.random).mockReturnValue(1);
  const { runSeconds } = startLoop(Infinity);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(runSeconds.slice(-2)).toEqual([3210, 3510]);
});

test('a run scheduled during another is kept', async () => {
  const { loop, runSeconds } = startLoop(0);
  loop.schedule(500);
  await jest.advanceTimersByTimeAsync(1000);
  expect(runSeconds).toEqual([0, 0.5]);
});

test('a stopped loop does not run again', async () => {
  const { loop, runSeconds } = startLoop(1);
  loop.stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(runSeconds).toEqual([0]);
});
