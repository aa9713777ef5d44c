import type { Page } from '@playwright/test';

export async function openOfflineMaps(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Offline maps/ }).click();
}
