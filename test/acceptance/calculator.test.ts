import type { Page } from '@playwright/test';
import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { createTender } from '../support/server/tenders';

async function fillCosts(page: Page) {
  await page.getByLabel('Custo unitário').fill('10');
  await page.getByLabel('Frete total').fill('0');
  await page.getByLabel('Despesas fixas').fill('10');
  await page.getByLabel('Margem').fill('20');
  await page.getByLabel('Impostos').fill('12');
}

test('check 08: the calculator gives a unit price of 15.00 and a total of 1500.00', async ({
  page,
  server,
}) => {
  await signInWithNewAccount(page, server, { isSubscribed: false });
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: /^Calculadora/ }).click();

  await fillCosts(page);
  await page.getByLabel('Quantidade').fill('100');

  await expect(page.getByTestId('unit-price')).toHaveText('R$ 15,00');
  await expect(page.getByTestId('total-price')).toHaveText('R$ 1.500,00');
});

test('an item’s price reaches the server as the bid of a new card', async ({
  page,
  server,
}) => {
  const { controlNumber } = await createTender(server, {
    items: ['Balde', { description: 'Rodo', quantity: '40' }],
  });
  const { company } = await signInWithNewAccount(page, server);
  await page.goto(
    `/calculadora?controlNumber=${encodeURIComponent(controlNumber)}&itemNumber=2`,
  );

  await fillCosts(page);
  await page
    .getByRole('button', { name: 'Acompanhar e salvar a proposta' })
    .click();

  await expect
    .poll(() =>
      server.db
        .selectFrom('card')
        .select('bidValue')
        .where('companyId', '=', company.id)
        .execute(),
    )
    .toEqual([{ bidValue: '600.00' }]);
});

test('the default percentages reach the server', async ({ page, server }) => {
  const { company } = await signInWithNewAccount(page, server);
  await page.goto('/calculadora');

  await fillCosts(page);
  await page.getByRole('button', { name: 'Usar como padrão' }).click();

  await expect
    .poll(() =>
      server.db
        .selectFrom('pricingRates')
        .selectAll()
        .where('companyId', '=', company.id)
        .execute(),
    )
    .toMatchObject([{ overheadPct: '10', marginPct: '20', taxPct: '12' }]);
});
