import { parse } from 'csv-parse';
import yauzl from 'yauzl';

/** Ten times the largest month seen. */
const MAX_UNPACKED_BYTES = 2_000_000_000;
const MAX_ROW_BYTES = 1_000_000;

/** Hands `consumeRows` the rows of each CSV file in the ZIP at `path`, header first. */
export async function readCsvArchive(
  path: string,
  consumeRows: (rows: AsyncIterable<string[]>) => Promise<void>,
): Promise<void> {
  const archive = await yauzl.openPromise(path);
  let csvFileCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.csv$/i.test(entry.fileName)) continue;
    if (entry.uncompressedSize > MAX_UNPACKED_BYTES) {
      throw new Error(
        `${entry.fileName} unpacks to ${entry.uncompressedSize} bytes, over the limit of ${MAX_UNPACKED_BYTES}`,
      );
    }
    const content = await archive.openReadStreamPromise(entry);
    const parser = parse({
      delimiter: ';',
      bom: true,
      skip_empty_lines: true,
      relax_quotes: true,
      max_record_size: MAX_ROW_BYTES,
    });
    // Not `pipeline`, which would replace the consumer's error with an abort.
    content.on('error', (error) => parser.destroy(error));
    try {
      await consumeRows(content.pipe(parser));
    } finally {
      content.destroy();
    }
    csvFileCount++;
  }
  if (csvFileCount === 0) throw new Error('The archive has no CSV file');
}
