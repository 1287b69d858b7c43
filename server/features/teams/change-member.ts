import type { Role } from '@tender-finder/domain/companies';
import { isLastAdmin, teamProblems } from '@tender-finder/domain/teams';
import type { Context } from '../../platform/context';
import { type CompanyScope, ProblemError } from '../../platform/http';
import { deleteMember, saveMember } from '../companies';
import { changeTeam } from './change-team';

/** Gives a member a new role, or removes the member when `role` is null. */
export function changeMember(
  context: Context,
  scope: CompanyScope,
  userId: string,
  role: Role | null,
): Promise<void> {
  const { companyId } = scope;
  return changeTeam(context, scope, async (transactionContext, members) => {
    if (!members.some(({ id }) => id === userId)) {
      throw new ProblemError(
        teamProblems.memberNotFound,
        `User ${userId} is not a member`,
      );
    }
    if (role !== 'admin') {
      if (isLastAdmin(members, userId))
        throw new ProblemError(
          teamProblems.lastAdmin,
          `User ${userId} is the only admin`,
        );
      // An invitation must not outlive its author's right to invite.
      await transactionContext.db
        .deleteFrom('invitation')
        .where('companyId', '=', companyId)
        .where('invitedBy', '=', userId)
        .execute();
    }

    if (role) await saveMember(transactionContext, { companyId, userId }, role);
    else await deleteMember(transactionContext, { companyId, userId });
  });
}
