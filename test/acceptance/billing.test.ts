import type { Page } from '@playwright/test';
import { findSubscription } from '../../server/features/billing';
import { listDocuments } from '../../server/features/vault';
import {
  createAccount,
  expect,
  signIn,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { startAddingFile } from '../support/browser/vault';
import { buildFileContent } from '../support/builders/vault';
import { createDocument } from '../support/server/vault';

async function buyQuarterlyPlan(page: Page) {
  await page.getByRole('radio', { name: /Trimestral/ }).click();
  await page.getByRole('button', { name: 'Assinar plano trimestral' }).click();
  await expect(
    page.getByText('Assinatura ativa', { exact: true }),
  ).toBeVisible();
}

test('check 11: a sixth document opens the paywall, and is added after buying the 3-month plan', async ({
  page,
  server,
}) => {
  const { user, company } = await createAccount(server, {
    isSubscribed: false,
  });
  for (let count = 0; count < 5; count++) await createDocument(server, company);
  await signIn(page, user);

  await startAddingFile(page, 'contrato.png', buildFileContent('png', 4096));
  await page.getByRole('button', { name: /^Tipo/ }).click();
  await page.getByRole('radio', { name: 'Contrato social' }).click();
  await page.getByLabel('Data de emissão').fill('12/3/19');
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(
    page.getByText('O plano gratuito guarda até 5 documentos.'),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(4);
  expect(await listDocuments(server.db, company.id)).toHaveLength(5);

  await buyQuarterlyPlan(page);

  await expect(page.getByText('Junta Comercial')).toBeVisible();
  await expect
    .poll(() => listDocuments(server.db, company.id))
    .toContainEqual(
      expect.objectContaining({ type: 'articles', sizeBytes: 4096 }),
    );
  expect(await findSubscription(server.dependencies, user.id)).toMatchObject({
    plan: 'm3',
    status: 'active',
  });
});

test('a subscription that expires in the store leaves the company read-only until it chooses the free plan', async ({
  page,
  context,
  server,
}) => {
  const { user } = await signInWithNewAccount(page, server, {
    isSubscribed: false,
  });
  await page.goto('/assinatura');
  await page.getByRole('button', { name: 'Ver planos' }).click();
  await buyQuarterlyPlan(page);

  const storePage = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Gerenciar ou cancelar' }).click();
  await (
    await storePage
  )
    .getByRole('form', { name: user.email })
    .getByRole('button', { name: 'expire' })
    .click();
  await expect
    .poll(() => findSubscription(server.dependencies, user.id))
    .toMatchObject({ status: 'expired' });
  await page.reload();

  const bannerAction = page.getByRole('button', { name: 'Ver opções' });
  await expect(bannerAction).toBeVisible();
  await page
    .getByRole('button', { name: 'Continuar no plano gratuito' })
    .click();
  await expect(bannerAction).toBeHidden();
});
