import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { escapeUTF8 } from 'entities';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_ADDRESS, type StandIn } from './stand-in';

const MAX_INBOX_SIZE = 500;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string | null;
}

function renderInbox(messages: ReceivedMail[]): string {
  const articles = messages.map(
    ({ to, subject, text }) => `
      <hr><h2>${escapeUTF8(subject)}</h2>
      <p>To: ${escapeUTF8(to)}</p>
      <pre style="white-space: pre-wrap">${escapeUTF8(text)}</pre>`,
  );
  return `<!doctype html><html lang="en"><title>Development inbox</title>
    <body style="font-family: sans-serif; max-width: 45rem; margin: auto">
    <h1>Development inbox</h1>
    ${articles.join('') || '<p>No messages yet.</p>'}`;
}

/**
 * An SMTP server that delivers nothing. `url` is a page with the messages,
 * newest first; `GET {url}/messages?to=ADDRESS` lists them as JSON.
 */
export async function startMailStandIn(
  onMail?: (message: ReceivedMail) => void,
): Promise<StandIn> {
  const messages: ReceivedMail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text, html: html || null };
          messages.unshift(message);
          onMail?.(message);
        }
        messages.splice(MAX_INBOX_SIZE);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail stand-in: ${error.message}`));
  await once(smtp.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  const inbox = Fastify({ forceCloseConnections: true });
  inbox.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInbox(messages)),
  );
  inbox.get<{ Querystring: { to?: string } }>('/messages', ({ query }) =>
    messages.filter(({ to }) => query.to === undefined || to === query.to),
  );

  return {
    url: await inbox.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    settings: {
      SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${port}`,
      MAIL_FROM: 'Edital à Vista <avisos@exemplo.test>',
    },
    async stop() {
      await inbox.close();
      await new Promise<void>((resolve) => smtp.close(resolve));
    },
  };
}
