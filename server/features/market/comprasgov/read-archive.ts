import { Readable } from 'node:stream';
import Papa from 'papaparse';
import yauzl from 'yauzl';

/** Over ten times the largest month seen. */
const MAX_UNPACKED_BYTES = 2_000_000_000;

/** Yields rows in chunks. */
function parseCsv(content: Readable): AsyncIterable<string[][]> {
  const chunks = new Readable({
    objectMode: true,
    read: () => content.resume(),
  });
  Papa.parse<string[]>(content.setEncoding('utf8'), {
    delimiter: ';',
    skipEmptyLines: true,
    beforeFirstChunk: (text) => text.replace(Papa.BYTE_ORDER_MARK, ''),
    chunk({ data, errors }) {
      if (errors.some(({ code }) => code === 'MissingQuotes'))
        chunks.destroy(new Error('The file ends inside a quoted field'));
      else if (!chunks.push(data)) content.pause();
    },
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });
  return chunks;
}

/** Hands `consumeRows` the rows of each CSV file in the ZIP at `path`, header first. */
export async function readCsvArchive(
  path: string,
  consumeRows: (chunks: AsyncIterable<string[][]>) => Promise<void>,
): Promise<void> {
  const archive = await yauzl.openPromise(path);
  for await (const entry of archive.eachEntry()) {
    if (!/\.csv$/i.test(entry.fileName)) continue;
    if (entry.uncompressedSize > MAX_UNPACKED_BYTES) {
      throw new Error(
        `${entry.fileName} unpacks to ${entry.uncompressedSize} bytes, over the limit of ${MAX_UNPACKED_BYTES}`,
      );
    }
    const content = await archive.openReadStreamPromise(entry);
    try {
      await consumeRows(parseCsv(content));
    } finally {
      content.destroy();
    }
  }
}
