import { randomUUID } from 'node:crypto';
import { signInEndpoint } from '@tender-finder/domain/accounts';
import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
} from '@tender-finder/domain/settings';
import { syncUserEndpoint } from '@tender-finder/domain/sync';
import { hashNewPassword } from '../../../server/features/accounts';
import { createUser, type TestUser } from '../../support/server/accounts';
import { buildMutation } from '../../support/server/sync';
import type { TestServer } from '../../support/server/test-server';

export const PASSWORD = 'uma frase longa de teste';
const passwordHash = await hashNewPassword(PASSWORD);

/** A user with a unique name, who can sign in with `PASSWORD`. */
export async function createUserWithPassword(server: TestServer) {
  const user = await createUser(server, { name: `Conta ${randomUUID()}` });
  await server.db
    .updateTable('userAccount')
    .set({ passwordHash })
    .where('id', '=', user.id)
    .execute();
  return user;
}

export function signIn(
  server: TestServer,
  { email }: { email: string },
  password = PASSWORD,
) {
  return server.call(signInEndpoint, { body: { email, password } });
}

export function saveSettings(
  server: TestServer,
  user: TestUser,
  settings: Partial<UserSettings>,
) {
  const mutation = buildMutation({
    entity: 'userSettings',
    op: 'create',
    rowId: user.id,
    fields: { ...DEFAULT_USER_SETTINGS, ...settings },
  });
  return server.call(syncUserEndpoint, {
    user,
    body: { cursor: null, mutations: [mutation] },
  });
}
