import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import {
  changePasswordEndpoint,
  confirmEmailEndpoint,
  refreshSessionEndpoint,
  requestPasswordResetEndpoint,
  signUpEndpoint,
} from '@tender-finder/domain/accounts';
import { createCompanyEndpoint } from '@tender-finder/domain/companies';
import {
  deleteAccountEndpoint,
  exportDataEndpoint,
} from '@tender-finder/domain/privacy';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import { renameUserEndpoint } from '@tender-finder/domain/settings';
import { inviteMemberEndpoint } from '@tender-finder/domain/teams';
import { readCertificateEndpoint } from '@tender-finder/domain/vault';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../../server/platform/log';
import { createSmtpMailer } from '../../../server/platform/mail';
import { buildCompanyProfile } from '../../support/builders/companies';
import { createUser } from '../../support/server/accounts';
import { sendMutations } from '../../support/server/sync';
import { startSharedTestServer } from '../../support/server/test-server';
import { PASSWORD, signIn } from './privacy-fixture';

let logText = '';
const log = createLogger('debug', { write: (line) => void (logText += line) });
const server = await startSharedTestServer({ dependencies: { log } });

beforeEach(() => {
  logText = '';
});

test('the log holds no secret or personal data from sign-up to deletion', async () => {
  const account = {
    name: 'Nome Sigiloso',
    email: 'sigiloso@exemplo.test',
    password: PASSWORD,
  };
  const newPassword = 'outro segredo sigiloso';
  const { body: user } = await server.call(signUpEndpoint, { body: account });
  await server.runJobs();
  const code = /\d{6}/.exec(server.sentMail[0]!.text)![0];
  await server.call(confirmEmailEndpoint, { user, body: { code } });
  await signIn(server, account, 'palpite sigiloso');
  await server.call(refreshSessionEndpoint, {
    body: { refreshToken: user.refreshToken },
  });
  const { body: company } = await server.call(createCompanyEndpoint, {
    user,
    body: buildCompanyProfile({ legalName: 'Comércio Sigiloso' }),
  });
  const params = { companyId: company.id };
  await server.call(inviteMemberEndpoint, {
    user,
    params,
    body: { email: 'convidado-sigiloso@exemplo.test', role: 'member' },
  });
  await server.call(searchTendersEndpoint, {
    user,
    query: { q: 'produto sigiloso' },
  });
  await sendMutations(server, { user, company }, [
    { entity: 'card', op: 'create', fields: { notes: 'lance sigiloso' } },
  ]);
  await server.call(readCertificateEndpoint, {
    user,
    params,
    upload: Buffer.from('%PDF-1.7\nsigiloso'),
  });
  await server.call(exportDataEndpoint, { user });
  await server.call(changePasswordEndpoint, {
    user,
    body: { currentPassword: PASSWORD, newPassword },
  });
  await server.runJobs();
  await server.call(deleteAccountEndpoint, {
    user,
    body: { password: newPassword, companyChoices: [] },
  });
  await server.runJobs();

  expect(logText).toContain('"route":"/v1/me/deletion","status":204');
  expect(logText).not.toMatch(new RegExp(`sigiloso|\\b${code}\\b`, 'i'));
  for (const secret of [
    PASSWORD,
    user.accessToken,
    user.refreshToken,
    user.user.id,
    company.cnpj,
    '127.0.0.1',
  ])
    expect(logText).not.toContain(secret);
});

test('a database error is logged without the row that caused it', async () => {
  const user = await createUser(server);
  await sql`ALTER TABLE user_account ADD CONSTRAINT short_name CHECK (length(name) < 30)`.execute(
    server.db,
  );

  await server.call(renameUserEndpoint, {
    user,
    body: { name: 'Nome Sigiloso e Muito Comprido Mesmo' },
  });

  expect(logText).toContain('short_name');
  expect(logText).not.toMatch(/sigiloso|@exemplo/i);
});

test("a mail server's refusal is logged without the recipient", async () => {
  const smtpServer = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(new Error(`<${address}>: User unknown`)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    from: 'avisos@exemplo.test',
  });
  vi.spyOn(server.dependencies.mailer, 'send').mockImplementationOnce(
    (message) => mailer.send(message),
  );
  const { email } = await createUser(server);

  await server.call(requestPasswordResetEndpoint, { body: { email } });
  await server.runJobs();

  expect(logText).toContain('EENVELOPE');
  expect(logText).not.toContain(email);
});
