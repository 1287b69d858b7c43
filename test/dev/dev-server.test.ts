import { signInEndpoint } from '@tender-finder/domain/accounts';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { afterAll, expect, test } from 'vitest';
import { callEndpoint } from '../../dev/call-endpoint';
import { requireMatchingSource } from '../../dev/database';
import { dropDatabase } from '../../dev/postgres';
import { SAMPLE_ACCOUNT } from '../../dev/sample-data/account';
import { type DevServerOptions, startDevServer } from '../../dev/server';
import { TEST_NOW } from '../support/test-clock';

const options: DevServerOptions = {
  databaseName: `tender_finder_dev_test_${process.pid}`,
  source: { kind: 'sample', tendersPerDay: 1 },
  startInstant: new Date(TEST_NOW),
  appPort: 8081,
  settings: { LOG_LEVEL: 'silent' },
};
let server = await startDevServer(options);
afterAll(async () => {
  await server.stop();
  await dropDatabase(options.databaseName);
});

function postControl(path: string) {
  return fetch(server.controlUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{}',
  });
}

async function getTenderAsSampleUser(controlNumber: string) {
  const { body: user } = await callEndpoint(server.apiUrl, signInEndpoint, {
    body: SAMPLE_ACCOUNT,
  });
  return (
    await callEndpoint(server.apiUrl, getTenderEndpoint, {
      user,
      params: { controlNumber },
    })
  ).body;
}

test('ingests a tender published through the control server', async () => {
  const { controlNumber } = await (await postControl('/pncp/tenders')).json();

  await postControl('/ingest');

  expect((await getTenderAsSampleUser(controlNumber)).itemCount).toBe(1);
});

test("redirects a mailed link to a screen to Expo's origin", async () => {
  const response = await fetch(
    `${server.dependencies.config.publicUrl}/convites?empresa=1`,
    { headers: { accept: 'text/html' }, redirect: 'manual' },
  );

  expect(response.headers.get('location')).toBe(
    'http://localhost:8081/convites?empresa=1',
  );
});

test('lists mail sent by SMTP in the inbox', async () => {
  const message = {
    to: 'compras@exemplo.test',
    subject: 'Código',
    text: 'Use 123456\n',
  };

  await server.dependencies.mailer.send(message);

  const response = await fetch(
    `${server.standIns.mail.url}/messages?to=${message.to}`,
  );
  expect(await response.json()).toMatchObject([message]);
});

test('refuses live data in a database that holds the sample', async () => {
  await expect(
    requireMatchingSource(server.dependencies.db, { kind: 'live' }),
  ).rejects.toThrow('without --live');
});

test('stored attachments still open after a second start', async () => {
  await postControl('/ingest');
  const { controlNumber } = await server.dependencies.db
    .selectFrom('tender')
    .select('controlNumber')
    .where('itemCount', '>', 0)
    .where('proposalCloseAt', '>', TEST_NOW)
    .orderBy('publishedAt')
    .executeTakeFirstOrThrow();
  await server.stop();

  server = await startDevServer(options);

  const { attachments } = await getTenderAsSampleUser(controlNumber);
  expect((await fetch(attachments[0].url)).status).toBe(200);
});
