import { getButton } from './support/get-button.ts';
import { openApp } from './support/open-app.ts';
import { addStop, pickPlace } from './support/plan-route.ts';
import { recordSpeech, rideToDestination, startRide } from './support/ride.ts';
import { expect, test } from './support/test.ts';

test('a commuter saves Work, plans to it with a stop, avoids a stretch and rides there', async ({
  page,
}) => {
  const spokenTexts = await recordSpeech(page);
  await openApp(page, { defaultMode: 'fast' });

  await test.step('save Work, and find it after a restart', async () => {
    await getButton(page, 'Where to?').click();
    await getButton(page, 'Work Set address').click();
    await pickPlace(page, 'Lasipalatsi');
    await expect(getButton(page, 'Work Lasipalatsi')).toBeVisible();
    await page.reload();
    await getButton(page, 'Where to?').click();
    await getButton(page, 'Work Lasipalatsi').click();
    await expect(getButton(page, 'Destination: Work')).toBeVisible();
  });

  await test.step('add a stop', async () => {
    await addStop(page, 'Svenska Teatern');
    await expect(getButton(page, 'Via Svenska Teatern')).toBeVisible();
    await expect(getButton(page, 'Start')).toBeEnabled();
  });

  await test.step('avoid the busy part of Mannerheimintie', async () => {
    await getButton(page, 'Details').click();
    const stretchTitle = await page.getByText(/^Mannerheimintie · /).innerText();
    await getButton(page, 'Avoid Mannerheimintie').click();
    await expect(page.getByText('Avoiding: Mannerheimintie')).toBeVisible();
    await expect(page.getByText(stretchTitle)).toBeHidden();
  });

  await test.step('ride past the stop to Work', async () => {
    await startRide(page);
    await rideToDestination(page);
    expect(spokenTexts).toContainEqual(expect.stringMatching(/stop/i));
  });
});
