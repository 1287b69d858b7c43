import { type CalendarDate, getMonthStart } from '@tender-finder/domain/time';
import type { PriceRecord } from '../source-records';
import { readCorpusFile } from './read-file';

/** The corpus has the API's `precoUnitario` where the files have `preco_unitario`. */
function toFileRecord(apiRecord: Record<string, unknown>): PriceRecord {
  return Object.fromEntries(
    Object.entries(apiRecord).map(([name, value]) => [
      name.replace(/[A-Z]/g, '_$&').toLowerCase(),
      value,
    ]),
  ) as PriceRecord;
}

/** The corpus's price rows, by the first day of the month of their result. */
export async function loadCorpusPrices(
  directory: string,
): Promise<Map<CalendarDate, PriceRecord[]>> {
  const recordsByMonth = new Map<CalendarDate, PriceRecord[]>();
  for await (const apiRecord of readCorpusFile(directory, 'prices')) {
    const record = toFileRecord(apiRecord);
    const month = getMonthStart(record.data_resultado.slice(0, 10));
    if (!recordsByMonth.has(month)) recordsByMonth.set(month, []);
    recordsByMonth.get(month)?.push(record);
  }
  return recordsByMonth;
}
