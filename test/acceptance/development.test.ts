import getPort from 'get-port';
import { startExpo } from '../../dev/expo';
import { dropDatabase } from '../../dev/postgres';
import { SAMPLE_ACCOUNT } from '../../dev/sample-data/account';
import { startDevServer } from '../../dev/server';
import { test as base, expect, signIn } from '../support/browser/fixtures';

const BUNDLING_TIMEOUT_MS = 300_000;

const test = base.extend({
  /** As in `npm run dev`: Expo serves the app, from another origin than the API's. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  baseURL: async ({}, use) => {
    const databaseName = `tender_finder_expo_${process.pid}`;
    const appPort = await getPort();
    const { apiUrl, appUrl, stop } = await startDevServer({
      databaseName,
      source: { kind: 'sample', tendersPerDay: 1 },
      appPort,
    });
    const expo = startExpo({ port: appPort, apiUrl });
    await expect(() => fetch(appUrl)).toPass();
    await use(appUrl);
    await Promise.all([expo.stop(), stop()]);
    await dropDatabase(databaseName);
  },
});

test("a reload keeps the session on Expo's development server", async ({
  page,
}) => {
  test.setTimeout(BUNDLING_TIMEOUT_MS);
  await signIn(page, SAMPLE_ACCOUNT, SAMPLE_ACCOUNT.password);

  const authenticatedResponse = page.waitForResponse(
    (response) =>
      /companies.+invitations$/.test(response.url()) && response.ok(),
  );
  await page.goto('/equipe');
  await authenticatedResponse;

  await expect(page.getByText(SAMPLE_ACCOUNT.email)).toBeVisible();
});
