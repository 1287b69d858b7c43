import type { Page } from '@playwright/test';

/** Opens the document form with the file chosen. */
export async function startAddingFile(
  page: Page,
  name: string,
  content: Uint8Array,
) {
  await page.getByRole('tab', { name: 'Cofre' }).click();
  await page.getByRole('button', { name: 'Adicionar documento' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Escolher arquivo' }).click(),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
