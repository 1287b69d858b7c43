import {
  MAX_MUTATIONS_PER_EXCHANGE,
  type Mutation,
  type Scope,
  syncCompanyEndpoint,
  type SyncRequest,
  type SyncResponse,
  syncUserEndpoint,
} from '@tender-finder/domain/sync';
import { runInAction } from 'mobx';
import type { ApiClient } from '../../platform/api/api-client';
import { applyResult, type SyncNotice } from './apply-result';
import type { Pull } from './confirmed-rows';
import type { Replica } from './replica';
import { listSendableEntries, type UploadDependencies } from './uploads';

// In characters. Even at three bytes each, a request stays under the API's 1 MB.
const MAX_BATCH_LENGTH = 250_000;

export interface ExchangeDependencies extends UploadDependencies {
  onNotice: (notice: SyncNotice) => void;
}

function sendRequest(
  api: ApiClient,
  scope: Scope,
  body: SyncRequest,
): Promise<SyncResponse> {
  return scope.kind === 'company'
    ? api.call(syncCompanyEndpoint, { params: { companyId: scope.id }, body })
    : api.call(syncUserEndpoint, { body });
}

function selectBatch(
  dependencies: ExchangeDependencies,
  replica: Replica,
): Mutation[] {
  const entries = listSendableEntries(dependencies, replica);
  const batch: Mutation[] = [];
  let batchLength = 0;
  for (const { mutation, epoch } of entries.slice(
    0,
    MAX_MUTATIONS_PER_EXCHANGE,
  )) {
    batchLength += JSON.stringify(mutation).length;
    if (batch.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    // A version read before a database restore means nothing after it.
    batch.push(
      epoch === replica.confirmed.cursor?.epoch
        ? mutation
        : { ...mutation, baseVersion: 0 },
    );
  }
  return batch;
}

async function pullRemainingPages(
  api: ApiClient,
  scope: Scope,
  firstPage: SyncResponse,
): Promise<Pull> {
  let page = firstPage;
  let pull: Pull = firstPage;
  while (page.more) {
    page = await sendRequest(api, scope, {
      cursor: page.cursor,
      mutations: [],
    });
    pull = page.isReset
      ? page
      : {
          ...pull,
          cursor: page.cursor,
          changes: [...pull.changes, ...page.changes],
        };
  }
  return pull;
}

/** Sends one batch and pulls every change. Rejects when the caller should back off. */
async function exchangeBatch(
  dependencies: ExchangeDependencies,
  replica: Replica,
  signal: AbortSignal,
): Promise<void> {
  const { api, clock, entities, onNotice } = dependencies;
  const { scope, confirmed, outbox } = replica;
  const response = await sendRequest(api, scope, {
    cursor: confirmed.cursor,
    mutations: selectBatch(dependencies, replica),
  });
  clock.synchronize(response.serverTime);
  const pull = await pullRemainingPages(api, scope, response);
  // The scope may have been erased while the request was in flight.
  if (signal.aborted) return;

  const notices = runInAction(() => {
    confirmed.applyPull(pull);
    return response.results.flatMap(
      (result) => applyResult(outbox, result, entities) ?? [],
    );
  });
  notices.forEach(onNotice);

  const failure = response.results.find((result) => result.status === 'failed');
  if (failure)
    throw new Error(`The server failed to apply mutation ${failure.id}`);
}

/** Exchanges until the outbox is drained, one request at a time across tabs. */
export function synchronizeReplica(
  dependencies: ExchangeDependencies,
  replica: Replica,
  signal: AbortSignal,
): Promise<void> {
  return dependencies.locks.runExclusively(
    `sync/${replica.scope.id}`,
    async () => {
      if (signal.aborted) return;
      // Another tab may have sent entries while this one waited for the lock.
      if (replica.outbox.entries.length > 0) replica.outbox.reload();
      do {
        await exchangeBatch(dependencies, replica, signal);
      } while (
        !signal.aborted &&
        selectBatch(dependencies, replica).length > 0
      );
    },
  );
}
