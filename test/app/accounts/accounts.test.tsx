import { describe, expect, jest, test } from '@jest/globals';
import {
  accountProblems,
  refreshSessionEndpoint,
  signInEndpoint,
  signOutEndpoint,
  signUpEndpoint,
} from '@tender-finder/domain/accounts';
import { commonProblems } from '@tender-finder/domain/api';
import { listCitiesEndpoint } from '@tender-finder/domain/places';
import { syncCompanyEndpoint } from '@tender-finder/domain/sync';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import {
  fillField,
  pressAlertButton,
  pressControl,
} from '../../support/app/interactions';
import { renderApp, TEST_SESSION } from '../../support/app/render-app';

async function submitSignIn() {
  await fillField('E-mail', 'teste@exemplo.test');
  await fillField('Senha', 'uma senha qualquer');
  await pressControl('Entrar');
}

async function renameCompanyOffline() {
  const app = await renderApp('empresa');
  await fillField('Razão social', 'Novo Nome Ltda');
  await app.setConnected(false);
  await pressControl('Salvar');
  return app;
}

describe('signing in', () => {
  test('says so when the API is unreachable', async () => {
    const app = await renderApp('entrar', { isSignedIn: false });
    await app.setConnected(false);

    await submitSignIn();

    expect(await screen.findByText('Não foi possível entrar')).toBeTruthy();
  });

  test('shows a refused password', async () => {
    mockEndpoint(signInEndpoint, () =>
      buildProblemResponse(accountProblems.invalidCredentials),
    );
    await renderApp('entrar', { isSignedIn: false });

    await submitSignIn();

    expect(await screen.findByText('E-mail ou senha incorretos.')).toBeTruthy();
  });

  test('opens the link that was followed while signed out', async () => {
    await renderApp('empresa', { isSignedIn: false });
    await pressControl('Já tenho conta');

    await submitSignIn();

    expect(await screen.findByLabelText('Razão social')).toBeTruthy();
  });

  test('takes a new account to company setup', async () => {
    mockEndpoint(signUpEndpoint, () => TEST_SESSION);
    await renderApp('criar-conta', { isSignedIn: false, companies: [] });

    await fillField('Nome', 'Conta Nova');
    await fillField('E-mail', 'nova@exemplo.test');
    await fillField('Senha', 'uma senha qualquer');
    await pressControl('Criar conta');

    expect(await screen.findByText('Passo 1 de 4')).toBeTruthy();
  });
});

describe('company setup', () => {
  test('stays on the first step while the CNPJ is invalid', async () => {
    await renderApp('', { companies: [] });

    await fillField('CNPJ', '12.ABC.345/01DE-00');
    await pressControl('Continuar');

    expect(await screen.findByText('CNPJ inválido')).toBeTruthy();
    expect(screen.getByText('Passo 1 de 4')).toBeTruthy();
  });

  test("returns to the previous step on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    mockEndpoint(listCitiesEndpoint, () => ({
      items: [{ ibgeCode: '3170206', name: 'Uberlândia', uf: 'MG' as const }],
    }));
    await renderApp('', { companies: [] });
    await fillField('Razão social', 'Limpa Bem Ltda');
    await fillField('CNPJ', '12.ABC.345/01DE-35');
    await pressControl(/^Porte/);
    await pressControl('Microempresa (ME)', 'radio');
    await pressControl(/^Município/);
    await fillField('Nome do município', 'uberlandia');
    await pressControl('Uberlândia/MG');
    await pressControl('Continuar');
    await screen.findByText('Passo 2 de 4');

    const [, handleBackPress] = addListener.mock.lastCall!;
    await act(async () => void handleBackPress({} as never));

    expect(screen.getByText('Passo 1 de 4')).toBeTruthy();
  });
});

describe('an offline edit', () => {
  test('survives a cold start without a connection', async () => {
    const app = await renameCompanyOffline();

    await app.restart('mais');

    expect(await screen.findByText('Novo Nome Ltda')).toBeTruthy();
    expect(screen.getByText('Offline · 1 alteração a enviar')).toBeTruthy();
  });

  test('sends only the changed field on reconnect', async () => {
    const app = await renameCompanyOffline();

    await app.setConnected(true);

    await waitFor(() =>
      expect(app.sync.mutations.map(({ fields }) => fields)).toEqual([
        { legalName: 'Novo Nome Ltda' },
      ]),
    );
  });

  test('stays visible when the server refuses it', async () => {
    const app = await renameCompanyOffline();
    app.sync.decideResult = () => ({ status: 'invalid' });

    await app.setConnected(true);
    await pressControl('Ver');

    expect(
      await screen.findByText('Razão social: Novo Nome Ltda'),
    ).toBeTruthy();
  });

  test('is counted when access to the company is lost', async () => {
    const app = await renameCompanyOffline();
    mockEndpoint(syncCompanyEndpoint, () =>
      buildProblemResponse(commonProblems.notAMember),
    );

    await app.setConnected(true);

    expect(
      await screen.findByText(
        /sem acesso a esta empresa. 1 alteração não foi enviada/,
      ),
    ).toBeTruthy();
  });

  test('is sent after a forced sign-out once the same user returns', async () => {
    const app = await renameCompanyOffline();
    await screen.unmountAsync();
    await app.setConnected(true);
    mockEndpoint(refreshSessionEndpoint, () =>
      buildProblemResponse(commonProblems.unauthenticated),
    );
    await app.launch();

    await pressControl('Já tenho conta');
    await submitSignIn();

    await waitFor(() => expect(app.sync.mutations).toHaveLength(1));
  });
});

test('losing access to a company erases the copies of shared files', async () => {
  const app = await renameCompanyOffline();
  const eraseCopies = jest.fn();
  app.dependencies.fileSharer.eraseCopies = eraseCopies;
  mockEndpoint(syncCompanyEndpoint, () =>
    buildProblemResponse(commonProblems.notAMember),
  );

  await app.setConnected(true);

  await waitFor(() => expect(eraseCopies).toHaveBeenCalled());
});

test('a session revoked from another device erases the data on this one', async () => {
  const app = await renderApp('empresa');
  await screen.findByLabelText('Razão social');
  mockEndpoint(refreshSessionEndpoint, () =>
    buildProblemResponse(commonProblems.unauthenticated),
  );

  await app.restart();

  await screen.findByText('Já tenho conta');
  expect(app.dependencies.storage.listKeys('users/')).toEqual([]);
});

describe('signing out offline', () => {
  async function signOutDiscardingEdit() {
    const app = await renameCompanyOffline();
    await pressControl('Mais', 'tab');
    await pressControl(/^Sair/);
    await pressAlertButton('Descartar e sair');
    await screen.findByText('Já tenho conta');
    return app;
  }

  test("erases the user's data from the device", async () => {
    const app = await signOutDiscardingEdit();

    expect(app.dependencies.storage.listKeys('users/')).toEqual([]);
  });

  test('revokes the session on reconnect', async () => {
    const revokeSession = jest.fn(() => undefined);
    mockEndpoint(signOutEndpoint, revokeSession);
    const app = await signOutDiscardingEdit();

    await app.setConnected(true);

    await waitFor(() => expect(revokeSession).toHaveBeenCalledTimes(1));
  });
});
