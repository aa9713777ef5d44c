import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { findFloorIndex, measurePolyline } from '../../core/geo/polyline.ts';
import type { Route } from '../../core/routing/route.ts';
import { createTimedTrack } from '../../core/testing/timed-tracks.ts';
import type { TrackPoint } from '../../core/track/track-point.ts';
import { filterTrack } from '../../core/track/track-recorder.ts';
import { storeSession, type Account } from './accounts.ts';
import { getButton } from './get-button.ts';
import { openApp } from './open-app.ts';
import { presetSimulator, setSimulator } from './simulator.ts';
import { expect } from './test.ts';

/** Returns the track of a ride through the sample region, at most 3 km long. */
export async function createSampleTrack(
  account: Account,
  distanceM: number,
  startTime?: number,
): Promise<TrackPoint[]> {
  const { polyline } = await account.request<Route>('POST', '/v1/routes', {
    origin: { lat: 60.1648, lng: 24.9385 },
    stops: [{ lat: 60.1772, lng: 24.9385 }],
    destination: { lat: 60.1785, lng: 24.9505 },
    mode: 'safe',
    avoidUnpaved: false,
  });
  const track = filterTrack(createTimedTrack(polyline, { startTime }));
  return track.slice(0, findFloorIndex(measurePolyline(track).offsetsM, distanceM) + 1);
}

/** Uploads a ride of an hour ago and returns its id. */
async function uploadTrip(account: Account, distanceM = 3000): Promise<string> {
  const id = randomUUID();
  const track = await createSampleTrack(account, distanceM, Date.now() - 3_600_000);
  await account.request('PUT', `/v1/trips/${id}`, {
    mode: 'safe',
    timeZone: 'Europe/Helsinki',
    track,
  });
  return id;
}

export async function shareTrip(
  account: Account,
  caption: string,
  distanceM?: number,
): Promise<void> {
  const tripId = await uploadTrip(account, distanceM);
  await account.request('PUT', `/v1/posts/${randomUUID()}`, { tripId, caption });
}

/** Opens the app on a tab, signed in if there is an `account`, with the rider standing still. */
export async function openAppOnTab(page: Page, name: string, account?: Account): Promise<void> {
  if (account) await storeSession(page, account);
  await presetSimulator(page, { speedFactor: 0 });
  await openApp(page);
  await openTab(page, name);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function getTripRow(page: Page): Locator {
  return getButton(page, /^(Morning|Afternoon|Evening|Night) ride/).first();
}

/** Starts recording on the Map, reports `track` as the phone's fixes, and ends the ride. */
export async function recordRide(page: Page, track: TrackPoint[]): Promise<void> {
  await setSimulator(page, { position: track[0], noiseM: 0 });
  await getButton(page, 'Record a ride').click();
  await expect(page.getByTestId('rider-arrow')).toBeVisible();
  await page.evaluate((points) => {
    const delayMs = Date.now() - points[0].t;
    for (const point of points) {
      simulation.simulator.location.emitFix({ ...point, t: point.t + delayMs, accuracyM: 5 });
    }
  }, track);
  await getButton(page, 'End').click();
  await getButton(page, 'End and save').click();
}
