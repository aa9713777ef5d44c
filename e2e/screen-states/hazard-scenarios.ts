import { subHours } from 'date-fns/subHours';

import { offsetPoint } from '../../core/geo/distance.ts';
import { createAccount, storeSession } from '../support/accounts.ts';
import {
  createHazard,
  expireHazard,
  getHazardPin,
  startRideTowardPothole,
  voteAsNewRider,
} from '../support/hazards.ts';
import { openApp } from '../support/open-app.ts';
import { presetSimulator, setSimulator } from '../support/simulator.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const POSITION = { lat: 60.1762, lng: 24.9455 };
const LONG_NOTE =
  'The bike lane is fenced off for about fifty metres and the diversion sends you into the tram ' +
  'tracks. Slow down early, cross the rails at a right angle and watch for lorries leaving the site.';

export const hazardScenarios: ScreenScenarios = {
  'Hazard pins and sheets': async ({ page, checkState }) => {
    const pressButton = (name: string | RegExp): Promise<void> =>
      page.getByRole('button', { name, exact: true }).click();
    const [construction, ...clusteredHazards] = await Promise.all([
      createHazard({
        type: 'construction',
        note: LONG_NOTE,
        createdAt: subHours(Date.now(), 26).toISOString(),
        ...offsetPoint(POSITION, 17, -4),
      }),
      createHazard({ type: 'glass', ...offsetPoint(POSITION, -100, 22) }),
      createHazard({ type: 'other', ...offsetPoint(POSITION, -110, 25) }),
    ]);
    await storeSession(page, await createAccount());
    await presetSimulator(page, { position: POSITION });
    await openApp(page);
    await checkState('hazard-pins', getHazardPin(page, '2 hazards'));

    await getHazardPin(page, 'Construction').click();
    await pressButton('Confirm');
    await checkState('hazard-detail', page.getByText(LONG_NOTE), page.getByText('Last confirmed'));

    await pressButton('Close');
    await pressButton('Report hazard');
    await pressButton('Send report');
    await checkState('hazard-report-incomplete', page.getByText('Choose what you saw.'));

    await page.getByRole('radio', { name: 'Construction' }).click();
    await checkState('hazard-report-duplicate', page.getByText('already reported here'));

    await pressButton(/Adjust on the map/);
    await checkState('hazard-report-pin', page.getByText('Move the map to place the pin'));

    await pressButton('Use this spot');
    await page.getByRole('radio', { name: 'Pothole' }).click();
    await page.getByLabel('Note (optional)').fill(LONG_NOTE);
    await checkState('hazard-report-filled', page.getByText('At your pin'));

    await expireHazard(construction);
    await page.getByTestId('map').getByLabel('Construction').waitFor({ state: 'detached' });
    await setSimulator(page, { isAirplaneMode: true });
    await pressButton('Send report');
    await checkState('hazard-stale', page.getByText(/^Hazards last updated/));

    await getHazardPin(page, 'Pothole, not sent yet').click();
    await checkState('hazard-unsent', page.getByText('Waiting to sync'));

    await pressButton('Close');
    await page.route(/\/v1\/hazards\/[\w-]{36}$/, (route) =>
      route.fulfill({ status: 429, json: { code: 'HAZARD_LIMIT_REACHED' } }),
    );
    await setSimulator(page, { isAirplaneMode: false });
    await checkState('hazard-refused', page.getByText('You can report 10 hazards an hour'));
    await Promise.all(clusteredHazards.map(expireHazard));
  },

  'Hazards during a ride': async ({ page, checkState }) => {
    await presetSimulator(page, { speedFactor: 0 });
    await openApp(page);
    const hazard = await startRideTowardPothole(page, 90);
    await voteAsNewRider(hazard, 'confirm');
    await checkState('hazard-alert', page.getByText(/^Pothole in/), page.getByText(/^1 rider/));

    await page.getByRole('button', { name: 'Confirm' }).click();
    await expireHazard(hazard);
    await page.getByRole('button', { name: 'Report hazard' }).click();
    await checkState('hazard-quick-report', page.getByText('What did you see?'));

    await page.getByRole('button', { name: 'End', exact: true }).click();
    await page.getByRole('button', { name: 'End without saving' }).click();
    await checkState('hazard-guest-prompt', page.getByText('Share what you saw?'));
  },
};
