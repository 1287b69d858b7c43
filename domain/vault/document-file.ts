import { z } from 'zod';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const contentTypeSchema = z.enum([
  'application/pdf',
  'image/jpeg',
  'image/png',
]);
export type ContentType = z.infer<typeof contentTypeSchema>;

export const FILE_EXTENSIONS: Record<ContentType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** How many leading bytes `detectContentType` reads. */
export const FILE_HEADER_BYTES = 1024;

/** Judges by content, never by name. Returns null for any other type. */
export function detectContentType(content: Uint8Array): ContentType | null {
  const header = String.fromCharCode(...content.subarray(0, FILE_HEADER_BYTES));
  if (header.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  // Some issuers' portals send a byte order mark or blank lines before the PDF.
  return /^(\xef\xbb\xbf|\s)*%PDF-/.test(header) ? 'application/pdf' : null;
}
