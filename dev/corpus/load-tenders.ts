import { toBrasiliaDateTime } from '@tender-finder/domain/time';
import {
  isRecordListed,
  isRecordOpen,
  type SourceTender,
  type TenderRecord,
} from '../source-records';
import { readCorpusFile } from './read-file';

/** Loads the tenders that pass `isIncluded`, with their items, files and results. */
export async function loadCorpusTenders(
  directory: string,
  isIncluded: (header: TenderRecord) => boolean,
): Promise<SourceTender[]> {
  const tenders = new Map<string, SourceTender>();
  for await (const header of readCorpusFile(directory, 'tenders')) {
    if (!isIncluded(header)) continue;
    tenders.set(header.numeroControlePNCP, {
      header,
      items: [],
      files: [],
      results: [],
    });
  }
  for await (const item of readCorpusFile(directory, 'items')) {
    tenders.get(item.numeroControlePNCP)?.items.push(item);
  }
  for await (const file of readCorpusFile(directory, 'files')) {
    tenders.get(file.numeroControlePNCP)?.files.push(file);
  }
  for await (const result of readCorpusFile(directory, 'results')) {
    tenders.get(result.numeroControlePNCP)?.results.push(result);
  }
  return [...tenders.values()];
}

export function loadOpenCorpusTenders(
  directory: string,
  now: Date,
): Promise<SourceTender[]> {
  const timestamp = toBrasiliaDateTime(now);
  return loadCorpusTenders(
    directory,
    (header) =>
      isRecordListed(header, timestamp) && isRecordOpen(header, timestamp),
  );
}
