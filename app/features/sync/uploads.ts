import { UPLOAD_RETENTION_MS } from '@tender-finder/domain/sync';
import {
  type ApiClient,
  getTransferTimeoutMs,
} from '../../platform/api/api-client';
import { ApiError, NetworkError } from '../../platform/api/errors';
import type { Platform } from '../../platform/platform';
import { applyResult, listLaterEntries } from './apply-result';
import type { OutboxEntry } from './outbox';
import type { Replica } from './replica';
import { type FileDependencies, findFileRef, ScopeFiles } from './scope-files';

/** Too large, or of the wrong type: repeating the upload cannot help. */
const FILE_REFUSAL_STATUSES = [413, 415];

export interface UploadDependencies
  extends FileDependencies, Pick<Platform, 'clock'> {
  api: ApiClient;
}

function needsUpload(
  { entities, clock }: UploadDependencies,
  { mutation, uploadedAtMs = 0 }: OutboxEntry,
): boolean {
  if (!findFileRef(entities, mutation)) return false;
  // Repeated well before the server would prune the earlier upload.
  return clock.now().getTime() - uploadedAtMs > UPLOAD_RETENTION_MS / 2;
}

/** The queued entries, without those that wait for their own row's upload. */
export function listSendableEntries(
  dependencies: UploadDependencies,
  { outbox }: Replica,
): OutboxEntry[] {
  const blockedRowIds = new Set<string>();
  return outbox.queued.filter((entry) => {
    const { rowId } = entry.mutation;
    if (needsUpload(dependencies, entry)) blockedRowIds.add(rowId);
    return !blockedRowIds.has(rowId);
  });
}

/** Returns false when the file can never be uploaded. */
async function sendFile(
  dependencies: UploadDependencies,
  replica: Replica,
  { mutation }: OutboxEntry,
  signal: AbortSignal,
): Promise<boolean> {
  const { api, entities } = dependencies;
  const endpoint = entities.find(({ name }) => name === mutation.entity)?.file
    ?.uploadEndpoint;
  const fileRef = findFileRef(entities, mutation);
  const content =
    fileRef && (await new ScopeFiles(dependencies, replica).readFile(fileRef));
  if (!endpoint || !content) return false;
  try {
    await api.call(
      endpoint,
      { params: { companyId: replica.scope.id, fileRef } },
      {
        upload: content,
        timeoutMs: getTransferTimeoutMs(content.length),
        signal,
      },
    );
    return true;
  } catch (error) {
    if (
      error instanceof ApiError &&
      FILE_REFUSAL_STATUSES.includes(error.problem.status)
    )
      return false;
    throw error;
  }
}

async function uploadEntryFile(
  dependencies: UploadDependencies,
  replica: Replica,
  mutationId: string,
  signal: AbortSignal,
): Promise<void> {
  const { outbox } = replica;
  // An entry can be parked or discarded while a file is in flight.
  const findEntry = (): OutboxEntry | undefined =>
    outbox.queued.find(({ mutation }) => mutation.id === mutationId);
  const entry = findEntry();
  if (!entry) return;

  // A row that was deleted before its file left the device needs no upload.
  const rowEntries = [entry, ...listLaterEntries(outbox, entry)];
  if (rowEntries.at(-1)?.mutation.op === 'delete') {
    for (const supersededEntry of rowEntries.slice(0, -1))
      outbox.remove(supersededEntry);
    return;
  }

  const isUploaded = await sendFile(dependencies, replica, entry, signal);
  const currentEntry = findEntry();
  if (signal.aborted || !currentEntry) return;
  if (isUploaded)
    outbox.save({
      ...currentEntry,
      uploadedAtMs: dependencies.clock.now().getTime(),
    });
  else
    applyResult(
      outbox,
      { id: mutationId, status: 'invalid' },
      dependencies.entities,
    );
}

/**
 * Uploads the queued files one at a time, outside the exchange's lock, and
 * calls `sendEdits` after each. Rejects when the caller should back off.
 */
export function uploadQueuedFiles(
  dependencies: UploadDependencies,
  replica: Replica,
  sendEdits: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  return dependencies.locks.runExclusively(
    `uploads/${replica.scope.id}`,
    async () => {
      const errors: unknown[] = [];
      const entries = replica.outbox.queued.filter((entry) =>
        needsUpload(dependencies, entry),
      );
      for (const { mutation } of entries) {
        if (signal.aborted) return;
        try {
          await uploadEntryFile(dependencies, replica, mutation.id, signal);
          await sendEdits();
        } catch (error) {
          errors.push(error);
          if (error instanceof NetworkError && !error.isTimeout) break;
        }
      }
      await new ScopeFiles(dependencies, replica).pruneFiles();
      if (errors.length > 0) throw errors[0];
    },
  );
}
