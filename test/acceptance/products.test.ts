import { readSheet } from 'read-excel-file/node';
import writeXlsxFile from 'write-excel-file/node';
import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { chooseProductFile, importProducts } from '../support/browser/products';
import { createTender } from '../support/server/tenders';

test('imported products mark a tender’s items, and a dismissal survives a reload', async ({
  page,
  server,
}) => {
  const { controlNumber } = await createTender(server, {
    items: ['Bússola de latão', 'Luneta náutica', 'Arroz'].map(
      (description) => ({
        description,
        quantity: '10',
        estUnitValue: '120',
        benefit: 'exclusive',
      }),
    ),
  });
  await signInWithNewAccount(page, server);
  await importProducts(
    page,
    'Tabela 2027\n\nDESCRIÇÃO;Un.;Preço de custo\nBússola Alfa latão;UN;R$ 80,00\nLuneta náutica Alfa;UN;1.234,56',
  );

  await page.goto(`/licitacao/${encodeURIComponent(controlNumber)}`);

  await expect(
    page.getByText('2 de 3 itens são seus · R$ 2.400'),
  ).toBeVisible();
  const firstItem = page
    .getByTestId('tender-item')
    .filter({ hasText: '1 · Bússola' });
  await expect(firstItem).toContainText('Exclusivo ME/EPP');
  await expect(firstItem).toContainText('Seu custo: R$ 80,00');
  await firstItem.getByRole('button', { name: 'Alterar' }).click();
  await page.getByRole('button', { name: 'Este item não é meu' }).click();
  await page.reload();
  await expect(page.getByText('1 de 3 itens é seu · R$ 1.200')).toBeVisible();
});

test('a workbook of 5,000 products is saved and can be searched', async ({
  page,
  server,
}) => {
  const rows = Array.from({ length: 5000 }, (_, index) => [
    `Parafuso sextavado zincado ref. ${index}`,
    'UN',
    0.25,
  ]);
  const workbook = await writeXlsxFile([
    ['Produto', 'Unidade', 'Custo'],
    ...rows,
  ]).toBuffer();
  await signInWithNewAccount(page, server);
  await chooseProductFile(page, 'produtos.xlsx', workbook);

  await page.getByRole('button', { name: 'Salvar 5.000 produtos' }).click();

  await page.getByLabel('Buscar produto').fill('4999');
  await expect(page.getByText('1 produto', { exact: true })).toBeVisible();
});

test('search results download as a spreadsheet', async ({ page, server }) => {
  await createTender(server, { object: 'Aquisição de sextantes' });
  await signInWithNewAccount(page, server);
  await page.goto('/buscar?q=sextante');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Exportar' }).click();

  const [, [object]] = await readSheet(await (await download).path());
  expect(object).toBe('Aquisição de sextantes');
});
