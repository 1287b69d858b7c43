import {
  createAccount,
  expect,
  signIn,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { buildRequiredDocuments } from '../support/builders/vault';
import { createTender } from '../support/server/tenders';
import { createDocument } from '../support/server/vault';

test('check 04: a tender that fits in everything but its value shows 85', async ({
  page,
  server,
}) => {
  await createTender(server, {
    object: 'Aquisição de telescópios',
    items: ['Telescópio refletor'],
    uf: 'MG',
    modalityCode: 6,
    estimatedValue: '250000',
  });
  const { user, company } = await createAccount(server, {
    company: {
      keywords: ['telescópio'],
      regionUfs: ['MG'],
      modalities: [6],
      valueMax: '100000',
    },
  });
  for (const fields of buildRequiredDocuments())
    await createDocument(server, company, { ...fields, expiresAt: null });

  await signIn(page, user);

  const row = page.getByTestId('tender-row');
  await expect(row.getByLabel(/^Aderência/)).toHaveText('85');
  await row.click();
  const card = page.getByTestId('fit-card');
  await expect(card.getByLabel(/^Aderência/)).toHaveText('85');
  await expect(card.getByLabel(/^Faixa de valor/)).toContainText('0/15');
});

test('the score follows an edit of the profile without a reload', async ({
  page,
  server,
}) => {
  await createTender(server, { object: 'Aquisição de sextantes' });
  await signInWithNewAccount(page, server, {
    company: { keywords: ['sextante'], valueMax: '1000' },
  });
  await page.getByTestId('tender-row').click();
  const ring = page.getByTestId('fit-card').getByLabel(/^Aderência/);
  await expect(ring).toHaveText('75');

  await page.getByRole('button', { name: 'Ajustar perfil' }).click();
  await page.getByLabel('Valor máximo').fill('');
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(ring).toHaveText('90');
});
