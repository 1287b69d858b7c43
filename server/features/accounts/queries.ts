import type { User } from '@tender-finder/domain/accounts';
import type { Database } from '../../platform/database';

export async function getUser(db: Database, userId: string): Promise<User> {
  const { emailConfirmedAt, ...user } = await db
    .selectFrom('userAccount')
    .select(['id', 'name', 'email', 'emailConfirmedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, isEmailConfirmed: emailConfirmedAt !== null };
}

export function findAccountByEmail(
  db: Database,
  email: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  return db
    .selectFrom('userAccount')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}
