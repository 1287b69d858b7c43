import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { createAwards } from '../support/server/market';
import { createTender } from '../support/server/tenders';

test('an item’s reference price leads to its purchases and their winner', async ({
  page,
  server,
}) => {
  const item = { description: 'Astrolábio de latão', unit: 'Unidade' };
  await createAwards(
    server,
    [95, 100, 105].map((unitValue) => ({ ...item, unitValue })),
  );
  const { controlNumber } = await createTender(server, {
    items: [{ ...item, estUnitValue: '120' }],
  });
  await signInWithNewAccount(page, server);

  await page.goto(`/licitacao/${encodeURIComponent(controlNumber)}`);

  await expect(page.getByTestId('tender-item')).toContainText(
    'Já pagaram R$ 100,00',
  );
  await page.getByRole('button', { name: 'ver as 3 compras' }).click();
  await expect(page.getByTestId('award-row')).toHaveCount(3);
  await page.reload();
  await page.getByRole('button', { name: 'Quem vence este item' }).click();
  await page.getByRole('button', { name: /3 vitórias/ }).click();
  await expect(page.getByText('11.222.333/0001-81')).toBeVisible();
});

test('a free account opens a buyer from the ranking, but not its winners', async ({
  page,
  server,
}) => {
  await signInWithNewAccount(page, server, { isSubscribed: false });

  // The ranking is built after the first load has ended.
  await expect(async () => {
    await page.goto('/compradores');
    await page.getByTestId('ranking-row').first().click({ timeout: 3000 });
  }).toPass();
  await page.getByRole('tab', { name: 'Quem vence aqui' }).click();

  await expect(page.getByText('Licitações publicadas')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ver planos' })).toBeVisible();
});
