import { signOutEndpoint } from '@tender-finder/domain/accounts';
import { registerDeviceEndpoint } from '@tender-finder/domain/notifications';
import { leaveCompanyEndpoint } from '@tender-finder/domain/teams';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  type CompanyNotice,
  notifyCompanies,
} from '../../../server/features/notifications';
import { createUser, signInUser } from '../../support/server/accounts';
import { addMember, createCompany } from '../../support/server/companies';
import { registerDevice } from '../../support/server/push';
import { startTestServer } from '../../support/server/test-server';
import { startPushFixture } from './push-fixture';

const { server, providers, createRecipient, changeSettings } =
  await startPushFixture();

const UNAVAILABLE = { status: 503, reason: 'UNAVAILABLE' };

function buildNotice(
  company: { id: string },
  overrides: Partial<CompanyNotice> = {},
): CompanyNotice {
  return {
    companyId: company.id,
    key: 'batch-1',
    kind: 'alerts',
    title: '5 novas licitações',
    body: 'Limpeza – SP',
    path: '/agenda',
    ...overrides,
  };
}

async function sendNotice(
  company: { id: string },
  overrides: Partial<CompanyNotice> = {},
) {
  await notifyCompanies(server, [buildNotice(company, overrides)]);
  await server.runJobs();
}

async function runJobsAfter(durationMs: number) {
  server.clock.advance(durationMs);
  await server.skipJobDelays();
  await server.runJobs();
}

async function isRegistered(token: string) {
  const devices = await server.db
    .selectFrom('pushDevice')
    .select('token')
    .where('token', '=', token)
    .execute();
  return devices.length > 0;
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('a notice arrives with its text, its kind and a link to its company', async () => {
    const { company, token } = await createRecipient(platform);
    await sendNotice(company);
    expect(providers.listPushes(token)).toMatchObject([
      {
        kind: 'alerts',
        title: '5 novas licitações',
        body: 'Limpeza – SP',
        link: `/agenda?empresa=${company.id}`,
      },
    ]);
  });

  test.each(['€', '"', '\u0000', '🪑', '\ud83e'])(
    'the longest notice made of %j fits the payload limit',
    async (character) => {
      const { company, token } = await createRecipient(platform);
      const text = character.repeat(5000);
      await sendNotice(company, {
        title: text,
        body: text,
        path: '€'.repeat(450),
      });
      expect(providers.listPushes(token)).toHaveLength(1);
    },
  );

  test('a push is given up after three retries', async () => {
    const { company, token } = await createRecipient(platform);
    providers.injectFaults(
      token,
      ...Array.from({ length: 9 }, () => UNAVAILABLE),
    );
    await sendNotice(company);
    for (let runIndex = 0; runIndex < 5; runIndex++)
      await runJobsAfter(15 * MINUTE_MS);
    expect(providers.countRequests(token)).toBe(4);
  });
});

describe('recipients', () => {
  test('every device of every member is notified, and no outsider', async () => {
    const { company, user, token } = await createRecipient();
    const tablet = await registerDevice(server, user, 'android');
    const teammate = await createRecipient();
    await addMember(server, company.id, teammate.user);
    const outsider = await createRecipient();
    await sendNotice(company);
    const pushCounts = [
      token,
      tablet.token,
      teammate.token,
      outsider.token,
    ].map((each) => providers.listPushes(each).length);
    expect(pushCounts).toEqual([1, 1, 1, 0]);
  });

  test('a kind switched off after queuing is not sent', async () => {
    const { company, user, token } = await createRecipient();
    await notifyCompanies(server, [
      buildNotice(company),
      buildNotice(company, { key: 'change-1', kind: 'deadlines' }),
    ]);
    await changeSettings(user, {
      notifPrefs: { alerts: false, deadlines: true, documents: true },
    });
    await server.runJobs();
    expect(providers.listPushes(token)).toMatchObject([{ kind: 'deadlines' }]);
  });

  test('a member who left after queuing gets nothing', async () => {
    const { company } = await createRecipient();
    const { user, token } = await createRecipient();
    await addMember(server, company.id, user);
    await notifyCompanies(server, [buildNotice(company)]);
    await server.call(leaveCompanyEndpoint, {
      user,
      params: { companyId: company.id },
    });
    await server.runJobs();
    expect(providers.listPushes(token)).toEqual([]);
  });
});

describe('exactly one notice on the device', () => {
  test('a repeated key is sent once', async () => {
    const { company, token } = await createRecipient();
    await sendNotice(company);
    await sendNotice(company);
    expect(providers.listPushes(token)).toHaveLength(1);
  });

  test("the same key in a user's two companies makes two notices", async () => {
    const { company, user, token } = await createRecipient();
    await sendNotice(company);
    const other = await createRecipient();
    await addMember(server, other.company.id, user);
    await sendNotice(other.company);
    expect(new Set(providers.listPushes(token).map(({ id }) => id)).size).toBe(
      2,
    );
  });

  test('a transaction that rolls back sends nothing', async () => {
    const { company, token } = await createRecipient();
    const transaction = await server.db.startTransaction().execute();
    await notifyCompanies({ db: transaction, clock: server.clock }, [
      buildNotice(company),
    ]);
    await transaction.rollback().execute();
    await server.runJobs();
    expect(providers.listPushes(token)).toEqual([]);
  });

  test('two workers send each push of several batches once', async () => {
    const { company, token } = await createRecipient('android');
    const notices = Array.from({ length: 1100 }, (_, index) =>
      buildNotice(company, { key: String(index) }),
    );
    await notifyCompanies(server, notices.slice(0, 600));
    await notifyCompanies(server, notices.slice(600));
    await Promise.all([server.runJobs(), server.runJobs()]);
    expect(providers.listPushes(token)).toHaveLength(1100);
  });

  test('a push whose outcome was not stored is sent again under the same id', async () => {
    const { company, token } = await createRecipient();
    await sql`ALTER TABLE push ADD CONSTRAINT crash CHECK (attempt_count = 0) NOT VALID`.execute(
      server.db,
    );
    await sendNotice(company);
    await sql`ALTER TABLE push DROP CONSTRAINT crash`.execute(server.db);
    await runJobsAfter(0);
    const ids = providers.listPushes(token).map(({ id }) => id);
    expect(ids).toEqual([ids[0], ids[0]]);
  });
});

describe('retries', () => {
  test.each([
    ['ios', { status: 500, reason: 'InternalServerError' }, 899, 900],
    ['ios', { status: 429, reason: 'TooManyRequests' }, 59, 60],
    ['android', UNAVAILABLE, 9, 15],
    ['android', { status: 429, reason: 'QUOTA_EXCEEDED' }, 59, 60],
    [
      'android',
      { status: 429, reason: 'QUOTA_EXCEEDED', retryAfterSeconds: 300 },
      299,
      300,
    ],
  ] as const)(
    '%s %j is retried after %i s and within %i s',
    async (platform, fault, earlySeconds, dueSeconds) => {
      const { company, token } = await createRecipient(platform);
      providers.injectFaults(token, fault);
      await sendNotice(company);
      await runJobsAfter(earlySeconds * SECOND_MS);
      expect(providers.listPushes(token)).toHaveLength(0);
      await runJobsAfter((dueSeconds - earlySeconds) * SECOND_MS);
      expect(providers.listPushes(token)).toHaveLength(1);
    },
  );

  test.each([
    ['ios', { status: 400, reason: 'BadDeviceToken' }],
    ['android', { status: 400, reason: 'INVALID_ARGUMENT' }],
    ['android', { status: 403, reason: 'SENDER_ID_MISMATCH' }],
  ] as const)(
    '%s %j is not retried and keeps the device',
    async (platform, fault) => {
      const { company, token } = await createRecipient(platform);
      providers.injectFaults(token, fault);
      await sendNotice(company);
      await runJobsAfter(20 * MINUTE_MS);
      expect(providers.countRequests(token)).toBe(1);
      expect(await isRegistered(token)).toBe(true);
    },
  );

  test('a connection that the provider closed is reopened', async () => {
    const { company, token } = await createRecipient();
    await sendNotice(company);
    await providers.closeApnsConnections();
    await sendNotice(company, { key: 'batch-2' });
    expect(providers.listPushes(token)).toHaveLength(2);
  });

  test('a push that has waited for a day is dropped', async () => {
    const { company, token } = await createRecipient();
    await notifyCompanies(server, [buildNotice(company)]);
    await runJobsAfter(DAY_MS);
    expect(providers.countRequests(token)).toBe(0);
  });

  test('the APNs provider token is reused for 40 minutes', async () => {
    const { company } = await createRecipient();
    const initialCount = providers.countProviderTokens();
    const newTokenCounts = [];
    for (const minutes of [60, 39, 1]) {
      server.clock.advance(minutes * MINUTE_MS);
      await sendNotice(company, { key: String(minutes) });
      newTokenCounts.push(providers.countProviderTokens() - initialCount);
    }
    expect(newTokenCounts).toEqual([1, 1, 2]);
  });

  test.each([
    ['not_configured', {}, false],
    [
      'unreachable',
      { ...providers.settings, APNS_PRODUCTION_URL: providers.url },
      true,
    ],
  ])(
    'a provider that is %s counts as a failure',
    async (reason, settings, isRetried) => {
      const other = await startTestServer({ settings });
      onTestFinished(() => other.stop());
      const user = await createUser(other);
      await registerDevice(other, user, 'ios');
      await notifyCompanies(other, [
        buildNotice(await createCompany(other, user)),
      ]);
      await other.runJobs();
      expect(await other.dependencies.metrics.registry.metrics()).toContain(
        `push_failures_total{provider="apns",reason="${reason}"} 1`,
      );
      const { dueAt } = await other.db
        .selectFrom('push')
        .select('dueAt')
        .executeTakeFirstOrThrow();
      expect(dueAt !== null).toBe(isRetried);
    },
  );
});

describe('device tokens', () => {
  test('a sandbox token is sent to the sandbox', async () => {
    const { company, user, token } = await createRecipient();
    await server.call(registerDeviceEndpoint, {
      user,
      body: { provider: 'apns_sandbox', token },
    });
    await sendNotice(company);
    expect(providers.listPushes(token)).toMatchObject([
      { provider: 'apns_sandbox' },
    ]);
  });

  test('an APNs token that is not hexadecimal is refused', async () => {
    const { status } = await server.call(registerDeviceEndpoint, {
      user: await createUser(server),
      body: { provider: 'apns', token: `../${'a'.repeat(64)}` },
    });
    expect(status).toBe(400);
  });

  test('signing out drops the token', async () => {
    const { device, token } = await createRecipient();
    await server.call(signOutEndpoint, {
      body: { refreshToken: device.refreshToken },
    });
    expect(await isRegistered(token)).toBe(false);
  });

  test("the next user of a device gets none of the previous user's pushes", async () => {
    const previous = await createRecipient();
    const next = await createRecipient();
    await notifyCompanies(server, [buildNotice(previous.company)]);
    await server.call(registerDeviceEndpoint, {
      user: next.user,
      body: { provider: 'apns', token: previous.token },
    });
    await sendNotice(next.company, { title: 'Da nova conta' });
    expect(providers.listPushes(previous.token)).toMatchObject([
      { title: 'Da nova conta' },
    ]);
  });

  test.each([
    ['ios', { status: 410, reason: 'Unregistered' }],
    ['android', { status: 404, reason: 'UNREGISTERED' }],
  ] as const)('%s %j drops the token', async (platform, fault) => {
    const { company, token } = await createRecipient(platform);
    providers.injectFaults(token, {
      ...fault,
      unregisteredAt: server.clock.now(),
    });
    await sendNotice(company);
    expect(await isRegistered(token)).toBe(false);
  });

  test('a token registered after Apple found it dead is kept', async () => {
    const { company, user, token } = await createRecipient();
    providers.injectFaults(token, {
      status: 410,
      reason: 'Unregistered',
      unregisteredAt: server.clock.now(),
    });
    server.clock.advance(SECOND_MS);
    await server.call(registerDeviceEndpoint, {
      user: await signInUser(server, user),
      body: { provider: 'apns', token },
    });
    await sendNotice(company);
    expect(await isRegistered(token)).toBe(true);
  });
});

test('pushes are pruned after three days', async () => {
  await sendNotice((await createRecipient()).company);
  await sql`SELECT graphile_worker.add_job('prune_pushes')`.execute(server.db);
  await runJobsAfter(3 * DAY_MS + SECOND_MS);
  expect(await server.db.selectFrom('push').select('id').execute()).toEqual([]);
});
