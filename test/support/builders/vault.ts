import { randomUUID } from 'node:crypto';
import {
  CHECKLIST_ITEMS,
  type DocumentFields,
} from '@tender-finder/domain/vault';

export function buildDocumentFields(
  overrides: Partial<DocumentFields> = {},
): DocumentFields {
  return {
    type: 'federal_cnd',
    title: 'Certidão federal',
    issuer: 'Receita Federal e PGFN',
    issuedAt: '2026-12-01',
    expiresAt: null,
    restriction: null,
    fileRef: randomUUID(),
    ...overrides,
  };
}

/** One document that never expires for each item that counts by default. */
export function buildRequiredDocuments(): DocumentFields[] {
  return CHECKLIST_ITEMS.filter((item) => item.isRequiredByDefault).map(
    (item) =>
      buildDocumentFields({ type: item.requiredDocType, title: item.label }),
  );
}

const SIGNATURES = {
  pdf: '%PDF-1.7\n',
  jpeg: '\xff\xd8\xff\xe0',
  png: '\x89PNG\r\n\x1a\n',
  heic: '\0\0\0\x18ftypheic',
};

/** The signature of `format`, padded with zeros. */
export function buildFileContent(
  format: keyof typeof SIGNATURES,
  sizeBytes = 2048,
) {
  const content = new Uint8Array(sizeBytes);
  content.set(Buffer.from(SIGNATURES[format], 'latin1'));
  return content;
}
