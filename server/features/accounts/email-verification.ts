import {
  accountProblems,
  type PasswordResetInput,
} from '@tender-finder/domain/accounts';
import type { Context } from '../../platform/context';
import { ProblemError } from '../../platform/http';
import { enqueueJob } from '../../platform/jobs';
import { consumeRateLimit } from '../../platform/rate-limit';
import { consumeEmailCode } from './email-codes';
import { sendEmailCodeJob } from './jobs';
import { hashNewPassword } from './passwords';
import { findAccountByEmail } from './queries';
import { accountRateLimits } from './rate-limits';
import { createSession, type IssuedSession } from './sessions';
import type { EmailCodePurpose } from './tables';

function createInvalidCodeError(): ProblemError {
  return new ProblemError(
    accountProblems.invalidCode,
    'code is wrong, expired or already used',
  );
}

/** Succeeds for an unknown address too, so that the reply reveals no account. */
export async function requestEmailCode(
  context: Context,
  email: string,
  purpose: EmailCodePurpose,
): Promise<void> {
  await consumeRateLimit(context, accountRateLimits.hourlyCodesByEmail, email);
  await consumeRateLimit(context, accountRateLimits.dailyCodesByEmail, email);
  const account = await findAccountByEmail(context.db, email);
  if (account)
    await enqueueJob(context.db, sendEmailCodeJob, {
      userId: account.id,
      purpose,
    });
}

export async function confirmEmail(
  context: Context,
  userId: string,
  code: string,
): Promise<void> {
  if (
    !(await consumeEmailCode(
      context,
      { userId, purpose: 'confirm_email' },
      code,
    ))
  )
    throw createInvalidCodeError();
  await context.db
    .updateTable('userAccount')
    .set({ emailConfirmedAt: context.clock.now() })
    .where('id', '=', userId)
    .execute();
}

/** The code also proves ownership of the address, so it is confirmed. */
export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordResetInput,
): Promise<IssuedSession> {
  // Hashed first, so that a refused password does not spend the code.
  const passwordHash = await hashNewPassword(password);
  const userId = (await findAccountByEmail(context.db, email))?.id;
  if (
    !userId ||
    !(await consumeEmailCode(
      context,
      { userId, purpose: 'reset_password' },
      code,
    ))
  ) {
    throw createInvalidCodeError();
  }

  return context.db.transaction().execute(async (db) => {
    await db
      .updateTable('userAccount')
      .set({ passwordHash, emailConfirmedAt: context.clock.now() })
      .where('id', '=', userId)
      .execute();
    await db.deleteFrom('session').where('userId', '=', userId).execute();
    return createSession({ ...context, db }, userId);
  });
}
