import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser/fixtures';
import { getCards } from '../support/browser/funnel';
import { openFunnel } from './funnel-fixture';

async function editCard(page: Page, label: string, text: string) {
  await getCards(page, 'analysis').click();
  await page.getByLabel(label).fill(text);
  await page.getByRole('button', { name: 'Concluir' }).click();
}

test('check 10: notes edited offline show the banner and sync on reconnect', async ({
  page,
  context,
  server,
}) => {
  const { listStoredCards } = await openFunnel(page, server, ['Vassouras']);
  await context.setOffline(true);

  await editCard(page, 'Anotações', 'Pedir amostra');

  const banner = page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .last();
  await expect(banner).toHaveText('Offline · 1 alteração a enviar');
  expect(await listStoredCards()).toMatchObject([{ notes: '' }]);
  await context.setOffline(false);
  await expect
    .poll(listStoredCards)
    .toMatchObject([{ notes: 'Pedir amostra' }]);
  await expect(banner).toBeHidden();
});

test('notes survive a reload in the middle of typing', async ({
  page,
  server,
}) => {
  await openFunnel(page, server, ['Vassouras']);
  await getCards(page, 'analysis').click();
  await page.getByLabel('Anotações').fill('Ligar para o pregoeiro');

  await page.reload();

  await expect(page.getByLabel('Anotações')).toHaveValue(
    'Ligar para o pregoeiro',
  );
});

test('two offline tabs show and send the edits of both', async ({
  page,
  context,
  server,
}) => {
  const { listStoredCards } = await openFunnel(page, server, ['Vassouras']);
  const otherPage = await context.newPage();
  await otherPage.goto('/funil');
  await expect(getCards(otherPage, 'analysis')).toBeVisible();
  await context.setOffline(true);

  await editCard(page, 'Anotações', 'Pedir amostra');
  await editCard(otherPage, 'Valor da proposta', '1.500');

  for (const tab of [page, otherPage]) {
    await expect(getCards(tab, 'analysis')).toHaveText(
      /Pedir amostra.*R\$\s1\.500,00/,
    );
  }
  await context.setOffline(false);
  await expect
    .poll(listStoredCards)
    .toMatchObject([{ notes: 'Pedir amostra', bidValue: '1500' }]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  async function waitForServiceWorker(page: Page) {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  test('a cold start offline shows the funnel and a tracked tender that was never opened', async ({
    page,
    context,
    server,
  }) => {
    const prefetch = page.waitForResponse(/\/v1\/tenders\/\d{14}/, {
      timeout: 0,
    });
    await openFunnel(page, server, ['Vassouras']);
    await (await prefetch).finished();
    await waitForServiceWorker(page);
    await context.setOffline(true);

    const newPage = await context.newPage();
    await newPage.goto('/funil');

    await expect(newPage.getByText(/^Offline/)).toBeVisible();
    await getCards(newPage, 'analysis').click();
    await newPage.getByRole('button', { name: 'Ver licitação' }).click();
    await expect(newPage.getByText(/Vassoura de piaçava/)).toBeVisible();
  });

  test('no reply of the API is cached', async ({ page, server }) => {
    await page.goto('/');
    await waitForServiceWorker(page);
    await openFunnel(page, server, ['Vassouras']);

    const cachedPaths = await page.evaluate(async () => {
      const requests: Request[] = [];
      for (const name of await caches.keys())
        requests.push(...(await (await caches.open(name)).keys()));
      return requests.map(({ url }) => new URL(url).pathname);
    });

    expect(cachedPaths).toContain('/index.html');
    expect(cachedPaths.filter((path) => path.startsWith('/v1/'))).toEqual([]);
  });
});
