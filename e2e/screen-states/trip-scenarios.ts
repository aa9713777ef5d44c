import { createAccount, signInAs, submitEmailAndCode } from '../support/accounts.ts';
import { getButton } from '../support/get-button.ts';
import { setSimulator } from '../support/simulator.ts';
import {
  createSampleTrack,
  getTripRow,
  openAppOnTab,
  openTab,
  recordRide,
} from '../support/trips.ts';
import { checkRequestStates } from './check-request-states.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

export const tripScenarios: ScreenScenarios = {
  'Trips follows a guest’s ride from the phone to the feed': async ({ page, checkState }) => {
    const account = await createAccount();
    await openAppOnTab(page, 'Trips');
    await checkState('trips-signed-out', page.getByText('Keep every ride'));

    await openTab(page, 'Map');
    await recordRide(page, await createSampleTrack(account, 3000));
    await checkState('trip-summary-guest', getButton(page, 'Done'), getButton(page, 'Sign in'));

    await getButton(page, 'Sign in').click();
    await submitEmailAndCode(page, account.user.email);
    await checkState('trip-summary', page.getByText('New badge: First ride'));

    await getButton(page, 'Share to feed').click();
    await page.getByLabel('Caption (optional)').fill('Quiet streets all the way.');
    await checkState('trip-share', page.getByText('This is all that other riders will see.'));
    await getButton(page, 'Post ride').click();
    await checkState('trip-summary-shared', getButton(page, 'Open feed'));
  },

  'Trips lists synced and unsynced rides': async (context) => {
    const { page, checkState } = context;
    const account = await signInAs('rider@example.com');
    await checkRequestStates(context, 'trips', '/v1/trips', () =>
      openAppOnTab(page, 'Trips', account),
    );
    await checkState('trips', page.getByText('This week'), getTripRow(page));

    const { items } = await account.request<{ items: { id: string }[] }>('GET', '/v1/trips');
    await checkRequestStates(context, 'trip-detail', `/v1/trips/${items[0].id}`, () =>
      getTripRow(page).click(),
    );
    await page.getByRole('slider', { name: 'Replay position' }).click();
    await checkState('trip-detail', page.getByLabel('Your position in the replay'));
    await getButton(page, 'Delete trip').click();
    await checkState('trip-detail-delete', page.getByText('Delete this trip?'));
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();

    await setSimulator(page, { isAirplaneMode: true });
    await openTab(page, 'Map');
    await recordRide(page, await createSampleTrack(account, 1500));
    await checkState('trip-summary-unsent', page.getByText(/Score and XP follow/));
    await getButton(page, 'Done').click();
    await openTab(page, 'Trips');
    await checkState('trips-unsent', page.getByText('Waiting to sync'));
  },

  'Trips invites a new rider to plan a ride': async ({ page, checkState }) => {
    await openAppOnTab(page, 'Trips', await createAccount());
    await checkState('trips-empty', getButton(page, 'Plan a ride'));
  },
};
