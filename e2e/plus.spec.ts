import { createAccount, storeSession } from './support/accounts.ts';
import { openApp } from './support/open-app.ts';
import { planRouteTo } from './support/plan-route.ts';
import { buyPlus, endFreePeriod } from './support/settings.ts';
import { expect, test } from './support/test.ts';

test('after the free period, Cool is computed only once the rider has bought Plus', async ({
  page,
}) => {
  const requestedModes: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/v1/routes')) requestedModes.push(request.postDataJSON().mode);
  });
  const account = await createAccount();
  await storeSession(page, account);
  await endFreePeriod(page);
  await openApp(page, { defaultMode: 'cool' });
  await planRouteTo(page, 'Kaisaniemenkatu');

  await test.step('a free rider gets the upgrade prompt and no route', async () => {
    await page.getByRole('tab', { name: 'Cool, part of Plus' }).click();
    await expect(page.getByRole('heading', { name: 'Calmlane Plus' })).toBeVisible();
    expect(requestedModes).not.toContain('cool');
  });

  await test.step('a purchase stores the plan on the server', async () => {
    await buyPlus(page);
    await expect(page.getByText('You have Plus')).toBeVisible();
    expect(await account.request('GET', '/v1/me')).toMatchObject({ plan: 'plus' });
  });

  await test.step('a subscriber gets the route', async () => {
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('tab', { name: /^Cool, \d+ min/ })).toBeVisible();
    expect(requestedModes).toContain('cool');
  });
});
