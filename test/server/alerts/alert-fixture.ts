import { randomUUID } from 'node:crypto';
import {
  alertProfileEntity,
  type AlertProfileFields,
  listAlertHitsEndpoint,
} from '@tender-finder/domain/alerts';
import type { EndpointInput } from '@tender-finder/domain/api';
import { SECOND_MS } from '@tender-finder/domain/time';
import { afterAll } from 'vitest';
import {
  completeDraft,
  type TenderDraft,
} from '../../../dev/stand-ins/pncp/tender-draft';
import { createAlertIngestListener } from '../../../server/features/alerts';
import { storeTenderRecords } from '../../../server/features/ingest';
import { createIngestContext } from '../../../server/ingest-context';
import { buildAlertProfileFields } from '../../support/builders/alerts';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { startIngestTestServer } from '../../support/server/ingest';
import { registerDevice, startPushStandIns } from '../../support/server/push';
import { sendMutations, type SyncCaller } from '../../support/server/sync';

export type Header = NonNullable<TenderDraft['header']>;

/** In São Paulo, as is every draft that names no other place. */
export const CHAIRS: Header = { objetoCompra: 'Aquisição de cadeiras' };

/** A server between the PNCP stand-in and the push stand-ins. Await it at the top level. */
export async function startAlertFixture() {
  const providers = await startPushStandIns({
    now: (): Date => server.clock.now(),
  });
  const server = await startIngestTestServer({ settings: providers.settings });
  afterAll(async () => {
    await server.stop();
    await providers.stop();
  });
  // Above the ids of real ingest runs.
  let lastBatchId = 1000;

  /** A company whose only member has an iPhone. */
  async function createAccount() {
    const user = await createUser(server);
    const company = await createCompany(server, user);
    const { token } = await registerDevice(server, user, 'ios');
    return {
      user,
      company,
      params: { companyId: company.id },
      listPushes: () => providers.listPushes(token),
    };
  }

  async function createProfile(
    caller: SyncCaller,
    overrides: Partial<AlertProfileFields> = {},
  ) {
    const rowId = randomUUID();
    const fields = buildAlertProfileFields(overrides);
    await sendMutations(server, caller, [
      { entity: alertProfileEntity.name, op: 'create', rowId, fields },
    ]);
    return rowId;
  }

  async function createAlertAccount(
    overrides: Partial<AlertProfileFields> = {},
  ) {
    const account = await createAccount();
    return {
      ...account,
      alertProfileId: await createProfile(account, overrides),
    };
  }

  /** Stores the headers and ends the batch as an ingest run does, without its HTTP calls. */
  async function queueBatch(headers: Header[]) {
    server.clock.advance(SECOND_MS);
    const records = headers.map(
      (header) => completeDraft({ header }, server.clock.now()).header,
    );
    await storeTenderRecords(createIngestContext(server.dependencies), records);
    // The stand-in does not serve these tenders, so their details must not be requested.
    await server.db
      .updateTable('ingestTender')
      .set({ queuePriority: null })
      .execute();
    const endedAt = server.clock.now().toISOString();
    const run = {
      id: ++lastBatchId,
      startedAt: endedAt,
      endedAt,
      isComplete: true,
    };
    await createAlertIngestListener(server.clock).onRunEnded?.(server.db, run);
    return { batchId: run.id, records };
  }

  async function runBatch(headers: Header[]) {
    const { records } = await queueBatch(headers);
    await server.runJobs();
    return records;
  }

  async function getInbox(
    { user, company }: SyncCaller,
    query: EndpointInput<typeof listAlertHitsEndpoint>['query'] = {},
  ) {
    const { body } = await server.call(listAlertHitsEndpoint, {
      user,
      params: { companyId: company.id },
      query,
    });
    return body;
  }

  async function listHitObjects(caller: SyncCaller) {
    return (await getInbox(caller, { limit: 100 })).items
      .map(({ tender }) => tender.object)
      .sort();
  }

  return {
    server,
    providers,
    createAccount,
    createProfile,
    createAlertAccount,
    queueBatch,
    runBatch,
    getInbox,
    listHitObjects,
  };
}
