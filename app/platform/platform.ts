import type { Clock } from '@tender-finder/domain/time';
import { type ApiClient, createApiClient } from './api/api-client';
import type { BackgroundRefresh } from './background-refresh/background-refresh';
import type { Biometrics } from './biometrics/biometrics';
import type { Cache } from './cache/cache';
import type { FilePicker } from './files/file-picker';
import type { FileSharer } from './files/file-sharer';
import type { LocalFiles } from './files/local-files';
import type { Haptics } from './haptics/haptics';
import type { Locks } from './locks';
import { Connectivity } from './network/connectivity';
import type { Network } from './network/network';
import type { Notifier } from './notifier/notifier';
import type { Printer } from './printer/printer';
import type { Billing } from './purchases/billing';
import { createRequiredContext } from './required-context';
import type { Secrets } from './secrets';
import { ServerClock } from './server-clock';
import type { Shortcuts } from './shortcuts/shortcuts';
import type { Storage } from './storage/storage';
import type { Widgets } from './widgets';

/** What an entry point hands to the app. A capability that a platform lacks is omitted. */
export interface AppDependencies {
  apiUrl: string;
  deviceClock: Clock;
  generateId: () => string;
  storage: Storage;
  cache: Cache;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  localFiles: LocalFiles;
  haptics?: Haptics;
  locks: Locks;
  network: Network;
  notifier?: Notifier;
  printer: Printer;
  secrets?: Secrets;
  billing?: Billing;
  biometrics?: Biometrics;
  shortcuts?: Shortcuts;
  widgets?: Widgets;
  backgroundRefresh?: BackgroundRefresh;
}

export interface Platform extends AppDependencies {
  clock: ServerClock;
  connectivity: Connectivity;
  /** The API without a session. Screens use `useApi`. */
  publicApi: ApiClient;
  /** A random id that lasts as long as the installation. */
  deviceId: string;
}

function getDeviceId({ storage, generateId }: AppDependencies): string {
  const deviceId = storage.get<string>('deviceId') ?? generateId();
  storage.set('deviceId', deviceId);
  return deviceId;
}

export function createPlatform(dependencies: AppDependencies): Platform {
  const connectivity = new Connectivity(dependencies.deviceClock);
  dependencies.network.subscribe((isConnected) =>
    connectivity.setDeviceConnected(isConnected),
  );
  return {
    ...dependencies,
    clock: new ServerClock(dependencies.deviceClock, dependencies.storage),
    connectivity,
    publicApi: createApiClient(dependencies.apiUrl, connectivity),
    deviceId: getDeviceId(dependencies),
  };
}

export const [PlatformContext, usePlatform] =
  createRequiredContext<Platform>('PlatformContext');
