import {
  type DocumentPack,
  planDocumentPack,
} from '@tender-finder/domain/bids';
import { formatNoticeReference } from '@tender-finder/domain/declarations';
import type { Tender } from '@tender-finder/domain/tenders';
import { buildFileName } from '@tender-finder/domain/text';
import { formatDate, toBrasiliaDate } from '@tender-finder/domain/time';
import {
  describeChecklistState,
  evaluateChecklist,
  FILE_EXTENSIONS,
  type VaultDocument,
} from '@tender-finder/domain/vault';
import type { Context } from '../../platform/context';
import type { FileStore } from '../../platform/files';
import { buildTextEntry, type ZipEntry } from '../../platform/zip-stream';
import { listDocuments, loadChecklistData, openFile } from '../vault';

export interface PackContext extends Context {
  fileStore: FileStore;
}

export async function loadDocumentPack(
  { db, clock }: Context,
  companyId: string,
  tender: Tender,
): Promise<DocumentPack> {
  const { switches } = await loadChecklistData(db, companyId);
  const documents = await listDocuments(db, companyId);
  const today = toBrasiliaDate(clock.now());
  return planDocumentPack(
    evaluateChecklist({ documents, switches, today, tender }),
  );
}

/** The number keeps the checklist's order, and equal titles apart. */
function buildDocumentPath(
  { title, contentType }: VaultDocument,
  index: number,
): string {
  return `${String(index + 1).padStart(2, '0')} - ${buildFileName(title, FILE_EXTENSIONS[contentType])}`;
}

function buildProblemReport(
  tender: Tender,
  { problemRows }: DocumentPack,
): string {
  const { buyerName, proposalCloseAt } = tender;
  return [
    'RESOLVA ANTES DE ENVIAR',
    '',
    ...problemRows.map(
      (row) => `- ${row.item.label}: ${describeChecklistState(row)}`,
    ),
    '',
    `${formatNoticeReference(tender)}, ${buyerName}`,
    `Encerramento: ${proposalCloseAt ? formatDate(toBrasiliaDate(proposalCloseAt)) : 'não informado'}`,
    'Documentos vencidos ou com restrição ficaram fora deste arquivo.',
  ].join('\r\n');
}

/** A pack without problems has no report, so it can go to the buyer as it is. */
export async function* generatePackEntries(
  context: PackContext,
  companyId: string,
  tender: Tender,
  pack: DocumentPack,
): AsyncGenerator<ZipEntry> {
  if (pack.problemRows.length > 0)
    yield buildTextEntry(
      '00 - PENDÊNCIAS.txt',
      buildProblemReport(tender, pack),
    );
  for (const [index, document] of pack.documents.entries()) {
    const { content } = await openFile(context, {
      companyId,
      fileRef: document.fileRef,
    });
    yield {
      path: buildDocumentPath(document, index),
      content,
      isCompressible: false,
    };
  }
}
