// eslint-disable-next-line no-control-regex -- file systems reject control characters
const RESERVED_CHARACTERS = /[\x00-\x1f"#%*/:<>?\\|]+/g;

// File systems allow 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;

/** Turns any title into a name that is valid on every file system and in a ZIP. */
export function sanitizeFileName(title: string): string {
  const name = [...title.replace(RESERVED_CHARACTERS, '-')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/^[\s.-]+|[\s.-]+$/g, '');
  return name || 'arquivo';
}

export function buildFileName(title: string, extension: string): string {
  return `${sanitizeFileName(title)}.${extension}`;
}

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
