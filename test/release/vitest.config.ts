import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    globalSetup: 'test/release/build-release.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
