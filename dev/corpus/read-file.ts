import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { createGunzip } from 'node:zlib';
import type {
  FileRecord,
  ItemRecord,
  ResultRecord,
  TenderRecord,
} from '../source-records';

interface TenderKey {
  numeroControlePNCP: string;
}

interface CorpusRecords {
  tenders: TenderRecord;
  items: ItemRecord & TenderKey;
  files: FileRecord & TenderKey;
  results: ResultRecord & TenderKey;
  /** Rows of Compras.gov.br's price files. */
  prices: Record<string, unknown>;
}

/** Streams the records of `{directory}/{name}.jsonl.gz`. A missing file is empty. */
export async function* readCorpusFile<Name extends keyof CorpusRecords>(
  directory: string,
  name: Name,
): AsyncGenerator<CorpusRecords[Name]> {
  const path = join(directory, `${name}.jsonl.gz`);
  if (!existsSync(path)) return;
  const chunks = createReadStream(path)
    .pipe(createGunzip({ chunkSize: 256 * 1024 }))
    .setEncoding('utf8');

  // Not node:readline, which also splits at U+2028, a valid character in JSON.
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + chunk).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      if (line.trim()) yield JSON.parse(line);
    }
  }
  if (partialLine.trim()) yield JSON.parse(partialLine);
}
