import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

/** The contents of an archive's files by path, in the archive's order. */
export async function readZip(archive: Buffer) {
  const zipFile = await yauzl.fromBufferPromise(archive);
  const files = new Map<string, Buffer>();
  for await (const entry of zipFile.eachEntry())
    files.set(
      entry.fileName,
      await buffer(await zipFile.openReadStreamPromise(entry)),
    );
  return files;
}
