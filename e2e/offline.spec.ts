import type { Page } from '@playwright/test';

import { getPointAtOffset, measurePolyline } from '../core/geo/polyline.ts';
import type { Route } from '../core/routing/route.ts';
import type { Place } from '../core/search/place.ts';
import { SAMPLE_POSITION } from '../test/fakes/fake-location.ts';
import { createAccount, storeSession } from './support/accounts.ts';
import { API_URL } from './support/addresses.ts';
import { createHazard, expireHazard } from './support/hazards.ts';
import { openOfflineMaps } from './support/offline-maps.ts';
import { openApp } from './support/open-app.ts';
import { planRouteTo } from './support/plan-route.ts';
import { getManeuverBanner, recordSpeech, rideToDestination, startRide } from './support/ride.ts';
import { presetSimulator, setSimulator, takeWrongTurn } from './support/simulator.ts';
import { expect, test } from './support/test.ts';

const DESTINATION = 'Siltavuorenranta';

let hazard: Awaited<ReturnType<typeof createHazard>>;

test.beforeEach('report a hazard on the route', async () => {
  const { request } = await createAccount();
  const { items } = await request<{ items: Place[] }>('GET', `/v1/places?query=${DESTINATION}`);
  const { polyline } = await request<Route>('POST', '/v1/routes', {
    origin: SAMPLE_POSITION,
    destination: items[0],
    mode: 'safe',
    avoidUnpaved: false,
    departAt: new Date().toISOString(),
  });
  const position = getPointAtOffset(measurePolyline(polyline), 120);
  hazard = await createHazard({ type: 'glass', ...position });
});

test.afterEach(() => expireHazard(hazard));

async function restartInAirplaneMode(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await setSimulator(page, { isAirplaneMode: true });
  await page.reload();
}

test('a ready pack guides a ride in airplane mode', async ({ page }) => {
  const spokenTexts = await recordSpeech(page);
  await storeSession(page, await createAccount('Offline Olli'));
  await presetSimulator(page, { speedFactor: 0 });
  await Promise.all([
    page.waitForResponse('**/v1/hazards?*'),
    page.waitForResponse('**/v1/weather?*'),
    openApp(page),
  ]);

  await test.step('the pack downloads', async () => {
    await openOfflineMaps(page);
    await page.getByRole('button', { name: 'Download Helsinki' }).click();
    await expect(page.getByText('Ready to use offline')).toBeVisible();
  });

  await test.step('a cold start draws the map with its street names', async () => {
    await restartInAirplaneMode(page);
    await expect(page.getByTestId('map')).toHaveAttribute('data-street-names', /katu/);
  });

  await test.step('the last hazards and weather are marked with their age', async () => {
    await expect(page.getByText(/Hazards last updated/)).toBeVisible();
    await expect(page.getByText(/As of /)).toBeVisible();
  });

  await test.step('the rider is still signed in', async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByText('Offline Olli')).toBeVisible();
    await page.getByRole('tab', { name: 'Map' }).click();
  });

  await test.step('a search leads to a route with turn-by-turn guidance', async () => {
    await planRouteTo(page, DESTINATION);
    await setSimulator(page, { speedFactor: 1 });
    await startRide(page);
    await expect(getManeuverBanner(page)).toBeVisible();
  });

  await test.step('a known hazard is announced', async () => {
    await expect.poll(() => spokenTexts).toContainEqual(expect.stringMatching(/glass/i));
  });

  await test.step('a wrong turn is rerouted', async () => {
    await takeWrongTurn(page);
    await setSimulator(page, { speedFactor: 5 });
    await expect.poll(() => spokenTexts, { intervals: [100] }).toContain('You’ve left the route');
    // The rider stands away from the first route, so only a new route ends "Off route".
    await setSimulator(page, { speedFactor: 0 });
    await expect(getManeuverBanner(page).or(page.getByText('Head to the route'))).toBeVisible();
  });

  await test.step('the voice guides the rider to the destination', async () => {
    await rideToDestination(page);
    expect(spokenTexts).toContainEqual(expect.stringMatching(/turn (left|right)/i));
  });
});
