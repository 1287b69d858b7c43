import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    reporters: 'verbose',
    // Each cluster takes up to 64 of PostgreSQL's default 100 connections.
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 90_000, interval: 200 } },
  },
});
