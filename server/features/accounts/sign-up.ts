import {
  accountProblems,
  type SignUpInput,
} from '@tender-finder/domain/accounts';
import type { Context } from '../../platform/context';
import { ProblemError } from '../../platform/http';
import { enqueueJob } from '../../platform/jobs';
import { sendEmailCodeJob } from './jobs';
import { hashNewPassword } from './passwords';
import { createSession, type IssuedSession } from './sessions';

export async function signUp(
  context: Context,
  { name, email, password }: SignUpInput,
): Promise<IssuedSession> {
  const passwordHash = await hashNewPassword(password);
  return context.db.transaction().execute(async (db) => {
    const user = await db
      .insertInto('userAccount')
      .values({ name, email, passwordHash, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user)
      throw new ProblemError(
        accountProblems.emailTaken,
        'email already has an account',
      );

    await enqueueJob(db, sendEmailCodeJob, {
      userId: user.id,
      purpose: 'confirm_email',
    });
    return createSession({ ...context, db }, user.id);
  });
}
