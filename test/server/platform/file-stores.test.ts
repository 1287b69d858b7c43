import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import Fastify from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createDiskFileStore,
  createS3FileStore,
  s3SettingsSchema,
} from '../../../server/platform/files';

/** The three S3 calls that the store makes. It checks the key id, but no signature. */
async function startS3StandIn() {
  const objects = new Map<string, unknown>();
  const http = Fastify({ forceCloseConnections: true });
  http.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (_request, body) => body,
  );
  http.all('/vault/:key', ({ method, url, headers, body }, reply) => {
    const [key] = url.split('?');
    const sendError = (status: number, code: string) =>
      reply
        .code(status)
        .type('application/xml')
        .send(`<Error><Code>${code}</Code></Error>`);
    if (!headers.authorization?.includes('Credential=test-key/'))
      return sendError(403, 'InvalidAccessKeyId');
    if (method === 'GET')
      return objects.has(key)
        ? reply.send(objects.get(key))
        : sendError(404, 'NoSuchKey');
    if (method === 'PUT') objects.set(key, body);
    else objects.delete(key);
    return reply.send();
  });
  afterAll(() => http.close());
  return http.listen({ host: '127.0.0.1', port: 0 });
}

const directory = await mkdtemp(join(tmpdir(), 'file-store-'));
afterAll(() => rm(directory, { recursive: true }));
const s3Options = {
  endpoint: await startS3StandIn(),
  region: 'us-east-1',
  bucket: 'vault',
  accessKeyId: 'test-key',
  secretAccessKey: 'test-secret',
};

const createContent = () =>
  Readable.from([Buffer.from('first '), Buffer.from('second')]);

describe.each([
  ['disk', createDiskFileStore(directory)],
  ['S3', createS3FileStore(s3Options)],
])('the %s store', (_name, store) => {
  it('reads what was written', async () => {
    const key = randomUUID();
    await store.write(key, createContent());

    expect(await text(await store.read(key))).toBe('first second');
  });

  it('removes a file, also twice', async () => {
    const key = randomUUID();
    await store.write(key, createContent());

    await store.remove(key);
    await store.remove(key);

    expect(await store.read(key)).toBeUndefined();
  });

  it('keeps nothing when the content fails midway', async () => {
    const key = randomUUID();
    async function* createFailingContent() {
      yield Buffer.from('first ');
      throw new Error('Connection lost');
    }

    await expect(store.write(key, createFailingContent())).rejects.toThrow(
      'Connection lost',
    );
    expect(await store.read(key)).toBeUndefined();
  });
});

it('does not mistake refused S3 credentials for an absent file', async () => {
  const store = createS3FileStore({ ...s3Options, accessKeyId: 'other-key' });

  await expect(store.read(randomUUID())).rejects.toMatchObject({
    name: 'InvalidAccessKeyId',
  });
});

it('requires an endpoint and credentials with any S3 setting', () => {
  const { error } = s3SettingsSchema.safeParse({ S3_BUCKET: 'vault' });

  expect(error?.issues.flatMap(({ path }) => path)).toEqual([
    'S3_ENDPOINT',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
});
