import { ACCESS_RECORD_RETENTION_MONTHS } from '@tender-finder/domain/privacy';
import {
  addMonths,
  fromBrasiliaTime,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';

/** Called for each access token issued, so continuous use leaves one record per token lifetime. */
export async function recordAccess(
  { db, clock }: Context,
  userId: string,
  ipAddress: string,
): Promise<void> {
  await db
    .insertInto('accessRecord')
    .values({ userId, ipAddress, accessedAt: clock.now() })
    .execute();
}

export function listAccessRecords(
  db: Database,
  userId: string,
): Promise<object[]> {
  return db
    .selectFrom('accessRecord')
    .select(['accessedAt', 'ipAddress'])
    .where('userId', '=', userId)
    .orderBy('accessedAt')
    .execute();
}

export async function pruneAccessRecords({
  db,
  clock,
}: Context): Promise<void> {
  const firstKeptDate = addMonths(
    toBrasiliaDate(clock.now()),
    -ACCESS_RECORD_RETENTION_MONTHS,
  );
  await db
    .deleteFrom('accessRecord')
    .where('accessedAt', '<', fromBrasiliaTime(firstKeptDate).toISOString())
    .execute();
}
