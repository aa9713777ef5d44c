import type { Page } from '@playwright/test';

import { createAccount, storeSession } from './support/accounts.ts';
import {
  createHazard,
  expireHazard,
  fetchHazardAt,
  getHazardPin,
  startHazardReport,
  startRideTowardPothole,
  voteAsNewRider,
} from './support/hazards.ts';
import { openApp } from './support/open-app.ts';
import { recordSpeech, rideToDestination } from './support/ride.ts';
import { presetSimulator, setSimulator } from './support/simulator.ts';
import { expect, test } from './support/test.ts';

async function openSignedIn(page: Page, simulator: Parameters<typeof presetSimulator>[1]) {
  const account = await createAccount();
  await storeSession(page, account);
  await presetSimulator(page, simulator);
  await openApp(page);
  return account;
}

test('a reported pothole appears at once, and on a second device', async ({ page, browser }) => {
  const position = { lat: 60.1772, lng: 24.9372 };
  const secondPage = await browser.newPage();
  const subscription = secondPage.waitForResponse('**/v1/hazards?*');
  await presetSimulator(secondPage, { position });
  await Promise.all([openSignedIn(page, { position }), openApp(secondPage), subscription]);
  await startHazardReport(page, 'Pothole');

  await page.getByRole('button', { name: 'Send report' }).click();

  await Promise.all([
    expect(getHazardPin(page, 'Pothole')).toBeVisible(),
    expect(getHazardPin(secondPage, 'Pothole')).toBeVisible({ timeout: 5000 }),
  ]);
  await secondPage.close();
});

test('the banner appears once at 150 m, and Confirm counts', async ({ page }) => {
  const spokenTexts = await recordSpeech(page);
  const account = await openSignedIn(page, { speedFactor: 0 });
  const hazard = await startRideTowardPothole(page, 165);
  const banner = page.getByRole('alert').filter({ hasText: 'Pothole' });
  await expect(page.getByRole('img', { name: 'Pothole' }).first()).toBeAttached();
  await expect(banner).toBeHidden();

  await setSimulator(page, { speedFactor: 2 });
  await expect(banner).toBeVisible();
  await setSimulator(page, { speedFactor: 0 });
  await page.getByRole('button', { name: 'Confirm' }).click();
  await rideToDestination(page);

  await expect.poll(() => fetchHazardAt(account, hazard)).toMatchObject({ confirms: 1 });
  expect(spokenTexts.filter((text) => text.includes('Pothole'))).toEqual(['Pothole in 150 metres']);
  await expireHazard(hazard);
});

test('three dismissals expire a hazard and remove its pin', async ({ page }) => {
  const position = { lat: 60.1742, lng: 24.9372 };
  const hazard = await createHazard({ type: 'glass', ...position });
  await Promise.all([voteAsNewRider(hazard, 'dismiss'), voteAsNewRider(hazard, 'dismiss')]);
  await openSignedIn(page, { position });
  await getHazardPin(page, 'Broken glass').click();
  const voteResponse = page.waitForResponse('**/vote');

  await page.getByRole('button', { name: 'Dismiss' }).click();

  expect(await (await voteResponse).json()).toMatchObject({ status: 'expired', dismisses: 3 });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getHazardPin(page, 'Broken glass')).toBeHidden();
});

test('a report made in airplane mode survives a restart and is sent later', async ({ page }) => {
  const position = { lat: 60.1757, lng: 24.9372 };
  const account = await openSignedIn(page, { position, isAirplaneMode: true });
  await startHazardReport(page, 'Other hazard');
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('Saved. It will be sent').waitFor();

  await page.reload();
  await expect(getHazardPin(page, 'Other hazard, not sent yet')).toBeVisible();
  await setSimulator(page, { isAirplaneMode: false });

  await expect(getHazardPin(page, 'Other hazard')).toBeVisible();
  expect(await fetchHazardAt(account, position)).toMatchObject({ type: 'other' });
});
