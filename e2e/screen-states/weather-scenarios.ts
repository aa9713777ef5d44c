import { subHours } from 'date-fns/subHours';

import { createFakeWeather } from '../../test/fakes/fake-weather.ts';
import { openApp } from '../support/open-app.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const WEATHER_URL = '**/v1/weather?*';
const POIS_URL = '**/v1/pois?*';

const DETAILED_POI = {
  id: 'n1',
  category: 'repair',
  lat: 60.1698,
  lng: 24.9464,
  name: 'Kruununhaan ja Kaartinkaupungin polkupyöräkorjaamo ja huoltopiste',
  extra: { isCovered: true, hasFee: true, openingHours: 'Mo-Fr 09:00-18:00; Sa,Su off' },
};

export const weatherScenarios: ScreenScenarios = {
  'Weather from the feed': async ({ page, checkState }) => {
    // The request stays unanswered.
    await page.route(WEATHER_URL, () => undefined);
    await openApp(page);
    await page.getByRole('button', { name: 'Loading the weather' }).click();
    await checkState('weather-sheet-loading', page.getByRole('progressbar'));

    await page.route(WEATHER_URL, (route) => route.abort());
    await page.reload();
    const emptyCard = page.getByRole('button', { name: 'Weather unavailable' });
    await checkState('weather-card-unavailable', emptyCard);
    await emptyCard.click();
    await checkState('weather-sheet-unavailable', page.getByText(/You can still plan and ride/));

    await page.unroute(WEATHER_URL);
    await page.getByRole('button', { name: 'Try again' }).click();
    await checkState('weather-sheet', page.getByText('The air is fair'), page.getByText('PM2.5'));
  },

  'Weather that is stale and severe': async ({ page, checkState }) => {
    const conditions = {
      tempC: -12,
      code: 'snow',
      precipMm: 2,
      eaqi: 6,
      pm25: 152,
      o3: null,
    } as const;
    const json = createFakeWeather({ 2: conditions }, subHours(new Date(), 2));
    await page.route(WEATHER_URL, (route) => route.fulfill({ json }));
    await openApp(page, { units: 'mi' });
    const card = page.getByRole('button', { name: /^Weather and air/ });
    await checkState('weather-card-stale', card);
    await card.click();
    await checkState('weather-sheet-stale', page.getByText(/Last updated 2 hours ago/));
  },

  'Points of interest': async ({ page, checkState }) => {
    const toggleChip = (name: string): Promise<void> =>
      page.getByRole('checkbox', { name }).click();
    await openApp(page);
    await toggleChip('Rental');
    // An overlay may cover the first pin.
    await page
      .getByRole('button', { name: /^Bike rental/ })
      .first()
      .dispatchEvent('click');
    await checkState('pois-rental', page.getByText(/bikes? available/));
    await page.getByRole('button', { name: 'Close' }).click();

    await toggleChip('Parking');
    await checkState('pois-clusters', page.getByRole('button', { name: /^\d+ places$/ }).first());

    await page.route(POIS_URL, (route) => route.abort());
    await toggleChip('Repair');
    await checkState('pois-stale', page.getByText(/Last updated/));

    const json = { items: [DETAILED_POI], clusters: [] };
    await page.route(POIS_URL, (route) => route.fulfill({ json }));
    await page.getByRole('button', { name: 'Try again' }).click();
    await page.getByRole('button', { name: /^Bike repair/ }).click();
    await checkState('pois-long-name', page.getByText('Opening hours'));
    await page.getByRole('button', { name: 'Close' }).click();

    // The sample region has no drinking water.
    await page.unroute(POIS_URL);
    for (const name of ['Parking', 'Rental', 'Repair', 'Water']) await toggleChip(name);
    await checkState('pois-empty', page.getByText('None in this part of the map'));
  },
};
