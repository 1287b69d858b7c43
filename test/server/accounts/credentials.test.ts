import { randomUUID } from 'node:crypto';
import {
  confirmEmailEndpoint,
  requestEmailConfirmationEndpoint,
  requestPasswordResetEndpoint,
  resetPasswordEndpoint,
  signInEndpoint,
  signUpEndpoint,
} from '@tender-finder/domain/accounts';
import { listCompaniesEndpoint } from '@tender-finder/domain/companies';
import { MINUTE_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { startSharedTestServer } from '../../support/server/test-server';

const PASSWORD = 'uma frase de acesso válida';
const NEW_PASSWORD = 'outra frase de acesso';
const server = await startSharedTestServer();
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@exemplo.test`;
});

function signUp(password = PASSWORD) {
  return server.call(signUpEndpoint, {
    body: { name: 'Conta de Teste', email, password },
  });
}

function signIn(password = PASSWORD, typedEmail = email) {
  return server.call(signInEndpoint, { body: { email: typedEmail, password } });
}

async function readMailedCode() {
  await server.runJobs();
  return server.sentMail
    .findLast(({ to }) => to === email)!
    .text.match(/\d{6}/)![0];
}

function confirmEmail(user: { accessToken: string }, code: string) {
  return server.call(confirmEmailEndpoint, { user, body: { code } });
}

function requestReset() {
  return server.call(requestPasswordResetEndpoint, { body: { email } });
}

function resetPassword(code: string, password = NEW_PASSWORD) {
  return server.call(resetPasswordEndpoint, {
    body: { email, code, password },
  });
}

describe('signing up', () => {
  test('stores the password as an Argon2id hash', async () => {
    await signUp();

    const account = await server.db
      .selectFrom('userAccount')
      .select('passwordHash')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('refuses an address that has an account', async () => {
    await signUp();

    expect((await signUp()).body.code).toBe('email_taken');
  });

  test.each(['password', '12345678', 'Senha@123', 'aaaaaaaa'])(
    'refuses the common password %s',
    async (password) => {
      expect((await signUp(password)).body.code).toBe('common_password');
    },
  );
});

describe('signing in', () => {
  beforeEach(() => signUp());

  test('ignores the case of the address and spaces around it', async () => {
    const response = await signIn(PASSWORD, ` ${email.toUpperCase()} `);

    expect(response.body.user.email).toBe(email);
  });

  test('accepts a password typed with decomposed accents', async () => {
    expect((await signIn(PASSWORD.normalize('NFD'))).status).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const wrongPassword = await signIn('outra senha');
    const unknownAddress = await signIn(PASSWORD, 'ninguem@exemplo.test');

    expect(wrongPassword.body).toEqual(unknownAddress.body);
    expect(wrongPassword.status).toBe(401);
  });

  test('checks only ten of many parallel guesses', async () => {
    const responses = await Promise.all(
      Array.from({ length: 14 }, () => signIn('outra senha')),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
  });

  test('works again 15 minutes after being throttled', async () => {
    await Promise.all(Array.from({ length: 11 }, () => signIn('outra senha')));

    server.clock.advance(15 * MINUTE_MS);

    expect((await signIn()).status).toBe(200);
  });

  test('does not count successes towards the limit', async () => {
    for (let index = 0; index < 10; index++) await signIn();

    expect((await signIn()).status).toBe(200);
  });
});

describe('a confirmation code', () => {
  let user: { accessToken: string };
  let code: string;

  beforeEach(async () => {
    user = (await signUp()).body;
    code = await readMailedCode();
  });

  test('confirms the address, even when typed with a space', async () => {
    const response = await confirmEmail(
      user,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.body.isEmailConfirmed).toBe(true);
  });

  test('works once', async () => {
    await confirmEmail(user, code);

    expect((await confirmEmail(user, code)).body.code).toBe('invalid_code');
  });

  test('expires after ten minutes', async () => {
    server.clock.advance(10 * MINUTE_MS);

    expect((await confirmEmail(user, code)).body.code).toBe('invalid_code');
  });

  test('is spent by five wrong guesses', async () => {
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(
      Array.from({ length: 5 }, () => confirmEmail(user, wrongCode)),
    );

    expect((await confirmEmail(user, code)).body.code).toBe('invalid_code');
  });

  test('can be sent again', async () => {
    server.clock.advance(10 * MINUTE_MS);
    await server.call(requestEmailConfirmationEndpoint, { user });

    expect((await confirmEmail(user, await readMailedCode())).status).toBe(200);
  });

  test('does not reset the password', async () => {
    expect((await resetPassword(code)).body.code).toBe('invalid_code');
  });
});

describe('a password reset', () => {
  async function signUpAndRequestCode() {
    const user = (await signUp()).body;
    await requestReset();
    return { user, code: await readMailedCode() };
  }

  test('replaces the password', async () => {
    await resetPassword((await signUpAndRequestCode()).code);

    expect((await signIn(PASSWORD)).status).toBe(401);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('ends the existing sessions', async () => {
    const { user, code } = await signUpAndRequestCode();

    await resetPassword(code);

    expect((await server.call(listCompaniesEndpoint, { user })).status).toBe(
      401,
    );
  });

  test('keeps the code when the new password is refused', async () => {
    const { code } = await signUpAndRequestCode();
    await resetPassword(code, 'password');

    expect((await resetPassword(code)).status).toBe(200);
  });

  test('does not reveal that an address has no account', async () => {
    expect((await requestReset()).status).toBe(204);
  });

  test('can be requested five times an hour', async () => {
    for (let index = 0; index < 5; index++) await requestReset();

    expect((await requestReset()).status).toBe(429);
  });
});

test('a sign-in that races with a password change gets no session', async () => {
  await signUp();
  const change = await server.db.startTransaction().execute();
  await change
    .updateTable('userAccount')
    .set({ passwordHash: '' })
    .where('email', '=', email)
    .execute();

  const response = signIn();
  await vi.waitUntil(
    async () => {
      const { rows } = await sql`
      SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`.execute(
        change,
      );
      return rows.length > 0;
    },
    { timeout: 20_000 },
  );
  await change.commit().execute();

  expect((await response).body).toMatchObject({ code: 'invalid_credentials' });
});
