import type { Readable } from 'node:stream';
import { HOUR_MS } from '@tender-finder/domain/time';
import type { CertificateReading } from '@tender-finder/domain/vault';
import type { Context } from '../../../platform/context';
import { withTemporaryFile } from '../../../platform/files';
import type { CompanyScope } from '../../../platform/http';
import { consumeRateLimit } from '../../../platform/rate-limit';
import { getCompanyProfile } from '../../companies';
import { inspectUpload } from '../inspect-upload';
import { parseCertificate } from './parse-certificate';
import type { PdfReader } from './pdf-reader';

const READS_PER_USER = {
  name: 'read_certificate',
  maxCount: 600,
  windowMs: HOUR_MS,
};

/** A photo, a scan or an unreadable PDF has no text, so every field is empty. */
export async function readCertificate(
  context: Context,
  pdfReader: PdfReader,
  scope: CompanyScope,
  upload: Readable,
): Promise<CertificateReading> {
  await consumeRateLimit(context, READS_PER_USER, scope.userId);
  const { cnpj } = await getCompanyProfile(context.db, scope);
  const { content, getDetails } = inspectUpload(upload);
  const text = await withTemporaryFile(content, async (file) =>
    getDetails().contentType === 'application/pdf'
      ? pdfReader.readText(file)
      : '',
  );
  return parseCertificate(text, cnpj);
}
