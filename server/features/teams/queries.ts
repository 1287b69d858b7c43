import type { Invitation } from '@tender-finder/domain/teams';
import type { Context } from '../../platform/context';

type InvitationColumn = 'invitation.id' | 'companyId' | 'invitedEmail';

export function listPendingInvitations(
  { db, clock }: Context,
  column: InvitationColumn,
  value: string,
): Promise<(Invitation & { inviterName: string })[]> {
  return db
    .selectFrom('invitation')
    .innerJoin('company', 'company.id', 'companyId')
    .innerJoin('userAccount', 'userAccount.id', 'invitedBy')
    .select([
      'invitation.id',
      'companyId',
      'legalName as companyName',
      'name as inviterName',
      'invitedEmail',
      'role',
      'expiresAt',
    ])
    .where(column, '=', value)
    .where('expiresAt', '>', clock.now().toISOString())
    .orderBy('expiresAt')
    .execute();
}
