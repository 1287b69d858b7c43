import {
  changePasswordEndpoint,
  getUserEndpoint,
  revokeOtherSessionsEndpoint,
} from '@tender-finder/domain/accounts';
import { renameUserEndpoint } from '@tender-finder/domain/settings';
import { describe, expect, test } from 'vitest';
import {
  createUser,
  signInUser,
  type TestUser,
} from '../../support/server/accounts';
import { addMember, createCompany } from '../../support/server/companies';
import { sendMutations } from '../../support/server/sync';
import { startSharedTestServer } from '../../support/server/test-server';
import {
  createUserWithPassword,
  PASSWORD,
  signIn,
} from '../privacy/privacy-fixture';

const NEW_PASSWORD = 'outra frase longa de teste';
const server = await startSharedTestServer();

function changePassword(
  user: TestUser,
  currentPassword = PASSWORD,
  newPassword = NEW_PASSWORD,
) {
  return server.call(changePasswordEndpoint, {
    user,
    body: { currentPassword, newPassword },
  });
}

async function isSignedIn(user: TestUser) {
  return (await server.call(getUserEndpoint, { user })).status === 200;
}

describe('changing the password', () => {
  test('replaces the old one', async () => {
    const user = await createUserWithPassword(server);

    await changePassword(user);

    expect((await signIn(server, user, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(server, user, PASSWORD)).status).toBe(401);
  });

  test('signs out the other devices only', async () => {
    const user = await createUserWithPassword(server);
    const otherDevice = await signInUser(server, user);

    await changePassword(user);

    expect(await isSignedIn(user)).toBe(true);
    expect(await isSignedIn(otherDevice)).toBe(false);
  });

  test('refuses a common password', async () => {
    const { body } = await changePassword(
      await createUserWithPassword(server),
      PASSWORD,
      'senha123',
    );

    expect(body.code).toBe('common_password');
  });

  test('stops checking after ten wrong guesses', async () => {
    const user = await createUserWithPassword(server);
    for (let attempt = 0; attempt < 10; attempt++)
      expect((await changePassword(user, 'palpite')).body.code).toBe(
        'wrong_password',
      );

    expect((await changePassword(user)).body.code).toBe('rate_limited');
  });
});

test('signing out of other devices spares this one and other users', async () => {
  const user = await createUser(server);
  const sessions = [
    user,
    await signInUser(server, user),
    await createUser(server),
  ];

  await server.call(revokeOtherSessionsEndpoint, { user });

  expect(await Promise.all(sessions.map(isSignedIn))).toEqual([
    true,
    false,
    true,
  ]);
});

test("a new name reaches a colleague's device", async () => {
  const user = await createUser(server);
  const colleague = {
    user: await createUser(server),
    company: await createCompany(server, user),
  };
  await addMember(server, colleague.company.id, colleague.user);
  const { cursor } = (await sendMutations(server, colleague, [])).body;

  await server.call(renameUserEndpoint, { user, body: { name: 'Nome Novo' } });

  const { changes } = (await sendMutations(server, colleague, [], cursor)).body;
  expect(changes).toMatchObject([
    { rowId: user.id, fields: { name: 'Nome Novo', role: 'admin' } },
  ]);
});
