import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  type AcceptanceServer,
  createAccount,
  expect,
  PASSWORD,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';

async function signUp(page: Page) {
  const email = `${randomUUID()}@exemplo.test`;
  await page.goto('/');
  await page.getByRole('button', { name: 'Criar conta grátis' }).click();
  await page.getByLabel('Nome').fill('Conta Nova');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Senha').fill(PASSWORD);
  await page.getByRole('button', { name: 'Criar conta', exact: true }).click();
  await expect(page.getByText('Passo 1 de 4')).toBeVisible();
  return email;
}

async function fillCompanyIdentity(page: Page, cnpj: string) {
  await page.getByLabel('Razão social').fill('Limpa Bem Ltda');
  await page.getByLabel('CNPJ').fill(cnpj);
  await page.getByRole('button', { name: /^Porte/ }).click();
  await page.getByRole('radio', { name: 'Microempresa (ME)' }).click();
  await page.getByRole('button', { name: /^Município/ }).click();
  await page.getByLabel('Nome do município').fill('uberlandia');
  await page.getByRole('button', { name: 'Uberlândia/MG' }).click();
  await page.getByRole('button', { name: 'Continuar' }).click();
}

async function readMailedCode(
  server: AcceptanceServer,
  email: string,
  subject: RegExp,
) {
  const findCode = async () => {
    const response = await fetch(
      `${server.standIns.mail.url}/messages?to=${email}`,
    );
    const messages = await response.json();
    return messages
      .find((message) => subject.test(message.subject))
      ?.text.match(/\d{6}/)[0];
  };
  await expect.poll(findCode).toBeTruthy();
  return findCode();
}

test('check 01: a new account goes to company setup, where an invalid CNPJ blocks saving', async ({
  page,
}) => {
  await signUp(page);

  await fillCompanyIdentity(page, '90.021.382/0001-00');

  await expect(page.getByText('CNPJ inválido')).toBeVisible();
  await expect(page.getByText('Passo 1 de 4')).toBeVisible();
});

test('the wizard saves what a user types', async ({ page, server }) => {
  const email = await signUp(page);

  await fillCompanyIdentity(page, ' 12.abc.345/01de-35 ');
  await page.getByLabel('Produtos e serviços').fill('detergente, cabo 2,5mm');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByRole('checkbox', { name: 'Minas Gerais' }).click();
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByLabel('Valor máximo').fill('R$ 50.000');
  await page.getByRole('button', { name: 'Salvar empresa' }).click();

  await expect(
    page.getByRole('button', { name: /Limpa Bem Ltda/ }),
  ).toBeVisible();
  const company = await server.db
    .selectFrom('company')
    .innerJoin('userAccount', 'userAccount.id', 'ownerUserId')
    .selectAll('company')
    .where('email', '=', email)
    .executeTakeFirst();
  expect(company).toMatchObject({
    cnpj: '12ABC34501DE35',
    uf: 'MG',
    ibgeCityCode: '3170206',
    keywords: ['detergente', 'cabo 2,5mm'],
    regionUfs: ['MG'],
    valueMax: '50000',
  });
});

test('a mailed code confirms the address', async ({ page, server }) => {
  const email = await signUp(page);
  await page.getByRole('button', { name: 'Voltar' }).click();
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: 'Confirmar' }).click();

  await page
    .getByLabel('Código', { exact: true })
    .fill(await readMailedCode(server, email, /confirmar/));
  await page.getByRole('button', { name: 'Confirmar' }).click();

  await expect(page.getByText('E-mail confirmado')).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({
  page,
  server,
}) => {
  const { user } = await createAccount(server);
  await page.goto('/redefinir-senha');
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('button', { name: 'Enviar código' }).click();

  await page
    .getByLabel('Código', { exact: true })
    .fill(await readMailedCode(server, user.email, /redefinir/));
  await page.getByLabel('Nova senha').fill('outra frase bem longa');
  await page.getByRole('button', { name: 'Salvar senha e entrar' }).click();

  await expect(page.getByRole('tab', { name: 'Mais' })).toBeVisible();
});

test('a reload keeps the session and the screen', async ({ page, server }) => {
  await signInWithNewAccount(page, server);

  await page.goto('/empresa');

  await expect(page.getByLabel('CNPJ')).toHaveValue('12.ABC.345/01DE-35');
});

test('signing out in one tab signs the other out', async ({
  page,
  context,
  server,
}) => {
  await signInWithNewAccount(page, server);
  const otherTab = await context.newPage();
  await otherTab.goto('/mais');

  await otherTab.getByRole('button', { name: /^Sair/ }).click();

  await expect(
    page.getByRole('button', { name: 'Já tenho conta' }),
  ).toBeVisible();
});
