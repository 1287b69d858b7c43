import { formatNoticeReference } from '../declarations';
import type { Tender } from '../tenders';
import { buildFileName, XLSX_CONTENT_TYPE } from '../text';

interface PackFile {
  fileName: string;
  contentType: string;
}

export function buildSpreadsheetFile(
  tender: Tender,
  includesCosts: boolean,
): PackFile {
  const title = includesCosts ? 'Custos (uso interno)' : 'Proposta';
  return {
    fileName: buildFileName(
      `${title} ${formatNoticeReference(tender)}`,
      'xlsx',
    ),
    contentType: XLSX_CONTENT_TYPE,
  };
}

export function buildDocumentPackFile(tender: Tender): PackFile {
  return {
    fileName: buildFileName(
      `Habilitação ${formatNoticeReference(tender)}`,
      'zip',
    ),
    contentType: 'application/zip',
  };
}
