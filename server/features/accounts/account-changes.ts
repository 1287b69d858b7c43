import { accountProblems } from '@tender-finder/domain/accounts';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { type Caller, ProblemError } from '../../platform/http';
import { consumeRateLimit, refundRateLimit } from '../../platform/rate-limit';
import { hashNewPassword, verifyPassword } from './passwords';
import { accountRateLimits } from './rate-limits';
import { revokeOtherSessions } from './sessions';

/** Guards an action that a session alone must not allow. Call it outside a transaction. */
export async function requirePassword(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  const limit = accountRateLimits.wrongPasswordsByUser;
  await consumeRateLimit(context, limit, userId);
  const account = await context.db
    .selectFrom('userAccount')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!(await verifyPassword(account?.passwordHash, password))) {
    throw new ProblemError(
      accountProblems.wrongPassword,
      "password is not the caller's password",
    );
  }
  await refundRateLimit(context, limit, userId);
}

export async function changePassword(
  context: Context,
  caller: Caller,
  {
    currentPassword,
    newPassword,
  }: { currentPassword: string; newPassword: string },
): Promise<void> {
  await requirePassword(context, caller.userId, currentPassword);
  const passwordHash = await hashNewPassword(newPassword);
  await context.db.transaction().execute(async (db) => {
    await db
      .updateTable('userAccount')
      .set({ passwordHash })
      .where('id', '=', caller.userId)
      .execute();
    await revokeOtherSessions(db, caller);
  });
}

export async function saveUserName(
  db: Database,
  userId: string,
  name: string,
): Promise<void> {
  await db
    .updateTable('userAccount')
    .set({ name })
    .where('id', '=', userId)
    .execute();
}

/** Ends every way of signing in, and frees the address for a new account. */
export async function closeAccount(
  db: Database,
  userId: string,
): Promise<void> {
  // The id keeps `email` unique, and no form accepts it as an address.
  await db
    .updateTable('userAccount')
    .set({ name: '', email: userId, passwordHash: '', emailConfirmedAt: null })
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('session').where('userId', '=', userId).execute();
}

/** Every other row of the user follows by cascade. */
export async function eraseAccount(
  db: Database,
  userId: string,
): Promise<void> {
  await db.deleteFrom('userAccount').where('id', '=', userId).execute();
}
