import { privacyProblems } from '@tender-finder/domain/privacy';
import { isLastAdmin } from '@tender-finder/domain/teams';
import type { Context } from '../../platform/context';
import { type CompanyScope, ProblemError } from '../../platform/http';
import { requirePassword } from '../accounts';
import { deleteMember, listMembers } from '../companies';
import { changeTeam, deleteInvitations } from '../teams';
import { requestErasure } from './erasure';

/** Ends all access and queues the erasure. `context.db` holds the company's lock. */
export async function closeCompany(
  context: Context,
  companyId: string,
): Promise<void> {
  for (const { id } of await listMembers(context.db, companyId))
    await deleteMember(context, { companyId, userId: id });
  await deleteInvitations(context.db, 'companyId', companyId);
  await requestErasure(context.db, { companyId });
}

export async function deleteCompany(
  context: Context,
  scope: CompanyScope,
  password: string,
): Promise<void> {
  await requirePassword(context, scope.userId, password);
  await changeTeam(context, scope, async (transactionContext, members) => {
    if (!isLastAdmin(members, scope.userId)) {
      throw new ProblemError(
        privacyProblems.otherAdmins,
        `Company ${scope.companyId} has more than one admin`,
      );
    }
    await closeCompany(transactionContext, scope.companyId);
  });
}
