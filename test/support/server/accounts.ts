import { randomUUID } from 'node:crypto';
import { createSession } from '../../../server/features/accounts';
import type { ServerFixture } from './server-fixture';

/** A confirmed, signed-in user. The access token lasts 15 minutes of test clock. */
export async function createUser(
  server: ServerFixture,
  overrides: { name?: string; email?: string } = {},
) {
  const now = server.clock.now();
  const user = await server.db
    .insertInto('userAccount')
    .values({
      name: 'Conta de Teste',
      email: `${randomUUID()}@exemplo.test`,
      passwordHash: '',
      emailConfirmedAt: now,
      createdAt: now,
      ...overrides,
    })
    .returning(['id', 'name', 'email'])
    .executeTakeFirstOrThrow();
  return signInUser(server, user);
}

/** Opens a new session, for use after the test clock has moved. */
export async function signInUser(
  server: ServerFixture,
  user: { id: string; name: string; email: string },
) {
  const { sessionId, refreshToken } = await createSession(
    server.dependencies,
    user.id,
  );
  const accessToken = server.dependencies.accessTokens.sign({
    userId: user.id,
    sessionId,
  });
  return { ...user, sessionId, accessToken, refreshToken };
}

export type TestUser = Awaited<ReturnType<typeof signInUser>>;
