import { openApp } from './support/open-app.ts';
import { planRouteTo } from './support/plan-route.ts';
import {
  finishRide,
  getManeuverBanner,
  panMap,
  recordSpeech,
  RIDE_DESTINATION,
  startRide,
} from './support/ride.ts';
import { presetSimulator, setSimulator } from './support/simulator.ts';
import { expect, test } from './support/test.ts';

async function openNavigation(page) {
  await presetSimulator(page, { speedFactor: 0 });
  await openApp(page);
  await planRouteTo(page, RIDE_DESTINATION);
  await startRide(page);
}

test('Recenter appears after a pan and returns the camera to the rider', async ({ page }) => {
  await openNavigation(page);
  const recenter = page.getByRole('button', { name: 'Recenter' });
  // The marker's position on the screen depends on the camera's centre, heading, pitch and zoom.
  const getMarkerBox = () => page.getByRole('img', { name: 'Destination' }).boundingBox();
  const { x, y } = await getMarkerBox();
  const courseUpBox = { x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) };
  await expect(recenter).toBeHidden();

  await panMap(page);
  await expect.poll(getMarkerBox).not.toMatchObject(courseUpBox);
  await recenter.click();

  await expect(recenter).toBeHidden();
  await expect.poll(getMarkerBox).toMatchObject(courseUpBox);
});

test('a denied location permission gives an explanation and a settings link', async ({ page }) => {
  await presetSimulator(page, { permission: 'denied' });
  await openApp(page);

  await page.getByRole('button', { name: 'Record a ride' }).click();
  const explanation = page.getByRole('alertdialog', { name: 'Allow location to ride' });
  await explanation.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByText('On a phone, this opens the system settings.')).toBeVisible();
});

test('a ride with a wrong turn is rerouted, arrives and is saved', async ({ page }) => {
  const spokenTexts = await recordSpeech(page);
  await openNavigation(page);
  await expect(getManeuverBanner(page)).toBeVisible();
  const reroute = page.waitForResponse(
    (response) =>
      response.url().endsWith('/v1/routes') && response.request().postDataJSON().heading >= 0,
  );

  await page.getByRole('button', { name: 'Development menu' }).click();
  await page.getByRole('button', { name: 'Take a wrong turn' }).click();
  await setSimulator(page, { speedFactor: 20 });
  expect((await reroute).ok()).toBe(true);
  await finishRide(page);

  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  expect(spokenTexts).toEqual(expect.arrayContaining(['You’ve left the route', 'You’ve arrived']));
});

test('Way blocked gives a different route', async ({ page }) => {
  await openNavigation(page);
  const instruction = await getManeuverBanner(page).getAttribute('aria-label');

  await page.getByRole('button', { name: 'Route options' }).click();
  await page.getByRole('button', { name: 'Way blocked' }).click();

  await expect(getManeuverBanner(page)).not.toHaveAttribute('aria-label', instruction);
});
