import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { LatLng } from '../../core/geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline } from '../../core/geo/polyline.ts';
import type { HazardVote } from '../../core/hazards/hazard.ts';
import type { components } from '../../src/api/schema';
import { createAccount, type Account } from './accounts.ts';
import { planRouteTo } from './plan-route.ts';
import { startRide } from './ride.ts';

type Hazard = components['schemas']['HazardDto'];
type HazardReport = components['schemas']['HazardReportDto'];

export async function createHazard(report: HazardReport): Promise<Hazard> {
  return (await createAccount()).request('PUT', `/v1/hazards/${randomUUID()}`, report);
}

export async function voteAsNewRider({ id }: Hazard, vote: HazardVote): Promise<Hazard> {
  return (await createAccount()).request('PUT', `/v1/hazards/${id}/vote`, { vote });
}

/** Removes a hazard from the shared database, where it would alert the rides of other tests. */
export async function expireHazard(hazard: Hazard): Promise<void> {
  if ((await voteAsNewRider(hazard, 'dismiss')).status === 'active') await expireHazard(hazard);
}

export async function fetchHazardAt(account: Account, { lat, lng }: LatLng): Promise<Hazard> {
  const path = `/v1/hazards?bbox=${[lng, lat, lng, lat]}`;
  return (await account.request<{ items: Hazard[] }>('GET', path)).items[0];
}

export function getHazardPin(page: Page, name: string): Locator {
  return page.getByTestId('map').getByRole('button', { name, exact: true });
}

export async function startHazardReport(page: Page, typeName: string): Promise<void> {
  await page.getByRole('button', { name: 'Report hazard' }).click();
  await page.getByRole('radio', { name: typeName }).click();
}

/** Starts a ride from the Map, then reports a pothole `offsetM` along its route. */
export async function startRideTowardPothole(page: Page, offsetM: number): Promise<Hazard> {
  const safeRoute = page.waitForResponse(
    (response) =>
      response.url().endsWith('/v1/routes') && response.request().postDataJSON()?.mode === 'safe',
  );
  await planRouteTo(page, 'Kaisaniemen puisto');
  const { polyline } = await (await safeRoute).json();
  await startRide(page);
  return createHazard({ type: 'pothole', ...getPointAtOffset(measurePolyline(polyline), offsetM) });
}
