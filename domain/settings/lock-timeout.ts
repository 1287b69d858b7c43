import { MINUTE_MS, SECOND_MS } from '../time';

export const LOCK_TIMEOUT_MINUTES = 5;
// Network time corrections move the wall clock by less than this.
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

export interface ClockReading {
  /** Runs while the device sleeps, but whoever holds the device can set it. */
  wallMs: number;
  /** Cannot be set, but stops while the device sleeps. */
  monotonicMs: number;
}

/** True when either clock reached the timeout, or the wall clock was set back. */
export function hasLockTimedOut(
  start: ClockReading,
  end: ClockReading,
): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >=
      LOCK_TIMEOUT_MINUTES * MINUTE_MS ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS
  );
}
