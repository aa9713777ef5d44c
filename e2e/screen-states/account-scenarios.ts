import { createEmail, readSignInCode } from '../support/accounts.ts';
import { openApp } from '../support/open-app.ts';
import type { ScreenScenarios } from './screen-scenario.ts';

export const accountScenarios: ScreenScenarios = {
  'Sign-in steps': async ({ page, checkState }) => {
    const email = `a.very.long.first.name.and.family.name.${createEmail()}`;
    const emailField = page.getByLabel('Email address');
    const codeField = page.getByLabel('Six-digit code');
    const sendButton = page.getByRole('button', { name: 'Send code' });
    await openApp(page);
    await page.getByRole('button', { name: 'Report hazard' }).click();
    await checkState('sign-in-email', emailField, page.getByText('Sign in to warn other riders'));

    await emailField.fill('tester@');
    await sendButton.click();
    await checkState('sign-in-email-invalid', page.getByText('Enter an email address like'));

    await page.route('**/v1/auth/codes', (route) => route.abort(), { times: 1 });
    await emailField.fill(email);
    await sendButton.click();
    await checkState('sign-in-offline', page.getByText('Calmlane can’t connect'));

    await sendButton.click();
    await codeField.fill('482');
    await checkState('sign-in-code', page.getByText(email), page.getByText(/New code available/));

    const code = await readSignInCode(email);
    await codeField.fill(code === '482913' ? '482914' : '482913');
    await checkState('sign-in-code-wrong', page.getByText('That code isn’t right'));

    await codeField.fill(code);
    await checkState('sign-in-create-account', page.getByText('Community rules'));

    await page.getByLabel('Display name').fill('Al');
    await page.getByRole('button', { name: 'Create account' }).click();
    await checkState('sign-in-name-invalid', page.getByText('Use 3 to 30 characters.'));
  },
};
