import {
  refreshSessionEndpoint,
  signOutEndpoint,
} from '@tender-finder/domain/accounts';
import { listCompaniesEndpoint } from '@tender-finder/domain/companies';
import { DAY_MS, MINUTE_MS } from '@tender-finder/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccessTokens } from '../../../server/features/accounts';
import { createUser, type TestUser } from '../../support/server/accounts';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

function refreshSession({ refreshToken }: { refreshToken?: string }) {
  return server.call(refreshSessionEndpoint, { body: { refreshToken } });
}

async function isAccepted({ accessToken }: { accessToken: string }) {
  return (
    (await server.call(listCompaniesEndpoint, { user: { accessToken } }))
      .status === 200
  );
}

describe('an access token', () => {
  test('expires after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE_MS);

    expect(await isAccepted(user)).toBe(false);
  });

  test('is refused when signed with another secret', async () => {
    const accessToken = await createAccessTokens(
      'x'.repeat(32),
      server.clock,
    ).sign({ userId: user.id, sessionId: user.sessionId });

    expect(await isAccepted({ accessToken })).toBe(false);
  });

  test('is refused when unsigned', async () => {
    const header = Buffer.from('{"alg":"none"}').toString('base64url');

    expect(
      await isAccepted({
        accessToken: `${header}.${user.accessToken.split('.')[1]}.`,
      }),
    ).toBe(false);
  });

  test('stops working at sign-out', async () => {
    await server.call(signOutEndpoint, {
      body: { refreshToken: user.refreshToken },
    });

    expect(await isAccepted(user)).toBe(false);
  });
});

describe('a refresh token', () => {
  test('buys a working access token', async () => {
    server.clock.advance(DAY_MS);

    expect(await isAccepted((await refreshSession(user)).body)).toBe(true);
  });

  test('can be exchanged again when the reply was lost', async () => {
    await refreshSession(user);

    const repeated = await refreshSession(user);

    expect((await refreshSession(repeated.body)).status).toBe(200);
  });

  test('revokes the session when reused after its successor', async () => {
    const second = await refreshSession(user);
    const third = await refreshSession(second.body);

    await refreshSession(user);

    expect(await isAccepted(third.body)).toBe(false);
  });

  test('revokes the session when it is a retired successor', async () => {
    const retired = await refreshSession(user);
    const live = await refreshSession(user);

    await refreshSession(retired.body);

    expect(await isAccepted(live.body)).toBe(false);
  });

  test('expires after 60 idle days', async () => {
    server.clock.advance(60 * DAY_MS);

    expect((await refreshSession(user)).status).toBe(401);
  });

  test('stays in an HttpOnly cookie for a browser', async () => {
    const response = await server.call(refreshSessionEndpoint, {
      body: {},
      headers: { cookie: `refresh_token=${user.refreshToken}` },
    });

    expect(response.body.refreshToken).toBeUndefined();
    expect(response.headers.get('set-cookie')).toMatch(
      /^refresh_token=.+HttpOnly; SameSite=Strict/,
    );
  });
});
