import { documentEntity, type FileDetails } from '@tender-finder/domain/vault';
import {
  createTableHandler,
  type EntityHandler,
  type WriteContext,
} from '../sync';
import { releaseFile } from './erase-files';
import { findStoredFile } from './queries';

const tableHandler = createTableHandler(documentEntity, 'document');

async function findFileDetails(
  { db, scope }: WriteContext,
  fileRef: string,
): Promise<FileDetails | undefined> {
  const file = await findStoredFile(db, scope.id, fileRef);
  return file && { contentType: file.contentType, sizeBytes: file.sizeBytes };
}

async function getFileRef(
  { db, scope }: WriteContext,
  documentId: string,
): Promise<string> {
  const { fileRef } = await db
    .selectFrom('document')
    .select('fileRef')
    .where('companyId', '=', scope.id)
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow();
  return fileRef;
}

export const documentHandler = {
  ...tableHandler,
  async findRefusal(context, { fields: { fileRef } }) {
    const isFileMissing = fileRef && !(await findFileDetails(context, fileRef));
    return isFileMissing ? 'invalid' : undefined;
  },
  async create(context, rowId, fields) {
    const details = await findFileDetails(context, fields.fileRef);
    await tableHandler.create(context, rowId, { ...fields, ...details });
  },
  async update(context, rowId, fields) {
    if (!fields.fileRef) return tableHandler.update(context, rowId, fields);
    const previousFileRef = await getFileRef(context, rowId);
    const details = await findFileDetails(context, fields.fileRef);
    await tableHandler.update(context, rowId, { ...fields, ...details });
    await releaseFile(context.db, context.scope.id, previousFileRef);
  },
  async delete(context, rowId) {
    const fileRef = await getFileRef(context, rowId);
    await tableHandler.delete(context, rowId);
    await releaseFile(context.db, context.scope.id, fileRef);
  },
} satisfies EntityHandler<typeof documentEntity>;
