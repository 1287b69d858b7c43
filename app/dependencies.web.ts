import './platform/register-service-worker';
import { systemClock } from '@tender-finder/domain/time';
import { configuredApiUrl } from './config';
import { createIndexedDbCache } from './platform/cache/indexed-db-cache';
import { browserFilePicker } from './platform/files/browser-file-picker';
import { browserFileSharer } from './platform/files/browser-file-sharer';
import { createBrowserLocalFiles } from './platform/files/browser-local-files';
import { generateId } from './platform/generate-id';
import { createBrowserLocks } from './platform/locks';
import { deviceNetwork } from './platform/network/device-network';
import type { AppDependencies } from './platform/platform';
import { browserPrinter } from './platform/printer/browser-printer';
import { createBrowserShortcuts } from './platform/shortcuts/browser-shortcuts';
import { openStorage } from './platform/storage/open-storage';

/** The real adapters of the browser. */
export function createDependencies(): AppDependencies {
  return {
    apiUrl: configuredApiUrl ?? window.location.origin,
    deviceClock: systemClock,
    generateId,
    storage: openStorage('app'),
    cache: createIndexedDbCache(),
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    localFiles: createBrowserLocalFiles(),
    locks: createBrowserLocks(),
    network: deviceNetwork,
    printer: browserPrinter,
    shortcuts: createBrowserShortcuts(),
  };
}
