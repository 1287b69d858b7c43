import { systemClock } from '@tender-finder/domain/time';
import { onTestFinished } from 'vitest';
import { startComprasgovStandIn } from '../../dev/stand-ins/comprasgov';
import { startMailStandIn } from '../../dev/stand-ins/mail';
import { startPncpStandIn } from '../../dev/stand-ins/pncp';
import { startPushStandIns } from '../../dev/stand-ins/push';
import { readConfig } from '../../server/config';
import { createDependencies } from '../../server/dependencies';
import { createServerFixture } from '../support/server/server-fixture';
import { buildTestSettings } from '../support/server/test-settings';
import { startClusterProcess } from './cluster-process';
import { startFaultProxy } from './fault-proxy';
import { createStorage } from './storage';

const DEFAULT_POSTGRES_PORT = 5432;

async function startStandIns(databaseUrl: string) {
  const mailRecipients: string[] = [];
  const sourceRequests: string[] = [];
  const mail = await startMailStandIn(({ to }) => mailRecipients.push(to));
  const standIns = {
    pncp: await startPncpStandIn({
      clock: systemClock,
      onRequest: (url) => sourceRequests.push(url),
    }),
    comprasgov: await startComprasgovStandIn(() => undefined),
    push: await startPushStandIns(systemClock),
    mailProxy: await startFaultProxy(mail.settings.SMTP_URL!),
    mail,
    databaseProxy: await startFaultProxy(databaseUrl, DEFAULT_POSTGRES_PORT),
  };
  onTestFinished(async () => {
    for (const standIn of Object.values(standIns)) await standIn.stop();
  });
  return { ...standIns, mailRecipients, sourceRequests };
}

/** Starts two APIs and two workers at once on an empty database, for one test. */
export async function startCluster() {
  const storage = await createStorage();
  const standIns = await startStandIns(storage.databaseUrl);
  const settings = buildTestSettings({
    ...standIns.pncp.settings,
    ...standIns.comprasgov.settings,
    ...standIns.push.settings,
    PNCP_TIMEOUT_MS: '15000',
    SMTP_URL: standIns.mailProxy.url,
    DATABASE_URL: standIns.databaseProxy.url,
    FILES_DIRECTORY: storage.filesDirectory,
  });
  // The test's own connections bypass the proxy.
  const dependencies = createDependencies(
    readConfig({ ...settings, DATABASE_URL: storage.databaseUrl }),
    systemClock,
  );
  onTestFinished(() => dependencies.close());

  const startProcessPair = (role: 'api' | 'worker') =>
    Promise.all(
      [0, 1].map((index) =>
        startClusterProcess(role, {
          ...settings,
          PGAPPNAME: `${role}-${index}`,
        }),
      ),
    );
  const [apis, workers] = await Promise.all([
    startProcessPair('api'),
    startProcessPair('worker'),
  ]);

  return {
    ...createServerFixture(apis[0]!.url, dependencies),
    ...storage,
    ...standIns,
    settings,
    apis,
    workers,
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
