import {
  getUserEndpoint,
  signInEndpoint,
} from '@tender-finder/domain/accounts';
import { renameUserEndpoint } from '@tender-finder/domain/settings';
import { getUserSettings } from '../../server/features/settings';
import {
  expect,
  PASSWORD,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { setVisibility } from '../support/browser/visibility';

test('notification choices reach the server', async ({ page, server }) => {
  const { user } = await signInWithNewAccount(page, server);
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: /Configurações/ }).click();

  await page.getByRole('switch', { name: 'Prazos' }).uncheck();
  await page.getByRole('switch', { name: 'Resumo diário' }).uncheck();
  await page.getByRole('checkbox', { name: '3 dias' }).click();

  await expect
    .poll(() => getUserSettings(server.db, user.id))
    .toMatchObject({
      notifPrefs: { alerts: true, deadlines: false, documents: true },
      emailDigest: false,
      reminderLeadDays: [7, 3, 1],
    });
});

test('a user changes their password', async ({ page, server }) => {
  const password = 'outra frase longa de teste';
  const { user } = await signInWithNewAccount(page, server);
  await page.goto('/configuracoes');

  await page.getByRole('button', { name: 'Alterar senha' }).click();
  await page.getByLabel('Senha atual').fill(PASSWORD);
  await page.getByLabel('Nova senha').fill(password);
  await page.getByRole('button', { name: 'Salvar senha' }).click();

  await expect(page.getByText('Senha alterada')).toBeVisible();
  const { status } = await server.call(signInEndpoint, {
    body: { email: user.email, password },
  });
  expect(status).toBe(200);
});

test('a user signs out of their other devices', async ({ page, server }) => {
  const { user } = await signInWithNewAccount(page, server);
  await page.goto('/configuracoes');

  await page.getByRole('button', { name: 'Sair dos outros aparelhos' }).click();
  await page
    .getByRole('button', { name: 'Sair dos outros', exact: true })
    .click();

  await expect(page.getByText('Você saiu dos outros aparelhos')).toBeVisible();
  expect((await server.call(getUserEndpoint, { user })).status).toBe(401);
});

test('a name changed on another device shows on return', async ({
  page,
  server,
}) => {
  const { user } = await signInWithNewAccount(page, server);
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: /Configurações/ }).click();

  await setVisibility(page, 'hidden');
  await server.call(renameUserEndpoint, { user, body: { name: 'Nome Novo' } });
  await setVisibility(page, 'visible');

  await expect(page.getByText('Nome Novo')).toBeVisible();
});
