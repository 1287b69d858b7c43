import { SMALL_PHONE_VIEWPORT } from '../support/browser/chromium';
import {
  createAccount,
  expect,
  signIn,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { createCard, createCards } from '../support/server/funnel';
import { createTender } from '../support/server/tenders';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test('the search results fit the width of a small phone', async ({
  page,
  server,
}) => {
  await signInWithNewAccount(page, server);

  const listBox = await page.getByTestId('search-results').boundingBox();

  expect(listBox!.width).toBe(SMALL_PHONE_VIEWPORT.width);
});

test('a toast stays above the floating button', async ({ page, server }) => {
  await signInWithNewAccount(page, server);
  await page.getByRole('tab', { name: 'Agenda' }).click();
  const floatingButton = page.getByRole('button', { name: 'Novo lembrete' });
  await floatingButton.click();
  await page.getByLabel('O que lembrar').fill('Enviar amostras');

  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(async () => {
    const toastBox = await page.getByText('Lembrete salvo').boundingBox();
    const buttonBox = await floatingButton.boundingBox();
    expect(toastBox!.y + toastBox!.height).toBeLessThan(buttonBox!.y);
  }).toPass();
});

test('a long list of tracked tenders is filtered by typing', async ({
  page,
  server,
}) => {
  const { user, company } = await createAccount(server);
  await createCards(server, company, 100, { proposalCloseAt: null });
  const tender = await createTender(server, {
    object: 'Lâmpadas para o ginásio',
    proposalCloseAt: null,
  });
  await createCard(server, company, tender);
  await signIn(page, user);
  await page.goto('/agenda/lembrete');
  await page.getByRole('button', { name: /^Licitação/ }).click();

  await page.getByLabel('Filtrar opções').fill('GINASIO lampada');

  await expect(page.getByRole('radio')).toHaveText([
    /^Lâmpadas para o ginásio/,
  ]);
});
