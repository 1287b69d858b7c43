import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';

async function addReminder(page: Page) {
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await page.getByRole('button', { name: 'Novo lembrete' }).click();
  await page.getByLabel('O que lembrar').fill('Enviar amostras');
  await page.getByLabel('Data', { exact: true }).fill('7/1/99');
  await page.getByLabel('Hora (Brasília)').fill('22h');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await page.getByText('Lembrete salvo').waitFor();
}

test('a reminder keeps its Brasília day and hour after a reload in another time zone', async ({
  page,
  server,
}) => {
  await signInWithNewAccount(page, server);
  await addReminder(page);

  await page.goto('/agenda');

  await expect(
    page.getByRole('heading', { name: 'Quarta-feira, 7 jan 2099' }),
  ).toBeVisible();
  await expect(page.getByText('Lembrete às 22:00')).toBeVisible();
});

test('the agenda downloads as a calendar file', async ({ page, server }) => {
  await signInWithNewAccount(page, server);
  await addReminder(page);

  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: 'Exportar para o calendário' })
    .click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toContain('DTSTART:20990108T010000Z');
});
