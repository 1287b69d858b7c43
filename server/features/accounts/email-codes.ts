import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@tender-finder/domain/accounts';
import { MINUTE_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import type { EmailCodePurpose } from './tables';

const MAX_ATTEMPT_COUNT = 5;

export interface EmailCodeKey {
  userId: string;
  purpose: EmailCodePurpose;
}

/** Creates a code and invalidates the previous one for the same purpose. */
export async function createEmailCode(
  { db, clock }: Context,
  key: EmailCodeKey,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0',
  );
  const columns = {
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: new Date(
      clock.now().getTime() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  };
  await db
    .insertInto('emailCode')
    .values({ ...key, ...columns })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'purpose']).doUpdateSet(columns),
    )
    .execute();
  return code;
}

/** Call it outside a transaction: a rollback would undo the attempt count. */
export async function consumeEmailCode(
  { db, clock }: Context,
  { userId, purpose }: EmailCodeKey,
  code: string,
): Promise<boolean> {
  const stored = await db
    .updateTable('emailCode')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.now().toISOString())
    .returning('codeHash')
    .executeTakeFirst();
  if (!stored || !(await verify(stored.codeHash, code))) return false;

  const { numDeletedRows } = await db
    .deleteFrom('emailCode')
    .where('userId', '=', userId)
    .where('codeHash', '=', stored.codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
