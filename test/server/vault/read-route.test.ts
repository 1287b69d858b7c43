import {
  MAX_FILE_BYTES,
  readCertificateEndpoint,
} from '@tender-finder/domain/vault';
import { PDFDocument, PDFHexString, PDFName } from 'pdf-lib';
import { expect, it } from 'vitest';
import { buildTextPdf } from '../../../dev/sample-data/text-pdf';
import { buildFileContent } from '../../support/builders/vault';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
const user = await createUser(server);
const company = await createCompany(server, user, { cnpj: '12ABC34501DE35' });

const certificate =
  await buildTextPdf(`CERTIDÃO POSITIVA DE DÉBITOS TRABALHISTAS
CNPJ: 90.021.382/0001-22
Expedição: 02/01/2027
Validade: 01/07/2027`);

function readFile(content: Uint8Array) {
  return server.call(readCertificateEndpoint, {
    user,
    params: { companyId: company.id },
    upload: new Uint8Array(content),
  });
}

async function buildLockedPdf() {
  const pdf = await PDFDocument.load(certificate);
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: passwordHash,
    U: passwordHash,
  });
  return pdf.save({ useObjectStreams: false });
}

/** A small file whose page inflates to 8 GB. */
async function buildCompressionBomb() {
  const pdf = await PDFDocument.create();
  const stream = pdf.context.register(
    pdf.context.flateStream(new Uint8Array(8_000_000).fill(0x20)),
  );
  pdf
    .addPage()
    .node.set(
      PDFName.of('Contents'),
      pdf.context.obj(Array.from({ length: 1000 }, () => stream)),
    );
  return pdf.save();
}

it('reads a certificate', async () => {
  const { body } = await readFile(certificate);

  expect(body).toMatchObject({
    type: 'cndt',
    issuer: 'TST',
    issuedAt: '2027-01-02',
    expiresAt: '2027-07-01',
    result: 'positive',
    isOtherCompany: true,
  });
});

it.each([
  ['a photo', async () => buildFileContent('jpeg')],
  ['a PDF without text', () => buildTextPdf('')],
  ['a locked PDF', buildLockedPdf],
  ['a truncated PDF', async () => certificate.slice(0, 200)],
  ['a compression bomb', buildCompressionBomb],
])('finds nothing in %s', async (_name, buildContent) => {
  const { body } = await readFile(await buildContent());

  expect(body).toMatchObject({ type: null, issuedAt: null, expiresAt: null });
});

it.each([
  ['unsupported_file_type', buildFileContent('heic')],
  ['file_too_large', buildFileContent('pdf', MAX_FILE_BYTES + 1)],
])('refuses with %s', async (code, content) => {
  expect((await readFile(content)).body.code).toBe(code);
});
