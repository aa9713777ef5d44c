import { expect, type Page } from '@playwright/test';

/** Types `query` into the open place search and picks the best match. */
export async function pickPlace(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('list', { name: 'Search results' }).getByRole('button').first().click();
}

/** Searches from the Map and waits until the Route Planner offers Start. */
export async function planRouteTo(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Where to?' }).click();
  await pickPlace(page, query);
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeEnabled();
}
