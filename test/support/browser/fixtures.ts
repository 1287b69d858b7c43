import { randomUUID } from 'node:crypto';
import { test as base, expect, type Page } from '@playwright/test';
import { signUpEndpoint } from '@tender-finder/domain/accounts';
import type { CompanyProfile } from '@tender-finder/domain/companies';
import { waitForFirstLoad } from '../../../dev/first-load';
import { dropDatabase } from '../../../dev/postgres';
import { type DevServer, startDevServer } from '../../../dev/server';
import { createSubscription } from '../server/billing';
import { createCompany } from '../server/companies';
import {
  createServerFixture,
  type ServerFixture,
} from '../server/server-fixture';
import { DEV_WEB_APP_DIRECTORY } from './global-setup';

export const PASSWORD = 'uma frase longa de teste';

export type AcceptanceServer = DevServer & ServerFixture;

export const test = base.extend<
  { failOnPageError: void },
  { server: AcceptanceServer }
>({
  /** The real API and job worker with the stand-ins, shared by a worker's tests. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, use) => {
      const databaseName = `tender_finder_acceptance_${process.pid}`;
      await dropDatabase(databaseName);
      const server = await startDevServer({
        databaseName,
        source: { kind: 'sample', tendersPerDay: 15 },
        webAppDirectory: DEV_WEB_APP_DIRECTORY,
      });
      await waitForFirstLoad(server);
      await use({
        ...server,
        ...createServerFixture(server.apiUrl, server.dependencies),
      });
      await server.stop();
      await dropDatabase(databaseName);
    },
    { scope: 'worker', timeout: 240_000 },
  ],
  baseURL: ({ server }, use) => use(server.appUrl),
  failOnPageError: [
    async ({ page }, use) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

interface AccountOptions {
  company?: Partial<CompanyProfile>;
  isSubscribed?: boolean;
}

/** A new account with a confirmed address and a company. */
export async function createAccount(
  server: ServerFixture,
  { company, isSubscribed = true }: AccountOptions = {},
) {
  const email = `${randomUUID()}@exemplo.test`;
  const { body } = await server.call(signUpEndpoint, {
    body: { name: 'Conta de Teste', email, password: PASSWORD },
  });
  const user = { ...body.user, accessToken: body.accessToken };
  await server.db
    .updateTable('userAccount')
    .set({ emailConfirmedAt: server.clock.now() })
    .where('id', '=', user.id)
    .execute();
  if (isSubscribed) await createSubscription(server, user);
  return { user, company: await createCompany(server, user, company) };
}

export async function signIn(
  page: Page,
  { email }: { email: string },
  password = PASSWORD,
) {
  await page.goto('/entrar');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Senha', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Entrar' }).click();
  await expect(page.getByRole('tab', { name: 'Mais' })).toBeVisible();
}

export async function signInWithNewAccount(
  page: Page,
  server: ServerFixture,
  options?: AccountOptions,
) {
  const account = await createAccount(server, options);
  await signIn(page, account.user);
  return account;
}
