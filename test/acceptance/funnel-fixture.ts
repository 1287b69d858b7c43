import type { Page } from '@playwright/test';
import { generateNKeysBetween } from 'fractional-indexing';
import { listCompanyCards } from '../../server/features/funnel';
import {
  type AcceptanceServer,
  createAccount,
  expect,
  signIn,
} from '../support/browser/fixtures';
import { getCards } from '../support/browser/funnel';
import { createCard } from '../support/server/funnel';
import { createTender } from '../support/server/tenders';

/** Opens the funnel of a new account, with one card in Análise for each object. */
export async function openFunnel(
  page: Page,
  server: AcceptanceServer,
  objects: string[],
) {
  const { user, company } = await createAccount(server);
  const ranks = generateNKeysBetween(null, null, objects.length);
  for (const [index, object] of objects.entries()) {
    // Without a closing date, the tender stays out of other tests' searches.
    const tender = await createTender(server, {
      object,
      proposalCloseAt: null,
      items: ['Vassoura de piaçava'],
    });
    await createCard(server, company, tender, { rank: ranks[index] });
  }
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Funil' }).click();
  await expect(getCards(page, 'analysis').first()).toBeVisible();
  return { listStoredCards: () => listCompanyCards(server.db, company.id) };
}
