/** Friday, 8 January 2027, 12:00 in Brasília. */
export const TEST_NOW = '2027-01-08T15:00:00.000Z';

/** A clock that moves only when told to. */
export function createTestClock(startInstant = TEST_NOW) {
  let currentMs = Date.parse(startInstant);
  return {
    now: () => new Date(currentMs),
    advance(durationMs: number) {
      currentMs += durationMs;
    },
    set(instant: string) {
      currentMs = Date.parse(instant);
    },
  };
}

export type TestClock = ReturnType<typeof createTestClock>;
