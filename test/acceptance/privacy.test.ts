import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { recordUsageEndpoint } from '@tender-finder/domain/privacy';
import { unzipSync } from 'fflate';
import { listMembers } from '../../server/features/companies';
import { listUsageCounts } from '../../server/features/privacy/usage';
import {
  createAccount,
  expect,
  PASSWORD,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { setVisibility } from '../support/browser/visibility';
import { createUser } from '../support/server/accounts';
import { addMember } from '../support/server/companies';
import { createDocument } from '../support/server/vault';

async function confirmDeletion(page: Page, buttonName: string) {
  await page.getByLabel('Senha', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Excluir', exact: true }).click();
}

test('from the public page, a user hands over a company and deletes their account', async ({
  page,
  server,
}) => {
  const { user, company } = await createAccount(server);
  const colleague = await createUser(server, { name: 'Equipe de Vendas' });
  await addMember(server, company.id, colleague);
  await page.goto('/exclusao-de-conta');
  await page.getByRole('link', { name: /exclua sua conta/ }).click();
  await page.getByRole('button', { name: 'Já tenho conta' }).click();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Senha', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Entrar' }).click();

  await page.getByRole('button', { name: /O que fazer com ela/ }).click();
  await page
    .getByRole('radio', { name: /Passar para Equipe de Vendas/ })
    .click();
  await confirmDeletion(page, 'Excluir minha conta');

  await expect(
    page.getByRole('button', { name: 'Criar conta grátis' }),
  ).toBeVisible();
  expect(await listMembers(server.db, company.id)).toMatchObject([
    { id: colleague.id, role: 'admin' },
  ]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    user.id,
  );
});

test('a sole admin deletes a company from the team screen', async ({
  page,
  server,
}) => {
  await signInWithNewAccount(page, server);
  await page.goto('/equipe');

  await page.getByRole('button', { name: 'Excluir esta empresa' }).click();
  await confirmDeletion(page, 'Excluir empresa');

  await expect(page.getByText('Empresa excluída')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Nenhuma empresa/ }),
  ).toBeVisible();
});

test("the export downloads with the vault's files", async ({
  page,
  server,
}) => {
  const { company } = await signInWithNewAccount(page, server);
  await createDocument(server, company, { title: 'Certidão' });
  await page.goto('/configuracoes');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /Exportar meus dados/ }).click();

  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files)).toContainEqual(
    expect.stringContaining('Certidão.pdf'),
  );
});

test('screens and actions are counted by name', async ({ page, server }) => {
  const { user } = await signInWithNewAccount(page, server);
  await page.goto('/agenda/lembrete');
  await page.getByLabel('O que lembrar').fill('Ligar para o fornecedor');
  await page.getByLabel('Data', { exact: true }).fill('01/03/2030');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await page.getByRole('tab', { name: 'Cofre' }).click();
  await page.waitForURL('**/cofre');

  await setVisibility(page, 'hidden');

  await expect
    .poll(() => listUsageCounts(server.db, user.id))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          eventName: 'reminder.create',
          eventCount: 1,
        }),
        expect.objectContaining({ eventName: 'Vault', eventCount: 1 }),
      ]),
    );
});

test('with usage data switched off, the app sends none', async ({
  page,
  server,
}) => {
  const requestedPaths: string[] = [];
  page.on('request', (request) =>
    requestedPaths.push(new URL(request.url()).pathname),
  );
  await signInWithNewAccount(page, server);
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: /Configurações/ }).click();
  await page.getByRole('switch', { name: 'Enviar dados de uso' }).uncheck();

  await setVisibility(page, 'hidden');
  // The refresh on return follows any request made on leaving.
  await Promise.all([
    page.waitForResponse('**/v1/me'),
    setVisibility(page, 'visible'),
  ]);

  expect(requestedPaths).not.toContain(recordUsageEndpoint.path);
});

test.describe('with the service worker active', () => {
  test.use({ serviceWorkers: 'allow' });

  test("sign-up's links open the server's pages", async ({ page, context }) => {
    await page.goto('/criar-conta');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const newTab = context.waitForEvent('page');

    await page.getByRole('button', { name: 'Privacidade' }).click();

    const legalPage = await newTab;
    const heading = legalPage.getByRole('heading', { level: 1 });
    await expect(heading).toHaveText('Aviso de privacidade');
    for (const name of ['Termos de uso', 'Exclusão de conta']) {
      await legalPage.getByRole('link', { name }).click();
      await expect(heading).toHaveText(name);
    }
  });
});
