import {
  downloadFileEndpoint,
  FILE_EXTENSIONS,
  readCertificateEndpoint,
  uploadFileEndpoint,
} from '@tender-finder/domain/vault';
import { defineRoute, type Route } from '../../platform/http';
import type { VaultContext } from './context';
import { openFile } from './open-file';
import { createPdfReader } from './reading/pdf-reader';
import { readCertificate } from './reading/read-certificate';
import { storeFile } from './store-file';

export function createVaultRoutes(context: VaultContext): Route[] {
  const pdfReader = createPdfReader(context.log);
  return [
    defineRoute(readCertificateEndpoint, ({ scope, upload }) =>
      readCertificate(context, pdfReader, scope, upload),
    ),
    defineRoute(
      uploadFileEndpoint,
      ({ scope: { companyId }, params: { fileRef }, upload }) =>
        storeFile(context, { companyId, fileRef }, upload),
    ),
    defineRoute(
      downloadFileEndpoint,
      async ({ scope: { companyId }, params: { fileRef } }) => {
        const file = await openFile(context, { companyId, fileRef });
        return {
          ...file,
          fileName: `${fileRef}.${FILE_EXTENSIONS[file.contentType]}`,
        };
      },
    ),
  ];
}
