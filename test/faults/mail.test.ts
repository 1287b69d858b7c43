import { expect, onTestFinished, test } from 'vitest';
import { startMailStandIn } from '../../dev/stand-ins/mail';
import { createSmtpMailer } from '../../server/platform/mail';
import { startFaultProxy } from './fault-proxy';

test('after a timeout the mailer fails at once, which frees the job slots', async () => {
  const mail = await startMailStandIn();
  onTestFinished(mail.stop);
  const proxy = await startFaultProxy(mail.settings.SMTP_URL!);
  onTestFinished(proxy.stop);
  const mailer = createSmtpMailer({
    url: proxy.url,
    from: mail.settings.MAIL_FROM!,
  });
  const message = { to: 'conta@exemplo.test', subject: 'Teste', text: 'Teste' };
  proxy.setMode('hang');

  await expect(mailer.send(message)).rejects.toThrow('ETIMEDOUT');
  await expect(mailer.send(message)).rejects.toThrow('paused');
});
