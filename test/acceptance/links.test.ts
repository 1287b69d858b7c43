import { buildCompanyLink } from '@tender-finder/domain/notifications';
import {
  createAccount,
  expect,
  PASSWORD,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { createCompany } from '../support/server/companies';

const BRANCH = { legalName: 'Zona Sul Filial Ltda', cnpj: '11444777000161' };

test('a link opens its screen in a company that the browser has not seen yet', async ({
  page,
  server,
}) => {
  const { user } = await signInWithNewAccount(page, server);
  const branch = await createCompany(server, user, BRANCH);

  await page.goto(buildCompanyLink('/agenda', branch.id));

  await expect(page.getByText(BRANCH.legalName)).toBeVisible();
  await expect(page).toHaveURL(/\/agenda$/);
});

test('a link keeps its screen and company through sign-in', async ({
  page,
  server,
}) => {
  const { user } = await createAccount(server);
  const branch = await createCompany(server, user, BRANCH);

  await page.goto(buildCompanyLink('/agenda', branch.id));
  await page.getByRole('button', { name: /Entrar|Já tenho/ }).click();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Senha', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Entrar' }).click();

  await expect(page).toHaveURL(/\/agenda$/);
  await expect(
    page.getByRole('button', { name: BRANCH.legalName }),
  ).toBeVisible();
});
