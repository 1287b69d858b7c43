import { EMAIL_CODE_LIFETIME_MINUTES } from '@tender-finder/domain/accounts';
import { PRODUCT_NAME } from '@tender-finder/domain/text';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import type { Mailer, MailMessage } from '../../platform/mail';
import { createEmailCode } from './email-codes';
import type { EmailCodePurpose } from './tables';

/** The job creates the code itself, so that no payload holds a secret. */
export const sendEmailCodeJob = defineJob({
  name: 'send_email_code',
  payloadSchema: z.object({
    userId: z.uuid(),
    purpose: z.enum(['confirm_email', 'reset_password']),
  }),
  maxAttempts: 7,
});

const pruneSessionsJob = defineJob({
  name: 'prune_sessions',
  payloadSchema: z.object({}),
  schedule: '20 6 * * *',
});

const PURPOSE_PHRASES: Record<EmailCodePurpose, string> = {
  confirm_email: 'confirmar seu e-mail',
  reset_password: 'redefinir sua senha',
};

function buildCodeMessage(
  to: string,
  purpose: EmailCodePurpose,
  code: string,
): MailMessage {
  return {
    to,
    subject: `Código para ${PURPOSE_PHRASES[purpose]}`,
    text: [
      `Use este código para ${PURPOSE_PHRASES[purpose]} no ${PRODUCT_NAME}:`,
      code,
      `Ele vale por ${EMAIL_CODE_LIFETIME_MINUTES} minutos. Se você não fez este pedido, ignore esta mensagem.`,
    ].join('\n\n'),
  };
}

export function createAccountJobHandlers(
  context: Context & { mailer: Mailer },
): JobHandler[] {
  const { db, clock, mailer } = context;
  return [
    createJobHandler(sendEmailCodeJob, async (key) => {
      const user = await db
        .selectFrom('userAccount')
        .select('email')
        .where('id', '=', key.userId)
        .executeTakeFirst();
      if (!user) return;
      const code = await createEmailCode(context, key);
      await mailer.send(buildCodeMessage(user.email, key.purpose, code));
    }),
    createJobHandler(pruneSessionsJob, async () => {
      const now = clock.now().toISOString();
      await db.deleteFrom('session').where('expiresAt', '<=', now).execute();
      await db.deleteFrom('emailCode').where('expiresAt', '<=', now).execute();
    }),
  ];
}
