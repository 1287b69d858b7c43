import { SECOND_MS } from '@tender-finder/domain/time';
import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

/** Send from a job, so that a slow mail server never delays a request. */
export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export interface SmtpOptions {
  url: string;
  from: string;
}

const SMTP_TIMEOUT_MS = 20 * SECOND_MS;

/** Keeps only the codes: a server's reply quotes the recipient, and job errors are logged. */
function throwRedactedError({
  code,
  responseCode,
}: {
  code?: string;
  responseCode?: number;
}): never {
  throw new Error(
    `SMTP delivery failed: code ${code ?? 'none'}, responseCode ${responseCode ?? 'none'}`,
  );
}

export function createSmtpMailer({ url, from }: SmtpOptions): Mailer {
  const transportUrl = new URL(url);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    transportUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(transportUrl.href);
  return {
    async send(message) {
      await transport.sendMail({ from, ...message }).catch(throwRedactedError);
    },
  };
}
