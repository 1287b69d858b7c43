import { INVITATION_LIFETIME_DAYS } from '@tender-finder/domain/teams';
import { PRODUCT_NAME } from '@tender-finder/domain/text';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import type { Mailer } from '../../platform/mail';
import { listPendingInvitations } from './queries';

export const sendInvitationJob = defineJob({
  name: 'send_invitation',
  payloadSchema: z.object({ invitationId: z.uuid() }),
  maxAttempts: 12,
});

const pruneInvitationsJob = defineJob({
  name: 'prune_invitations',
  payloadSchema: z.object({}),
  schedule: '22 6 * * *',
});

export function createTeamJobHandlers(
  context: Context & { mailer: Mailer; config: { publicUrl: string } },
): JobHandler[] {
  const { db, clock, mailer, config } = context;
  return [
    createJobHandler(sendInvitationJob, async ({ invitationId }) => {
      const [invitation] = await listPendingInvitations(
        context,
        'invitation.id',
        invitationId,
      );
      if (!invitation) return;
      await mailer.send({
        to: invitation.invitedEmail,
        subject: `Você recebeu um convite no ${PRODUCT_NAME}`,
        text: [
          `${invitation.inviterName} convidou você para a equipe de ${invitation.companyName}.`,
          'Para aceitar, entre ou crie uma conta com este endereço de e-mail:',
          `${config.publicUrl}/convites`,
          `O convite vale por ${INVITATION_LIFETIME_DAYS} dias. Se você não o esperava, ignore esta mensagem.`,
        ].join('\n\n'),
      });
    }),
    createJobHandler(pruneInvitationsJob, async () => {
      await db
        .deleteFrom('invitation')
        .where('expiresAt', '<=', clock.now().toISOString())
        .execute();
    }),
  ];
}
