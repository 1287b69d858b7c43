import { commonProblems } from '@tender-finder/domain/api';
import type { Scope } from '@tender-finder/domain/sync';
import { PRODUCT_NAME, sanitizeFileName } from '@tender-finder/domain/text';
import { FILE_EXTENSIONS } from '@tender-finder/domain/vault';
import type { Context } from '../../platform/context';
import type { FileStore } from '../../platform/files';
import { ProblemError } from '../../platform/http';
import { buildTextEntry, type ZipEntry } from '../../platform/zip-stream';
import { getUser } from '../accounts';
import { listStoredHits } from '../alerts';
import { findSubscription } from '../billing';
import { listCompanies, requireMembership } from '../companies';
import { type EntityHandler, listEntityRows } from '../sync';
import { openFile } from '../vault';
import { listAccessRecords } from './access-records';
import { listUsageCounts } from './usage';

export interface ExportContext extends Context {
  fileStore: FileStore;
  /** Every entity that syncs is exported. */
  handlers: EntityHandler[];
}

function buildJsonEntry(path: string, value: unknown): ZipEntry {
  return buildTextEntry(path, JSON.stringify(value ?? null, null, 2));
}

function buildReadme(handlers: EntityHandler[]): string {
  return [
    `Seus dados no ${PRODUCT_NAME}`,
    '',
    'conta: cadastro, assinatura, configurações, dados de uso e registros de acesso.',
    'empresas: uma pasta por empresa, com os arquivos do cofre em "arquivos".',
    'Os horários estão em UTC.',
    '',
    'alertHit.json: Licitações encontradas pelos alertas',
    ...handlers.map(({ entity }) => `${entity.name}.json: ${entity.label}`),
  ].join('\r\n');
}

/** Yields nothing for a file that was deleted while the export ran. */
async function* generateFileEntry(
  context: ExportContext,
  address: { companyId: string; fileRef: string },
  pathStem: string,
): AsyncGenerator<ZipEntry> {
  try {
    const { content, contentType } = await openFile(context, address);
    yield {
      path: `${pathStem}.${FILE_EXTENSIONS[contentType]}`,
      content,
      isCompressible: false,
    };
  } catch (error) {
    const isDeleted =
      error instanceof ProblemError &&
      error.problem === commonProblems.notFound;
    if (!isDeleted) throw error;
  }
}

/** The position keeps equal titles apart, and is the row's position in its JSON file. */
function buildNumberedName(index: number, title: string): string {
  return `${index + 1} - ${sanitizeFileName(title)}`;
}

async function* generateScopeEntries(
  context: ExportContext,
  scope: Scope,
  directory: string,
): AsyncGenerator<ZipEntry> {
  for (const handler of context.handlers) {
    const { name, label, scopeKind, file } = handler.entity;
    if (scopeKind !== scope.kind) continue;
    const rows = await listEntityRows(context.db, handler, scope.id);
    yield buildJsonEntry(`${directory}/${name}.json`, rows);

    for (const [index, row] of rows.entries()) {
      const fileRef = file && row[file.field];
      if (typeof fileRef !== 'string') continue;
      const title = typeof row.title === 'string' ? row.title : label;
      yield* generateFileEntry(
        context,
        { companyId: scope.id, fileRef },
        `${directory}/arquivos/${buildNumberedName(index, title)}`,
      );
    }
  }
}

export async function* generateExportEntries(
  context: ExportContext,
  userId: string,
): AsyncGenerator<ZipEntry> {
  const { db } = context;
  yield buildTextEntry('LEIA-ME.txt', buildReadme(context.handlers));
  yield buildJsonEntry('conta/user.json', await getUser(db, userId));
  yield buildJsonEntry(
    'conta/subscription.json',
    await findSubscription(context, userId),
  );
  yield buildJsonEntry('conta/usage.json', await listUsageCounts(db, userId));
  yield buildJsonEntry(
    'conta/accessRecords.json',
    await listAccessRecords(db, userId),
  );
  yield* generateScopeEntries(context, { kind: 'user', id: userId }, 'conta');

  for (const [index, { id, legalName }] of (
    await listCompanies(db, userId)
  ).entries()) {
    // A long download must not outlast the user's removal from a company.
    const scope = await requireMembership(db, userId, id);
    const directory = `empresas/${buildNumberedName(index, legalName)}`;
    yield buildJsonEntry(
      `${directory}/alertHit.json`,
      await listStoredHits(db, scope),
    );
    yield* generateScopeEntries(context, { kind: 'company', id }, directory);
  }
}
