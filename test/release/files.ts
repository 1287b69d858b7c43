import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function findFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path));
}

/** The text of the only file under `directory` whose path matches. */
export function readMatchingFile(directory: string, pattern: RegExp) {
  const paths = findFiles(directory, pattern);
  if (paths.length !== 1)
    throw new Error(
      `${paths.length} files in ${directory} match ${pattern}, expected 1`,
    );
  return readFileSync(paths[0], 'utf8');
}
