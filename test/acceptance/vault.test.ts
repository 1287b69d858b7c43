import { readFile } from 'node:fs/promises';
import {
  addDays,
  formatDate,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import { buildTextPdf } from '../../dev/sample-data/text-pdf';
import { listDocuments } from '../../server/features/vault';
import {
  createAccount,
  expect,
  signIn,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { startAddingFile } from '../support/browser/vault';
import { buildFileContent } from '../support/builders/vault';
import { createDocument } from '../support/server/vault';

const AMBER = 'rgb(161, 92, 7)';

test('check 07: a document expiring in 10 days is amber, with agenda entries 7 and 1 days before', async ({
  page,
  server,
}) => {
  const today = toBrasiliaDate(server.clock.now());
  const certificate = await buildTextPdf(`Certificado de Regularidade do FGTS
Validade: ${formatDate(addDays(today, -19))} a ${formatDate(addDays(today, 10))}`);
  await signInWithNewAccount(page, server);

  await startAddingFile(page, 'crf.pdf', certificate);
  await expect(page.getByLabel('Válido até')).toHaveValue(
    formatDate(addDays(today, 10)),
  );
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(page.getByText('Documento salvo')).toBeVisible();
  await expect(
    page
      .getByRole('button', { name: /Regularidade do FGTS/ })
      .getByText('em 10 dias'),
  ).toHaveCSS('color', AMBER);
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByText(/Documento vence em 7 dias/)).toBeVisible();
  await expect(page.getByText(/Documento vence em 1 dia /)).toBeVisible();
});

test('a photo added offline survives a restart and is uploaded on reconnect', async ({
  page,
  context,
  server,
}) => {
  const { company } = await signInWithNewAccount(page, server);
  await page.getByRole('tab', { name: 'Cofre' }).click();
  await expect(page.getByText('Guarde aqui as suas certidões')).toBeVisible();
  await context.setOffline(true);

  await startAddingFile(
    page,
    'contrato.png',
    buildFileContent('png', 6_000_000),
  );
  await page.getByRole('button', { name: /^Tipo/ }).click();
  await page.getByRole('radio', { name: 'Contrato social' }).click();
  await page.getByLabel('Data de emissão').fill('12/3/19');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByText('Aguardando envio')).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/cofre');

  await expect(page.getByText('Junta Comercial')).toBeVisible();
  expect(await listDocuments(server.db, company.id)).toMatchObject([
    { type: 'articles', contentType: 'image/png', sizeBytes: 6_000_000 },
  ]);
});

test('a checklist row leads to its document, whose file downloads intact', async ({
  page,
  server,
}) => {
  const { user, company } = await createAccount(server);
  const pdf = await buildTextPdf('Certidão');
  await createDocument(server, company, { title: 'CND federal' }, pdf);
  await signIn(page, user);
  await page.goto('/checklist');
  await expect(page.getByText('1 de 8 documentos em dia')).toBeVisible();

  await page.getByRole('button', { name: /^Certidão federal/ }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Baixar' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('CND federal.pdf');
  expect((await readFile(await download.path())).equals(pdf)).toBe(true);
});
