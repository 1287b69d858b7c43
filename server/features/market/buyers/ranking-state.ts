import {
  addMonths,
  type CalendarDate,
  type Clock,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import type { Database, Tables } from '../../../platform/database';
import { getFirstStartInstant } from '../../ingest';

const RANKING_MONTH_COUNT = 12;

export function getRankingStart(clock: Clock): CalendarDate {
  return addMonths(toBrasiliaDate(clock.now()), -RANKING_MONTH_COUNT);
}

export function getRankingState(
  db: Database,
): Promise<Tables['buyerRankingState']> {
  return db
    .selectFrom('buyerRankingState')
    .selectAll()
    .executeTakeFirstOrThrow();
}

/** Ingest stores every header from the first start on, and the backfill earlier ones. */
export async function getFirstCompleteDay(db: Database): Promise<CalendarDate> {
  const { completeFrom } = await getRankingState(db);
  return completeFrom ?? toBrasiliaDate(await getFirstStartInstant(db));
}
