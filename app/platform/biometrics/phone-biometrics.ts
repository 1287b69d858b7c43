import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Biometrics } from './biometrics';

/** Sets FLAG_SECURE, which React Native copies to the window of each Modal. */
function setScreenCaptureBlocked(isBlocked: boolean): Promise<void> {
  return isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const phoneBiometrics: Biometrics = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE)
      return 'unprotected';
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel: 'Cancelar',
      fallbackLabel: 'Usar o código',
      disableDeviceFallback: false,
      requireConfirmation: false,
    });
    return success ? 'confirmed' : 'refused';
  },
  ...(Platform.OS === 'android' && { setScreenCaptureBlocked }),
};
