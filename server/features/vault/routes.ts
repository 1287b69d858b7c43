import {
  downloadFileEndpoint,
  FILE_EXTENSIONS,
  uploadFileEndpoint,
} from '@tender-finder/domain/vault';
import { defineRoute, type Route } from '../../platform/http';
import type { VaultContext } from './context';
import { openFile } from './open-file';
import { storeFile } from './store-file';

export function createVaultRoutes(context: VaultContext): Route[] {
  return [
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
