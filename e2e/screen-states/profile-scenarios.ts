import { createAccount, signInAs } from '../support/accounts.ts';
import { getButton } from '../support/get-button.ts';
import { openAppOnTab } from '../support/trips.ts';
import { checkRequestStates } from './check-request-states.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

export const profileScenarios: ScreenScenarios = {
  'Profile invites a guest to sign in': async ({ page, checkState }) => {
    await openAppOnTab(page, 'Profile');
    await checkState('profile-signed-out', getButton(page, 'Sign in'), getButton(page, 'Settings'));
  },

  'Profile shows progress and the account': async (context) => {
    const { page, checkState } = context;
    const account = await signInAs('rider@example.com');
    await checkRequestStates(context, 'profile', '/v1/me/progress', () =>
      openAppOnTab(page, 'Profile', account),
    );
    await checkState('profile', getButton(page, /^7-day streak, Earned/));

    await getButton(page, /^100 km/).click();
    await checkState('profile-badge', page.getByText('Ride 100 km in total'));
    await getButton(page, 'Close').click();

    await getButton(page, 'Edit name').click();
    await page.getByLabel('Display name').fill('Al');
    await getButton(page, 'Save').click();
    await checkState('profile-name-invalid', page.getByText('Use 3 to 30 characters.'));
    await getButton(page, 'Close').click();
    await getButton(page, 'Discard').click();

    await getButton(page, 'Settings').click();
    await getButton(page, /Delete account/).click();
    await checkState('delete-account', getButton(page, 'Export my data'));
    await getButton(page, 'Delete my account').click();
    await checkState('delete-account-confirmation', getButton(page, 'Delete for good'));
  },

  'Profile leads a moderator to flagged items and blocked riders': async (context) => {
    const { page, checkState } = context;
    const moderator = await signInAs('moderator@example.com');
    await moderator.request('PUT', `/v1/blocks/${(await createAccount()).user.id}`);
    await openAppOnTab(page, 'Profile', moderator);

    await getButton(page, 'Blocked riders').click();
    await checkState('blocked-riders', getButton(page, 'Unblock Test Rider'));
    await getButton(page, 'Unblock Test Rider').click();
    await checkState('blocked-riders-empty', page.getByText('No one is blocked'));
    await getButton(page, 'Back').click();

    await checkRequestStates(context, 'moderation', '/v1/moderation', () =>
      getButton(page, 'Moderation').click(),
    );
    await checkState('moderation', page.getByText(/CHEAP BIKES/));
    await page.route('**/v1/moderation', (route) => route.fulfill({ json: { items: [] } }));
    await getButton(page, 'Back').click();
    await getButton(page, 'Moderation').click();
    await checkState('moderation-empty', page.getByText('All clear'));
  },
};
