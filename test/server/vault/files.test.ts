import { randomUUID } from 'node:crypto';
import { readdir, rm, mkdir } from 'node:fs/promises';
import { request } from 'node:http';
import { buildRequestPath } from '@tender-finder/domain/api';
import { UPLOAD_RETENTION_MS } from '@tender-finder/domain/sync';
import {
  downloadFileEndpoint,
  MAX_FILE_BYTES,
  uploadFileEndpoint,
} from '@tender-finder/domain/vault';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { enqueueFileErasure } from '../../../server/features/vault';
import { pruneVaultJob } from '../../../server/features/vault/jobs';
import { enqueueJob } from '../../../server/platform/jobs';
import {
  buildDocumentFields,
  buildFileContent,
} from '../../support/builders/vault';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import {
  type MutationOverrides,
  sendMutations,
  type SyncCaller,
} from '../../support/server/sync';
import { startSharedTestServer } from '../../support/server/test-server';
import { createDocument } from '../../support/server/vault';

const server = await startSharedTestServer();
const { fileStore, config } = server.dependencies;
const POLL_OPTIONS = { timeout: 30_000 };
let caller: SyncCaller;

async function createCaller() {
  const user = await createUser(server);
  return { user, company: await createCompany(server, user) };
}

beforeEach(async () => {
  await rm(config.filesDirectory, { recursive: true, force: true });
  await mkdir(config.filesDirectory);
  caller = await createCaller();
});

function uploadFile(fileRef: string, upload = buildFileContent('pdf')) {
  const params = { companyId: caller.company.id, fileRef };
  return server.call(uploadFileEndpoint, { user: caller.user, params, upload });
}

function downloadFile(fileRef: string, { user, company } = caller) {
  return server.call(downloadFileEndpoint, {
    user,
    params: { companyId: company.id, fileRef },
  });
}

/** An upload without a Content-Length, which the test writes and ends. */
function startChunkedUpload(fileRef: string) {
  const path = buildRequestPath(uploadFileEndpoint, {
    params: { companyId: caller.company.id, fileRef },
  });
  const upload = request(server.url + path, {
    method: 'PUT',
    agent: false,
    headers: {
      authorization: `Bearer ${caller.user.accessToken}`,
      'content-type': 'application/pdf',
    },
  });
  const status = new Promise((resolve) => {
    upload
      .on('response', (response) => resolve(response.resume().statusCode))
      .on('error', resolve);
  });
  return { upload, status };
}

async function sendDocumentMutation(
  mutation: Omit<MutationOverrides, 'entity'>,
) {
  const { body } = await sendMutations(server, caller, [
    { entity: 'document', ...mutation },
  ]);
  return {
    status: body.results[0]?.status,
    fields: body.changes.find(({ entity }) => entity === 'document')?.fields,
  };
}

async function countStoredFiles() {
  const entries = await readdir(config.filesDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).length;
}

describe('uploading', () => {
  it.each([
    ['pdf', 'application/pdf'],
    ['jpeg', 'image/jpeg'],
    ['png', 'image/png'],
  ] as const)(
    'stores a %s and serves it as %s',
    async (format, contentType) => {
      const fileRef = randomUUID();
      await uploadFile(fileRef, buildFileContent(format));

      const { bytes, headers } = await downloadFile(fileRef);

      expect(bytes.equals(buildFileContent(format))).toBe(true);
      expect(headers.get('content-type')).toBe(contentType);
    },
  );

  it('accepts exactly 20 MB', async () => {
    const { status } = await uploadFile(
      randomUUID(),
      buildFileContent('pdf', MAX_FILE_BYTES),
    );

    expect(status).toBe(204);
  });

  it.each([
    ['an empty file', 415, new Uint8Array()],
    ['a short file of another type', 415, buildFileContent('heic', 20)],
    [
      'a large file of another type',
      415,
      buildFileContent('heic', MAX_FILE_BYTES),
    ],
    ['one byte too many', 413, buildFileContent('pdf', MAX_FILE_BYTES + 1)],
  ])(
    'refuses %s with %i and stores nothing',
    async (_name, status, content) => {
      expect((await uploadFile(randomUUID(), content)).status).toBe(status);
      expect(await countStoredFiles()).toBe(0);
    },
  );

  it('stops an oversized upload that declares no length', async () => {
    const { upload, status } = startChunkedUpload(randomUUID());
    upload.write(buildFileContent('pdf', MAX_FILE_BYTES));
    upload.end('x');

    expect(await status).toBe(413);
    expect(await countStoredFiles()).toBe(0);
  });

  it('leaves nothing of an upload that breaks off', async () => {
    const fileRef = randomUUID();
    const { upload } = startChunkedUpload(fileRef);
    upload.write(buildFileContent('pdf'));
    await expect.poll(countStoredFiles, POLL_OPTIONS).toBe(1);

    upload.destroy();

    await expect.poll(countStoredFiles, POLL_OPTIONS).toBe(0);
    expect((await downloadFile(fileRef)).status).toBe(404);
  });

  it('never replaces a stored file', async () => {
    const { fileRef } = await createDocument(server, caller.company);

    const { status } = await uploadFile(fileRef, buildFileContent('png'));

    expect(status).toBe(204);
    expect((await downloadFile(fileRef)).bytes.toString()).toMatch(/^%PDF/);
  });

  it('keeps one copy of concurrent repeats', async () => {
    const fileRef = randomUUID();

    const replies = await Promise.all([1, 2, 3].map(() => uploadFile(fileRef)));
    await server.runJobs();

    expect(replies.map(({ status }) => status)).toEqual([204, 204, 204]);
    expect(await countStoredFiles()).toBe(1);
  });

  it('allows 50 uploads that no document refers to', async () => {
    await createDocument(server, caller.company);
    for (let count = 0; count < 48; count++) await uploadFile(randomUUID());

    const replies = await Promise.all(
      [1, 2, 3].map(() => uploadFile(randomUUID())),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([204, 204, 429]);
  });

  it('answers 503 while the store refuses, and accepts the retry', async () => {
    const fileRef = randomUUID();
    vi.spyOn(fileStore, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

    expect((await uploadFile(fileRef)).status).toBe(503);
    expect((await uploadFile(fileRef)).status).toBe(204);
  });
});

describe('downloading', () => {
  it('refuses a user who is not a member', async () => {
    const { fileRef } = await createDocument(server, caller.company);
    const outsider = { ...caller, user: await createUser(server) };

    expect((await downloadFile(fileRef, outsider)).status).toBe(403);
  });

  it("does not find another company's file", async () => {
    const { fileRef } = await createDocument(server, caller.company);

    expect((await downloadFile(fileRef, await createCaller())).status).toBe(
      404,
    );
  });

  it('answers 503 while the store fails', async () => {
    const { fileRef } = await createDocument(server, caller.company);
    vi.spyOn(fileStore, 'read').mockRejectedValueOnce(new Error('EIO'));

    expect((await downloadFile(fileRef)).status).toBe(503);
  });
});

describe('a document', () => {
  it('takes its size and content type from the stored file', async () => {
    const fields = buildDocumentFields();
    await uploadFile(fields.fileRef, buildFileContent('png', 5000));

    const result = await sendDocumentMutation({ op: 'create', fields });

    expect(result.fields).toEqual({
      ...fields,
      contentType: 'image/png',
      sizeBytes: 5000,
    });
  });

  it("cannot refer to another company's file", async () => {
    const { company } = await createCaller();
    const { fileRef } = await createDocument(server, company);

    const { status } = await sendDocumentMutation({
      op: 'create',
      fields: buildDocumentFields({ fileRef }),
    });

    expect(status).toBe('invalid');
  });
});

describe('erasure', () => {
  it('removes the previous file of a renewed document', async () => {
    const { id } = await createDocument(server, caller.company);
    const fileRef = randomUUID();
    await uploadFile(fileRef);

    await sendDocumentMutation({
      op: 'update',
      rowId: id,
      fields: { fileRef },
    });
    await server.runJobs();

    expect(await countStoredFiles()).toBe(1);
    expect((await downloadFile(fileRef)).status).toBe(200);
  });

  it('removes the file of a deleted document, even after a failed attempt', async () => {
    const { id } = await createDocument(server, caller.company);
    vi.spyOn(fileStore, 'remove').mockRejectedValueOnce(new Error('EIO'));

    await sendDocumentMutation({ op: 'delete', rowId: id });
    await server.runJobs();
    await enqueueJob(server.db, pruneVaultJob, {});
    await server.runJobs();

    expect(await countStoredFiles()).toBe(0);
  });

  it('removes the files of a deleted company', async () => {
    await createDocument(server, caller.company);

    await server.db
      .deleteFrom('company')
      .where('id', '=', caller.company.id)
      .execute();
    await enqueueFileErasure(server.db);
    await server.runJobs();

    expect(await countStoredFiles()).toBe(0);
  });

  it('prunes only old uploads without a document', async () => {
    await createDocument(server, caller.company);
    await uploadFile(randomUUID());
    server.clock.advance(UPLOAD_RETENTION_MS + 1);
    caller = await createCaller();
    const recentFileRef = randomUUID();
    await uploadFile(recentFileRef);

    await enqueueJob(server.db, pruneVaultJob, {});
    await server.runJobs();

    expect(await countStoredFiles()).toBe(2);
    expect((await downloadFile(recentFileRef)).status).toBe(200);
  });
});
