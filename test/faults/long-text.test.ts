import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEXT_FRAGMENTS, TEXT_PARSERS } from '../support/text-parsers';

// The most that is read from a PDF, and several times PNCP's longest field.
const TEXT_LENGTH = 20_000;
const MAX_CPU_MS = 250;
const INTERRUPT_TIMEOUT_MS = 10_000;

const fragmentArbitrary = fc.constantFrom(...TEXT_FRAGMENTS);

/** A pattern backtracks most on a long repetition that ends in a mismatch. */
const REPETITIONS = [
  ...TEXT_FRAGMENTS.map((unit) => ({ prefix: 'a', unit })),
  ...fc.sample(
    fc.record({
      prefix: fragmentArbitrary,
      unit: fc.string({ unit: fragmentArbitrary, minLength: 1, maxLength: 3 }),
    }),
    { seed: 2027, numRuns: 100 },
  ),
];

/** The VM's timeout is the only way to interrupt a regular expression. */
function measureCpuMs(compute: () => unknown) {
  const start = process.cpuUsage();
  runInNewContext('compute()', { compute }, { timeout: INTERRUPT_TIMEOUT_MS });
  return process.cpuUsage(start).user / 1000;
}

test.for(TEXT_PARSERS)('$name is fast on long repetitive text', ({ parse }) => {
  for (const { prefix, unit } of REPETITIONS) {
    const text = `${prefix}${unit.repeat(TEXT_LENGTH / unit.length)}!`;

    const cpuMs = measureCpuMs(() => parse(text));

    expect(cpuMs, JSON.stringify({ prefix, unit })).toBeLessThan(MAX_CPU_MS);
  }
});
