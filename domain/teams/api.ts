import { z } from 'zod';
import { emailSchema } from '../accounts';
import { companyParamsSchema, defineEndpoint, defineProblem } from '../api';
import { roleSchema, tooManyCompaniesProblem } from '../companies';
import { instantSchema } from '../time';

export const INVITATION_LIFETIME_DAYS = 14;
/** Active members and pending invitations together. */
export const MAX_TEAM_SIZE = 100;

export const teamProblems = {
  alreadyMember: defineProblem(
    'already_member',
    409,
    'Esta pessoa já faz parte da equipe.',
  ),
  teamFull: defineProblem(
    'team_full',
    409,
    `A equipe pode ter até ${MAX_TEAM_SIZE} pessoas, contando os convites.`,
  ),
  lastAdmin: defineProblem(
    'last_admin',
    409,
    'A empresa precisa de um administrador. Promova outra pessoa antes.',
  ),
  memberNotFound: defineProblem(
    'member_not_found',
    404,
    'Esta pessoa não faz mais parte da equipe.',
  ),
  invitationNotFound: defineProblem(
    'invitation_not_found',
    404,
    'Este convite venceu ou foi cancelado.',
  ),
} as const;

const invitationSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  companyName: z.string(),
  invitedEmail: z.string(),
  role: roleSchema,
  expiresAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

const invitationListSchema = z.object({ items: z.array(invitationSchema) });
const invitationParamsSchema = z.object({ invitationId: z.uuid() });
const memberParamsSchema = companyParamsSchema.extend({
  userId: z.uuid().toLowerCase(),
});

export const listCompanyInvitationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/invitations',
  summary: "List the company's pending invitations",
  access: 'admin',
  params: companyParamsSchema,
  response: invitationListSchema,
});

export const inviteMemberEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/invitations',
  summary: 'Invite an e-mail address, or renew its invitation',
  access: 'admin',
  params: companyParamsSchema,
  body: z.object({ email: emailSchema, role: roleSchema }),
  problems: [teamProblems.alreadyMember, teamProblems.teamFull],
});

export const cancelInvitationEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/companies/:companyId/invitations/:invitationId',
  summary: 'Cancel an invitation',
  access: 'admin',
  params: companyParamsSchema.extend(invitationParamsSchema.shape),
});

export const changeRoleEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/companies/:companyId/members/:userId',
  summary: "Change a member's role",
  access: 'admin',
  params: memberParamsSchema,
  body: z.object({ role: roleSchema }),
  problems: [teamProblems.lastAdmin, teamProblems.memberNotFound],
});

export const removeMemberEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/companies/:companyId/members/:userId',
  summary: 'Remove a member',
  access: 'admin',
  params: memberParamsSchema,
  problems: [teamProblems.lastAdmin, teamProblems.memberNotFound],
});

export const leaveCompanyEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/companies/:companyId/membership',
  summary: 'Leave a company',
  access: 'member',
  params: companyParamsSchema,
  problems: [teamProblems.lastAdmin],
});

export const listMyInvitationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/invitations',
  summary: "List the invitations to the caller's address, once it is confirmed",
  access: 'user',
  response: invitationListSchema,
});

export const answerInvitationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/invitations/:invitationId/answer',
  summary: "Accept or decline an invitation to the caller's confirmed address",
  access: 'user',
  params: invitationParamsSchema,
  body: z.object({ isAccepted: z.boolean() }),
  problems: [teamProblems.invitationNotFound, tooManyCompaniesProblem],
});
