import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
  isCompressible: boolean;
}

export function buildTextEntry(path: string, text: string): ZipEntry {
  return {
    path,
    content: Readable.from(Buffer.from(text)),
    isCompressible: true,
  };
}

/**
 * Opens one entry at a time, at the reader's pace. A failure destroys the
 * stream, so an incomplete archive never looks complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const controller = new AbortController();
  output.once('close', () => controller.abort());

  async function writeEntries(): Promise<void> {
    for await (const { path, content, isCompressible } of entries) {
      zipFile.addReadStream(content, path, { compress: isCompressible });
      await finished(addAbortSignal(controller.signal, content));
    }
    zipFile.end();
  }

  writeEntries().catch((error: unknown) => output.destroy(error as Error));
  return output;
}
