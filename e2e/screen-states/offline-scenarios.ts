import type { Route } from '@playwright/test';

import type { Pack } from '../../src/store/packs/pack.ts';
import { API_URL } from '../support/addresses.ts';
import { openOfflineMaps } from '../support/offline-maps.ts';
import { openApp } from '../support/open-app.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

const LIST_URL = `${API_URL}/v1/packs`;
const LONG_NAME = 'Pohjois-Haagan ja Etelä-Kaarelan peruspiiri';

/** The sample region has one pack, so the others are copies with a changed description. */
function createNeighbour(pack: Pack, index: number, fields: Partial<Pack>): Pack {
  const [west, south, east, north] = pack.bbox;
  return {
    ...pack,
    id: `neighbour-${index}`,
    md5: String(index).repeat(32),
    bbox: [west, south + index / 10, east, north + index / 10],
    sizeBytes: 5_000_000,
    dataDate: '2026-03-01',
    districts: [],
    ...fields,
  };
}

export const offlineScenarios: ScreenScenarios = {
  'Offline maps': async ({ page, checkState }) => {
    const pressButton = (name: string | RegExp): Promise<void> =>
      page.getByRole('button', { name }).click();
    const [pack]: Pack[] = (await (await page.request.get(LIST_URL)).json()).items;
    const neighbours = [
      createNeighbour(pack, 1, { name: 'Pasila' }),
      createNeighbour(pack, 2, { name: LONG_NAME, formatVersion: pack.formatVersion + 1 }),
    ];
    const heldRequests: Route[] = [];
    const failHeldRequests = (): Promise<unknown> =>
      Promise.all(heldRequests.splice(0).map((route) => route.abort()));
    const servePacks = (items: Pack[]): Promise<unknown> =>
      page.route(LIST_URL, (route) => route.fulfill({ json: { items } }));

    async function reopenScreen(): Promise<void> {
      await pressButton('Back');
      await pressButton(/Offline maps/);
    }

    await page.route(LIST_URL, (route) => heldRequests.push(route));
    await openApp(page);
    await openOfflineMaps(page);
    await checkState('offline-loading', page.getByRole('progressbar', { name: 'Loading' }));

    await failHeldRequests();
    await checkState('offline-error', page.getByText('No connection', { exact: true }));

    await servePacks([]);
    await pressButton('Try again');
    await checkState('offline-empty', page.getByText('No areas yet'));

    await servePacks([pack, ...neighbours]);
    await pressButton('Check again');
    await checkState('offline-available', page.getByText('Your area'));

    await pressButton(`Download ${pack.name}`);
    await checkState('offline-ready', page.getByText('Ready to use offline'));

    await pressButton(`Delete ${pack.name}`);
    await checkState('offline-delete', page.getByRole('alertdialog'));
    await pressButton('Cancel');

    await servePacks([{ ...pack, md5: 'f'.repeat(32) }, ...neighbours]);
    await reopenScreen();
    await checkState('offline-update', page.getByText('A newer map is available'));

    const downloadUrl = `${LIST_URL}/*/versions/*`;
    const firstRange = { status: 206, body: Buffer.alloc(3_000_000) };
    await page.route(downloadUrl, (route) => heldRequests.push(route));
    await page.route(downloadUrl, (route) => route.fulfill(firstRange), { times: 1 });
    await pressButton('Download Pasila');
    await pressButton(`Download ${LONG_NAME}`);
    await page.getByText('Waiting to download').scrollIntoViewIfNeeded();
    await checkState('offline-downloading', page.getByText('3 MB of 5 MB'));

    await page.route(downloadUrl, (route) => route.abort());
    await failHeldRequests();
    await page.getByText(/needs a newer version/).scrollIntoViewIfNeeded();
    await checkState('offline-failed', page.getByText(/The download stopped/));

    await page.route(LIST_URL, (route) => route.abort());
    await reopenScreen();
    await checkState('offline-stale', page.getByText(/Can’t update right now/));
  },
};
