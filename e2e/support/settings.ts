import type { Page } from '@playwright/test';

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

/** Shows the app a past date. The shared server stays in the free period for the other tests. */
export async function endFreePeriod(page: Page): Promise<void> {
  await page.route('**/v1/entitlements/cool', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), freeUntil: '2020-01-01' },
    });
  });
}

export async function buyPlus(
  page: Page,
  answer: 'Pay' | 'Decline the card' | 'Cancel' = 'Pay',
): Promise<void> {
  await page.getByRole('button', { name: /^Get Plus for/ }).click();
  await page.getByRole('button', { name: answer, exact: true }).click();
}
