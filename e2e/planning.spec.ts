import { getButton } from './support/get-button.ts';
import { openApp } from './support/open-app.ts';
import { planRouteTo } from './support/plan-route.ts';
import { presetSimulator } from './support/simulator.ts';
import { expect, test } from './support/test.ts';

async function dragSheetUp(page) {
  await page.getByText(/^Arrive /).hover();
  await page.mouse.down();
  await page.mouse.move(100, 100, { steps: 5 });
  await page.mouse.up();
}

test('a new guest sees distance, time, score and both charts for Safe, Fast and Flat', async ({
  page,
}) => {
  await presetSimulator(page, { permission: 'undetermined' });
  await openApp(page, { isOnboarded: false });
  for (const name of ['Get started', 'Allow location', 'Continue', 'Continue as guest']) {
    await getButton(page, name).click();
  }

  await planRouteTo(page, 'Bulevardi');
  await dragSheetUp(page);

  for (const mode of ['Safe', 'Fast', 'Flat']) {
    const tab = page.getByRole('tab', { name: new RegExp(`^${mode}, \\d+ min`) });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('heading', { name: /^\d+ min · [\d.]+ k?m$/ })).toBeInViewport();
    await expect(page.getByRole('img', { name: /^Safety score \d+/ })).toBeInViewport();
    await expect(page.getByRole('list', { name: 'Traffic risk' })).toBeInViewport();
    await expect(page.getByRole('img', { name: /^Elevation chart/ })).toBeVisible();
  }
});

test('scrubbing the elevation chart moves a marker on the map', async ({ page }) => {
  await openApp(page);
  await planRouteTo(page, 'Kiasma');
  await getButton(page, 'Details').click();
  const chart = page.getByRole('img', { name: /^Elevation chart/ });
  const marker = page.getByRole('img', { name: 'Point on the elevation chart' });
  const getMarkerX = async () => (await marker.boundingBox()).x;

  await chart.hover({ position: { x: 10, y: 40 } });
  await page.mouse.down();
  const startX = await getMarkerX();
  await chart.hover({ position: { x: 100, y: 40 } });
  await chart.hover({ position: { x: 320, y: 40 } });

  // Kiasma lies west of the rider.
  await expect.poll(getMarkerX).toBeLessThan(startX - 40);
});
