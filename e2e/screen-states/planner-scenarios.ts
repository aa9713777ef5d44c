import type { Page } from '@playwright/test';

import type { Route } from '../../core/routing/route.ts';
import { getButton } from '../support/get-button.ts';
import { openApp } from '../support/open-app.ts';
import { addStop, longPressMap, planRouteTo } from '../support/plan-route.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const ROUTES_URL = '**/v1/routes';
const SWAP_LABEL = 'Swap starting point and destination';

/** Every note at once, long text, and a region without elevation data. */
const DIFFICULT_ROUTE: Partial<Route> = {
  durationS: 5100,
  busyRoadM: 420,
  isAfterDusk: true,
  elevationProfile: [],
  stretches: [
    { startM: 0, endM: 120, riskBand: 0, isPushed: true },
    { startM: 120, endM: 540, riskBand: 4, isPushed: false },
    { startM: 540, endM: 2000, riskBand: 1, isPushed: false },
  ],
  hardStretches: [
    {
      kind: 'stretch',
      startM: 120,
      endM: 540,
      riskBand: 4,
      streetName: 'Pohjoinen Rautatiekatu',
      reasons: [
        { code: 'speed-limit', value: 48, isAssumed: true },
        { code: 'lane-count', value: 4, isAssumed: false },
        { code: 'no-bike-lane', isAssumed: false },
        { code: 'tram-rails', isAssumed: false },
      ],
    },
  ],
};

async function overrideRoutes(page: Page, fields: object, status?: number): Promise<void> {
  await page.route(ROUTES_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, status, json: { ...(await response.json()), ...fields } });
  });
}

export const plannerScenarios: ScreenScenarios = {
  'Route Planner with its options and stops': async ({ page, checkState }) => {
    await openApp(page);
    await planRouteTo(page, 'Liisankatu');
    await checkState('planner-collapsed', page.getByText(/the fast route$/));
    await getButton(page, 'Details').click();
    await checkState('planner-expanded', page.getByRole('list', { name: 'Traffic risk' }));
    await page.getByRole('heading', { name: 'Directions' }).hover();
    await page.mouse.wheel(0, 150);
    await checkState('planner-directions', page.getByRole('switch', { name: 'Avoid unpaved' }));
    await getButton(page, 'Show map').click();

    await addStop(page, 'Kaisaniemen puisto');
    await longPressMap(page, { x: 150, y: 230 }, getButton(page, 'Start from here'));
    await checkState('planner-pin', getButton(page, 'Start from here'));
    await getButton(page, 'Stop here on the way').click();
    await checkState('planner-with-stops', page.getByRole('img', { name: 'Stop 2' }));
    await getButton(page, 'Via 2 stops').click();
    await checkState('planner-stops', getButton(page, 'Remove Kaisaniemen puisto'));
    await getButton(page, 'Close').click();
    await getButton(page, 'Route options').click();
    await checkState('planner-options', getButton(page, 'Share as GPX'));
  },

  'Route Planner on a difficult route, and without one': async ({ page, checkState }) => {
    await overrideRoutes(page, DIFFICULT_ROUTE);
    await openApp(page, { units: 'mi', avoidUnpaved: true });
    await planRouteTo(page, 'Kiasma');
    await getButton(page, 'Details').click();
    await getButton(page, /^Pohjoinen Rautatiekatu/).click();
    await checkState(
      'planner-hard-stretch',
      page.getByText('30 mph (assumed), four lanes, no bike lane, tram rails'),
      page.getByText(/^No fully calm route/),
      page.getByText('No elevation data for this area'),
    );
    await getButton(page, 'Show map').click();

    await overrideRoutes(page, { code: 'NO_PAVED_ROUTE' }, 422);
    await getButton(page, SWAP_LABEL).click();
    await checkState('planner-no-paved-route', page.getByText('No paved route'));
    await page.route(ROUTES_URL, (route) => route.abort());
    await getButton(page, 'Allow unpaved').click();
    await checkState('planner-offline', getButton(page, 'Offline maps'));
    await page.route(ROUTES_URL, () => undefined);
    await getButton(page, 'Back').click();
    await getButton(page, 'Where to?').click();
    await checkState('search-recent', getButton(page, 'Clear recent places'));
    await getButton(page, /^Kiasma/).click();
    await checkState('planner-loading', page.getByRole('progressbar', { name: 'Loading' }));
  },
};
