import {
  inviteMemberEndpoint,
  removeMemberEndpoint,
} from '@tender-finder/domain/teams';
import {
  createAccount,
  expect,
  signIn,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { createUser } from '../support/server/accounts';
import { addMember } from '../support/server/companies';

test('an admin invites an address', async ({ page, server }) => {
  await signInWithNewAccount(page, server);
  await page.goto('/equipe');

  await page.getByRole('button', { name: 'Convidar' }).click();
  await page.getByLabel('E-mail').fill('Vendas@Exemplo.test');
  await page.getByRole('button', { name: 'Enviar convite' }).click();

  await expect(page.getByText('vendas@exemplo.test')).toBeVisible();
});

test('an admin promotes a member', async ({ page, server }) => {
  const { company } = await signInWithNewAccount(page, server);
  await addMember(
    server,
    company.id,
    await createUser(server, { name: 'Equipe de Vendas' }),
  );
  await page.goto('/equipe');

  await page.getByRole('button', { name: /Equipe de Vendas/ }).click();
  await page.getByRole('radio', { name: /Administrador/ }).click();

  await expect(
    page.getByRole('radio', { name: /Administrador/ }),
  ).toBeChecked();
});

test('accepting an invitation switches to that company', async ({
  page,
  server,
}) => {
  const client = await createAccount(server, {
    company: { legalName: 'Cliente Exemplo Ltda' },
  });
  const { user } = await signInWithNewAccount(page, server);
  await server.call(inviteMemberEndpoint, {
    user: client.user,
    params: { companyId: client.company.id },
    body: { email: user.email, role: 'member' },
  });
  await page.goto('/convites');

  await page.getByRole('button', { name: 'Aceitar' }).click();

  await expect(
    page.getByRole('button', {
      name: 'Trocar de empresa: Cliente Exemplo Ltda',
    }),
  ).toBeVisible();
});

test("a removed member is told, and the company leaves the browser's storage", async ({
  page,
  server,
}) => {
  const client = await createAccount(server, {
    company: { legalName: 'Cliente Exemplo Ltda' },
  });
  const { user } = await createAccount(server);
  await addMember(server, client.company.id, user);
  await signIn(page, user);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(client.user.email);

  await server.call(removeMemberEndpoint, {
    user: client.user,
    params: { companyId: client.company.id, userId: user.id },
  });
  await page.reload();

  await expect(page.getByText(/sem acesso a esta empresa/)).toBeVisible();
  expect(await readStorage()).not.toContain('Cliente Exemplo Ltda');
});
