import type { Coverage, MarketSource } from '@tender-finder/domain/market';
import {
  addMonths,
  type CalendarDate,
  type Clock,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import { type RawBuilder, sql } from 'kysely';

export const HISTORY_MONTH_COUNT = 24;

export interface SourceFlags {
  isInPncp: boolean;
  isInComprasgov: boolean;
}

export function getHistoryStart(clock: Clock): CalendarDate {
  return addMonths(toBrasiliaDate(clock.now()), -HISTORY_MONTH_COUNT);
}

/** The awards of the last 24 months, optionally of one state. */
export function buildHistoryFilterSql(
  clock: Clock,
  uf?: string,
): RawBuilder<boolean> {
  return sql`
    award.awarded_on BETWEEN ${getHistoryStart(clock)} AND ${toBrasiliaDate(clock.now())}
    ${uf === undefined ? sql`` : sql`AND award.uf = ${uf}`}`;
}

export function listSources(records: SourceFlags[]): MarketSource[] {
  const sources: MarketSource[] = [];
  if (records.some(({ isInPncp }) => isInPncp)) sources.push('pncp');
  if (records.some(({ isInComprasgov }) => isInComprasgov))
    sources.push('comprasgov');
  return sources;
}

export function getCoverage(
  awards: (SourceFlags & { awardedOn: CalendarDate })[],
): Coverage {
  const dates = awards.map(({ awardedOn }) => awardedOn).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to, sources: listSources(awards) } : null;
}
