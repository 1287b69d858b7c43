import { UPLOAD_RETENTION_MS } from '@tender-finder/domain/sync';
import {
  checklistSwitchEntity,
  documentEntity,
} from '@tender-finder/domain/vault';
import { beforeEach, expect, it, vi } from 'vitest';
import { ScopeFiles } from '../../../app/features/sync/scope-files';
import {
  listSendableEntries,
  uploadQueuedFiles,
} from '../../../app/features/sync/uploads';
import { listDocuments } from '../../../server/features/vault';
import {
  buildDocumentFields,
  buildFileContent,
} from '../../support/builders/vault';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { startSharedTestServer } from '../../support/server/test-server';
import { createDocument } from '../../support/server/vault';
import { createSyncDevice, type SyncDevice } from '../../support/sync-device';

const server = await startSharedTestServer();
const writeSpy = vi.spyOn(server.dependencies.fileStore, 'write');
let device: SyncDevice;

beforeEach(async () => {
  const user = await createUser(server);
  device = createSyncDevice(server, {
    user,
    company: await createCompany(server, user),
  });
  await device.synchronize();
  writeSpy.mockClear();
});

function queueDocument(title: string, content = buildFileContent('pdf')) {
  const fields = buildDocumentFields({ title });
  return new ScopeFiles(device.dependencies, device.replica).saveFile(
    fields.fileRef,
    content,
    () => device.replica.createRow(documentEntity, fields),
  );
}

function uploadFiles(sendEdits = device.synchronize) {
  return uploadQueuedFiles(
    device.dependencies,
    device.replica,
    sendEdits,
    new AbortController().signal,
  );
}

async function listServerTitles() {
  const documents = await listDocuments(server.db, device.replica.scope.id);
  return documents.map(({ title }) => title);
}

const listLocalKeys = () => device.dependencies.localFiles.listKeys('');

it('uploads a file queued before a restart, then sends its edits in order', async () => {
  const documentId = await queueDocument('Primeiro nome');
  device.replica.updateRow(documentEntity, documentId, {
    title: 'Segundo nome',
  });
  device.restart();

  await uploadFiles();

  expect(await listServerTitles()).toEqual(['Segundo nome']);
});

it('sends other rows while a file waits', async () => {
  const documentId = await queueDocument('Certidão');
  device.replica.createRow(checklistSwitchEntity, {
    controlNumber: null,
    itemId: 'cndt',
    isRequired: false,
  });

  await device.synchronize();

  expect(
    device.replica.outbox.queued.map(({ mutation }) => mutation.rowId),
  ).toEqual([documentId]);
});

it('uploads the next file after one fails, and keeps the failed one queued', async () => {
  await queueDocument('A');
  await queueDocument('B');
  writeSpy.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(uploadFiles()).rejects.toThrow('unavailable');

  expect(await listServerTitles()).toEqual(['B']);
  expect(device.replica.outbox.queued).toHaveLength(1);
});

it('parks a document whose file the server refuses', async () => {
  await queueDocument('Foto', buildFileContent('heic'));

  await uploadFiles();

  expect(device.replica.outbox.parked).toMatchObject([{ refusal: 'invalid' }]);
});

it('keeps the file of a document parked by the plan, and sends it after a purchase', async () => {
  for (let count = 0; count < 5; count++)
    await createDocument(server, device.replica.scope);
  await queueDocument('Sexto');
  await uploadFiles();
  expect(device.replica.outbox.parked).toMatchObject([
    { refusal: 'limit_reached' },
  ]);

  device.restart();
  await createSubscription(server, { id: device.dependencies.userId });
  device.replica.retryEntries(device.replica.outbox.parked);
  await uploadFiles();

  expect(await listServerTitles()).toContain('Sexto');
});

it('does not rely on an upload that the server may have pruned', async () => {
  await queueDocument('Certidão');
  await uploadFiles(async () => {});
  expect(listSendableEntries(device.dependencies, device.replica)).toHaveLength(
    1,
  );

  device.setClockSkew(UPLOAD_RETENTION_MS);

  expect(listSendableEntries(device.dependencies, device.replica)).toEqual([]);
});

it('never uploads the file of a document deleted while queued', async () => {
  device.replica.deleteRow(documentEntity, await queueDocument('Engano'));

  await uploadFiles();

  expect(writeSpy).not.toHaveBeenCalled();
  expect(device.replica.outbox.entries).toEqual([]);
});

it('keeps the local copy until its document is deleted', async () => {
  const documentId = await queueDocument('Certidão');
  await uploadFiles();
  expect(await listLocalKeys()).toHaveLength(1);

  device.replica.deleteRow(documentEntity, documentId);
  await uploadFiles();

  expect(await listLocalKeys()).toEqual([]);
});
