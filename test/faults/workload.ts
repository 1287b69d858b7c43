import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { signUpEndpoint } from '@tender-finder/domain/accounts';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import { syncCompanyEndpoint } from '@tender-finder/domain/sync';
import { uploadFileEndpoint } from '@tender-finder/domain/vault';
import { expect, onTestFinished } from 'vitest';
import { enqueueIngestRun } from '../../server/features/ingest';
import { buildReminderFields } from '../support/builders/agenda';
import { buildAlertProfileFields } from '../support/builders/alerts';
import {
  buildDocumentFields,
  buildFileContent,
} from '../support/builders/vault';
import { createUser } from '../support/server/accounts';
import { createSubscription } from '../support/server/billing';
import { createCompany } from '../support/server/companies';
import { registerDevice } from '../support/server/push';
import { buildMutation, sendMutations } from '../support/server/sync';
import type { Cluster } from './cluster';
import { createRetryingClient } from './retrying-client';

export const FILE_CONTENT = buildFileContent('pdf', 200_000);

/** A paid company whose alert profile matches every tender of the workload. */
export async function createAccount(
  cluster: Cluster,
  platform: 'ios' | 'android',
) {
  const user = await createUser(cluster);
  await createSubscription(cluster, user);
  const company = await createCompany(cluster, user);
  await sendMutations(cluster, { user, company }, [
    { entity: 'alertProfile', op: 'create', fields: buildAlertProfileFields() },
  ]);
  await registerDevice(cluster, user, platform);
  return { user, company };
}

/** Repeats each kind of operation until stopped, recording what was acknowledged. */
export async function startWorkload(cluster: Cluster) {
  const account = await createAccount(cluster, 'ios');
  const accounts = [account, await createAccount(cluster, 'android')];
  const { user } = account;
  const params = { companyId: account.company.id };
  const { call, attempts } = createRetryingClient(
    cluster.apis.map(({ url }) => url),
  );
  const acknowledged = {
    reminderIds: [] as string[],
    fileRefs: [] as string[],
    emails: [] as string[],
    tenderCount: 0,
  };

  async function createRow(entity: string, fields: Record<string, unknown>) {
    const mutation = buildMutation({ entity, op: 'create', fields });
    const { body } = await call(syncCompanyEndpoint, {
      user,
      params,
      body: { cursor: null, mutations: [mutation] },
    });
    expect(body).toMatchObject({ results: [{ status: 'applied' }] });
    return mutation.rowId;
  }

  async function createReminder() {
    acknowledged.reminderIds.push(
      await createRow('reminder', buildReminderFields()),
    );
  }

  async function uploadDocument() {
    const fields = buildDocumentFields();
    const { status } = await call(uploadFileEndpoint, {
      user,
      params: { ...params, fileRef: fields.fileRef },
      upload: FILE_CONTENT,
    });
    expect(status).toBe(204);
    await createRow('document', fields);
    acknowledged.fileRefs.push(fields.fileRef);
  }

  async function searchTenders() {
    const { status } = await call(searchTendersEndpoint, {
      user,
      query: { q: 'cadeira' },
    });
    expect(status).toBe(200);
  }

  async function signUp() {
    const email = `${randomUUID()}@exemplo.test`;
    const { status } = await call(signUpEndpoint, {
      body: { name: 'Conta de Teste', email, password: randomUUID() },
    });
    // 409 answers the retry of a sign-up whose reply was lost.
    expect(status).toBeOneOf([200, 409]);
    acknowledged.emails.push(email);
  }

  async function publishTender() {
    cluster.pncp.publishTender({
      header: { objetoCompra: 'Aquisição de cadeiras' },
    });
    acknowledged.tenderCount++;
    // Takes the place of the 30-minute schedule.
    await enqueueIngestRun(cluster.db);
  }

  let isRunning = true;
  onTestFinished(() => {
    isRunning = false;
  });

  async function repeatOperation(
    operation: () => Promise<void>,
    pauseMs: number,
  ) {
    while (isRunning) {
      await sleep(pauseMs);
      await operation();
    }
  }

  const outcomes = Promise.allSettled([
    repeatOperation(createReminder, 50),
    repeatOperation(createReminder, 50),
    repeatOperation(uploadDocument, 200),
    repeatOperation(searchTenders, 20),
    repeatOperation(signUp, 500),
    // PNCP's times are in whole seconds, and only tenders newer than the first start raise alerts.
    repeatOperation(publishTender, 1000),
  ]);

  return {
    accounts,
    acknowledged,
    attempts,
    async stop() {
      isRunning = false;
      for (const outcome of await outcomes)
        if (outcome.status === 'rejected') throw outcome.reason;
    },
  };
}

export type Workload = Awaited<ReturnType<typeof startWorkload>>;
