import { MINUTE_MS } from '@tender-finder/domain/time';
import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { setVisibility } from '../support/browser/visibility';

test('check 12: after 5 minutes in the background, biometrics come before any data', async ({
  page,
  server,
}) => {
  const { company } = await signInWithNewAccount(page, server);
  const companyRow = page.getByRole('button', { name: company.legalName });
  await page.goto('/configuracoes');
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch', { name: 'Bloqueio por biometria' }).check();
  await expect(companyRow).toBeVisible();
  const promptMessage = page.waitForEvent('dialog').then(async (prompt) => {
    await prompt.dismiss();
    return prompt.message();
  });

  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await setVisibility(page, 'visible');

  expect(await promptMessage).toContain('Desbloquear');
  await expect(page.getByText('Aplicativo bloqueado')).toBeVisible();
  await expect(companyRow).toBeHidden();

  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('button', { name: 'Desbloquear' }).click();
  await expect(companyRow).toBeVisible();
});
