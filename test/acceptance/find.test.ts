import type { Page } from '@playwright/test';
import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { createTender } from '../support/server/tenders';

async function searchText(page: Page, text: string) {
  await page.getByLabel('Buscar licitações').fill(text);
  await page.keyboard.press('Enter');
}

function parseCount(text: string) {
  return Number(text.replace(/\D/g, ''));
}

test.beforeEach(({ page, server }) => signInWithNewAccount(page, server));

test('check 02: "licitacao limpeza" finds tenders whose object contains "limpeza"', async ({
  page,
}) => {
  await searchText(page, 'licitacao limpeza');
  await expect(page).toHaveURL(/q=licitacao/);

  await page.getByTestId('tender-row').first().click();

  await expect(page.getByText('Objeto oficial').locator('..')).toContainText(
    /limpeza/i,
  );
});

test('check 03: UF=MG and value ≤ 100000 list only MG tenders at or below that value', async ({
  page,
  server,
}) => {
  for (const [object, uf, estimatedValue] of [
    ['Xilofones no limite', 'MG', '100000'],
    ['Xilofones caros', 'MG', '100000.01'],
    ['Xilofones sem valor', 'MG', null],
    ['Xilofones paulistas', 'SP', '500'],
  ] as const)
    await createTender(server, { object, uf, estimatedValue });
  await searchText(page, 'xilofone');
  await expect(page.getByTestId('tender-row')).toHaveCount(4);

  await page.getByRole('button', { name: 'Estado', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Minas Gerais (MG)' }).click();
  await page.getByRole('button', { name: 'Aplicar' }).click();
  await page.getByRole('button', { name: 'Valor', exact: true }).click();
  await page.getByLabel('Valor máximo').fill('100000');
  await page.getByRole('button', { name: 'Aplicar' }).click();

  await expect(page.getByTestId('tender-row')).toHaveText([
    /Xilofones no limite/,
  ]);
  await expect(page.getByText('1 sem valor divulgado')).toBeVisible();
});

test('reload and Back keep the search', async ({ page }) => {
  await searchText(page, 'pneu');
  await expect(page).toHaveURL(/q=pneu/);
  await page.reload();

  await page.getByTestId('tender-row').first().click();
  await expect(page).toHaveURL(/licitacao/);
  await page.goBack();

  await expect(page.getByLabel('Buscar licitações')).toHaveValue('pneu');
});

test('the map agrees with the list, and a state filters it', async ({
  page,
}) => {
  await page.goto('/buscar?scope=all&view=map');
  const total = page.getByText(/licitações abertas/);
  const stateCount = parseCount(
    await page.getByRole('button', { name: 'Minas Gerais' }).innerText(),
  );
  const stateCounts = await page.getByTestId('state-count').allInnerTexts();
  expect(stateCounts.map(parseCount).reduce((sum, count) => sum + count)).toBe(
    parseCount(await total.innerText()),
  );

  await page.getByTestId('map-MG').click();

  await expect(total).toHaveText(`${stateCount} licitações abertas`);
});

test('on a wide screen, the arrow keys move the tender shown beside the list', async ({
  page,
  server,
}) => {
  await createTender(server, {
    object: 'Berimbau grande',
    estimatedValue: '2',
  });
  await createTender(server, {
    object: 'Berimbau pequeno',
    estimatedValue: '1',
  });
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/buscar?q=berimbau&sort=value');
  const pane = page.getByRole('region', { name: 'Licitação selecionada' });
  await expect(pane).toContainText('Berimbau grande');

  await page.keyboard.press('ArrowDown');

  await expect(pane).toContainText('Berimbau pequeno');
});

// Rows of no height would make the list render and request every result.
test('results keep their height while a tender covers them', async ({
  page,
}) => {
  const row = page.getByTestId('tender-row').first();

  await row.click();

  await expect(row).toBeHidden();
  expect(await row.evaluate((element) => element.clientHeight)).toBeGreaterThan(
    0,
  );
});
