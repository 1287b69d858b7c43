import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import {
  DEFAULT_USER_SETTINGS,
  userSettingsEntity,
} from '@tender-finder/domain/settings';
import { MINUTE_MS } from '@tender-finder/domain/time';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SecurityLevel } from 'expo-local-authentication';
import ExpoLocalAuthentication from 'expo-local-authentication/build/ExpoLocalAuthentication';
import ExpoScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { AppState, Linking, Platform } from 'react-native';
import { phoneBiometrics } from '../../../app/platform/biometrics/phone-biometrics';
import { setAppState } from '../../support/app/app-state';
import { fillField, pressControl } from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_USER,
} from '../../support/app/render-app';
import { mockSearch } from '../../support/app/search';
import { USER_SCOPE } from '../../support/app/sync-stand-in';

// jest-expo's mocks of the native modules, below the real libraries.
const nativeAuthentication = jest.mocked(ExpoLocalAuthentication);
const nativeScreenCapture = jest.mocked(ExpoScreenCapture);

const LOCKED_TITLE = 'Aplicativo bloqueado';
const ABOUT_TEXT = 'Fontes dos dados';
const HIDDEN_TOO = { includeHiddenElements: true };

function setPromptSuccess(success: boolean) {
  nativeAuthentication.authenticateAsync.mockResolvedValue(
    success ? { success } : { success, error: 'user_cancel' },
  );
}

function getLockSwitch() {
  return screen.getByLabelText('Bloqueio por biometria');
}

function isLockSwitchOn() {
  // The native switch's state is `value` on iOS and `on` on Android.
  const { value, on } = getLockSwitch().props;
  return value ?? on;
}

async function openSettings({ biometricLock }: { biometricLock: boolean }) {
  const app = await createTestApp({
    dependencies: { biometrics: phoneBiometrics },
  });
  app.sync.putRow(USER_SCOPE, userSettingsEntity, {
    ...DEFAULT_USER_SETTINGS,
    id: TEST_USER.id,
    biometricLock,
  });
  await app.launch('configuracoes');
  await waitFor(() => expect(isLockSwitchOn()).toBe(biometricLock));
  return {
    ...app,
    async leaveForMinutes(minuteCount: number) {
      await setAppState('background');
      app.clock.advance(minuteCount * MINUTE_MS);
      await setAppState('active');
    },
  };
}

async function receiveLink(path: string) {
  await act(async () => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls)
      listener({ url: `editalavista://${path}` });
  });
}

async function unlockApp() {
  setPromptSuccess(true);
  await pressControl('Desbloquear');
}

beforeEach(() => {
  mockSearch();
  // As on a sleeping device, only the wall clock moves.
  jest.spyOn(performance, 'now').mockReturnValue(0);
  nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    SecurityLevel.BIOMETRIC_STRONG,
  );
  setPromptSuccess(false);
});

describe('with the lock on', () => {
  test('five minutes in the background hide the data until biometrics succeed', async () => {
    const app = await openSettings({ biometricLock: true });

    await app.leaveForMinutes(5);
    expect(nativeAuthentication.authenticateAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(TEST_USER.name)).toBeNull();

    await unlockApp();
    expect(screen.getByText(TEST_USER.name)).toBeVisible();
  });

  test('four minutes in the background ask nothing', async () => {
    const app = await openSettings({ biometricLock: true });

    await app.leaveForMinutes(4);

    expect(nativeAuthentication.authenticateAsync).not.toHaveBeenCalled();
    expect(screen.getByText(TEST_USER.name)).toBeVisible();
  });

  test('a launch in the background asks once the app is opened', async () => {
    const app = await openSettings({ biometricLock: true });
    AppState.currentState = 'background';
    await app.restart('configuracoes');
    AppState.currentState = 'active';
    expect(nativeAuthentication.authenticateAsync).not.toHaveBeenCalled();

    await setAppState('active');

    expect(nativeAuthentication.authenticateAsync).toHaveBeenCalledTimes(1);
  });

  test('a cold start mounts no screen before the unlock', async () => {
    const app = await openSettings({ biometricLock: true });

    await app.restart('configuracoes');
    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
    expect(screen.queryByText(TEST_USER.name, HIDDEN_TOO)).toBeNull();

    await unlockApp();
    expect(await screen.findByText(TEST_USER.name)).toBeVisible();
  });

  test.each(['a timeout', 'a cold start'])(
    'a link received after %s waits for the unlock',
    async (cause) => {
      const app = await openSettings({ biometricLock: true });
      await (cause === 'a timeout' ? app.leaveForMinutes(5) : app.restart());

      await receiveLink('sobre');
      expect(screen.queryByText(ABOUT_TEXT, HIDDEN_TOO)).toBeNull();

      await unlockApp();
      expect(await screen.findByText(ABOUT_TEXT)).toBeVisible();
    },
  );

  test('the app switcher shows a cover, even over a sheet', async () => {
    await openSettings({ biometricLock: true });
    await pressControl('Alterar senha');

    await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');

    expect(screen.getByText('Edital à Vista')).toBeVisible();
    expect(screen.queryByLabelText('Senha atual')).toBeNull();
  });

  test('only Android blocks screen capture', async () => {
    await openSettings({ biometricLock: true });

    expect(nativeScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  test('text typed in a sheet survives a lock', async () => {
    const app = await openSettings({ biometricLock: true });
    await pressControl(new RegExp(TEST_USER.name));
    await fillField('Nome', 'Nome pela metade');

    await app.leaveForMinutes(5);
    await unlockApp();

    expect(screen.getByLabelText('Nome')).toHaveDisplayValue(
      'Nome pela metade',
    );
  });

  test('a cancelled prompt does not reopen by itself', async () => {
    const app = await openSettings({ biometricLock: true });
    await app.leaveForMinutes(5);

    await setAppState('inactive');
    await setAppState('active');

    expect(nativeAuthentication.authenticateAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });

  test('a device without biometrics is asked for its passcode', async () => {
    nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(
      SecurityLevel.SECRET,
    );
    const app = await openSettings({ biometricLock: true });

    await app.leaveForMinutes(5);

    expect(nativeAuthentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: false }),
    );
  });

  test('signing out leaves the lock screen', async () => {
    const app = await openSettings({ biometricLock: true });
    await app.leaveForMinutes(5);

    await pressControl('Sair da conta');

    expect(await screen.findByText('Já tenho conta')).toBeVisible();
  });
});

describe('the lock switch', () => {
  test('says that it needs a phone where the platform has no biometrics', async () => {
    await renderApp('configuracoes');

    expect(
      await screen.findByText('Disponível só no aplicativo para celular'),
    ).toBeVisible();
  });

  test.each([
    { biometricLock: false, success: true, expected: true },
    { biometricLock: false, success: false, expected: false },
    { biometricLock: true, success: false, expected: true },
  ])(
    'goes from $biometricLock to $expected when the prompt answers $success',
    async ({ biometricLock, success, expected }) => {
      await openSettings({ biometricLock });
      setPromptSuccess(success);

      await fireEventAsync(getLockSwitch(), 'valueChange', !biometricLock);

      expect(isLockSwitchOn()).toBe(expected);
    },
  );

  test('asks for a passcode to be set on an unprotected device', async () => {
    nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(
      SecurityLevel.NONE,
    );
    await openSettings({ biometricLock: false });

    await fireEventAsync(getLockSwitch(), 'valueChange', true);

    expect(
      await screen.findByText(/cadastre antes uma senha/),
    ).toBeOnTheScreen();
  });
});
