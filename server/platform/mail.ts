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

const SMTP_TIMEOUTS_MS = {
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 10 * SECOND_MS,
  socketTimeout: 20 * SECOND_MS,
};
// Sends fail at once for this long after a timeout. Otherwise a mail server
// that hangs would occupy every job slot, and delay alerts and pushes.
const PAUSE_AFTER_TIMEOUT_MS = 10 * SECOND_MS;

interface SmtpError {
  code?: string;
  responseCode?: number;
}

/** Keeps only the codes: a server's reply quotes the recipient, and job errors are logged. */
function createRedactedError({ code, responseCode }: SmtpError): Error {
  return new Error(
    `SMTP delivery failed: code ${code ?? 'none'}, responseCode ${responseCode ?? 'none'}`,
  );
}

export function createSmtpMailer({ url, from }: SmtpOptions): Mailer {
  const transportUrl = new URL(url);
  for (const [option, timeoutMs] of Object.entries(SMTP_TIMEOUTS_MS)) {
    transportUrl.searchParams.set(option, String(timeoutMs));
  }
  const transport = createTransport(transportUrl.href);
  let pausedUntilMs = 0;

  return {
    async send(message) {
      if (performance.now() < pausedUntilMs)
        throw new Error('SMTP delivery is paused after a timeout');
      try {
        await transport.sendMail({ from, ...message });
      } catch (error) {
        const smtpError = error as SmtpError;
        if (smtpError.code === 'ETIMEDOUT')
          pausedUntilMs = performance.now() + PAUSE_AFTER_TIMEOUT_MS;
        throw createRedactedError(smtpError);
      }
    },
  };
}
