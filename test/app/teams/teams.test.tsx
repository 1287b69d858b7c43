import { expect, test } from '@jest/globals';
import { memberEntity, type Role } from '@tender-finder/domain/companies';
import { listMyInvitationsEndpoint } from '@tender-finder/domain/teams';
import { screen } from '@testing-library/react-native';
import { mockEndpoint } from '../../support/app/api-server';
import {
  fillField,
  pressAlertButton,
  pressControl,
} from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
  TEST_USER,
} from '../../support/app/render-app';

async function openTeamAs(role: Role) {
  const app = await createTestApp();
  const { id, name, email } = TEST_USER;
  app.sync.putRow(TEST_COMPANY.id, memberEntity, { id, name, email, role });
  await app.launch('equipe');
  await screen.findByText('Conta de Teste (você)');
}

test('a demoted admin is no longer offered invitations', async () => {
  await openTeamAs('member');

  expect(screen.queryByRole('button', { name: 'Convidar' })).toBeNull();
});

test('the last admin is told to promote someone before leaving', async () => {
  await openTeamAs('admin');

  expect(screen.getByText(/promova outra pessoa antes/)).toBeTruthy();
});

test('closing the invitation sheet asks before dropping the typed address', async () => {
  await openTeamAs('admin');
  await pressControl('Convidar');
  await fillField('E-mail', 'vendas@exemplo.test');

  await pressControl('Fechar');
  await pressAlertButton('Continuar editando');

  expect(screen.getByDisplayValue('vendas@exemplo.test')).toBeTruthy();
});

test("an invitation's link takes precedence over company setup", async () => {
  mockEndpoint(listMyInvitationsEndpoint, () => ({ items: [] }));

  await renderApp('convites', { companies: [] });

  expect(await screen.findByText('Nenhum convite')).toBeTruthy();
  expect(screen.queryByText('Passo 1 de 4')).toBeNull();
});
