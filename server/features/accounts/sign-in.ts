import {
  accountProblems,
  type SignInInput,
} from '@tender-finder/domain/accounts';
import type { Context } from '../../platform/context';
import { ProblemError } from '../../platform/http';
import { consumeRateLimit, refundRateLimit } from '../../platform/rate-limit';
import { verifyPassword } from './passwords';
import { findAccountByEmail } from './queries';
import { accountRateLimits } from './rate-limits';
import { createSession, type IssuedSession } from './sessions';

/** Returns undefined if a reset or an account deletion has replaced `passwordHash` since it was read. */
function createSessionIfHashIsCurrent(
  context: Context,
  { id, passwordHash }: { id: string; passwordHash: string },
): Promise<IssuedSession | undefined> {
  return context.db.transaction().execute(async (db) => {
    const account = await db
      .selectFrom('userAccount')
      .select('id')
      .where((eb) => eb.and({ id, passwordHash }))
      .forShare()
      .executeTakeFirst();
    return account && createSession({ ...context, db }, id);
  });
}

export async function signIn(
  context: Context,
  { email, password }: SignInInput,
  ipAddress: string,
): Promise<IssuedSession> {
  const { failedSignInsByEmail, failedSignInsByIp } = accountRateLimits;
  // Counting before the check keeps parallel guesses within the limit.
  await consumeRateLimit(context, failedSignInsByIp, ipAddress);
  await consumeRateLimit(context, failedSignInsByEmail, email);

  const account = await findAccountByEmail(context.db, email);
  const isPasswordValid = await verifyPassword(account?.passwordHash, password);
  const session =
    account &&
    isPasswordValid &&
    (await createSessionIfHashIsCurrent(context, account));
  if (!session) {
    throw new ProblemError(
      accountProblems.invalidCredentials,
      'email and password match no account',
    );
  }

  await refundRateLimit(context, failedSignInsByIp, ipAddress);
  await refundRateLimit(context, failedSignInsByEmail, email);
  return session;
}
