import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'export');
}

export function clearExportDirectory(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Creates an empty file for another app to read. On Android that app may read
 * it long after the share sheet has closed, so it stays until the system
 * evicts the cache or the user signs out.
 */
export function createExportFile(fileName: string): File {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}
