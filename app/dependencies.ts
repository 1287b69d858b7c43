import './platform/api/abort-signal-polyfill';
import { systemClock } from '@tender-finder/domain/time';
import { configuredApiUrl } from './config';
import { createWidgets } from './native/widgets';
import { createPhoneBackgroundRefresh } from './platform/background-refresh/phone-background-refresh';
import { phoneBiometrics } from './platform/biometrics/phone-biometrics';
import { createStorageCache } from './platform/cache/storage-cache';
import { phoneFilePicker } from './platform/files/phone-file-picker';
import { phoneFileSharer } from './platform/files/phone-file-sharer';
import { createPhoneLocalFiles } from './platform/files/phone-local-files';
import { generateId } from './platform/generate-id';
import { phoneHaptics } from './platform/haptics/phone-haptics';
import { createProcessLocks } from './platform/locks';
import { deviceNetwork } from './platform/network/device-network';
import { createPhoneNotifier } from './platform/notifier/phone-notifier';
import type { AppDependencies } from './platform/platform';
import { createPhonePrinter } from './platform/printer/phone-printer';
import { storeBilling } from './platform/purchases/store-billing';
import { keystoreSecrets } from './platform/secrets';
import { openStorage } from './platform/storage/open-storage';

/** The real adapters of iOS and Android. */
export function createDependencies(): AppDependencies {
  if (!configuredApiUrl)
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  const storage = openStorage('app');
  return {
    apiUrl: configuredApiUrl,
    deviceClock: systemClock,
    generateId,
    storage,
    cache: createStorageCache(openStorage('cache')),
    filePicker: phoneFilePicker,
    fileSharer: phoneFileSharer,
    localFiles: createPhoneLocalFiles(),
    haptics: phoneHaptics,
    locks: createProcessLocks(),
    network: deviceNetwork,
    notifier: createPhoneNotifier(),
    printer: createPhonePrinter(phoneFileSharer),
    secrets: keystoreSecrets,
    billing: storeBilling,
    biometrics: phoneBiometrics,
    widgets: createWidgets({ storage, clock: systemClock }),
    backgroundRefresh: createPhoneBackgroundRefresh(),
  };
}
