import { MINUTE_MS } from '@tender-finder/domain/time';
import type { ReceivedMail } from '../../dev/stand-ins/mail';
import { sendDigest } from '../../server/features/digest/send-digest';
import {
  type AcceptanceServer,
  createAccount,
  expect,
  signIn,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { createCard } from '../support/server/funnel';
import { registerDevice } from '../support/server/push';

function runIngest({ controlUrl }: AcceptanceServer) {
  return fetch(`${controlUrl}/ingest`, { method: 'POST' });
}

test('check 09: a batch that matches an alert for "cadeira" in SP gives one push and inbox hits', async ({
  page,
  server,
}) => {
  const { user, company } = await signInWithNewAccount(page, server);
  const { pncp, push } = server.standIns;
  const devices = [
    await registerDevice(server, user, 'ios'),
    await registerDevice(server, user, 'android'),
  ];
  await page.getByRole('button', { name: 'Alertas' }).click();
  await page.getByRole('button', { name: 'Novo alerta' }).click();
  await page.getByLabel('Palavras-chave').fill('cadeira');
  await page.getByRole('checkbox', { name: 'São Paulo' }).click();
  await page.getByRole('button', { name: 'Salvar' }).click();
  const storedProfiles = server.db
    .selectFrom('alertProfile')
    .select('id')
    .where('companyId', '=', company.id);
  await expect.poll(() => storedProfiles.execute()).toHaveLength(1);

  for (const [objetoCompra, ufSigla] of [
    ['Aquisição de cadeiras giratórias', 'SP'],
    ['Aquisição de cadeiras para o auditório', 'SP'],
    ['Aquisição de cadeiras fixas', 'MG'],
    ['Aquisição de pneus', 'SP'],
  ]) {
    pncp.publishTender({ header: { objetoCompra, unidadeOrgao: { ufSigla } } });
  }
  await runIngest(server);

  const title = '2 novas licitações para Cadeira – SP';
  const pushes = devices.flatMap(({ token }) => push.listPushes(token));
  expect(pushes).toMatchObject([
    { provider: 'apns', title },
    { provider: 'fcm', title },
  ]);
  await page.goto(pushes[0].link);
  await expect(page.getByText('2 não lidas')).toBeVisible();
  await expect(
    page.getByTestId('alert-inbox').getByTestId('tender-row'),
  ).toHaveText([/Cadeiras.*Compra “cadeira”/, /Cadeiras.*Compra “cadeira”/]);
});

test('the digest tells of a suspension, and its link unsubscribes without signing in', async ({
  page,
  server,
}) => {
  const { user, company } = await createAccount(server);
  const { pncp, mail } = server.standIns;
  const controlNumber = pncp.publishTender({});
  await runIngest(server);
  await createCard(server, company, { controlNumber });
  pncp.changeTender(controlNumber, { type: 'suspend' });
  await runIngest(server);

  const clock = {
    now: () => new Date(server.clock.now().getTime() + 10 * MINUTE_MS),
  };
  await sendDigest({ ...server.dependencies, clock }, user.id);

  const messages: ReceivedMail[] = await (
    await fetch(`${mail.url}/messages?to=${user.email}`)
  ).json();
  const { text } = messages.find(({ subject }) =>
    subject.startsWith('Seu resumo'),
  )!;
  expect(text).toContain('Antes: Divulgada\nAgora: Suspensa');
  await page.goto(/\S+unsubscribe\S+/.exec(text)![0]);
  await page.getByRole('button', { name: 'Parar de receber' }).click();
  await expect(
    page.getByRole('heading', { name: 'Resumo diário desligado' }),
  ).toBeVisible();
  await signIn(page, user);
  await page.goto('/configuracoes');
  await expect(
    page.getByRole('switch', { name: /Resumo diário/ }),
  ).not.toBeChecked();
});
