import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Buffers `content` on disk while `readFile` runs. The handle's position is at
 * the end, so read with `start: 0`.
 */
export async function withTemporaryFile<Result>(
  content: AsyncIterable<Uint8Array>,
  readFile: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `tender-finder-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // Unlinked while open, so that even a killed process leaves nothing.
    await unlink(path);
    await writeFile(file, content);
    return await readFile(file);
  } finally {
    await file.close();
  }
}
