import {
  getEntitlementsEndpoint,
  verifyPurchaseEndpoint,
} from '@tender-finder/domain/billing';
import { describe, expect, test } from 'vitest';
import { readConfig } from '../../../server/config';
import { createUser } from '../../support/server/accounts';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();

describe('a server without store settings', () => {
  test('lists no store', async () => {
    const { body } = await server.call(getEntitlementsEndpoint, {
      user: await createUser(server),
    });

    expect(body.availableStores).toEqual([]);
  });

  test('says that buying is unavailable', async () => {
    const { body } = await server.call(verifyPurchaseEndpoint, {
      user: await createUser(server),
      body: { store: 'app_store', receipt: 'receipt' },
    });

    expect(body.code).toBe('store_unavailable');
  });
});

test.each([
  [{ APP_STORE_ENVIRONMENTS: 'Xcode' }, 'must be Production or Sandbox'],
  [
    { APP_STORE_ENVIRONMENTS: 'Sandbox, LocalTesting' },
    'must be Production or Sandbox',
  ],
  [{ APP_STORE_KEY_ID: 'KEY' }, 'APP_STORE_ISSUER_ID: is required'],
  [{ APP_STORE_PRIVATE_KEY: 'key.p8' }, 'must be a private key in PEM format'],
  [
    { APP_STORE_ROOT_CERTIFICATES: 'root.cer' },
    'must be a base64-encoded certificate',
  ],
  [
    { GOOGLE_PLAY_SERVICE_ACCOUNT: 'key.json' },
    'GOOGLE_PLAY_SERVICE_ACCOUNT: must be JSON',
  ],
])('settings %o are refused', (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message);
});
