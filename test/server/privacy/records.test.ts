import { refreshSessionEndpoint } from '@tender-finder/domain/accounts';
import { recordUsageEndpoint } from '@tender-finder/domain/privacy';
import { DAY_MS } from '@tender-finder/domain/time';
import { describe, expect, test } from 'vitest';
import { listAccessRecords } from '../../../server/features/privacy/access-records';
import { prunePrivacyRecordsJob } from '../../../server/features/privacy/jobs';
import { listUsageCounts } from '../../../server/features/privacy/usage';
import { enqueueJob } from '../../../server/platform/jobs';
import { createUser, type TestUser } from '../../support/server/accounts';
import { startSharedTestServer } from '../../support/server/test-server';
import {
  createUserWithPassword,
  saveSettings,
  signIn,
} from './privacy-fixture';

const server = await startSharedTestServer();

function sendEvents(user: TestUser, eventNames: string[]) {
  return server.call(recordUsageEndpoint, {
    user,
    body: { eventNames },
  } as never);
}

async function pruneAfterDays(dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  await enqueueJob(server.db, prunePrivacyRecordsJob, {});
  await server.runJobs();
}

describe('usage events', () => {
  test('add up by day and name', async () => {
    const user = await createUser(server);

    await sendEvents(user, ['Find', 'Find']);
    await sendEvents(user, ['Find']);

    expect(await listUsageCounts(server.db, user.id)).toMatchObject([
      { eventName: 'Find', eventCount: 3 },
    ]);
  });

  test('are refused outside the vocabulary', async () => {
    const { status } = await sendEvents(await createUser(server), [
      'busca: papel A4',
    ]);

    expect(status).toBe(400);
  });

  test('are dropped once the user has switched them off', async () => {
    const user = await createUser(server);
    await saveSettings(server, user, { shareUsageData: false });

    await sendEvents(user, ['Find']);

    expect(await listUsageCounts(server.db, user.id)).toEqual([]);
  });

  test.each([
    [89, 1],
    [90, 0],
  ])('after %i days leave %i rows', async (dayCount, expectedCount) => {
    const user = await createUser(server);
    await sendEvents(user, ['Find']);

    await pruneAfterDays(dayCount);

    expect(await listUsageCounts(server.db, user.id)).toHaveLength(
      expectedCount,
    );
  });
});

describe('access records', () => {
  test('hold the address and time of each sign-in and refresh', async () => {
    const user = await createUserWithPassword(server);
    const expectedRecord = {
      ipAddress: '127.0.0.1',
      accessedAt: server.clock.now().toISOString(),
    };

    await signIn(server, user);
    await server.call(refreshSessionEndpoint, {
      body: { refreshToken: user.refreshToken },
    });

    expect(await listAccessRecords(server.db, user.id)).toEqual([
      expectedRecord,
      expectedRecord,
    ]);
  });

  test.each([
    [180, 1],
    [186, 0],
  ])('after %i days leave %i rows', async (dayCount, expectedCount) => {
    const user = await createUserWithPassword(server);
    await signIn(server, user);

    await pruneAfterDays(dayCount);

    expect(await listAccessRecords(server.db, user.id)).toHaveLength(
      expectedCount,
    );
  });
});
