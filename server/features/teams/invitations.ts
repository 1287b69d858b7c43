import type { Role } from '@tender-finder/domain/companies';
import {
  type Invitation,
  INVITATION_LIFETIME_DAYS,
  MAX_TEAM_SIZE,
  teamProblems,
} from '@tender-finder/domain/teams';
import { DAY_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import { type CompanyScope, ProblemError } from '../../platform/http';
import { enqueueJob } from '../../platform/jobs';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { getUser } from '../accounts';
import { requireCompanyQuota, saveMember } from '../companies';
import { lockScope } from '../sync';
import { changeTeam } from './change-team';
import { sendInvitationJob } from './jobs';
import { listPendingInvitations } from './queries';

const INVITATIONS_BY_USER: RateLimit = {
  name: 'invitations_by_user',
  maxCount: 100,
  windowMs: DAY_MS,
};

export async function inviteMember(
  context: Context,
  scope: CompanyScope,
  { email, role }: { email: string; role: Role },
): Promise<void> {
  await consumeRateLimit(context, INVITATIONS_BY_USER, scope.userId);
  await changeTeam(context, scope, async (transactionContext, members) => {
    if (members.some((member) => member.email === email)) {
      throw new ProblemError(
        teamProblems.alreadyMember,
        'email belongs to an active member',
      );
    }
    const invitations = await listPendingInvitations(
      transactionContext,
      'companyId',
      scope.companyId,
    );
    const teamSize =
      members.length +
      invitations.filter(({ invitedEmail }) => invitedEmail !== email).length;
    if (teamSize >= MAX_TEAM_SIZE) {
      throw new ProblemError(
        teamProblems.teamFull,
        `The company has ${teamSize} members and invitations`,
      );
    }

    const { db, clock } = transactionContext;
    const columns = {
      role,
      invitedBy: scope.userId,
      expiresAt: new Date(
        clock.now().getTime() + INVITATION_LIFETIME_DAYS * DAY_MS,
      ),
    };
    const { id } = await db
      .insertInto('invitation')
      .values({ ...columns, companyId: scope.companyId, invitedEmail: email })
      .onConflict((conflict) =>
        conflict.columns(['companyId', 'invitedEmail']).doUpdateSet(columns),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueJob(db, sendInvitationJob, { invitationId: id });
  });
}

/** Anyone can sign up with any address, so only a confirmed one sees its invitations. */
export async function listUserInvitations(
  context: Context,
  userId: string,
): Promise<Invitation[]> {
  const { email, isEmailConfirmed } = await getUser(context.db, userId);
  return isEmailConfirmed
    ? listPendingInvitations(context, 'invitedEmail', email)
    : [];
}

export async function answerInvitation(
  context: Context,
  userId: string,
  invitationId: string,
  isAccepted: boolean,
): Promise<void> {
  const notFoundError = new ProblemError(
    teamProblems.invitationNotFound,
    `Invitation ${invitationId} is not pending for the caller's confirmed address`,
  );
  const companyId = (await listUserInvitations(context, userId)).find(
    ({ id }) => id === invitationId,
  )?.companyId;
  if (!companyId) throw notFoundError;

  await context.db.transaction().execute(async (db) => {
    if (isAccepted) await requireCompanyQuota(db, userId);
    await lockScope(db, { kind: 'company', id: companyId });
    const invitation = await db
      .deleteFrom('invitation')
      .where('id', '=', invitationId)
      .returning('role')
      .executeTakeFirst();
    if (!invitation) throw notFoundError;
    if (isAccepted)
      await saveMember(
        { ...context, db },
        { companyId, userId },
        invitation.role,
      );
  });
}
