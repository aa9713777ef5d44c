import { createAccount, submitEmailAndCode } from './support/accounts.ts';
import { getButton } from './support/get-button.ts';
import { expect, test } from './support/test.ts';
import {
  createSampleTrack,
  getTripRow,
  openAppOnTab,
  openTab,
  recordRide,
  shareTrip,
} from './support/trips.ts';

test('a 2 km ride appears in Trips with a replay and earns 20 XP', async ({ page }) => {
  const account = await createAccount();
  await openAppOnTab(page, 'Map', account);

  await recordRide(page, await createSampleTrack(account, 2000));

  await expect(page.getByText('+20 XP')).toBeVisible();
  await getButton(page, 'Done').click();
  await openTab(page, 'Profile');
  await expect(page.getByText('20 XP', { exact: true })).toBeVisible();
  await openTab(page, 'Trips');
  await expect(getTripRow(page)).toContainText('2.0 km');
  await getTripRow(page).click();
  await getButton(page, 'Play replay').click();
  await expect(page.getByLabel('Your position in the replay')).toBeVisible();
});

test('a deleted account cannot sign in, and its posts leave the feed', async ({ page }) => {
  const [account, reader] = await Promise.all([createAccount(), createAccount()]);
  const listAuthorIds = async () => {
    const feed = await reader.request<{ items: { authorId: string }[] }>('GET', '/v1/posts');
    return feed.items.map(({ authorId }) => authorId);
  };
  await shareTrip(account, 'My last ride');
  expect(await listAuthorIds()).toContain(account.user.id);
  await openAppOnTab(page, 'Profile', account);

  await getButton(page, 'Settings').click();
  await getButton(page, /Delete account/).click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Make it count')).toBeVisible();
  expect(await listAuthorIds()).not.toContain(account.user.id);
  await getButton(page, 'Sign in').click();
  await submitEmailAndCode(page, account.user.email);
  await expect(
    page.getByText(`There’s no Calmlane account for ${account.user.email}`),
  ).toBeVisible();
});
