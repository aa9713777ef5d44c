import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './get-button.ts';

/** Types `query` into the open place search and picks the best match. */
export async function pickPlace(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('list', { name: 'Search results' }).getByRole('button').first().click();
}

/** Searches from the Map and waits until the Route Planner offers Start. */
export async function planRouteTo(page: Page, query: string): Promise<void> {
  await getButton(page, 'Where to?').click();
  await pickPlace(page, query);
  await expect(getButton(page, 'Start')).toBeEnabled();
}

export async function addStop(page: Page, query: string): Promise<void> {
  await getButton(page, 'Route options').click();
  await getButton(page, 'Add a stop').click();
  await pickPlace(page, query);
}

/** Holds the map at `position` until `result` appears, however late the page's timer fires. */
export async function longPressMap(
  page: Page,
  position: { x: number; y: number },
  result: Locator,
): Promise<void> {
  await page.getByTestId('map').last().hover({ position });
  await page.mouse.down();
  await expect(result).toBeVisible();
  await page.mouse.up();
}
