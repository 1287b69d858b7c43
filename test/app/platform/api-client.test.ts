import { expect, jest, test } from '@jest/globals';
import { getUserEndpoint } from '@tender-finder/domain/accounts';
import { downloadFileEndpoint } from '@tender-finder/domain/vault';
import { createAuthenticatedApi } from '../../../app/features/accounts/authenticated-api';
import { createApiClient } from '../../../app/platform/api/api-client';
import { NetworkError } from '../../../app/platform/api/errors';
import { Connectivity } from '../../../app/platform/network/connectivity';
import { API_URL, mockEndpoint } from '../../support/app/api-server';
import { createTestClock } from '../../support/test-clock';

const USER = {
  id: 'user',
  name: 'Conta de Teste',
  email: 'teste@exemplo.test',
  isEmailConfirmed: true,
};
const api = createApiClient(API_URL, new Connectivity(createTestClock()));

/** Downloads from a response that behaves as expo/fetch's does on Android. */
function downloadChunks(chunks: number[][], error?: Error) {
  const pendingChunks = [...chunks];
  const body = new ReadableStream({
    pull(controller) {
      const chunk = pendingChunks.shift();
      if (chunk) controller.enqueue(new Uint8Array(chunk));
      else if (error) controller.error(error);
      else controller.close();
    },
  });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    ok: true,
    body,
    arrayBuffer: async () => new Uint8Array(chunks.flat()).buffer,
  } as Response);
  return api
    .call(downloadFileEndpoint, {
      params: { companyId: 'company', fileRef: 'file' },
    })
    .finally(() => fetchSpy.mockRestore());
}

test('a download joins its chunks in order', async () => {
  expect([...(await downloadChunks([[1, 2], [3]]))]).toEqual([1, 2, 3]);
});

test('a download that is cut off fails instead of returning part of the file', async () => {
  await expect(
    downloadChunks([[1, 2]], new Error('Connection reset')),
  ).rejects.toThrow(NetworkError);
});

test('a call whose signal is already aborted is rejected', async () => {
  mockEndpoint(getUserEndpoint, () => USER);
  const controller = new AbortController();
  controller.abort();
  await expect(
    api.call(getUserEndpoint, {}, { signal: controller.signal }),
  ).rejects.toThrow('aborted');
});

test('data that arrives after sign-out does not reach the caller', async () => {
  const session = {
    user: USER as typeof USER | null,
    getAccessToken: async () => 'token',
  };
  mockEndpoint(getUserEndpoint, () => {
    session.user = null;
    return USER;
  });
  const userApi = createAuthenticatedApi(api, session as never, USER.id);
  await expect(userApi.call(getUserEndpoint, {})).rejects.toThrow(
    'no longer signed in',
  );
});
