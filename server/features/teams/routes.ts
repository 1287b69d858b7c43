import {
  answerInvitationEndpoint,
  cancelInvitationEndpoint,
  changeRoleEndpoint,
  inviteMemberEndpoint,
  leaveCompanyEndpoint,
  listCompanyInvitationsEndpoint,
  listMyInvitationsEndpoint,
  removeMemberEndpoint,
} from '@tender-finder/domain/teams';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { changeMember } from './change-member';
import {
  answerInvitation,
  inviteMember,
  listUserInvitations,
} from './invitations';
import { listPendingInvitations } from './queries';

export function createTeamRoutes(context: Context): Route[] {
  return [
    defineRoute(listCompanyInvitationsEndpoint, async ({ scope }) => ({
      items: await listPendingInvitations(
        context,
        'companyId',
        scope.companyId,
      ),
    })),
    defineRoute(inviteMemberEndpoint, ({ scope, body }) =>
      inviteMember(context, scope, body),
    ),
    defineRoute(cancelInvitationEndpoint, async ({ scope, params }) => {
      await context.db
        .deleteFrom('invitation')
        .where('companyId', '=', scope.companyId)
        .where('id', '=', params.invitationId)
        .execute();
    }),
    defineRoute(changeRoleEndpoint, ({ scope, params, body }) =>
      changeMember(context, scope, params.userId, body.role),
    ),
    defineRoute(removeMemberEndpoint, ({ scope, params }) =>
      changeMember(context, scope, params.userId, null),
    ),
    defineRoute(leaveCompanyEndpoint, ({ scope }) =>
      changeMember(context, scope, scope.userId, null),
    ),
    defineRoute(listMyInvitationsEndpoint, async ({ caller }) => ({
      items: await listUserInvitations(context, caller.userId),
    })),
    defineRoute(answerInvitationEndpoint, ({ caller, params, body }) =>
      answerInvitation(
        context,
        caller.userId,
        params.invitationId,
        body.isAccepted,
      ),
    ),
  ];
}
