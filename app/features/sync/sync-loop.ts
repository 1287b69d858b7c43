import { MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import { makeObservable, observableRef, runInAction } from 'mobx';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const MIN_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

type Timer = ReturnType<typeof setTimeout> | undefined;

function getBackoffMs(failureCount: number): number {
  const delayMs = MIN_BACKOFF_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_BACKOFF_MS / 2) * (1 + Math.random());
}

/** Repeats a task: at an interval while it succeeds, with backoff while it fails. */
export class SyncLoop {
  /** The failure of the last run, or null. */
  error: unknown = null;
  private failureCount = 0;
  private repeatTimer: Timer;
  private requestTimer: Timer;
  private readonly controller = new AbortController();

  constructor(private readonly task: (signal: AbortSignal) => Promise<void>) {
    makeObservable(this, { error: observableRef });
  }

  /** Never rejects: a failure is kept in `error` and retried. */
  async runNow(): Promise<void> {
    this.clearTimers();
    const error = await this.task(this.controller.signal).then(
      () => null,
      (reason: unknown) => reason,
    );
    runInAction(() => {
      this.error = error;
    });
    this.failureCount = error ? this.failureCount + 1 : 0;
    clearTimeout(this.repeatTimer);
    this.repeatTimer = this.startTimer(
      error ? getBackoffMs(this.failureCount) : POLL_INTERVAL_MS,
    );
  }

  /** Requests a run, replacing an earlier request. A run in progress does not cancel it. */
  schedule(delayMs: number): void {
    clearTimeout(this.requestTimer);
    this.requestTimer = this.startTimer(delayMs);
  }

  stop(): void {
    this.controller.abort();
    this.clearTimers();
  }

  private startTimer(delayMs: number): Timer {
    if (this.controller.signal.aborted) return undefined;
    return setTimeout(() => void this.runNow(), delayMs);
  }

  private clearTimers(): void {
    clearTimeout(this.repeatTimer);
    clearTimeout(this.requestTimer);
  }
}
