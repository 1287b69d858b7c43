import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { exportDataEndpoint } from '@tender-finder/domain/privacy';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { createZipStream } from '../../../server/platform/zip-stream';
import { createSyncRules } from '../../../server/sync-rules';
import { createUser, type TestUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { startSharedTestServer } from '../../support/server/test-server';
import { createDocument } from '../../support/server/vault';

const server = await startSharedTestServer();

async function downloadExport(user: TestUser) {
  return unzipSync((await server.call(exportDataEndpoint, { user })).bytes);
}

async function createOwner(legalName = 'Empresa') {
  const user = await createUser(server);
  return { user, company: await createCompany(server, user, { legalName }) };
}

test('the export holds the account, without its password hash', async () => {
  const user = await createUser(server);

  const files = await downloadExport(user);

  expect(JSON.parse(strFromU8(files['conta/user.json']!))).toEqual({
    id: user.id,
    name: user.name,
    email: user.email,
    isEmailConfirmed: true,
  });
});

test('the export has a file for every synced entity', async () => {
  const { user } = await createOwner();
  const expectedPaths = createSyncRules().handlers.map(
    ({ entity }) =>
      `${entity.scopeKind === 'user' ? 'conta' : 'empresas/1 - Empresa'}/${entity.name}.json`,
  );

  expect(Object.keys(await downloadExport(user))).toEqual(
    expect.arrayContaining(expectedPaths),
  );
});

test("the export holds a document's row and its exact bytes", async () => {
  const { user, company } = await createOwner();
  const pdf = Buffer.from(`%PDF-1.7\n${'conteúdo '.repeat(50_000)}`);
  const document = await createDocument(
    server,
    company,
    { title: 'Certidão' },
    pdf,
  );

  const files = await downloadExport(user);

  expect(
    JSON.parse(strFromU8(files['empresas/1 - Empresa/document.json']!)),
  ).toMatchObject([document]);
  expect(
    pdf.equals(files['empresas/1 - Empresa/arquivos/1 - Certidão.pdf']!),
  ).toBe(true);
});

test('equal titles and path characters give distinct, safe names', async () => {
  const { user, company } = await createOwner('../Comércio S/A');
  await createDocument(server, company, { title: '../CND 01/2027' });
  await createDocument(server, company, { title: '../CND 01/2027' });

  const paths = Object.keys(await downloadExport(user));

  expect(paths.filter((path) => path.endsWith('.pdf'))).toEqual([
    'empresas/1 - Comércio S-A/arquivos/1 - CND 01-2027.pdf',
    'empresas/1 - Comércio S-A/arquivos/2 - CND 01-2027.pdf',
  ]);
});

test("the export leaves out other people's companies", async () => {
  await createOwner();

  const paths = Object.keys(await downloadExport(await createUser(server)));

  expect(paths.filter((path) => path.startsWith('empresas/'))).toEqual([]);
});

test('a file store outage fails the download instead of omitting files', async () => {
  const { user, company } = await createOwner();
  await createDocument(server, company);
  vi.spyOn(server.dependencies.fileStore, 'read').mockRejectedValueOnce(
    new Error('Outage'),
  );

  await expect(server.call(exportDataEndpoint, { user })).rejects.toThrow(
    'terminated',
  );
});

async function* generateEntry(content: PassThrough) {
  yield { path: 'file.pdf', content, isCompressible: false };
}

test('an abandoned archive closes the file that it was reading', async () => {
  const content = new PassThrough();
  const archive = createZipStream(generateEntry(content));
  await once(archive, 'readable');

  archive.destroy();

  await vi.waitFor(() => expect(content.destroyed).toBe(true));
});

test('a file that fails midway fails the archive', async () => {
  const content = new PassThrough();
  const archive = createZipStream(generateEntry(content));
  await once(archive, 'readable');

  content.destroy(new Error('Read failed'));

  await expect(buffer(archive)).rejects.toThrow('Read failed');
});
