import {
  USAGE_RETENTION_DAYS,
  type UsageEventName,
} from '@tender-finder/domain/privacy';
import { addDays, toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { getUserSettings } from '../settings';

/** Keeps one count per user, day and name: neither times nor order. */
export async function recordUsage(
  { db, clock }: Context,
  userId: string,
  eventNames: UsageEventName[],
): Promise<void> {
  const { shareUsageData } = await getUserSettings(db, userId);
  if (!shareUsageData) return;
  // The order keeps two devices' batches from deadlocking.
  await sql`
    INSERT INTO usage_count AS stored (user_id, date, event_name, event_count)
    SELECT ${userId}::uuid, ${toBrasiliaDate(clock.now())}::date, event_name, count(*)
    FROM unnest(${eventNames}::text[]) AS event_name
    GROUP BY event_name
    ORDER BY event_name
    ON CONFLICT (user_id, date, event_name)
    DO UPDATE SET event_count = stored.event_count + excluded.event_count`.execute(
    db,
  );
}

export function listUsageCounts(
  db: Database,
  userId: string,
): Promise<object[]> {
  return db
    .selectFrom('usageCount')
    .select(['date', 'eventName', 'eventCount'])
    .where('userId', '=', userId)
    .orderBy('date')
    .execute();
}

export async function pruneUsage({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('usageCount')
    .where(
      'date',
      '<=',
      addDays(toBrasiliaDate(clock.now()), -USAGE_RETENTION_DAYS),
    )
    .execute();
}
