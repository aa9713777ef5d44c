import type { Locator, Page } from '@playwright/test';

import { getButton } from '../support/get-button.ts';
import { openApp } from '../support/open-app.ts';
import { planRouteTo } from '../support/plan-route.ts';
import {
  getManeuverBanner,
  panMap,
  RIDE_DESTINATION,
  rideToDestination,
  startRide,
} from '../support/ride.ts';
import { presetSimulator, setSimulator, takeWrongTurn, turnAround } from '../support/simulator.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const BUSY_STRETCH_M = 250;

async function rideUntilVisible(page: Page, locator: Locator, speedFactor = 8): Promise<void> {
  await setSimulator(page, { speedFactor });
  await locator.waitFor();
  await setSimulator(page, { speedFactor: 0 });
}

/** Reroutes, and marks the new route as a busy road followed by a section to push. */
async function rerouteOntoHardStretches(page: Page): Promise<void> {
  await page.route('**/v1/routes', async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    const stretches = [
      { startM: 0, endM: BUSY_STRETCH_M, riskBand: 4, isPushed: false },
      { startM: BUSY_STRETCH_M, endM: body.distanceM, riskBand: 0, isPushed: true },
    ];
    await route.fulfill({ response, json: { ...body, stretches } });
  });
  await getButton(page, 'Route options').click();
  await getButton(page, 'Way blocked').click();
}

export const rideScenarios: ScreenScenarios = {
  'Navigation along a route': async ({ page, checkState }) => {
    await presetSimulator(page, { speedFactor: 0 });
    await openApp(page);
    await planRouteTo(page, RIDE_DESTINATION);
    await startRide(page);
    await rideUntilVisible(page, page.getByText('18 km/h'));
    await checkState('ride-guidance', getManeuverBanner(page));

    await panMap(page);
    await checkState('ride-panned', getButton(page, 'Recenter'));

    await getButton(page, 'Route options').click();
    await checkState('ride-options', getButton(page, 'Way blocked'));

    await getButton(page, 'Route overview').click();
    await getButton(page, 'Mute voice').click();
    await checkState('ride-overview', getButton(page, 'Unmute voice'));

    await getButton(page, 'Recenter').click();
    await rerouteOntoHardStretches(page);
    const busyNotice = page.getByText(/^Busy road for/);
    await rideUntilVisible(page, busyNotice, 4);
    await checkState('ride-busy-road', busyNotice);

    const pushNotice = page.getByText(/walk your bike for/i);
    await rideUntilVisible(page, pushNotice, 20);
    await checkState('ride-walk-bike', pushNotice);

    await page.route('**/v1/routes', (route) => route.abort());
    await turnAround(page);
    await rideUntilVisible(page, page.getByText('The route is behind you'));
    await checkState('ride-wrong-direction', page.getByText('Turn around', { exact: true }));

    await takeWrongTurn(page);
    await rideUntilVisible(page, page.getByText('Off route'));
    await checkState('ride-off-route', page.getByText('Offline, follow last route'));

    await page.unroute('**/v1/routes');
    await page.reload();
    await checkState('ride-interrupted', getButton(page, 'Resume ride'));

    await getButton(page, 'Resume ride').click();
    await checkState('ride-approaching', page.getByText('Head to the route'));

    await rideToDestination(page);
    await checkState('ride-arrived', getButton(page, 'Finish'));
  },

  'Navigation without a destination': async ({ page, checkState }) => {
    await presetSimulator(page, { speedFactor: 0, permission: 'approximate' });
    await openApp(page, { units: 'mi' });
    await getButton(page, 'Record a ride').click();
    await checkState('ride-permission', page.getByText('Turn on precise location'));

    await getButton(page, 'Not now').click();
    await setSimulator(page, { permission: 'granted', hasBackgroundLocation: false, noiseM: 40 });
    await getButton(page, 'Record a ride').click();
    await checkState('ride-locating', page.getByText('Finding you…'));

    await setSimulator(page, { noiseM: 0 });
    await rideUntilVisible(page, page.getByText('11 mph'));
    await checkState('ride-recording', page.getByText('Recording works only while'));

    await setSimulator(page, { noiseM: 40 });
    await checkState('ride-weak-signal', page.getByText('Weak GPS signal'));

    await getButton(page, 'End').click();
    await checkState('ride-end', getButton(page, 'End without saving'));

    await getButton(page, 'End without saving').click();
    await checkState('ride-discarded', page.getByText('That ride was too short to save.'));
  },
};
