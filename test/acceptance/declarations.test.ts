import type { Page } from '@playwright/test';
import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { recordPrintedTexts } from '../support/browser/printing';
import {
  buildLegalDetails,
  TYPED_LEGAL_DETAILS,
} from '../support/builders/declarations';
import { createTender } from '../support/server/tenders';

async function previewTwoDeclarations(page: Page) {
  await page.getByRole('checkbox', { name: /Não emprego de menores/ }).click();
  await page.getByRole('checkbox', { name: /Enquadramento como ME/ }).click();
  await page.getByRole('button', { name: 'Gerar 2 declarações' }).click();
  for (const [label, text] of Object.entries(TYPED_LEGAL_DETAILS))
    await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Salvar' }).click();
}

test('the browser prints the confirmed declarations while offline', async ({
  page,
  server,
}) => {
  const { controlNumber } = await createTender(server);
  const printedTexts = await recordPrintedTexts(page);
  await signInWithNewAccount(page, server);
  await page.goto(
    `/declaracoes?controlNumber=${encodeURIComponent(controlNumber)}`,
  );
  await page
    .getByRole('button', { name: 'Licitação: Material de limpeza' })
    .waitFor();
  await page.context().setOffline(true);

  await previewTwoDeclarations(page);
  await page.getByRole('button', { name: 'Imprimir ou salvar em PDF' }).click();

  await expect
    .poll(() => printedTexts)
    .toEqual([
      expect.stringMatching(
        /^\s*Limpa Bem Ltda.*Pregão eletrônico nº 12\/2027.*não emprega menor.*microempresa/s,
      ),
    ]);
});

test('the details typed for a declaration reach the server', async ({
  page,
  server,
}) => {
  const { company } = await signInWithNewAccount(page, server);
  await page.goto('/declaracoes');

  await previewTwoDeclarations(page);

  await expect
    .poll(() =>
      server.db
        .selectFrom('legalDetails')
        .selectAll()
        .where('companyId', '=', company.id)
        .execute(),
    )
    .toMatchObject([buildLegalDetails()]);
});
