import { expect, type Page } from '@playwright/test';

/** Opens the import screen from the More tab and picks a file, which shows its preview. */
export async function chooseProductFile(
  page: Page,
  name: string,
  buffer: Buffer,
) {
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: 'Meus produtos' }).click();
  await page.getByRole('button', { name: 'Importar planilha' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Escolher arquivo' }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Ends on the product list. */
export async function importProducts(page: Page, csvText: string) {
  await chooseProductFile(page, 'produtos.csv', Buffer.from(csvText));
  await page.getByRole('button', { name: /^Salvar .* produtos?$/ }).click();
  await expect(page.getByText(/produtos? salvos?$/)).toBeVisible();
}
