import { defineConfig } from '@playwright/test';
import {
  getChromiumLaunchOptions,
  PHONE_VIEWPORT,
} from './test/support/browser/chromium';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/support/browser/global-setup.ts',
  // Each worker runs its own API, job worker and database.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'pt-BR',
    // Deadlines must read in Brasília time whatever the device's zone.
    timezoneId: 'Asia/Tokyo',
    // Precaching costs time in every test, so only the offline tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
