import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts.ts';
import { getButton } from '../support/get-button.ts';
import { setSimulator } from '../support/simulator.ts';
import { openAppOnTab, openTab, shareTrip } from '../support/trips.ts';
import { checkRequestStates } from './check-request-states.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const LONG_NAME = 'Sample Rider With A Long Name';
const LONG_CAPTION = 'A short ride with a lot to say about it. '.repeat(6);

function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

/** Hides the seeded data by emptying `field` in each response from `url`. */
async function emptyResponseList(page: Page, url: string, field: string): Promise<void> {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), [field]: [] } });
  });
}

export const communityScenarios: ScreenScenarios = {
  'Community shows the feed and its comments': async (context) => {
    const { page, checkState } = context;
    const account = await createAccount();
    await shareTrip(await createAccount(LONG_NAME), LONG_CAPTION, 350);
    await checkRequestStates(context, 'feed', '/v1/posts', () =>
      openAppOnTab(page, 'Community', account),
    );
    await getButton(page, 'Add a reaction').first().click();
    await checkState('feed-long-text', page.getByText('Route hidden for privacy').first());

    await getButton(page, `Options for the post by ${LONG_NAME}`).first().click();
    await checkState('feed-menu', getButton(page, /Flag post/));
    await getButton(page, 'Block rider').click();
    await getButton(page, 'Block').click();
    await checkState('feed', page.getByText(/Quiet loop by the bay/));

    await page.route(
      '**/v1/posts/*/comments',
      (route) => route.fulfill({ status: 404, json: { code: 'POST_NOT_FOUND' } }),
      { times: 1 },
    );
    await getButton(page, '0 comments').first().click();
    await checkState('post-removed', page.getByText('Post removed'));
    await getButton(page, 'Back to the feed').click();

    await getButton(page, '2 comments').first().click();
    await checkState('comments', page.getByText('My favourite stretch.'));
    await setSimulator(page, { isAirplaneMode: true });
    await page.getByLabel('Add a comment').fill('Wide enough for a trailer too.');
    await getButton(page, 'Send comment').click();
    await checkState('comments-unsent', page.getByText('Waiting to sync'));

    await page.reload();
    await page.clock.setFixedTime(Date.now() + 600_000);
    await openTab(page, 'Community');
    await checkState('feed-stale', page.getByText(/Can’t update right now/));
  },

  'Community ranks a neighbourhood': async (context) => {
    const { page, checkState } = context;
    await page.route('**/v1/posts', (route) => route.fulfill({ json: { items: [] } }));
    await openAppOnTab(page, 'Community', await createAccount());
    await checkState('feed-empty', getButton(page, 'Choose a ride'));

    await checkRequestStates(context, 'leaderboard', '/v1/leaderboard', () =>
      chooseOption(page, 'Leaderboard'),
    );
    await checkState('leaderboard-no-neighbourhood', getButton(page, 'Pick a neighbourhood'));
    await getButton(page, 'Pick a neighbourhood').click();
    await checkState('neighbourhood', getButton(page, /Kluuvi/));
    await page.getByLabel('Search neighbourhoods').fill('Atlantis');
    await checkState('neighbourhood-empty', page.getByText('No match'));
    await page.getByLabel('Search neighbourhoods').fill('klu');
    await getButton(page, /Kluuvi/).click();
    await checkState(
      'leaderboard',
      page.getByRole('heading', { name: 'Kluuvi' }),
      page.getByText('Ride to get a rank'),
    );

    await emptyResponseList(page, '**/v1/leaderboard?*', 'items');
    await chooseOption(page, 'Month');
    await checkState('leaderboard-empty', page.getByText('First place is open'));

    await emptyResponseList(page, '**/dashboard', 'heatmap');
    await chooseOption(page, 'City');
    await checkState('city-heatmap-empty', page.getByText('No street has five riders yet'));
  },

  'Community shows a guest the city': async (context) => {
    const { page, checkState } = context;
    await openAppOnTab(page, 'Community');
    await checkState('feed-signed-out', page.getByText('Ride with others'));
    await chooseOption(page, 'Leaderboard');
    await checkState('leaderboard-signed-out', page.getByText('See where you rank'));

    await checkRequestStates(context, 'city', '/v1/regions/helsinki/dashboard', () =>
      chooseOption(page, 'City'),
    );
    await checkState('city', page.getByText('Rides today'), getButton(page, 'Open the heatmap'));
    await getButton(page, 'Open the heatmap').click();
    await checkState(
      'city-heatmap',
      getButton(page, 'Back'),
      page.getByRole('heading', { name: 'Most-ridden streets' }),
    );
  },
};
