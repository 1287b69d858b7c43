import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
} from '@tender-finder/domain/settings';
import { toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';

export interface Recipient {
  userId: string;
  email: string;
  notifPrefs: UserSettings['notifPrefs'];
}

/** The confirmed, subscribed users whose digest of today is still to be sent: all, or only `userId`. */
export async function listDueRecipients(
  { db, clock }: Context,
  userId?: string,
): Promise<Recipient[]> {
  let query = db
    .selectFrom('userAccount')
    .leftJoin('userSettings', 'userSettings.userId', 'userAccount.id')
    .leftJoin('digestState', 'digestState.userId', 'userAccount.id')
    .select(['userAccount.id as userId', 'email', 'notifPrefs'])
    .where('emailConfirmedAt', 'is not', null)
    .where(
      sql<boolean>`coalesce(email_digest, ${DEFAULT_USER_SETTINGS.emailDigest})`,
    )
    .where('claimedOn', 'is distinct from', toBrasiliaDate(clock.now()));
  if (userId) query = query.where('userAccount.id', '=', userId);
  const rows = await query.execute();
  return rows.map((row) => ({
    ...row,
    notifPrefs: row.notifPrefs ?? DEFAULT_USER_SETTINGS.notifPrefs,
  }));
}
