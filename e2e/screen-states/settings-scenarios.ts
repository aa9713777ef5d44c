import type { Route } from '@playwright/test';

import { createAccount, storeSession } from '../support/accounts.ts';
import { openApp } from '../support/open-app.ts';
import { buyPlus, endFreePeriod, openSettings } from '../support/settings.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const OFFER_URL = '**/dev/purchases/offer';

export const settingsScenarios: ScreenScenarios = {
  'Settings and Plus for a guest': async ({ page, checkState }) => {
    await openApp(page, { weatherNotifyTime: '07:30' });
    await page.goto(`${page.url()}&denyNotifications`);
    await openSettings(page);
    await checkState('settings-guest', page.getByText('Default route mode'));

    await page.getByRole('button', { name: /Notification time/ }).click();
    await checkState('settings-time-picker', page.getByLabel('Time', { exact: true }));
    await page.getByLabel('Time', { exact: true }).fill('06:45');
    await page.getByRole('button', { name: 'Done' }).click();
    const blockedNotice = page.getByText(/blocking Calmlane’s notifications/);
    await blockedNotice.scrollIntoViewIfNeeded();
    await checkState('settings-notifications-blocked', blockedNotice, page.getByText('06:45'));

    await page.getByRole('switch', { name: 'Daily weather' }).uncheck();
    await page.getByRole('switch', { name: 'Daily weather' }).click();
    await checkState('settings-notifications-denied', page.getByText('Notifications are off'));
    await page.getByRole('button', { name: 'Not now' }).click();

    await page.getByRole('button', { name: 'Privacy and data credits' }).click();
    await checkState('settings-privacy', page.getByText('No ads, nothing sold'));
    await page.getByRole('button', { name: 'Back' }).click();

    const heldRequests: Route[] = [];
    await page.route(OFFER_URL, (route) => heldRequests.push(route));
    await page.getByRole('button', { name: /Your plan/ }).click();
    await checkState('plus-loading', page.getByRole('progressbar'));

    await Promise.all(heldRequests.map((route) => route.abort()));
    await checkState(
      'plus-offline',
      page.getByText(/can’t connect/),
      page.getByText(/^Free until/),
    );

    await page.route(OFFER_URL, (route) => route.fulfill({ json: {} }));
    await page.getByRole('button', { name: 'Try again' }).click();
    await checkState('plus-unavailable', page.getByText(/can’t be bought/));
  },

  'Settings and Plus for a signed-in rider': async ({ page, checkState }) => {
    await storeSession(page, await createAccount());
    await endFreePeriod(page);
    await openApp(page);
    await openSettings(page);
    const deleteButton = page.getByRole('button', { name: 'Delete account' });
    await deleteButton.scrollIntoViewIfNeeded();
    await checkState('settings-signed-in', deleteButton);

    await page.getByRole('button', { name: /Your plan/ }).click();
    await checkState('plus-offer', page.getByRole('button', { name: /^Get Plus for/ }));

    await page.getByRole('button', { name: 'Restore purchase' }).click();
    await checkState('plus-nothing-to-restore', page.getByText(/No Plus purchase was found/));

    await buyPlus(page, 'Cancel');
    await checkState('plus-cancelled', page.getByText(/Purchase cancelled/));

    await buyPlus(page, 'Decline the card');
    await checkState('plus-failed', page.getByText(/didn’t go through/));

    await buyPlus(page);
    await checkState('plus-active', page.getByText('You have Plus'));
  },
};
