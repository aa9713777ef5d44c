import type { Page } from '@playwright/test';

import { SETTINGS_STORAGE_KEY, type Settings } from '../../src/store/settings/settings.ts';
import { API_URL } from './addresses.ts';

/** Opens the app past onboarding, unless `settings` says otherwise. A reload keeps its state. */
export async function openApp(page: Page, settings: Partial<Settings> = {}): Promise<void> {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [SETTINGS_STORAGE_KEY, JSON.stringify({ isOnboarded: true, units: 'km', ...settings })],
  );
  await page.goto(`/?api=${API_URL}`);
}
