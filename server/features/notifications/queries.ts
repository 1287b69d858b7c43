import type { Notice, PushProvider } from '@tender-finder/domain/notifications';
import type { UserSettings } from '@tender-finder/domain/settings';
import type { Instant } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';

export interface DuePush extends Omit<Notice, 'id'> {
  id: number;
  noticeId: string;
  token: string;
  attemptCount: number;
  expiresAt: Instant;
  /** Null when the user has left the company. */
  memberId: string | null;
  /** Null when the user has the default settings. */
  notifPrefs: UserSettings['notifPrefs'] | null;
}

export function listDuePushes(
  db: Database,
  provider: PushProvider,
  now: Date,
  limit: number,
): Promise<DuePush[]> {
  const duePushes = db
    .selectFrom('push')
    .selectAll()
    .where('provider', '=', provider)
    .where('dueAt', '<=', now.toISOString())
    .orderBy('dueAt')
    .orderBy('id')
    .limit(limit);
  return db
    .selectFrom(duePushes.as('due'))
    .innerJoin('pushDevice', 'pushDevice.sessionId', 'due.sessionId')
    .leftJoin('userSettings', 'userSettings.userId', 'pushDevice.userId')
    .leftJoin('membership', (join) =>
      join
        .onRef('membership.companyId', '=', 'due.companyId')
        .onRef('membership.userId', '=', 'pushDevice.userId'),
    )
    .select([
      'due.id',
      'noticeId',
      'kind',
      'title',
      'body',
      'link',
      'attemptCount',
      'expiresAt',
      'token',
      'notifPrefs',
      'membership.userId as memberId',
    ])
    .orderBy('due.id')
    .execute();
}

export async function findNextDueInstant(
  db: Database,
  provider: PushProvider,
): Promise<Instant | null> {
  const { dueAt } = await db
    .selectFrom('push')
    .select(({ fn }) => fn.min<Instant | null>('dueAt').as('dueAt'))
    .where('provider', '=', provider)
    .executeTakeFirstOrThrow();
  return dueAt;
}

/** A push with no `retryAt` is finished. */
export async function recordAttempts(
  db: Database,
  attempts: { id: number; retryAt: Date | null }[],
): Promise<void> {
  await sql`
    UPDATE push SET attempt_count = attempt_count + 1, due_at = attempt.retry_at
    FROM unnest(
      ${attempts.map(({ id }) => id)}::bigint[],
      ${attempts.map(({ retryAt }) => retryAt)}::timestamptz[]
    ) AS attempt (id, retry_at)
    WHERE push.id = attempt.id`.execute(db);
}

/** Keeps a token that the app registered again after `unregisteredAt`. */
export async function deleteUnregisteredDevice(
  db: Database,
  provider: PushProvider,
  token: string,
  unregisteredAt: Date,
): Promise<void> {
  await db
    .deleteFrom('pushDevice')
    .where('provider', '=', provider)
    .where('token', '=', token)
    .where('registeredAt', '<=', unregisteredAt.toISOString())
    .execute();
}
