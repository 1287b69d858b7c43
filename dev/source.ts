import {
  addDays,
  toBrasiliaDate,
  toBrasiliaDateTime,
} from '@tender-finder/domain/time';
import type { PriceFileKey } from '../server/features/market';
import { loadCorpusPrices, loadCorpusTenders } from './corpus';
import {
  addSampleResults,
  generateDayTenders,
  generateMonthPrices,
  MAX_OPEN_DAYS,
} from './sample-data';
import {
  isRecordListed,
  type PriceRecord,
  type SourceTender,
} from './source-records';

/** Where the development server's tenders come from. */
export type DevSource =
  | { kind: 'sample'; tendersPerDay?: number }
  | { kind: 'corpus'; directory: string }
  | { kind: 'live' };

/** Keeps about 2,500 tenders open. */
const DEFAULT_TENDERS_PER_DAY = 150;
/** A server left running keeps receiving new tenders for this long. */
const FUTURE_DAYS = 14;
/** The ranking of buyers covers a year. */
const PAST_DAYS = 365;
/** Days with no tender still open get this share, which keeps the first load short. */
const OLDER_DAY_SHARE = 1 / 20;

export interface SourceData {
  /** What the PNCP stand-in serves. */
  tenders: SourceTender[];
  awardedTenders: SourceTender[];
  /** What the Compras.gov.br stand-in serves. */
  listPrices(key: PriceFileKey): PriceRecord[];
}

function hasResults({ results }: SourceTender): boolean {
  return results.length > 0;
}

async function loadCorpus(directory: string, now: Date): Promise<SourceData> {
  const timestamp = toBrasiliaDateTime(now);
  const tenders = await loadCorpusTenders(directory, () => true);
  const pricesByMonth = await loadCorpusPrices(directory);
  return {
    tenders: tenders.filter(({ header }) => isRecordListed(header, timestamp)),
    awardedTenders: tenders.filter(hasResults),
    listPrices: ({ month, kind }) =>
      kind === 'goods' ? (pricesByMonth.get(month) ?? []) : [],
  };
}

function generateSample(tendersPerDay: number, now: Date): SourceData {
  const today = toBrasiliaDate(now);
  const tenders: SourceTender[] = [];
  for (let age = PAST_DAYS; age >= -FUTURE_DAYS; age--) {
    const share = age > MAX_OPEN_DAYS ? OLDER_DAY_SHARE : 1;
    const count = Math.ceil(tendersPerDay * share);
    for (const tender of generateDayTenders(addDays(today, -age), { count }))
      tenders.push(addSampleResults(tender, today));
  }
  return {
    tenders,
    awardedTenders: tenders.filter(hasResults),
    listPrices: ({ month, kind }) =>
      generateMonthPrices(month, kind).filter(
        (record) => record.data_resultado < today,
      ),
  };
}

export async function loadSourceData(
  source: DevSource,
  now: Date,
): Promise<SourceData> {
  if (source.kind === 'live')
    return { tenders: [], awardedTenders: [], listPrices: () => [] };
  if (source.kind === 'corpus') return loadCorpus(source.directory, now);
  return generateSample(source.tendersPerDay ?? DEFAULT_TENDERS_PER_DAY, now);
}
