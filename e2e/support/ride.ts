import type { Locator, Page } from '@playwright/test';

import { setSimulator } from './simulator.ts';
import { expect } from './test.ts';

/** About a kilometre from where the simulated rider starts. */
export const RIDE_DESTINATION = 'Kaisaniemenranta';

/** The simulated rider covers 300 m in each real second. */
const FAST_SPEED_FACTOR = 60;
const RIDE_TIMEOUT_MS = 90_000;

export function getManeuverBanner(page: Page): Locator {
  return page.getByRole('heading', { name: /^(Now|[\d.]+ (m|km|ft|mi)), / });
}

/** Presses Start in the Route Planner, and waits for the first fix. */
export async function startRide(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByTestId('rider-arrow')).toBeVisible();
}

export async function rideToDestination(page: Page): Promise<void> {
  await setSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
  await expect(page.getByText('You’ve arrived')).toBeVisible({ timeout: RIDE_TIMEOUT_MS });
}

/** Rides the rest of the route and opens Trip summary. */
export async function finishRide(page: Page): Promise<void> {
  await rideToDestination(page);
  await page.getByRole('button', { name: 'Finish' }).click();
}

/** Replaces the browser's voice. Call it before `openApp`; the array grows as the app speaks. */
export async function recordSpeech(page: Page): Promise<string[]> {
  const spokenTexts: string[] = [];
  await page.exposeFunction('reportSpeech', (text: string) => spokenTexts.push(text));
  await page.addInitScript(`speechSynthesis.speak = (utterance) => {
    reportSpeech(utterance.text);
    utterance.dispatchEvent(new Event('end'));
  }`);
  return spokenTexts;
}

export async function panMap(page: Page): Promise<void> {
  await page.mouse.move(120, 400);
  await page.mouse.down();
  await page.mouse.move(170, 420, { steps: 4 });
  await page.mouse.up();
}
