import type { Database } from '../../platform/database';

/** Every other row of those companies follows by cascade. */
export async function eraseCompanies(
  db: Database,
  column: 'id' | 'ownerUserId',
  value: string,
): Promise<void> {
  await db.deleteFrom('company').where(column, '=', value).execute();
}
