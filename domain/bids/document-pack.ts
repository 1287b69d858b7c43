import type { Checklist, ChecklistRow, VaultDocument } from '../vault';

export interface DocumentPack {
  /** What goes into the ZIP, in the checklist's order. */
  documents: VaultDocument[];
  /** Required items that are missing, unusable or due to expire before the closing date. */
  problemRows: ChecklistRow<VaultDocument>[];
}

/** A document that is valid today goes in even if it expires before the closing date. */
export function planDocumentPack({
  rows,
}: Checklist<VaultDocument>): DocumentPack {
  return {
    documents: rows
      .filter(({ color }) => color === 'green' || color === 'amber')
      .flatMap(({ bestDocuments }) => bestDocuments),
    problemRows: rows.filter(
      ({ color }) => color === 'red' || color === 'amber',
    ),
  };
}
