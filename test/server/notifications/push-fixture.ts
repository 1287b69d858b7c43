import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
  userSettingsEntity,
} from '@tender-finder/domain/settings';
import { syncUserEndpoint } from '@tender-finder/domain/sync';
import { afterAll } from 'vitest';
import { createUser, type TestUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { registerDevice, startPushStandIns } from '../../support/server/push';
import { buildMutation } from '../../support/server/sync';
import { startTestServer } from '../../support/server/test-server';

/** A server whose real APNs and FCM adapters talk to the stand-ins. Await it at the top level. */
export async function startPushFixture() {
  const providers = await startPushStandIns({
    now: (): Date => server.clock.now(),
  });
  const server = await startTestServer({ settings: providers.settings });
  afterAll(async () => {
    await server.stop();
    await providers.stop();
  });

  /** A company whose only member has one phone. */
  async function createRecipient(platform: 'ios' | 'android' = 'ios') {
    const user = await createUser(server);
    const company = await createCompany(server, user);
    const device = await registerDevice(server, user, platform);
    return { user, company, device, token: device.token };
  }

  async function changeSettings(user: TestUser, fields: Partial<UserSettings>) {
    const mutation = buildMutation({
      entity: userSettingsEntity.name,
      op: 'create',
      rowId: user.id,
      fields: { ...DEFAULT_USER_SETTINGS, ...fields },
    });
    await server.call(syncUserEndpoint, {
      user,
      body: { cursor: null, mutations: [mutation] },
    });
  }

  return { server, providers, createRecipient, changeSettings };
}
