import { toBrasiliaDate } from '../time';

export function buildExportFile(now: Date): {
  fileName: string;
  contentType: string;
} {
  return {
    fileName: `meus-dados-${toBrasiliaDate(now)}.zip`,
    contentType: 'application/zip',
  };
}
