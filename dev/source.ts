import {
  addDays,
  toBrasiliaDate,
  toBrasiliaDateTime,
} from '@tender-finder/domain/time';
import { loadCorpusTenders } from './corpus';
import { generateDayTenders, MAX_OPEN_DAYS } from './sample-data';
import { isRecordListed, type SourceTender } from './source-records';

/** Where the development server's tenders come from. */
export type DevSource =
  | { kind: 'sample'; tendersPerDay?: number }
  | { kind: 'corpus'; directory: string }
  | { kind: 'live' };

/** Keeps about 2,500 tenders open. */
const DEFAULT_TENDERS_PER_DAY = 150;
/** A server left running keeps receiving new tenders for this long. */
const FUTURE_DAYS = 14;

/** The tenders that the PNCP stand-in serves. */
export async function loadSourceTenders(
  source: DevSource,
  now: Date,
): Promise<SourceTender[]> {
  if (source.kind === 'live') return [];
  if (source.kind === 'corpus') {
    const timestamp = toBrasiliaDateTime(now);
    return loadCorpusTenders(source.directory, (header) =>
      isRecordListed(header, timestamp),
    );
  }
  const firstDate = addDays(toBrasiliaDate(now), -MAX_OPEN_DAYS);
  const count = source.tendersPerDay ?? DEFAULT_TENDERS_PER_DAY;
  return Array.from({ length: MAX_OPEN_DAYS + 1 + FUTURE_DAYS }, (_, index) =>
    generateDayTenders(addDays(firstDate, index), { count }),
  ).flat();
}
