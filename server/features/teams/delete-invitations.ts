import type { Database } from '../../platform/database';

export async function deleteInvitations(
  db: Database,
  column: 'companyId' | 'invitedBy' | 'invitedEmail',
  value: string,
): Promise<void> {
  await db.deleteFrom('invitation').where(column, '=', value).execute();
}
