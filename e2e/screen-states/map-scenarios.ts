import { getButton } from '../support/get-button.ts';
import { openApp } from '../support/open-app.ts';
import { longPressMap, pickPlace } from '../support/plan-route.ts';
import { presetSimulator, setSimulator } from '../support/simulator.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const SEARCH_URL = '**/v1/places?*';
const LONG_NAME = 'Grandmother’s allotment by the old canal';
const PARIS = { lat: 48.8566, lng: 2.3522 };

export const mapScenarios: ScreenScenarios = {
  'Onboarding, and planning without location': async ({ page, checkState }) => {
    await presetSimulator(page, { permission: 'denied' });
    await openApp(page, { isOnboarded: false });
    await checkState('onboarding-1-welcome', page.getByText('Ride the calm way'));
    await getButton(page, 'Get started').click();
    await checkState('onboarding-2-location', getButton(page, 'Not now'));
    await getButton(page, 'Allow location').click();
    await checkState('onboarding-3-theme', page.getByRole('radio', { name: 'System' }));
    await getButton(page, 'Continue').click();
    await checkState('onboarding-4-account', getButton(page, 'Sign in'));
    await getButton(page, 'Continue as guest').click();
    await checkState('map-location-denied', page.getByText('Location is off'));
    await getButton(page, 'Where to?').click();
    await pickPlace(page, 'Kiasma');
    await getButton(page, 'Route here').click();
    await checkState('planner-location-denied', getButton(page, 'Turn on location'));
  },

  'Map with a pin, and offline': async ({ page, checkState }) => {
    await openApp(page);
    await checkState('map-ready', page.getByRole('img', { name: 'Your location' }));
    await longPressMap(page, { x: 90, y: 230 }, getButton(page, 'Route here'));
    await checkState('map-pin', getButton(page, 'Route here'));
    await getButton(page, 'Close').click();
    await setSimulator(page, { isAirplaneMode: true });
    await checkState('map-offline', page.getByText('You’re offline'));
  },

  'Map outside coverage': async ({ page, checkState }) => {
    await presetSimulator(page, { position: PARIS });
    await openApp(page);
    await checkState('map-outside-coverage', getButton(page, 'Helsinki'));
    await getButton(page, 'Where to?').click();
    await pickPlace(page, 'Kiasma');
    await checkState('planner-outside-coverage', page.getByText(/Calmlane covers .*Helsinki/));
  },

  'Place search': async ({ page, checkState }) => {
    const field = page.getByRole('searchbox');
    await openApp(page);
    await getButton(page, 'Where to?').click();
    await checkState('search-empty', getButton(page, 'Home Set address'));
    await field.fill('kaisa');
    await checkState('search-results', page.getByRole('list', { name: 'Search results' }));
    await field.fill('qqqqq');
    await checkState('search-no-results', page.getByText('No places found'));
    await page.route(SEARCH_URL, (route) => route.abort());
    await field.fill('kiasma');
    await checkState(
      'search-offline',
      getButton(page, 'Try again'),
      getButton(page, 'Offline maps'),
    );
    await page.route(SEARCH_URL, () => undefined);
    await getButton(page, 'Try again').click();
    await checkState('search-loading', page.getByRole('progressbar', { name: 'Loading' }));
  },

  'Saved places': async ({ page, checkState }) => {
    await openApp(page);
    await getButton(page, 'Where to?').click();
    await getButton(page, 'Edit saved places').click();
    await checkState('saved-places-empty', getButton(page, 'Add a place'));
    await getButton(page, 'Work Set address').click();
    await pickPlace(page, 'Kaisaniemen puisto');
    await getButton(page, 'Add a place').click();
    await pickPlace(page, 'Kiasma');
    await page.getByLabel('Name (optional)').fill(LONG_NAME);
    await checkState('saved-places-form', page.getByRole('dialog', { name: 'Save place' }));
    await getButton(page, 'Save').click();
    await checkState('saved-places-list', getButton(page, `Edit ${LONG_NAME}`));
    await getButton(page, 'Back').press('Enter');
    await checkState('search-saved', getButton(page, `${LONG_NAME} Kiasma`));
  },
};
