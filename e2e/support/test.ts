import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs each refused or blocked request, which tests cause on purpose. */
const EXPECTED_ERROR = /^Failed to load resource/;

/** Playwright's `test`, failing on an uncaught exception or an unexpected console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_ERROR.test(message.text())) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
