import {
  alertProfileEntity,
  getAlertSummaryEndpoint,
  markAlertHitReadEndpoint,
  markAllAlertHitsReadEndpoint,
} from '@tender-finder/domain/alerts';
import { exportDataEndpoint } from '@tender-finder/domain/privacy';
import { DAY_MS } from '@tender-finder/domain/time';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { pruneAlertHits } from '../../../server/features/alerts/retention';
import {
  createUser,
  signInUser,
  type TestUser,
} from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { addMember, createCompany } from '../../support/server/companies';
import { registerDevice } from '../../support/server/push';
import { sendMutations } from '../../support/server/sync';
import { CHAIRS, startAlertFixture } from './alert-fixture';

const {
  server,
  providers,
  createAlertAccount,
  createProfile,
  runBatch,
  getInbox,
  listHitObjects,
} = await startAlertFixture();

const LONG_OPEN_CHAIRS = {
  ...CHAIRS,
  dataEncerramentoProposta: '2029-01-01T09:00:00',
};

async function listSummaries(user: TestUser) {
  return (await server.call(getAlertSummaryEndpoint, { user })).body.items;
}

test('a tender that hit two profiles is listed once, with both reasons', async () => {
  const account = await createAlertAccount();
  await createSubscription(server, account.user);
  await createProfile(account, { name: 'Mesas', keywords: ['mesa'] });

  await runBatch([{ objetoCompra: 'Aquisição de mesas e cadeiras' }]);

  expect((await getInbox(account)).items).toMatchObject([
    {
      reasons: [
        { profileName: 'Cadeira – SP', keywords: ['cadeira'] },
        { profileName: 'Mesas', keywords: ['mesa'] },
      ],
    },
  ]);
});

test('a hit stays, under its profile, after the keyword is removed', async () => {
  const account = await createAlertAccount();
  await runBatch([CHAIRS]);

  await sendMutations(server, account, [
    {
      entity: alertProfileEntity.name,
      op: 'update',
      rowId: account.alertProfileId,
      fields: { keywords: ['pneu'] },
    },
  ]);

  expect((await getInbox(account)).items).toMatchObject([
    { reasons: [{ profileName: 'Cadeira – SP', keywords: [] }] },
  ]);
});

test('pages list each hit once, newest first, while new hits arrive', async () => {
  const account = await createAlertAccount();
  const records = [
    ...(await runBatch([CHAIRS, CHAIRS])),
    ...(await runBatch([CHAIRS])),
  ];
  const firstPage = await getInbox(account, { limit: 2 });
  await runBatch([CHAIRS]);

  const secondPage = await getInbox(account, {
    limit: 2,
    cursor: firstPage.nextCursor!,
  });

  const controlNumbers = [...firstPage.items, ...secondPage.items].map(
    (hit) => hit.controlNumber,
  );
  expect(controlNumbers[0]).toBe(records[2].numeroControlePNCP);
  expect(controlNumbers.sort()).toEqual(
    records.map((record) => record.numeroControlePNCP).sort(),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test("one member's read mark leaves the hit unread for another", async () => {
  const { user, company, params } = await createAlertAccount();
  const teammate = await createUser(server);
  await addMember(server, company.id, teammate);
  const [record] = await runBatch([CHAIRS]);

  await server.call(markAlertHitReadEndpoint, {
    user,
    params,
    body: { controlNumber: record.numeroControlePNCP },
  });

  expect((await getInbox({ user, company })).items).toMatchObject([
    { read: true },
  ]);
  expect((await getInbox({ user: teammate, company })).items).toMatchObject([
    { read: false },
  ]);
});

test('marking all as read leaves out the hits that arrived after those shown', async () => {
  const account = await createAlertAccount();
  await runBatch([CHAIRS]);
  const [shownHit] = (await getInbox(account)).items;
  await runBatch([CHAIRS]);

  await server.call(markAllAlertHitsReadEndpoint, {
    ...account,
    body: { createdUntil: shownHit.createdAt },
  });

  expect((await getInbox(account)).items).toMatchObject([
    { read: false },
    { read: true },
  ]);
});

test("the summary has the unread count and three newest hits of each of the caller's companies", async () => {
  const { user, company, alertProfileId } = await createAlertAccount();
  await runBatch([CHAIRS, CHAIRS, CHAIRS, CHAIRS]);
  const otherCompany = await createCompany(server, user);

  expect(await listSummaries(user)).toMatchObject([
    {
      companyId: company.id,
      unreadCount: 4,
      unreadCountByProfile: { [alertProfileId]: 4 },
      newestHits: [{}, {}, {}],
    },
    { companyId: otherCompany.id, unreadCount: 0, newestHits: [] },
  ]);
});

test('a tender that is no longer open leaves the inbox and the unread count', async () => {
  const account = await createAlertAccount();
  const [record] = await runBatch([CHAIRS]);

  await runBatch([{ ...record, situacaoCompraId: 2 }]);

  expect(await listHitObjects(account)).toEqual([]);
  expect(await listSummaries(account.user)).toMatchObject([{ unreadCount: 0 }]);
});

test('a hit reaches the inbox when its push fails', async () => {
  const account = await createAlertAccount();
  const { token } = await registerDevice(server, account.user, 'android');
  providers.injectFaults(token, [{ status: 503, reason: 'UNAVAILABLE' }]);

  await runBatch([CHAIRS]);

  expect(providers.listPushes(token)).toEqual([]);
  expect(await listHitObjects(account)).toEqual([CHAIRS.objetoCompra]);
});

test('hits older than 30 days are pruned', async () => {
  const { user, company } = await createAlertAccount();
  await runBatch([LONG_OPEN_CHAIRS]);
  server.clock.advance(2 * DAY_MS);
  const [recentRecord] = await runBatch([LONG_OPEN_CHAIRS]);
  server.clock.advance(29 * DAY_MS);

  await pruneAlertHits(server.dependencies);

  const { items } = await getInbox({
    user: await signInUser(server, user),
    company,
  });
  expect(items).toMatchObject([
    { controlNumber: recentRecord.numeroControlePNCP },
  ]);
});

test('a tender whose hits were pruned does not hit again when it changes', async () => {
  const { user, company } = await createAlertAccount();
  const [record] = await runBatch([LONG_OPEN_CHAIRS]);
  server.clock.advance(61 * DAY_MS);
  await pruneAlertHits(server.dependencies);

  await runBatch([{ ...record, valorTotalEstimado: 1 }]);

  expect(
    await listHitObjects({ user: await signInUser(server, user), company }),
  ).toEqual([]);
});

test("the data export has the company's hits with the user's read marks", async () => {
  await createAlertAccount();
  const { user, company, params, alertProfileId } = await createAlertAccount();
  const [record] = await runBatch([CHAIRS]);
  const controlNumber = record.numeroControlePNCP;
  await server.call(markAlertHitReadEndpoint, {
    user,
    params,
    body: { controlNumber },
  });

  const { bytes } = await server.call(exportDataEndpoint, { user });

  const file =
    unzipSync(bytes)[`empresas/1 - ${company.legalName}/alertHit.json`];
  expect(JSON.parse(strFromU8(file))).toMatchObject([
    { alertProfileId, controlNumber, read: true },
  ]);
});
