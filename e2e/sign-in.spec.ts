import {
  createAccount,
  createEmail,
  storeSession,
  submitEmailAndCode,
} from './support/accounts.ts';
import { openApp } from './support/open-app.ts';
import { expect, test } from './support/test.ts';

test('a guest creates an account and returns to the action that needed it', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Report hazard' }).click();

  await submitEmailAndCode(page, createEmail());
  await page.getByLabel('Display name').fill('Tester');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('dialog', { name: 'Report a hazard' })).toBeVisible();
});

test('the development menu signs in as a seeded account', async ({ page }) => {
  await openApp(page, { isOnboarded: false });
  await page.getByRole('button', { name: 'Development menu' }).click();
  const moderatorRow = page.getByRole('button', { name: 'moderator@example.com' });

  await moderatorRow.click();

  await expect(moderatorRow).toContainText('Signed in');
});

test('a revoked session leads to sign-in, and the new one survives a restart', async ({ page }) => {
  const account = await createAccount();
  await account.request('DELETE', '/v1/auth/sessions/current');
  await storeSession(page, account);
  await openApp(page);
  await expect(page.getByText('You’ve been signed out')).toBeVisible();

  await submitEmailAndCode(page, account.user.email);
  await expect(page.getByLabel('Six-digit code')).toBeHidden();
  await page.reload();
  await page.getByRole('button', { name: 'Report hazard' }).click();

  await expect(page.getByRole('dialog', { name: 'Report a hazard' })).toBeVisible();
});
