import { addDays, toBrasiliaDate } from '@tender-finder/domain/time';
import {
  createAccount,
  expect,
  signIn,
  test,
} from '../support/browser/fixtures';
import { createCompany } from '../support/server/companies';
import { createDocument } from '../support/server/vault';

test("a consultant opens another client's expiring document from the overview", async ({
  page,
  server,
}) => {
  const { user } = await createAccount(server);
  const client = await createCompany(server, user, {
    legalName: 'Cliente Exemplo Ltda',
  });
  const expiresAt = addDays(toBrasiliaDate(server.clock.now()), 5);
  await createDocument(server, client, {
    title: 'Alvará do cliente',
    expiresAt,
  });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: /Todas as empresas/ }).click();

  await page
    .getByRole('button', { name: /Cliente Exemplo Ltda.*Alvará do cliente/ })
    .click();

  await expect(page.getByRole('button', { name: 'Renovar' })).toBeVisible();
});
