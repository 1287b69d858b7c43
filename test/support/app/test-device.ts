import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createStorageCache } from '../../../app/platform/cache/storage-cache';
import type { PickedFile } from '../../../app/platform/files/file-picker';
import { createProcessLocks } from '../../../app/platform/locks';
import type { AppDependencies } from '../../../app/platform/platform';
import type { Printer } from '../../../app/platform/printer/printer';
import type { Secrets } from '../../../app/platform/secrets';
import { createMemoryFiles } from '../memory-files';
import { createMemoryStorage } from '../memory-storage';
import { createTestClock } from '../test-clock';
import { API_URL, apiServer } from './api-server';
import {
  createRecordingFileSharer,
  createScriptedFilePicker,
  type RecordedFile,
} from './test-files';

function createMemorySecrets(): Secrets {
  const values = new Map<string, string>();
  return {
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
  };
}

/** A phone whose storage outlives the app, and whose clock and radio a test controls. */
export function createTestDevice(overrides: Partial<AppDependencies> = {}) {
  const clock = createTestClock();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const sharedFiles: RecordedFile[] = [];
  const viewedFiles: RecordedFile[] = [];
  const filesToPick: PickedFile[] = [];
  const printer = {
    print: jest.fn<Printer['print']>(),
    sharePdf: jest.fn<Printer['print']>(),
  };
  let isConnected = true;

  const dependencies: AppDependencies = {
    apiUrl: API_URL,
    deviceClock: clock,
    generateId: () => randomUUID(),
    storage: createMemoryStorage(),
    cache: createStorageCache(createMemoryStorage()),
    filePicker: createScriptedFilePicker(filesToPick),
    fileSharer: createRecordingFileSharer(sharedFiles, viewedFiles),
    localFiles: createMemoryFiles(),
    locks: createProcessLocks(),
    printer,
    secrets: createMemorySecrets(),
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => networkListeners.delete(listener);
      },
    },
    ...overrides,
  };

  return {
    clock,
    dependencies,
    printer,
    sharedFiles,
    viewedFiles,
    filesToPick,
    async setConnected(value: boolean) {
      isConnected = value;
      apiServer.use(
        http.all(`${API_URL}/*`, () =>
          isConnected ? undefined : HttpResponse.error(),
        ),
      );
      await act(async () =>
        networkListeners.forEach((listener) => listener(value)),
      );
    },
  };
}
