import type { DocumentFields } from '@tender-finder/domain/vault';
import { storeDocument } from '../../../dev/sample-data/documents';
import { buildDocumentFields, buildFileContent } from '../builders/vault';
import type { ServerFixture } from './server-fixture';

export async function createDocument(
  server: ServerFixture,
  company: { id: string },
  overrides: Partial<DocumentFields> = {},
  pdf = buildFileContent('pdf'),
) {
  const fields = buildDocumentFields(overrides);
  const id = await storeDocument(server.dependencies, company.id, fields, pdf);
  return { id, ...fields };
}
