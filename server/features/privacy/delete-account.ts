import {
  type AffectedCompany,
  type CompanyChoice,
  getCompanyOutcome,
  privacyProblems,
} from '@tender-finder/domain/privacy';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { ProblemError } from '../../platform/http';
import { closeAccount, getUser, requirePassword } from '../accounts';
import {
  deleteMember,
  listCompanies,
  listMembers,
  lockUserCompanies,
  saveMember,
} from '../companies';
import { deleteInvitations } from '../teams';
import { closeCompany } from './delete-company';
import { requestErasure } from './erasure';

export async function listAffectedCompanies(
  db: Database,
  userId: string,
): Promise<AffectedCompany[]> {
  const affectedCompanies: AffectedCompany[] = [];
  for (const { id, legalName } of await listCompanies(db, userId)) {
    const members = await listMembers(db, id);
    affectedCompanies.push({
      id,
      legalName,
      outcome: getCompanyOutcome(members, userId),
      otherMembers: members.filter((member) => member.id !== userId),
    });
  }
  return affectedCompanies;
}

/** The member who takes over, or null if the user chose to delete the company. */
function requireSuccessorId(
  company: AffectedCompany,
  choices: CompanyChoice[],
): string | null {
  const choice = choices.find(({ companyId }) => companyId === company.id);
  if (choice?.successorId === null) return null;
  const successor = company.otherMembers.find(
    ({ id }) => id === choice?.successorId,
  );
  if (!successor) {
    throw new ProblemError(
      privacyProblems.companyChoiceRequired,
      `companyChoices needs a successorId for company ${company.id}: another member's id, or null`,
    );
  }
  return successor.id;
}

async function leaveCompany(
  context: Context,
  userId: string,
  company: AffectedCompany,
  choices: CompanyChoice[],
): Promise<void> {
  const companyId = company.id;
  if (company.outcome === 'deleted') return closeCompany(context, companyId);
  if (company.outcome === 'needs_choice') {
    const successorId = requireSuccessorId(company, choices);
    if (successorId === null) return closeCompany(context, companyId);
    await saveMember(context, { companyId, userId: successorId }, 'admin');
  }
  await deleteMember(context, { companyId, userId });
}

/** All or nothing: one missing choice leaves the account and every company as they were. */
export async function deleteAccount(
  context: Context,
  userId: string,
  {
    password,
    companyChoices,
  }: { password: string; companyChoices: CompanyChoice[] },
): Promise<void> {
  await requirePassword(context, userId, password);
  await context.db.transaction().execute(async (db) => {
    await lockUserCompanies(db, userId);
    for (const company of await listAffectedCompanies(db, userId))
      await leaveCompany({ ...context, db }, userId, company, companyChoices);

    await deleteInvitations(db, 'invitedBy', userId);
    const { email, isEmailConfirmed } = await getUser(db, userId);
    // Invitations to an unconfirmed address may be meant for someone else.
    if (isEmailConfirmed) await deleteInvitations(db, 'invitedEmail', email);

    await closeAccount(db, userId);
    await requestErasure(db, { userId });
  });
}
