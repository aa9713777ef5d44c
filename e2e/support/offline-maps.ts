import type { Page } from '@playwright/test';

import { openSettings } from './settings.ts';

export async function openOfflineMaps(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: /Offline maps/ }).click();
}
